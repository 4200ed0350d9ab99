import { randomBytes } from 'node:crypto';
import type { CalendarFeed, Page } from '@league/api';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { CalendarFeeds } from '../../database/generated-types';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireVisibleLeagueId } from '../access/league-access';

const SECRET_BYTES = 20;

function toCalendarFeed({ id, teamId, secret }: Selectable<CalendarFeeds>): CalendarFeed {
  return { id, teamId, path: `/calendars/private/${secret}.ics` };
}

export async function isRefereeOfAnyLeague(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('leagueRoles')
    .select('role')
    .where((eb) => eb.and({ userId, role: 'referee' }))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

async function requireFeedAccess(
  database: Database,
  userId: string,
  teamId: string | null,
): Promise<void> {
  if (teamId) {
    await requireVisibleLeagueId(database, userId, 'teams', teamId);
  } else if (!(await isRefereeOfAnyLeague(database, userId))) {
    throw new RequestError('forbidden', 'teamId is required unless the caller is a referee');
  }
}

export async function listCalendarFeeds(
  database: Database,
  userId: string,
): Promise<Page<CalendarFeed>> {
  const rows = await database
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  return { items: rows.map(toCalendarFeed), nextCursor: null };
}

export async function createCalendarFeed(
  database: Database,
  userId: string,
  teamId: string | null,
): Promise<CalendarFeed> {
  await requireFeedAccess(database, userId, teamId);
  await database
    .insertInto('calendarFeeds')
    .values({ userId, teamId, secret: randomBytes(SECRET_BYTES).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await database
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('userId', '=', userId)
    .where('teamId', 'is not distinct from', teamId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toCalendarFeed(row);
}

export async function revokeCalendarFeed(
  database: Database,
  userId: string,
  feedId: string,
): Promise<void> {
  await database
    .deleteFrom('calendarFeeds')
    .where((eb) => eb.and({ id: feedId, userId }))
    .execute();
}
