import type { TeamMember, TeamRoster } from '@league/api';
import { groupBy } from '@league/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { listTeams } from './team-queries';

type TeamMemberRow = TeamMember & { teamId: string; userId: string | null };

/** Active memberships by shirt number. Callers add the filter. */
export function selectTeamMembers(
  database: Database,
): SelectQueryBuilder<DB, 'memberships' | 'players', TeamMemberRow> {
  return database
    .selectFrom('memberships')
    .innerJoin('players', 'players.id', 'memberships.playerId')
    .select([
      'playerId',
      'teamId',
      'userId',
      'displayName',
      'shirtNumber',
      'photoUrl',
      'isCaptain',
      sql<boolean>`players.user_id is not null`.as('hasAccount'),
      sql<boolean>`exists (select from player_claims where player_id = players.id)`.as('isClaimed'),
    ])
    .where('endedAt', 'is', null)
    .orderBy('shirtNumber');
}

export async function listTeamRosters(database: Database, leagueId: string): Promise<TeamRoster[]> {
  const teams = await listTeams(database, leagueId);
  const members = await selectTeamMembers(database)
    .where('players.leagueId', '=', leagueId)
    .execute();
  const membersByTeamId = groupBy(members, (member) => member.teamId);
  return teams.map((team) => ({ ...team, roster: membersByTeamId.get(team.id) ?? [] }));
}
