import {
  AWARDED_OUTCOMES,
  CALLED_OFF_STATUSES,
  groupBy,
  type DisciplineRecord,
  type MatchStatus,
} from '@league/domain';
import { sql } from 'kysely';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';

/** An SQL condition on a `match_events` row. */
export const isCountedCard = sql<boolean>`(type in ('yellow', 'red') and not is_deleted)`;

/**
 * One record for each league of `playerIds`, limited to those players and their teams, in which
 * the matches with one of `countedStatuses` count. It runs five queries for any players and leagues.
 */
export async function listDisciplineRecords(
  database: Database,
  playerIds: readonly string[],
  countedStatuses: readonly MatchStatus[],
): Promise<DisciplineRecord[]> {
  if (playerIds.length === 0) return [];
  const memberships = await database
    .selectFrom('memberships')
    .select(['leagueId', 'playerId', 'teamId', 'startedAt', 'endedAt'])
    .where('playerId', '=', anyOfIds(playerIds))
    .orderBy('endedAt', (order) => order.asc().nullsLast())
    .execute();
  // An event names only a current or former member of its team, so these teams cover every card.
  const anyTeamId = anyOfIds([...new Set(memberships.map((row) => row.teamId))]);
  const membershipsByLeagueId = groupBy(memberships, (row) => row.leagueId);
  const leagueIds = [...membershipsByLeagueId.keys()];
  const [cardEvents, leagues, matches, adjustments] = await Promise.all([
    database
      .selectFrom('matchEvents')
      .select(['matchId', 'playerId', 'type'])
      .where(isCountedCard)
      .where('playerId', '=', anyOfIds(playerIds))
      .execute(),
    database
      .selectFrom('leagues')
      .select(['id', 'yellowsForSuspension', 'resetsYellowsForKnockout'])
      .where('id', '=', anyOfIds(leagueIds))
      .execute(),
    database
      .selectFrom('matches')
      .select(['id', 'leagueId', 'kickoffAt', 'homeTeamId', 'awayTeamId', 'status'])
      .select(sql<boolean>`knockout_tie_id is not null`.as('isKnockout'))
      .select(sql<boolean>`outcome = any(${AWARDED_OUTCOMES})`.as('isAwarded'))
      .where('leagueId', '=', anyOfIds(leagueIds))
      .where('status', 'not in', CALLED_OFF_STATUSES)
      .where((eb) =>
        eb.or([
          eb('homeTeamId', '=', anyTeamId),
          eb('awayTeamId', '=', anyTeamId),
          // Any team's knockout match shows that the stage has started, which can reset yellows.
          eb('knockoutTieId', 'is not', null),
        ]),
      )
      .orderBy('kickoffAt')
      .orderBy('round')
      .orderBy('id')
      .execute(),
    database
      .selectFrom('sanctionAdjustments')
      .leftJoin('matches', 'matches.id', 'sanctionAdjustments.matchId')
      .select([
        'sanctionAdjustments.leagueId',
        'playerId',
        'sanctionKey',
        'type',
        'matchId',
        'matchCount',
      ])
      .select((eb) => eb.fn.coalesce('matches.kickoffAt', 'effectiveAt').as('effectiveAt'))
      .where('playerId', '=', anyOfIds(playerIds))
      .orderBy('sanctionAdjustments.id')
      .execute(),
  ]);
  return leagues.map(({ id, ...rules }) => {
    const leagueMatches = matches.filter((match) => match.leagueId === id);
    return {
      rules,
      matches: leagueMatches.filter((match) => countedStatuses.includes(match.status)),
      pendingMatches: leagueMatches.filter((match) => !countedStatuses.includes(match.status)),
      cardEvents,
      memberships: membershipsByLeagueId.get(id) ?? [],
      adjustments: adjustments.filter((adjustment) => adjustment.leagueId === id),
    };
  });
}
