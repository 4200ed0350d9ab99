import {
  eventInputSchema,
  type EndpointBody,
  type EndpointResponse,
  type EventInput,
  type sendEventBatchEndpoint,
  type SyncResult,
} from '@league/api';
import * as z from 'zod';
import type { Context } from '../../context';
import { notifyChange } from '../../database/change-channel';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { RequestError } from '../../http/request-error';
import { listMatchMemberships } from '../matches/build-events';
import { lockMatch, type LockedMatch, type StoredEvent } from '../matches/locked-match';
import { saveMatch } from '../matches/save-match';
import { applyBatchItem, type EventBatch, type PendingEventItem } from './event-batch';
import { requireSyncSender, saveAcceptedVersion } from './sync-sender';

interface BatchItem {
  /** As sent, so that the phone can match the result to its item. */
  id: string | null;
  parsed: z.ZodSafeParseResult<EventInput>;
}

interface KnownItems {
  storedEvents: StoredEvent[];
  pendingItems: PendingEventItem[];
}

const itemIdSchema = z.object({ id: z.string().max(100) });

function parseBatchItem(item: unknown): BatchItem {
  return {
    id: itemIdSchema.safeParse(item).data?.id ?? null,
    parsed: eventInputSchema.safeParse(item),
  };
}

async function listKnownItems(transaction: Transaction, items: BatchItem[]): Promise<KnownItems> {
  const ids = items.flatMap((item) => item.parsed.data?.id ?? []);
  const storedEvents = await transaction
    .selectFrom('matchEvents')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  const pendingItems = await transaction
    .selectFrom('pendingSyncItems')
    .select(['kind', 'event'])
    .where((eb) => eb('itemId', '=', eb.fn.any(eb.val(ids))))
    .where('kind', '!=', 'report')
    .$castTo<PendingEventItem>()
    .execute();
  return { storedEvents, pendingItems };
}

function decideItem(batch: EventBatch, { id, parsed }: BatchItem): SyncResult {
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    return { id, status: 'rejected', code: 'invalid_input', message: problems.join('; ') };
  }
  try {
    return { id, status: applyBatchItem(batch, parsed.data) };
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    return { id, status: 'rejected', code: error.code, message: error.message };
  }
}

/** Stores the contact time alone. It is no change of the match, so the version stays. */
async function saveRefereeContact(transaction: Transaction, match: LockedMatch): Promise<void> {
  const { id, lastRefereeContactAt } = match;
  await transaction
    .updateTable('matches')
    .set({ lastRefereeContactAt })
    .where('id', '=', id)
    .execute();
  await notifyChange(transaction, 'match_changed', id);
}

/** Stores what never enters the timeline: items in review, and events deleted on arrival. */
async function insertUncountedItems(
  transaction: Transaction,
  batch: EventBatch,
  known: KnownItems,
): Promise<void> {
  const knownIds = new Set(known.storedEvents.map((event) => event.id));
  const deletedEvents = [...batch.storedEvents.values()].filter(
    (event) => event.isDeleted && !knownIds.has(event.id),
  );
  await insertRows(transaction, 'matchEvents', deletedEvents);
  const pendingRows = batch.newPendingItems.map((item) => ({
    ...item,
    matchId: batch.match.id,
    itemId: item.event.id,
    userId: batch.sender.userId,
    deviceId: batch.sender.deviceId,
    receivedAt: new Date(batch.receivedAtMs).toISOString(),
  }));
  await insertRows(transaction, 'pendingSyncItems', pendingRows);
}

/** Runs a fixed number of queries, however many items the batch holds. */
export function syncEvents(
  context: Context,
  userId: string,
  body: EndpointBody<typeof sendEventBatchEndpoint>,
): Promise<EndpointResponse<typeof sendEventBatchEndpoint>> {
  const receivedAt = context.clock.now();
  const items = body.events.map(parseBatchItem);
  return context.database.transaction().execute(async (transaction) => {
    const previous = await lockMatch(transaction, body.matchId);
    const sender = await requireSyncSender(transaction, previous, userId, body.deviceId);
    const isAssignedReferee = previous.refereeId === userId;
    const known = await listKnownItems(transaction, items);
    const batch: EventBatch = {
      match: isAssignedReferee
        ? { ...previous, lastRefereeContactAt: receivedAt.toISOString() }
        : previous,
      sender,
      memberships: await listMatchMemberships(transaction, previous),
      clockOffsetMs: receivedAt.getTime() - Date.parse(body.sentAt),
      receivedAtMs: receivedAt.getTime(),
      storedEvents: new Map(known.storedEvents.map((event) => [event.id, event])),
      pendingItems: known.pendingItems,
      newPendingItems: [],
      hasAcceptedItem: false,
    };
    const results = items.map((item) => decideItem(batch, item));

    if (!batch.hasAcceptedItem && batch.newPendingItems.length === 0) {
      if (isAssignedReferee) await saveRefereeContact(transaction, batch.match);
      return { results, version: previous.version };
    }
    await insertUncountedItems(transaction, batch, known);
    const actor = { userId, role: 'referee' } as const;
    const saved = await saveMatch(context, transaction, { previous, next: batch.match, actor });
    if (batch.hasAcceptedItem) await saveAcceptedVersion(transaction, saved, sender);
    return { results, version: saved.version };
  });
}
