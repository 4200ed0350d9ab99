import type { MatchReview } from '@league/api';
import { computePlayerCards, computeReportFlags, getAttentionReason } from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import { listMatchRosters, type RosterScope } from '../discipline/match-rosters';
import { listMatchDetails, selectMatchSummaries } from '../matches/match-queries';
import { getReportContent, listLatestReports } from './report-queries';

// The teams of a tie swap sides between its legs, unless an organizer has swapped those of one leg.
const firstLegScoreColumn = sql<MatchReview['firstLegScore']>`(
  select case when first_leg.home_team_id = matches.home_team_id
    then json_build_object('homeScore', first_leg.home_score, 'awayScore', first_leg.away_score)
    else json_build_object('homeScore', first_leg.away_score, 'awayScore', first_leg.home_score)
  end
  from matches as first_leg
  where first_leg.knockout_tie_id = matches.knockout_tie_id and first_leg.leg < matches.leg
)`;

/** Matches by kickoff, with what only organizers see. The number of queries is fixed. */
export async function listOrganizerMatches(
  { database, clock }: Context,
  matchIds: string[],
  rosterScope: RosterScope = 'everyone',
): Promise<Omit<MatchReview, 'pendingItems'>[]> {
  const matches = await listMatchDetails(
    selectMatchSummaries(database)
      .where('matches.id', '=', anyOfIds(matchIds))
      .orderBy('matches.kickoffAt')
      .orderBy('matches.id'),
  );
  const [matchesWithRosters, reportById, rows] = await Promise.all([
    listMatchRosters(database, matches, rosterScope),
    listLatestReports(database, matchIds),
    database
      .selectFrom('matches')
      .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
      .leftJoin('refereeReminders', 'refereeReminders.matchId', 'matches.id')
      .select(['matches.id', 'reopenReason', 'remindedAt', 'pointsShootoutWin'])
      .select(firstLegScoreColumn.as('firstLegScore'))
      .where('matches.id', '=', anyOfIds(matchIds))
      .execute(),
  ]);
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const nowMs = clock.now().getTime();

  return matchesWithRosters.flatMap((match) => {
    const row = rowById.get(match.id);
    if (!row) return [];
    const report = reportById.get(match.id);
    const playerCards = [...computePlayerCards(match.events).values()];
    const { halfLengthMinutes } = match.league;
    return {
      ...match,
      attentionReason: getAttentionReason({ ...match, halfLengthMinutes }, nowMs),
      redCardCount: playerCards.filter((cards) => cards.dismissal).length,
      flags: computeReportFlags(match, match.rosters),
      report: {
        ...getReportContent(report?.content),
        submittedAt: report?.submittedAt ?? null,
        reopenReason: row.reopenReason,
      },
      refereeRemindedAt: row.remindedAt,
      pointsShootoutWin: row.pointsShootoutWin,
      firstLegScore: row.firstLegScore,
    };
  });
}
