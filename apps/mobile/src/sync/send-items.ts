import {
  ApiError,
  getAgendaEndpoint,
  getErrorCode,
  getRefereeMatchEndpoint,
  sendEventBatchEndpoint,
  submitReportEndpoint,
  type ApiClient,
  type ApiErrorCode,
  type SyncResult,
} from '@league/api';
import { hasMatchEnded, LIMITS } from '@league/domain';
import type { Analytics } from '../device/analytics';
import type { MatchStore } from './match-store';
import type { OutboxItem, OutboxResult } from './stored-match';

/** `api` and `store` belong to the same user. */
export interface SyncContext {
  api: ApiClient;
  store: MatchStore;
  deviceId: string;
  analytics: Analytics;
}

/** False for a 401 too: the items wait until their owner has signed in again. */
export function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError && !error.isRetryable && error.code !== 'unauthenticated';
}

/** The pending events before the first pending report, else that report alone. */
function listNextItems(items: OutboxItem[]): OutboxItem[] {
  const pendingItems = items.filter((item) => item.status === 'pending');
  const reportIndex = pendingItems.findIndex((item) => item.kind === 'report');
  const itemCount = reportIndex === -1 ? pendingItems.length : Math.max(reportIndex, 1);
  return pendingItems.slice(0, Math.min(itemCount, LIMITS.eventsPerBatch));
}

async function postItems(
  { api, deviceId }: SyncContext,
  matchId: string,
  items: OutboxItem[],
): Promise<{ results: SyncResult[]; version: number }> {
  if (items[0]?.kind === 'report') {
    const body = { ...items[0].payload, deviceId };
    const result = await api.request(submitReportEndpoint, { params: { id: matchId }, body });
    return { results: [result], version: result.version };
  }
  const events = items.map((item) => item.payload);
  const body = { matchId, deviceId, sentAt: new Date().toISOString(), events };
  return api.request(sendEventBatchEndpoint, { body });
}

function createFailedResult(errorCode: ApiErrorCode): OutboxResult {
  return { status: 'failed', resultVersion: null, errorCode };
}

/** One result per item. Rejects when the request must be repeated. */
async function requestResults(
  context: SyncContext,
  matchId: string,
  items: OutboxItem[],
): Promise<OutboxResult[]> {
  try {
    const { results, version } = await postItems(context, matchId, items);
    // By index, because an event and its tombstone have the same id.
    return items.map(({ payload }, index) => {
      const result = results[index];
      if (result?.id !== payload.id) {
        throw new ApiError('invalid_response', null, `results[${index}].id is not ${payload.id}`);
      }
      if (result.status === 'rejected') return createFailedResult(result.code ?? 'invalid_input');
      return { status: result.status, resultVersion: version, errorCode: null };
    });
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    return items.map(() => createFailedResult(getErrorCode(error)));
  }
}

export async function reloadMatch({ api, store }: SyncContext, matchId: string): Promise<void> {
  const match = await api.request(getRefereeMatchEndpoint, { params: { id: matchId } });
  const stored = store.state.getState()[matchId];
  // The cards of an ended match count in the rosters of the later ones.
  if (stored && !hasMatchEnded(stored.match.status) && hasMatchEnded(match.status)) {
    await store.saveAgenda((await api.request(getAgendaEndpoint, {})).matches);
  }
  await store.saveServerMatch(match);
}

async function reloadMatchIfOlder(
  context: SyncContext,
  matchId: string,
  serverVersion: number,
): Promise<void> {
  const stored = context.store.state.getState()[matchId];
  if (stored && stored.match.version < serverVersion) await reloadMatch(context, matchId);
}

/** Sends a match's pending items in order, then loads the match version that includes them. */
export async function sendPendingItems(context: SyncContext, matchId: string): Promise<void> {
  const getItems = (): OutboxItem[] => context.store.state.getState()[matchId]?.items ?? [];
  while (getItems().some((item) => item.status === 'pending')) {
    const sentItems = listNextItems(getItems());
    const results = await requestResults(context, matchId, sentItems);
    const code = results.find((result) => result.errorCode)?.errorCode;
    if (code) context.analytics.trackEvent({ name: 'sync_failed', code });
    const resultByItem = new Map(sentItems.map((item, index) => [item, results[index]]));
    await context.store.updateMatch(matchId, (stored) => ({
      ...stored,
      items: stored.items.map((item) =>
        resultByItem.has(item) ? { ...item, ...resultByItem.get(item) } : item,
      ),
    }));
  }
  const resultVersions = getItems().map((item) => item.resultVersion ?? 0);
  await reloadMatchIfOlder(context, matchId, Math.max(0, ...resultVersions));
}

/** An empty batch tells viewers that the score is current, and reveals an organizer's change. */
export async function sendEmptyBatch(context: SyncContext, matchId: string): Promise<void> {
  const { version } = await postItems(context, matchId, []);
  await reloadMatchIfOlder(context, matchId, version);
}
