import type { EndpointBody, signInEndpoint } from '@league/api';
import type { Context } from '../../context';
import { createSession, type Tokens } from './sessions';
import { consumeSignInCode } from './sign-in-codes';
import { upsertUser, type User } from './users';

export async function signIn(
  context: Context,
  { email, code, language }: EndpointBody<typeof signInEndpoint>,
): Promise<Tokens & { user: User }> {
  await consumeSignInCode(context, email, code);
  const user = await upsertUser(context.database, email, language);
  return { ...(await createSession(context, user.id)), user };
}
