import type { League, LeagueSummary, TeamSummary } from '@league/api';
import { hasRosterDeadlinePassed } from '@league/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { LEAGUE_SUMMARY_COLUMNS } from '../leagues/league-columns';

/** Selects the `teams` row that is joined under `alias` as one TeamSummary column. */
export function selectTeamSummary(alias: string): RawBuilder<TeamSummary> {
  const team = sql.table(alias);
  return sql`json_build_object(
    'id', ${team}.id,
    'name', ${team}.name,
    'crestUrl', ${team}.crest_url,
    'kit', json_build_object(
      'primaryColor', ${team}.primary_color,
      'secondaryColor', ${team}.secondary_color,
      'pattern', ${team}.pattern
    )
  )`;
}

export async function listTeams(database: Database, leagueId: string): Promise<League['teams']> {
  const rows = await database
    .selectFrom('teams')
    .select([selectTeamSummary('teams').as('summary'), 'groupId', 'isWithdrawn'])
    .where('leagueId', '=', leagueId)
    .orderBy('normalizedName')
    .execute();
  return rows.map(({ summary, ...details }) => ({ ...summary, ...details }));
}

/** `teamIdsByField` maps request field names to ids, so that the error can name the field. */
export async function requireTeamsInLeague(
  database: Database,
  leagueId: string,
  teamIdsByField: Record<string, string>,
): Promise<void> {
  const teams = await database
    .selectFrom('teams')
    .select('id')
    .where('leagueId', '=', leagueId)
    .execute();
  for (const [field, teamId] of Object.entries(teamIdsByField)) {
    if (!teams.some((team) => team.id === teamId)) {
      throw new RequestError(
        'team_not_in_league',
        `${field} ${teamId} is not in league ${leagueId}`,
      );
    }
  }
}

export async function requireTeamNotWithdrawn(database: Database, teamId: string): Promise<void> {
  const { isWithdrawn } = await database
    .selectFrom('teams')
    .select('isWithdrawn')
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (isWithdrawn) throw new RequestError('team_withdrawn', `team ${teamId} has withdrawn`);
}

export async function listWithdrawnTeamIds(
  database: Database,
  leagueId: string,
): Promise<Set<string>> {
  const teams = await listTeams(database, leagueId);
  return new Set(teams.filter((team) => team.isWithdrawn).map((team) => team.id));
}

/** From the id of each replaced team to the id of the team that replaced it. */
export async function listReplacementIds(
  database: Database,
  leagueId: string,
): Promise<Map<string, string>> {
  const teams = await database
    .selectFrom('teams')
    .select(['id', 'replacementTeamId'])
    .where('leagueId', '=', leagueId)
    .where('replacementTeamId', 'is not', null)
    .$narrowType<{ replacementTeamId: string }>()
    .execute();
  return new Map(teams.map((team) => [team.id, team.replacementTeamId]));
}

interface TeamWithLeague {
  team: TeamSummary & { isWithdrawn: boolean };
  league: LeagueSummary;
  isRosterClosed: boolean;
}

export async function getTeamWithLeague(
  database: Database,
  teamId: string,
  now: Date,
): Promise<TeamWithLeague> {
  const { summary, isWithdrawn, rosterDeadlineAt, ...league } = await database
    .selectFrom('teams')
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .select([selectTeamSummary('teams').as('summary'), 'isWithdrawn', 'rosterDeadlineAt'])
    .select(LEAGUE_SUMMARY_COLUMNS)
    .where('teams.id', '=', teamId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const isRosterClosed = hasRosterDeadlinePassed(rosterDeadlineAt, now);
  return { team: { ...summary, isWithdrawn }, league, isRosterClosed };
}
