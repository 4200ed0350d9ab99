import type { ApiErrorCode } from '@league/api';
import { createStore, type StoreApi } from 'zustand';
import type { Images, KeyValueStorage } from '../device/device';

const STORAGE_KEY = 'postDrafts';

export interface PostDraft {
  /** Becomes the post's id, so that a retry never publishes twice. */
  id: string;
  userId: string;
  leagueId: string;
  body: string;
  imageUri: string | null;
  /** Why the last attempt to publish failed. */
  errorCode: ApiErrorCode | null;
}

export interface PostDrafts {
  store: StoreApi<PostDraft[]>;
  saveDraft(draft: PostDraft): Promise<void>;
  deleteDrafts(isMatch: (draft: PostDraft) => boolean): Promise<void>;
}

/** Every user's unpublished posts. A draft owns its image file, which is deleted with it. */
export async function loadPostDrafts(
  storage: KeyValueStorage,
  images: Images,
): Promise<PostDrafts> {
  const savedDrafts = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as PostDraft[];
  const store = createStore(() => savedDrafts);

  async function replaceDrafts(drafts: PostDraft[]): Promise<void> {
    const previousDrafts = store.getState();
    store.setState(drafts, true);
    await storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
    for (const { imageUri } of previousDrafts) {
      const isInUse = drafts.some((draft) => draft.imageUri === imageUri);
      if (imageUri && !isInUse) await images.deleteImage(imageUri);
    }
  }

  return {
    store,
    saveDraft: (draft) =>
      replaceDrafts([...store.getState().filter(({ id }) => id !== draft.id), draft]),
    deleteDrafts: (isMatch) => replaceDrafts(store.getState().filter((draft) => !isMatch(draft))),
  };
}
