import type { EventInput, MatchEvent, RefereeMatch } from '@league/api';
import {
  applyEventDeletion,
  applyMatchEvent,
  applyMatchReport,
  getStatusFromEvents,
  LIMITS,
  type MatchRecord,
} from '@league/domain';
import type { OutboxItem, StoredMatch } from './stored-match';

type LocalRecord = MatchRecord<MatchEvent>;

/** `input` as the server will return it. It sorts after stored events of the same minute. */
export function buildLocalEvent(
  { rosters }: RefereeMatch,
  input: EventInput,
  itemSequence = 0,
): MatchEvent {
  const findName = (playerId?: string | null): string | null =>
    [...rosters.home, ...rosters.away].find((player) => player.playerId === playerId)
      ?.displayName ?? null;
  return {
    id: input.id,
    type: input.type,
    period: input.period,
    minute: input.minute,
    addedMinute: input.addedMinute ?? 0,
    sequence: LIMITS.eventsPerMatch + itemSequence,
    teamId: input.teamId ?? null,
    shirtNumber: input.shirtNumber ?? null,
    shirtNumberIn: input.shirtNumberIn ?? null,
    playerId: input.playerId ?? null,
    incomingPlayerId: input.incomingPlayerId ?? null,
    playerName: findName(input.playerId),
    incomingPlayerName: findName(input.incomingPlayerId),
    homeScore: null,
    awayScore: null,
    reason: null,
    source: input.source,
    createdAt: input.createdAt,
    occurredAt: input.createdAt,
  };
}

/** The record after `item`, or null when the match rules do not allow it. */
export function applyOutboxItem(
  match: RefereeMatch,
  record: LocalRecord,
  item: OutboxItem,
): LocalRecord | null {
  if (item.kind === 'report') return applyMatchReport(record, item.payload.outcome);
  if (item.kind === 'tombstone') return applyEventDeletion(record, item.payload.id);
  // After a lost reply, the stored match holds an event whose item is still pending.
  if (record.events.some((event) => event.id === item.payload.id)) return record;
  return applyMatchEvent(record, buildLocalEvent(match, item.payload, item.sequence));
}

/**
 * The server's match with this phone's items on top. Events that are refused or in review stay in
 * it, so the referee keeps their own version even after an organizer has closed the match.
 */
export function computeLocalRecord({ match, items }: StoredMatch): LocalRecord {
  const { status, outcome, events } = match;
  let record: LocalRecord = { homeTeamId: match.homeTeam.id, status, outcome, events };
  for (const item of items) {
    // A refused report leaves the match open, so that it can be corrected and submitted again.
    if (item.kind === 'report' && item.status === 'failed') continue;
    record =
      applyOutboxItem(match, record, item) ??
      applyOutboxItem(match, { ...record, status: getStatusFromEvents(record.events) }, item) ??
      record;
  }
  return record;
}
