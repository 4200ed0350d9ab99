import type { ApiErrorCode } from '@league/api';
import { createStore, type StoreApi } from 'zustand';
import type { Device, KeyValueStorage } from '../device/device';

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

export type DraftContent = Pick<PostDraft, 'body' | 'imageUri' | 'errorCode'>;

export const EMPTY_DRAFT_CONTENT: DraftContent = { body: '', imageUri: null, errorCode: null };

export interface PostDrafts {
  store: StoreApi<PostDraft[]>;
  /** Creates the user's draft in the league if there is none. A change clears `errorCode`. */
  updateDraft(userId: string, leagueId: string, changes: Partial<DraftContent>): Promise<void>;
  deleteDrafts(isMatch: (draft: PostDraft) => boolean): Promise<void>;
}

/** Every user's unpublished posts. A draft owns its image file, which is deleted with it. */
export async function loadPostDrafts(
  storage: KeyValueStorage,
  device: Device,
): Promise<PostDrafts> {
  const savedDrafts = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as PostDraft[];
  const store = createStore(() => savedDrafts);

  async function replaceDrafts(drafts: PostDraft[]): Promise<void> {
    const previousDrafts = store.getState();
    store.setState(drafts, true);
    await storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
    for (const { imageUri } of previousDrafts) {
      const isInUse = drafts.some((draft) => draft.imageUri === imageUri);
      if (imageUri && !isInUse) await device.images.deleteImage(imageUri);
    }
  }

  return {
    store,
    updateDraft(userId, leagueId, changes) {
      const drafts = store.getState();
      const saved = drafts.find((draft) => draft.userId === userId && draft.leagueId === leagueId);
      const current = saved ?? {
        ...EMPTY_DRAFT_CONTENT,
        id: device.createUuid(),
        userId,
        leagueId,
      };
      const otherDrafts = drafts.filter((draft) => draft !== saved);
      return replaceDrafts([...otherDrafts, { ...current, errorCode: null, ...changes }]);
    },
    deleteDrafts: (isMatch) => replaceDrafts(store.getState().filter((draft) => !isMatch(draft))),
  };
}
