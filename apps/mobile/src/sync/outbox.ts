import { getAgendaEndpoint, getErrorCode, type EndpointResponse } from '@league/api';
import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../device/unsubscribe';
import { changeDraft } from './outbox-changes';
import { getRetryDelayMs } from './retry-delay';
import {
  isPermanentFailure,
  reloadMatch,
  sendEmptyBatch,
  sendPendingItems,
  type SyncContext,
} from './send-items';
import type { MatchDraft, StoredMatch, StoredMatches } from './stored-match';

/** The signed-in referee's matches and unsent items; see docs/sync.md. */
export interface Outbox {
  matches: StoreApi<StoredMatches>;
  /** Resolves once `change`, from outbox-changes.ts, is on disk. It waits for no request. */
  commitChange(matchId: string, change: (stored: StoredMatch) => StoredMatch): Promise<void>;
  saveDraft(matchId: string, draft: MatchDraft): Promise<void>;
  /** One attempt for every match, now. It never rejects. */
  sendAllItems(): Promise<void>;
  /** It never rejects. */
  sendHeartbeat(matchId: string): Promise<void>;
  /** Sends now, and retries failures by timer until the returned function is called. */
  startSending(): Unsubscribe;
  loadMatch(matchId: string): Promise<void>;
  loadAgenda(): Promise<EndpointResponse<typeof getAgendaEndpoint>>;
  deleteMatches(): Promise<void>;
}

interface MatchQueue {
  lastAttempt: Promise<void>;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

export function createOutbox(context: SyncContext): Outbox {
  const { api, store, analytics } = context;
  const queues = new Map<string, MatchQueue>();
  let isRetryEnabled = false;

  /** Attempts for one match run one after another, and never wait for another match. */
  function queueAttempt(matchId: string, { isHeartbeat = false } = {}): Promise<void> {
    const queue = queues.get(matchId) ?? { lastAttempt: Promise.resolve(), failureCount: 0 };
    queues.set(matchId, queue);
    queue.lastAttempt = queue.lastAttempt.then(async () => {
      clearTimeout(queue.retryTimer);
      try {
        await sendPendingItems(context, matchId);
        if (isHeartbeat) await sendEmptyBatch(context, matchId);
        queue.failureCount = 0;
      } catch (error) {
        if (!isRetryEnabled || isPermanentFailure(error)) return;
        // Once per outage, however long it lasts.
        if (queue.failureCount === 0) {
          analytics.trackEvent({ name: 'sync_failed', code: getErrorCode(error) });
        }
        queue.failureCount += 1;
        const delayMs = getRetryDelayMs(queue.failureCount);
        queue.retryTimer = setTimeout(() => void queueAttempt(matchId), delayMs);
      }
    });
    return queue.lastAttempt;
  }

  async function sendAllItems(): Promise<void> {
    await Promise.all(Object.keys(store.state.getState()).map((matchId) => queueAttempt(matchId)));
  }

  return {
    matches: store.state,
    async commitChange(matchId, change) {
      await store.updateMatch(matchId, change);
      void queueAttempt(matchId);
    },
    saveDraft: (matchId, draft) =>
      store.updateMatch(matchId, (stored) => changeDraft(stored, draft)),
    sendAllItems,
    sendHeartbeat: (matchId) => queueAttempt(matchId, { isHeartbeat: true }),
    startSending() {
      isRetryEnabled = true;
      void sendAllItems();
      return () => {
        isRetryEnabled = false;
        queues.forEach((queue) => clearTimeout(queue.retryTimer));
      };
    },
    loadMatch: (matchId) => reloadMatch(context, matchId),
    async loadAgenda() {
      const agenda = await api.request(getAgendaEndpoint, {});
      await store.saveAgenda(agenda.matches);
      return agenda;
    },
    deleteMatches: store.deleteMatches,
  };
}
