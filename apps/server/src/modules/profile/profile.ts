import type { EndpointBody, Profile, updateProfileEndpoint } from '@league/api';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { LEAGUE_SUMMARY_COLUMNS } from '../leagues/league-columns';
import { lockUserLeagues } from '../leagues/lock-user-leagues';

export async function getProfile({ database }: Context, userId: string): Promise<Profile> {
  const [user, roles] = await Promise.all([
    database
      .selectFrom('users')
      .select(['id', 'email', 'displayName', 'language'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(createNotFoundError),
    database
      .selectFrom('leagueRoles')
      .innerJoin('leagues', 'leagues.id', 'leagueRoles.leagueId')
      .select(['role', ...LEAGUE_SUMMARY_COLUMNS])
      .where('userId', '=', userId)
      .orderBy('leagues.createdAt', 'desc')
      .execute(),
  ]);
  return { ...user, roles: roles.map(({ role, ...league }) => ({ role, league })) };
}

export async function updateProfile(
  context: Context,
  userId: string,
  changes: EndpointBody<typeof updateProfileEndpoint>,
): Promise<Profile> {
  const profile = await getProfile(context, userId);
  if (Object.keys(changes).length === 0) return profile;
  await context.database.transaction().execute(async (transaction) => {
    if (changes.displayName !== undefined) await lockUserLeagues(transaction, userId);
    await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
  });
  return { ...profile, ...changes };
}
