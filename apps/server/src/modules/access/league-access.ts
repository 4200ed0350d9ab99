import type { LeagueRole } from '@league/domain';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError, RequestError } from '../../http/request-error';

type LeagueTable = 'teams' | 'players' | 'matches' | 'venues' | 'posts';

/** An SQL condition on a joined `leagues` row: it is public, or `userId` is its staff or member. */
export function isLeagueVisible(userId: string | Expression<string> | null): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'leagues'>();
  if (userId === null) return eb.ref('leagues.isPublic');
  const roles = eb
    .selectFrom('leagueRoles')
    .select('leagueRoles.role')
    .whereRef('leagueRoles.leagueId', '=', 'leagues.id')
    .where('leagueRoles.userId', '=', userId);
  const memberships = eb
    .selectFrom('players')
    .innerJoin('memberships', 'memberships.playerId', 'players.id')
    .select('memberships.id')
    .whereRef('players.leagueId', '=', 'leagues.id')
    .where('players.userId', '=', userId)
    .where('memberships.endedAt', 'is', null);
  return eb.or([eb.ref('leagues.isPublic'), eb.exists(roles), eb.exists(memberships)]);
}

/** Throws 404 unless the league exists and is visible to `userId`. Returns the league's version. */
export async function requireLeagueVisible(
  database: Database,
  userId: string | null,
  leagueId: string,
): Promise<number> {
  const league = await database
    .selectFrom('leagues')
    .select('version')
    .where('id', '=', leagueId)
    .where(isLeagueVisible(userId))
    .executeTakeFirstOrThrow(createNotFoundError);
  return league.version;
}

export async function hasLeagueRole(
  database: Database,
  userId: string,
  leagueId: string,
  role: LeagueRole,
): Promise<boolean> {
  const row = await database
    .selectFrom('leagueRoles')
    .select('role')
    .where((eb) => eb.and({ leagueId, userId, role }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Throws 404 for a league that `userId` cannot see, and 403 for one they do not organize. */
export async function requireOrganizer(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<void> {
  if (await hasLeagueRole(database, userId, leagueId, 'organizer')) return;
  await requireLeagueVisible(database, userId, leagueId);
  throw new RequestError('forbidden', `the caller is not an organizer of league ${leagueId}`);
}

/** The league of a team, player, match, venue or post. Throws 404 unless it is visible to `userId`. */
export async function requireVisibleLeagueId(
  database: Database,
  userId: string | null,
  table: LeagueTable,
  id: string,
): Promise<string> {
  const league = await database
    .selectFrom('leagues')
    .select('id')
    .where('id', '=', database.selectFrom(table).select('leagueId').where('id', '=', id))
    .where(isLeagueVisible(userId))
    .executeTakeFirstOrThrow(createNotFoundError);
  return league.id;
}

/** The league of a row of `table`. Throws as `requireOrganizer` does unless `userId` organizes it. */
export async function requireOrganizedLeagueId(
  database: Database,
  userId: string,
  table: LeagueTable,
  id: string,
): Promise<string> {
  const leagueId = await requireVisibleLeagueId(database, userId, table, id);
  await requireOrganizer(database, userId, leagueId);
  return leagueId;
}

export async function requireRefereeInLeague(
  database: Database,
  leagueId: string,
  refereeId: string,
): Promise<void> {
  if (!(await hasLeagueRole(database, refereeId, leagueId, 'referee'))) {
    const message = `refereeId ${refereeId} is not a referee of league ${leagueId}`;
    throw new RequestError('referee_not_in_league', message);
  }
}
