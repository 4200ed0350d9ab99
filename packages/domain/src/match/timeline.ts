import type { MatchEventCore, MatchEventType } from './match-event';

type TimelineEvent = Pick<
  MatchEventCore,
  'type' | 'period' | 'minute' | 'addedMinute' | 'sequence'
>;

const RANK_WITHIN_PERIOD: Partial<Record<MatchEventType, number>> = {
  kickoff: -1,
  second_half: -1,
  halftime: 1,
  fulltime: 1,
  score_override: 2,
};

function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return (
    first.period - second.period ||
    (RANK_WITHIN_PERIOD[first.type] ?? 0) - (RANK_WITHIN_PERIOD[second.type] ?? 0) ||
    first.minute - second.minute ||
    first.addedMinute - second.addedMinute ||
    first.sequence - second.sequence
  );
}

/** A copy of `events` in match order, with each period's start first and its end last. */
export function sortTimeline<Event extends TimelineEvent>(events: readonly Event[]): Event[] {
  return [...events].sort(compareEvents);
}
