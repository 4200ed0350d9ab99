import { groupBy, sumBy } from '../collections';
import type { TieBreaker } from '../league-rules';
import type { TeamResult } from '../match/match-result';
import { computePlayerCards, type MatchCardEvent } from '../match/player-cards';
import type { Pairing } from '../scheduling/round-robin';
import { sumResults, type TeamMatchResult, type TeamTotals } from './team-totals';
import {
  findDecidingCriterion,
  rankEntries,
  type DecidingCriterion,
  type RankingEntry,
} from './tie-breakers';

export const FORM_LENGTH = 5;
const DISMISSAL_FAIR_PLAY_POINTS = 3;

/** What one round-robin stage has produced so far. */
export interface StageRecord {
  tieBreakers: readonly TieBreaker[];
  /** In kickoff order. */
  results: readonly TeamMatchResult[];
  /** Neither confirmed nor cancelled. */
  unconfirmedMatches: readonly Pairing[];
  /** Of the confirmed matches. Only `fair_play` reads them. */
  cardEvents: readonly MatchCardEvent[];
  pointAdjustments: readonly { teamId: string; points: number }[];
}

export interface RankedTeam<Team> extends TeamTotals {
  team: Team;
  position: number;
  /** The latest results, oldest first. */
  form: TeamResult[];
  /**
   * Null unless the row is level on points with another. It names what separates the row from
   * the next one; the last row of a tie names what separates it from the previous one.
   */
  decidedBy: DecidingCriterion | null;
}

function countFairPlayPoints(cardEvents: readonly MatchCardEvent[]): number {
  const playerCards = [...groupBy(cardEvents, (event) => event.matchId).values()].flatMap(
    (matchEvents) => [...computePlayerCards(matchEvents).values()],
  );
  return sumBy(
    playerCards,
    (cards) => cards.accumulatedYellowCount + (cards.dismissal ? DISMISSAL_FAIR_PLAY_POINTS : 0),
  );
}

function buildRankingEntry(teamId: string, stage: StageRecord): Omit<RankingEntry, 'team'> {
  const isOfTeam = (row: { teamId: string | null }): boolean => row.teamId === teamId;
  const results = stage.results.filter(isOfTeam);
  const totals = sumResults(results);
  const adjustmentPoints = sumBy(stage.pointAdjustments.filter(isOfTeam), (row) => row.points);
  return {
    results,
    totals: { ...totals, points: totals.points + adjustmentPoints },
    fairPlayPoints: countFairPlayPoints(stage.cardEvents.filter(isOfTeam)),
  };
}

/** The table of `teams`, which are one group or a whole league, in rank order. */
export function computeStandings<Team extends { id: string; name: string }>(
  teams: readonly Team[],
  stage: StageRecord,
): RankedTeam<Team>[] {
  const entries = rankEntries(
    teams.map((team) => ({ team, ...buildRankingEntry(team.id, stage) })),
    stage.tieBreakers,
    stage.unconfirmedMatches,
  );
  return entries.map((entry, index) => {
    const levelEntry = [entries[index + 1], entries[index - 1]].find(
      (adjacent) => adjacent?.totals.points === entry.totals.points,
    );
    return {
      team: entry.team,
      position: index + 1,
      ...entry.totals,
      form: entry.results
        .filter((row) => !row.isAwardedInAdvance)
        .slice(-FORM_LENGTH)
        .map((row) => row.result),
      decidedBy: levelEntry ? findDecidingCriterion(entry, levelEntry, stage.tieBreakers) : null,
    };
  });
}
