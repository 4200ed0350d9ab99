import type { EventInput, ReportInput } from '@league/api';
import { applyOutboxItem, computeLocalRecord } from './local-record';
import {
  appendItems,
  PENDING_RESULT,
  type MatchDraft,
  type OutboxContent,
  type OutboxItem,
  type StoredMatch,
} from './stored-match';

// Each function returns the stored match after one action of the referee.

/** Events are immutable, so an edit removes one event and adds another. */
export interface EventChange {
  removedEvents?: EventInput[];
  addedEvents?: EventInput[];
  draft?: MatchDraft;
}

/** The match rules refuse the item, or it changes nothing: the second half of a double tap. */
export class ItemNotAllowedError extends Error {}

function appendAllowedItems(stored: StoredMatch, contents: OutboxContent[]): StoredMatch {
  const next = appendItems(stored, contents);
  let record = computeLocalRecord(stored);
  for (const item of next.items.slice(stored.items.length)) {
    const nextRecord = applyOutboxItem(stored.match, record, item);
    if (nextRecord === null || nextRecord === record) {
      throw new ItemNotAllowedError(
        `${item.kind} ${item.payload.id} is not allowed while status is ${record.status}`,
      );
    }
    record = nextRecord;
  }
  return next;
}

function removeItems(stored: StoredMatch, isRemoved: (item: OutboxItem) => boolean): StoredMatch {
  return { ...stored, items: stored.items.filter((item) => !isRemoved(item)) };
}

// Without player ids, because an organizer may have assigned the event to another player since.
function buildTombstone(event: EventInput, baseVersion: number): OutboxContent {
  const { id, type, period, minute, addedMinute, source, createdAt } = event;
  const { teamId, shirtNumber, shirtNumberIn } = event;
  const identity = { id, type, period, minute, addedMinute, source, createdAt };
  return {
    kind: 'tombstone',
    payload: { ...identity, teamId, shirtNumber, shirtNumberIn, deleted: true, baseVersion },
  };
}

export function changeDraft(stored: StoredMatch, draft: MatchDraft): StoredMatch {
  return { ...stored, draft: { ...stored.draft, ...draft } };
}

export function changePresence(
  stored: StoredMatch,
  playerIds: string[],
  isPresent: boolean,
): StoredMatch {
  const { home, away } = stored.match.rosters;
  const presentIds =
    stored.draft.presentPlayerIds ??
    [...home, ...away].filter((player) => player.isPresent).map((player) => player.playerId);
  const otherIds = presentIds.filter((playerId) => !playerIds.includes(playerId));
  return changeDraft(stored, {
    presentPlayerIds: isPresent ? [...otherIds, ...playerIds] : otherIds,
  });
}

export function changeEvents(stored: StoredMatch, change: EventChange): StoredMatch {
  const { removedEvents = [], addedEvents = [], draft } = change;
  const baseVersion = stored.match.version;
  // The server does not hold an event that it refused, so that event needs no tombstone.
  const refusedItems = stored.items.filter(
    ({ kind, status, payload }) =>
      kind === 'event' && status === 'failed' && removedEvents.some(({ id }) => id === payload.id),
  );
  const contents = [
    ...removedEvents
      .filter(({ id }) => !refusedItems.some(({ payload }) => payload.id === id))
      .map((event) => buildTombstone(event, baseVersion)),
    ...addedEvents.map((event): OutboxContent => ({
      kind: 'event',
      payload: { ...event, baseVersion },
    })),
  ];
  const next = appendAllowedItems(
    removeItems(stored, (item) => refusedItems.includes(item)),
    contents,
  );
  return draft ? changeDraft(next, draft) : next;
}

/** The report replaces one that the server refused. */
export function addReport(stored: StoredMatch, report: ReportInput): StoredMatch {
  return appendAllowedItems(
    removeItems(stored, ({ kind, status }) => kind === 'report' && status === 'failed'),
    [{ kind: 'report', payload: { ...report, baseVersion: stored.match.version } }],
  );
}

export function retryFailedItems(stored: StoredMatch): StoredMatch {
  const items = stored.items.map((item) =>
    item.status === 'failed' ? { ...item, ...PENDING_RESULT } : item,
  );
  return { ...stored, items };
}

export function discardFailedItems(stored: StoredMatch): StoredMatch {
  return removeItems(stored, ({ status }) => status === 'failed');
}
