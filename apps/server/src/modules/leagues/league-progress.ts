import type { LeagueProgress, OrganizedLeague } from '@league/api';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { reportedPostCountColumn } from '../community/communities';
import { LEAGUE_SUMMARY_COLUMNS, teamCountColumn } from './league-columns';

const SEASON_COUNTS = [
  teamCountColumn.as('teamCount'),
  sql<number>`(
    select count(*) from matches where league_id = leagues.id and status <> 'cancelled'
  )`.as('matchCount'),
  sql<number>`(
    select count(*) from matches where league_id = leagues.id and status = 'confirmed'
  )`.as('confirmedMatchCount'),
];

const SETUP_COLUMNS = [
  sql<number>`(
    select count(*) from league_roles where league_id = leagues.id and role = 'referee'
  )`.as('refereeCount'),
  sql<number>`(
    select count(*) from matches
    where league_id = leagues.id and status = 'scheduled' and referee_id is null
  )`.as('unassignedMatchCount'),
  sql<number>`(
    select count(distinct teams.id) from teams
    join memberships on memberships.team_id = teams.id and is_captain and ended_at is null
    join players on players.id = memberships.player_id and players.user_id is not null
    where teams.league_id = leagues.id and not is_withdrawn
  )`.as('captainedTeamCount'),
  sql<boolean>`exists (
    select from invites join teams on teams.id = invites.team_id where teams.league_id = leagues.id
  )`.as('hasInvites'),
];

const POSTPONED_COLUMNS = [
  sql<number>`(
    select count(*) from matches where league_id = leagues.id and status = 'postponed'
  )`.as('postponedMatchCount'),
  sql<number | null>`(
    select min(round) from matches where league_id = leagues.id and status = 'postponed'
  )`.as('firstPostponedRound'),
];

export async function getLeagueProgress(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<LeagueProgress> {
  await requireOrganizer(database, userId, leagueId);
  return database
    .selectFrom('leagues')
    .select(SEASON_COUNTS)
    .select(SETUP_COLUMNS)
    .select(POSTPONED_COLUMNS)
    .select(reportedPostCountColumn.as('reportedPostCount'))
    .where('id', '=', leagueId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listOrganizedLeagues(
  database: Database,
  userId: string,
): Promise<OrganizedLeague[]> {
  return database
    .selectFrom('leagueRoles')
    .innerJoin('leagues', 'leagues.id', 'leagueRoles.leagueId')
    .select(LEAGUE_SUMMARY_COLUMNS)
    .select(SEASON_COUNTS)
    .where('userId', '=', userId)
    .where('role', '=', 'organizer')
    .orderBy('leagues.createdAt', 'desc')
    .execute();
}
