import type { CookieSerializeOptions } from '@fastify/cookie';
import {
  refreshTokensEndpoint,
  refreshWithCookieEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
  signInWithCookieEndpoint,
  signOutEndpoint,
  signOutWithCookieEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { RequestError } from '../../http/request-error';
import { revokeSession, rotateSession, SESSION_IDLE_DAYS } from './sessions';
import { signIn } from './sign-in';
import { sendSignInCode } from './sign-in-codes';

const REFRESH_COOKIE = 'refresh_token';

function registerCookieRoutes(app: FastifyInstance, context: Context): void {
  const cookieOptions: CookieSerializeOptions = {
    path: '/api/auth/cookie',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.settings.publicUrl.startsWith('https:'),
    maxAge: SESSION_IDLE_DAYS * 24 * 60 * 60,
  };

  registerRoute(app, signInWithCookieEndpoint, async ({ body, reply }) => {
    const { refreshToken, ...response } = await signIn(context, body);
    reply.setCookie(REFRESH_COOKIE, refreshToken, cookieOptions);
    return response;
  });
  registerRoute(app, refreshWithCookieEndpoint, async ({ request, reply }) => {
    const tokens = await rotateSession(context, request.cookies[REFRESH_COOKIE] ?? '');
    if (tokens) reply.setCookie(REFRESH_COOKIE, tokens.refreshToken, cookieOptions);
    return { accessToken: tokens?.accessToken ?? null };
  });
  registerRoute(app, signOutWithCookieEndpoint, async ({ request, reply }) => {
    await revokeSession(context, request.cookies[REFRESH_COOKIE] ?? '');
    reply.clearCookie(REFRESH_COOKIE, cookieOptions);
  });
}

export function registerAuthRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, requestSignInCodeEndpoint, ({ body }) =>
    sendSignInCode(context, body.email, body.language),
  );
  registerRoute(app, signInEndpoint, ({ body }) => signIn(context, body));
  registerRoute(app, refreshTokensEndpoint, async ({ body }) => {
    const tokens = await rotateSession(context, body.refreshToken);
    if (!tokens) throw new RequestError('unauthenticated', 'refreshToken is expired or revoked');
    return tokens;
  });
  registerRoute(app, signOutEndpoint, ({ body }) => revokeSession(context, body.refreshToken));
  registerCookieRoutes(app, context);
}
