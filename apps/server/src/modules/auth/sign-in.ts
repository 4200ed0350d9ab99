import type { EndpointBody, signInEndpoint } from '@league/api';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { createSession, type Tokens } from './sessions';
import { consumeSignInCode } from './sign-in-codes';
import { upsertUser, type User } from './users';

async function findTypedName(database: Database, userId: string): Promise<string | undefined> {
  const role = await database
    .selectFrom('leagueRoles')
    .innerJoin('leagues', 'leagues.id', 'leagueRoles.leagueId')
    .select('displayName')
    .where('userId', '=', userId)
    .where('displayName', 'is not', null)
    .orderBy('leagues.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return role?.displayName ?? undefined;
}

export async function signIn(
  context: Context,
  { email, code, language }: EndpointBody<typeof signInEndpoint>,
): Promise<Tokens & { user: User & { suggestedName?: string } }> {
  await consumeSignInCode(context, email, code);
  const user = await upsertUser(context.database, email, language);
  const suggestedName = user.displayName
    ? undefined
    : await findTypedName(context.database, user.id);
  return { ...(await createSession(context, user.id)), user: { ...user, suggestedName } };
}
