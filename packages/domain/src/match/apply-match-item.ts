import {
  isPeriodEventType,
  PERIOD_EVENT_TYPES,
  type MatchEventCore,
  type MatchEventType,
} from './match-event';
import { getNextMatchStatus } from './match-machine';
import type { MatchOutcome, MatchStatus } from './match-result';
import type { MatchRecord } from './match-state';

// Each apply function returns the record after a referee's item, or null when it is not allowed.

function getStatusAfterEvent(record: MatchRecord, type: MatchEventType): MatchStatus | null {
  if (!isPeriodEventType(type)) return getNextMatchStatus(record.status, 'record_player_event');
  const isRepeated = record.events.some((event) => event.type === type);
  return isRepeated ? null : getNextMatchStatus(record.status, type);
}

function getStatusAfterDeletion(record: MatchRecord, type: MatchEventType): MatchStatus | null {
  if (!isPeriodEventType(type)) return getNextMatchStatus(record.status, 'record_player_event');
  if (type === 'kickoff' && record.events.length > 1) return null;
  return getNextMatchStatus(record.status, `undo_${type}`);
}

export function applyMatchEvent<Event extends MatchEventCore>(
  record: MatchRecord<Event>,
  event: Event,
): MatchRecord<Event> | null {
  const status = getStatusAfterEvent(record, event.type);
  return status && { ...record, status, events: [...record.events, event] };
}

/** Deleting an event that the record does not hold is allowed and changes nothing. */
export function applyEventDeletion<Event extends MatchEventCore>(
  record: MatchRecord<Event>,
  eventId: string,
): MatchRecord<Event> | null {
  const deletedEvent = record.events.find((event) => event.id === eventId);
  if (!deletedEvent) return record;
  const status = getStatusAfterDeletion(record, deletedEvent.type);
  const events = record.events.filter((event) => event !== deletedEvent);
  return status && { ...record, status, events };
}

export function applyMatchReport<Event extends MatchEventCore>(
  record: MatchRecord<Event>,
  outcome: MatchOutcome,
): MatchRecord<Event> | null {
  const action = outcome === 'played' ? 'report' : 'report_unfinished';
  const status = getNextMatchStatus(record.status, action);
  // An organizer's override fixes the outcome together with the score.
  const hasScoreOverride = record.events.some((event) => event.type === 'score_override');
  return status && { ...record, status, outcome: hasScoreOverride ? record.outcome : outcome };
}

/** The status that the period events in `events` lead to from `scheduled`. */
export function getStatusFromEvents(events: readonly Pick<MatchEventCore, 'type'>[]): MatchStatus {
  let status: MatchStatus = 'scheduled';
  for (const type of PERIOD_EVENT_TYPES) {
    if (events.some((event) => event.type === type)) {
      status = getNextMatchStatus(status, type) ?? status;
    }
  }
  return status;
}
