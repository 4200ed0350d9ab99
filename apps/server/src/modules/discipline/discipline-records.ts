import {
  AWARDED_OUTCOMES,
  groupBy,
  type DisciplineRecord,
  type MatchCardEvent,
  type MatchStatus,
} from '@league/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';

export function selectCardEvents(
  database: Database,
): SelectQueryBuilder<DB, 'matchEvents', MatchCardEvent> {
  return database
    .selectFrom('matchEvents')
    .select(['matchId', 'type', 'teamId', 'playerId', 'shirtNumber'])
    .where('type', 'in', ['yellow', 'red'])
    .where('isDeleted', '=', false);
}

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
  const [memberships, cardEvents] = await Promise.all([
    database
      .selectFrom('memberships')
      .select(['leagueId', 'playerId', 'teamId', 'startedAt', 'endedAt'])
      .where('playerId', '=', anyOfIds(playerIds))
      .orderBy('endedAt', (order) => order.asc().nullsLast())
      .execute(),
    selectCardEvents(database).where('playerId', '=', anyOfIds(playerIds)).execute(),
  ]);
  const rowTeamIds = [...memberships, ...cardEvents].flatMap((row) => row.teamId ?? []);
  const anyTeamId = anyOfIds([...new Set(rowTeamIds)]);
  const membershipsByLeagueId = groupBy(memberships, (row) => row.leagueId);
  const leagueIds = [...membershipsByLeagueId.keys()];
  const [leagues, matches, adjustments] = await Promise.all([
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
      .where('status', 'not in', ['postponed', 'cancelled'])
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
