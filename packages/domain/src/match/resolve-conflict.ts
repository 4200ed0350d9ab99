import { getStatusFromEvents } from './apply-match-item';
import type { MatchEventCore } from './match-event';
import { hasMatchEnded, isMatchInPlay, type MatchOutcome, type MatchStatus } from './match-result';
import type { MatchRecord } from './match-state';
import type { ShootoutScore } from './shootout';

/** The part of a result that goals do not give. */
interface ReportedResult extends ShootoutScore {
  outcome: MatchOutcome;
}

/** A match and the referee's items that await review. */
export interface MatchConflict<
  Event extends MatchEventCore = MatchEventCore,
> extends ReportedResult {
  status: MatchStatus;
  events: readonly Event[];
  /** The referee's accepted report; `played` without a shoot-out when there is none. */
  report: ReportedResult;
  pendingItems: {
    events: readonly Event[];
    deletedEventIds: readonly string[];
    report: ReportedResult | null;
  };
}

export interface ConflictSelection {
  /** Period and player events, stored or pending. */
  countedEventIds: string[];
  shouldKeepScoreOverride: boolean;
  shouldAcceptReport: boolean;
}

type ResolvedMatch<Event extends MatchEventCore> = Omit<MatchRecord<Event>, 'homeTeamId'> &
  ShootoutScore;

function hasScoreOverride(events: readonly MatchEventCore[]): boolean {
  return events.some((event) => event.type === 'score_override');
}

function hasSameEvents(
  first: readonly MatchEventCore[],
  second: readonly MatchEventCore[],
): boolean {
  return first.length === second.length && first.every((event) => second.includes(event));
}

function getResolvedStatus(match: MatchConflict, events: MatchEventCore[]): MatchStatus {
  if (hasSameEvents(match.events, events)) return match.status;
  if (match.status === 'confirmed') return 'reported';
  const eventStatus = getStatusFromEvents(events);
  if (hasMatchEnded(match.status)) {
    // A result that was entered while the referee was still recording gives way to the live match.
    const hasNewPeriod = eventStatus !== getStatusFromEvents(match.events);
    const isResumed = hasNewPeriod && isMatchInPlay(eventStatus) && !hasScoreOverride(events);
    return isResumed ? eventStatus : match.status;
  }
  if (eventStatus !== 'scheduled') return eventStatus;
  // Goals or cards without a kickoff still mean that the match was played.
  if (events.length > 0) return 'finished';
  return isMatchInPlay(match.status) ? 'scheduled' : match.status;
}

/** The match after an organizer's `selection`. The server stores it and the screens preview it. */
export function resolveConflict<Event extends MatchEventCore>(
  match: MatchConflict<Event>,
  selection: ConflictSelection,
): ResolvedMatch<Event> {
  const countedIds = new Set(selection.countedEventIds);
  const events = [...match.events, ...match.pendingItems.events].filter((event) =>
    event.type === 'score_override' ? selection.shouldKeepScoreOverride : countedIds.has(event.id),
  );
  const acceptedReport = selection.shouldAcceptReport ? match.pendingItems.report : null;
  const earlierResult = hasScoreOverride(match.events) ? match.report : match;
  const { outcome, homeShootoutScore, awayShootoutScore } = hasScoreOverride(events)
    ? match
    : (acceptedReport ?? earlierResult);
  const status = acceptedReport ? 'reported' : getResolvedStatus(match, events);
  return { status, events, outcome, homeShootoutScore, awayShootoutScore };
}
