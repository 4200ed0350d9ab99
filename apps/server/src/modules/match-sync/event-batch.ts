import type { EventInput, SyncResult } from '@league/api';
import { applyEventDeletion, applyMatchEvent, LIMITS } from '@league/domain';
import type { PendingEvent } from '../../database/json-types';
import { RequestError } from '../../http/request-error';
import { resolvePlayerFields, type TeamMembership } from '../matches/build-events';
import type { LockedMatch, StoredEvent } from '../matches/locked-match';
import { needsReview, type SyncSender } from './sync-sender';

type ItemStatus = Exclude<SyncResult['status'], 'rejected'>;

export interface PendingEventItem {
  kind: 'event' | 'tombstone';
  event: PendingEvent;
}

/** The working state of one request. `applyBatchItem` changes it in memory, item by item. */
export interface EventBatch {
  match: LockedMatch;
  sender: SyncSender;
  memberships: TeamMembership[];
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  receivedAtMs: number;
  /** Stored events with an id in this batch, deleted ones included. */
  storedEvents: Map<string, StoredEvent>;
  /** Earlier items in review with an id in this batch. */
  pendingItems: PendingEventItem[];
  newPendingItems: PendingEventItem[];
  hasAcceptedItem: boolean;
}

const CONTENT_FIELDS = [
  'matchId',
  'type',
  'period',
  'minute',
  'addedMinute',
  'teamId',
  'source',
  'createdAt',
] as const;

// One that the phone left out was resolved on arrival, and may resolve differently now.
const PLAYER_FIELDS = ['playerId', 'shirtNumber', 'incomingPlayerId', 'shirtNumberIn'] as const;

function buildEvent(batch: EventBatch, input: EventInput): PendingEvent {
  const createdAtMs = Date.parse(input.createdAt);
  const occurredAtMs = Math.min(Math.max(createdAtMs + batch.clockOffsetMs, 0), batch.receivedAtMs);
  return {
    id: input.id,
    matchId: batch.match.id,
    sequence: batch.match.eventCount + 1,
    type: input.type,
    period: input.period,
    minute: input.minute,
    addedMinute: input.addedMinute ?? 0,
    ...resolvePlayerFields(batch.match, batch.memberships, input),
    homeScore: null,
    awayScore: null,
    reason: null,
    source: input.source,
    isRetroactive: input.isRetroactive ?? false,
    createdAt: new Date(createdAtMs).toISOString(),
    occurredAt: new Date(occurredAtMs).toISOString(),
  };
}

function hasSameContent(known: PendingEvent, event: PendingEvent, input: EventInput): boolean {
  const sentFields = [...CONTENT_FIELDS, ...PLAYER_FIELDS.filter((field) => input[field])];
  return sentFields.every((field) => known[field] === event[field]);
}

function requireValidNewEvent(batch: EventBatch, input: EventInput): void {
  if (input.source === 'organizer') {
    throw new RequestError('invalid_input', "source must be 'tap' or 'voice' for a new event");
  }
  if (batch.match.eventCount >= LIMITS.eventsPerMatch) {
    throw new RequestError(
      'too_many_events',
      `a match holds at most ${LIMITS.eventsPerMatch} events`,
    );
  }
}

function holdForReview(batch: EventBatch, item: PendingEventItem): ItemStatus {
  batch.newPendingItems.push(item);
  batch.sender.hasItemInReview = true;
  batch.match = { ...batch.match, hasConflict: true };
  return 'pending_review';
}

function acceptItem(batch: EventBatch, { kind, event }: PendingEventItem): ItemStatus {
  const { match, sender } = batch;
  const storedEvent: StoredEvent = {
    ...event,
    isDeleted: kind === 'tombstone',
    recordedByUserId: sender.userId,
    deviceId: sender.deviceId,
  };
  const record =
    kind === 'tombstone'
      ? applyEventDeletion(match, event.id)
      : applyMatchEvent(match, storedEvent);
  if (!record) {
    const message = `a ${event.type} ${kind} is not allowed while status is ${match.status}`;
    throw new RequestError('invalid_match_status', message);
  }
  batch.match = { ...match, ...record, hasConflict: match.hasConflict || match.hasScoreOverride };
  batch.storedEvents.set(event.id, storedEvent);
  batch.hasAcceptedItem = true;
  return 'accepted';
}

/** Decides one item by the table in docs/sync.md. A RequestError rejects this item alone. */
export function applyBatchItem(batch: EventBatch, input: EventInput): ItemStatus {
  const kind = input.deleted ? 'tombstone' : 'event';
  const newEvent = buildEvent(batch, input);
  const storedEvent = batch.storedEvents.get(input.id);
  const pendingItems = [...batch.pendingItems, ...batch.newPendingItems].filter(
    (item) => item.event.id === input.id,
  );
  const knownEvent = storedEvent ?? pendingItems[0]?.event;

  if (!knownEvent) requireValidNewEvent(batch, input);
  else if (!hasSameContent(knownEvent, newEvent, input)) {
    throw new RequestError('id_reused', `id ${input.id} is stored with other content`);
  }
  if (storedEvent && (kind === 'event' || storedEvent.isDeleted)) return 'accepted';
  if (pendingItems.some((item) => item.kind === kind || item.kind === 'tombstone'))
    return 'pending_review';

  const item = {
    kind,
    event: { ...newEvent, sequence: (knownEvent ?? newEvent).sequence },
  } as const;
  const status = needsReview(batch.match, batch.sender, input.baseVersion)
    ? holdForReview(batch, item)
    : acceptItem(batch, item);
  if (!knownEvent) batch.match = { ...batch.match, eventCount: newEvent.sequence };
  return status;
}
