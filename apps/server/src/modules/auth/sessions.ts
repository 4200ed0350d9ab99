import { createHash, createHmac, randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';

const ACCESS_TOKEN_MINUTES = 15;
export const SESSION_IDLE_DAYS = 180;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface Caller {
  userId: string;
  sessionId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

// Deterministic, so that a repeated refresh returns the same successor as the lost reply did.
function deriveSuccessor(context: Context, refreshToken: string): string {
  return createHmac('sha256', context.settings.jwtSecret)
    .update(`refresh ${refreshToken}`)
    .digest('base64url');
}

function getSessionExpiry(context: Context): string {
  return dayjs(context.clock.now()).add(SESSION_IDLE_DAYS, 'day').toISOString();
}

function signAccessToken(context: Context, { userId, sessionId }: Caller): Promise<string> {
  const now = context.clock.now();
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(dayjs(now).add(ACCESS_TOKEN_MINUTES, 'minute').toDate())
    .sign(Buffer.from(context.settings.jwtSecret));
}

export async function createSession(context: Context, userId: string): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const caller = await context.database
    .insertInto('sessions')
    .values({
      userId,
      currentTokenHash: hashToken(refreshToken),
      expiresAt: getSessionExpiry(context),
    })
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirstOrThrow();
  return { accessToken: await signAccessToken(context, caller), refreshToken };
}

/** A refresh token works until its successor is first used. Null when it no longer does. */
export async function rotateSession(
  context: Context,
  refreshToken: string,
): Promise<Tokens | null> {
  const tokenHash = hashToken(refreshToken);
  const successor = deriveSuccessor(context, refreshToken);
  const caller = await context.database
    .updateTable('sessions')
    .set({
      previousTokenHash: tokenHash,
      currentTokenHash: hashToken(successor),
      expiresAt: getSessionExpiry(context),
    })
    .where((eb) => eb.or({ currentTokenHash: tokenHash, previousTokenHash: tokenHash }))
    .where('expiresAt', '>', context.clock.now().toISOString())
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirst();
  if (!caller) return null;
  return { accessToken: await signAccessToken(context, caller), refreshToken: successor };
}

export async function revokeSession(context: Context, refreshToken: string): Promise<void> {
  const tokenHash = hashToken(refreshToken);
  await context.database
    .deleteFrom('sessions')
    .where((eb) => eb.or({ currentTokenHash: tokenHash, previousTokenHash: tokenHash }))
    .execute();
}

/** Null when `accessToken` is forged or expired, or its session was revoked. */
export async function findCaller(context: Context, accessToken: string): Promise<Caller | null> {
  const verified = await jwtVerify<{ sid: string }>(
    accessToken,
    Buffer.from(context.settings.jwtSecret),
    {
      algorithms: ['HS256'],
      requiredClaims: ['sid', 'exp'],
      currentDate: context.clock.now(),
    },
  ).catch(() => null);
  if (!verified) return null;
  const caller = await context.database
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('id', '=', verified.payload.sid)
    .executeTakeFirst();
  return caller ?? null;
}
