import { getScoringSide, type MatchEventCore } from './match-event';
import {
  getAwardedScore,
  type MatchOutcome,
  type MatchStatus,
  type Score,
  type WalkoverRules,
} from './match-result';
import { sortTimeline } from './timeline';

/** A match's stored facts. `events` holds the events that count: no deleted or pending ones. */
export interface MatchRecord<Event extends MatchEventCore = MatchEventCore> {
  homeTeamId: string;
  status: MatchStatus;
  outcome: MatchOutcome;
  events: readonly Event[];
}

export interface MatchState<Event extends MatchEventCore = MatchEventCore> extends Score {
  status: MatchStatus;
  outcome: MatchOutcome;
  /** The latest period that has started; 1 before kickoff. */
  period: number;
  periodStartedAt: string | null;
  hasScoreOverride: boolean;
  timeline: Event[];
}

export function countGoals(
  events: readonly Pick<MatchEventCore, 'type' | 'teamId'>[],
  homeTeamId: string,
): Score {
  const scoringSides = events.map((event) => getScoringSide(event, homeTeamId));
  return {
    homeScore: scoringSides.filter((side) => side === 'home').length,
    awayScore: scoringSides.filter((side) => side === 'away').length,
  };
}

/** The `score_override` that stands. `timeline` must be in match order. */
export function findScoreOverride<Event extends MatchEventCore>(
  timeline: readonly Event[],
): Event | undefined {
  return timeline.filter((event) => event.type === 'score_override').at(-1);
}

function findOverrideScore(events: readonly MatchEventCore[]): Score | null {
  const override = findScoreOverride(events);
  if (!override) return null;
  return { homeScore: override.homeScore ?? 0, awayScore: override.awayScore ?? 0 };
}

/** Derives score, period and timeline. The server and the referee's phone both call it. */
export function computeMatchState<Event extends MatchEventCore>(
  record: MatchRecord<Event>,
  rules: WalkoverRules,
): MatchState<Event> {
  const timeline = sortTimeline(record.events);
  const overrideScore = findOverrideScore(timeline);
  const score =
    overrideScore ??
    getAwardedScore(record.outcome, rules) ??
    countGoals(timeline, record.homeTeamId);
  const secondHalf = timeline.find((event) => event.type === 'second_half');
  const periodStart = secondHalf ?? timeline.find((event) => event.type === 'kickoff');
  return {
    status: record.status,
    outcome: record.outcome,
    ...score,
    period: secondHalf ? 2 : 1,
    periodStartedAt: periodStart?.occurredAt ?? null,
    hasScoreOverride: overrideScore !== null,
    timeline,
  };
}
