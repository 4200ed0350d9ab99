import type { LeaguePlayer } from '@league/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { selectTeamSummary } from '../teams/team-queries';

/** Players with the team and number of their latest membership. Callers add filter and order. */
export function selectLeaguePlayers(
  database: Database,
): SelectQueryBuilder<DB, 'players' | 'memberships' | 'teams', LeaguePlayer> {
  const latestMembershipId = sql<string>`(
    select id from memberships as history where history.player_id = players.id
    order by ended_at desc nulls first limit 1
  )`;
  return database
    .selectFrom('players')
    .innerJoin('memberships', 'memberships.playerId', 'players.id')
    .innerJoin('teams', (join) =>
      join
        .onRef('teams.id', '=', 'memberships.teamId')
        .onRef('teams.leagueId', '=', 'players.leagueId'),
    )
    .where((eb) =>
      eb('memberships.endedAt', 'is', null).or('memberships.id', '=', latestMembershipId),
    )
    .select([
      'players.id as playerId',
      // A deleted account has no name. formatPlayerName translates this one.
      sql<string>`coalesce(players.display_name, 'Player #' || memberships.shirt_number)`.as(
        'displayName',
      ),
      'players.photoUrl',
      'memberships.shirtNumber',
      'memberships.isCaptain',
      sql<boolean>`memberships.ended_at is null`.as('isActive'),
      selectTeamSummary('teams').as('team'),
    ]);
}
