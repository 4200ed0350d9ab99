import { deleteAccountEndpoint, getProfileEndpoint } from '@league/api';
import type { Device, KeyValueStorage } from '../device/device';
import type { GetOutbox } from '../sync/load-outboxes';
import type { PostDrafts } from './post-drafts';
import type { Session, SessionState } from './session';

/** Holds the user's id from a deletion request until its outcome is known. */
const STORAGE_KEY = 'pendingDeletion';

export interface AccountDeletion {
  /** Deletes the signed-in user's account, signs out, and deletes their data on the phone. */
  deleteAccount(): Promise<void>;
  /** Asks the server whether a request without a reply took effect. It never rejects. */
  checkPendingDeletion(): Promise<void>;
}

interface Dependencies {
  device: Device;
  storage: KeyValueStorage;
  session: Session;
  getOutbox: GetOutbox;
  postDrafts: PostDrafts;
}

/** The query cache needs nothing: a change of user discards it. */
async function deleteLocalData(
  { device, getOutbox, postDrafts }: Dependencies,
  state: SessionState,
): Promise<void> {
  await getOutbox(state).deleteMatches();
  await postDrafts.deleteDrafts((draft) => draft.userId === state.user?.id);
  await device.images.clearCache();
}

export async function loadAccountDeletion(dependencies: Dependencies): Promise<AccountDeletion> {
  const { storage, session } = dependencies;
  let pendingUserId = await storage.getItem(STORAGE_KEY);
  let isRequestRunning = false;

  function clearPendingDeletion(): Promise<void> {
    pendingUserId = null;
    return storage.removeItem(STORAGE_KEY);
  }

  async function checkPendingDeletion(): Promise<void> {
    if (pendingUserId === null || isRequestRunning) return;
    const { api } = session.store.getState();
    await api
      .request(getProfileEndpoint, {})
      .then(clearPendingDeletion)
      .catch(() => undefined);
  }

  // When the reply is lost, the end of the session is the only sign that the account is deleted.
  session.store.subscribe(({ user, hasExpired }, previous) => {
    if (user || !previous.user || previous.user.id !== pendingUserId) return;
    if (hasExpired) void deleteLocalData(dependencies, previous);
    void clearPendingDeletion();
  });

  return {
    checkPendingDeletion,
    async deleteAccount() {
      const state = session.store.getState();
      if (!state.user) return;
      isRequestRunning = true;
      pendingUserId = state.user.id;
      try {
        await storage.setItem(STORAGE_KEY, pendingUserId);
        await state.api.request(deleteAccountEndpoint, {});
        await session.signOut();
        await deleteLocalData(dependencies, state);
      } finally {
        isRequestRunning = false;
        void checkPendingDeletion();
      }
    },
  };
}
