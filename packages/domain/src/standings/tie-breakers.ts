import { groupBy } from '../collections';
import { TIE_BREAKERS, type TieBreaker } from '../league-rules';
import type { Pairing } from '../scheduling/round-robin';
import { sumResults, type TeamMatchResult, type TeamTotals } from './team-totals';

/** What can order two teams that are level on points. */
export const DECIDING_CRITERIA = [...TIE_BREAKERS, 'name'] as const;
export type DecidingCriterion = (typeof DECIDING_CRITERIA)[number];

export interface RankingEntry {
  team: { id: string; name: string };
  results: readonly TeamMatchResult[];
  /** `points` includes point adjustments. */
  totals: TeamTotals;
  fairPlayPoints: number;
  /** Absent while head-to-head criteria are skipped. */
  headToHead?: TeamTotals;
}

/** A higher value ranks higher. */
const CRITERION_VALUES: Record<TieBreaker, (entry: RankingEntry) => number> = {
  goal_difference: ({ totals }) => totals.goalDifference,
  goals_for: ({ totals }) => totals.goalsFor,
  wins: ({ totals }) => totals.winCount,
  head_to_head_points: ({ headToHead }) => headToHead?.points ?? 0,
  head_to_head_goal_difference: ({ headToHead }) => headToHead?.goalDifference ?? 0,
  head_to_head_goals_for: ({ headToHead }) => headToHead?.goalsFor ?? 0,
  fair_play: ({ fairPlayPoints }) => -fairPlayPoints,
};

/** The sets of teams that are still level when the first head-to-head criterion is reached. */
function groupLevelEntries<Entry extends RankingEntry>(
  entries: readonly Entry[],
  tieBreakers: readonly TieBreaker[],
): Entry[][] {
  const headToHeadIndex = tieBreakers.findIndex((name) => name.startsWith('head_to_head'));
  const earlierCriteria = headToHeadIndex < 0 ? tieBreakers : tieBreakers.slice(0, headToHeadIndex);
  const groups = groupBy(entries, (entry) =>
    [entry.totals.points, ...earlierCriteria.map((name) => CRITERION_VALUES[name](entry))].join(),
  );
  return [...groups.values()];
}

function addHeadToHead<Entry extends RankingEntry>(
  levelEntries: Entry[],
  unconfirmedMatches: readonly Pairing[],
): Entry[] {
  const teamIds = new Set(levelEntries.map((entry) => entry.team.id));
  const hasUnconfirmedMatch = unconfirmedMatches.some(
    (match) => teamIds.has(match.homeTeamId) && teamIds.has(match.awayTeamId),
  );
  if (hasUnconfirmedMatch) return levelEntries;
  return levelEntries.map((entry) => ({
    ...entry,
    headToHead: sumResults(entry.results.filter((row) => teamIds.has(row.opponentId))),
  }));
}

export function findDecidingCriterion(
  first: RankingEntry,
  second: RankingEntry,
  tieBreakers: readonly TieBreaker[],
): DecidingCriterion {
  const criterion = tieBreakers.find(
    (name) => CRITERION_VALUES[name](first) !== CRITERION_VALUES[name](second),
  );
  return criterion ?? 'name';
}

function compareEntries(
  first: RankingEntry,
  second: RankingEntry,
  tieBreakers: readonly TieBreaker[],
): number {
  const pointDifference = second.totals.points - first.totals.points;
  if (pointDifference !== 0) return pointDifference;
  const criterion = findDecidingCriterion(first, second, tieBreakers);
  if (criterion === 'name') return first.team.name.localeCompare(second.team.name, 'en');
  return CRITERION_VALUES[criterion](second) - CRITERION_VALUES[criterion](first);
}

/** Orders by points, then `tieBreakers`, then name. */
export function rankEntries<Entry extends RankingEntry>(
  entries: readonly Entry[],
  tieBreakers: readonly TieBreaker[],
  unconfirmedMatches: readonly Pairing[],
): Entry[] {
  return groupLevelEntries(entries, tieBreakers)
    .flatMap((levelEntries) => addHeadToHead(levelEntries, unconfirmedMatches))
    .sort((first, second) => compareEntries(first, second, tieBreakers));
}
