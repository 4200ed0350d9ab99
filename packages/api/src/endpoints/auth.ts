import { LANGUAGES, LIMITS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { emailSchema, emptyResponseSchema } from '../schemas/fields';

const signInBodySchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(LIMITS.signInCodeLength).regex(/^\d+$/, 'must be digits'),
  language: z.enum(LANGUAGES).optional(),
});
const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });
const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  /** For an account without a name: the one that an organizer typed when adding it as staff. */
  suggestedName: z.string().optional(),
});

export const requestSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a 6-digit sign-in code',
  authentication: 'none',
  body: z.object({ email: emailSchema, language: z.enum(LANGUAGES).default('en') }),
  response: emptyResponseSchema,
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/token',
  summary: 'Exchange a sign-in code for tokens',
  authentication: 'none',
  body: signInBodySchema,
  response: tokensSchema.extend({ user: userSchema }),
});

export const refreshTokensEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Rotate a refresh token; it works until its successor is first used',
  authentication: 'none',
  body: refreshTokenBodySchema,
  response: tokensSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke the session of a refresh token',
  authentication: 'none',
  body: refreshTokenBodySchema,
  response: emptyResponseSchema,
});

export const signInWithCookieEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/cookie/token',
  summary: 'Exchange a sign-in code for an access token and an HttpOnly refresh cookie',
  authentication: 'none',
  body: signInBodySchema,
  response: z.object({ accessToken: z.string(), user: userSchema }),
});

export const refreshWithCookieEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/cookie/refresh',
  summary: 'Rotate the refresh cookie; accessToken is null when the browser has no session',
  authentication: 'none',
  response: z.object({ accessToken: z.string().nullable() }),
});

export const signOutWithCookieEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/cookie/sign-out',
  summary: 'Revoke the session of the refresh cookie',
  authentication: 'none',
  response: emptyResponseSchema,
});
