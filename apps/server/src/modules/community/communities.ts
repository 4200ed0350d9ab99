import type { Community, EndpointResponse, listCommunitiesEndpoint } from '@league/api';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { isLeagueVisible, requireLeagueVisible } from '../access/league-access';
import { LEAGUE_SUMMARY_COLUMNS } from '../leagues/league-columns';

/** The posts and comments of a joined `leagues` row that have an open report. */
export const reportedPostCountColumn = sql<number>`(
  select count(distinct post_id) from content_reports
  where league_id = leagues.id and resolved_at is null
)`;

/** The leagues in which `userId` is a follower of the league or a team, a member or staff. */
function selectCommunities(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'leagues', Community> {
  const isParticipant = sql<SqlBool>`leagues.id in (
    select league_id from follows where user_id = ${userId}
    union select league_id from league_roles where user_id = ${userId}
    union select players.league_id from players join memberships on player_id = players.id
      where user_id = ${userId} and ended_at is null
  )`;
  const isOrganizer = sql<boolean>`exists (
    select from league_roles where league_id = leagues.id and user_id = ${userId} and role = 'organizer'
  )`;
  const isBarred = sql<boolean>`exists (
    select from barred_users where league_id = leagues.id and user_id = ${userId}
  )`;
  const reportedCount = sql<number>`case when ${isOrganizer} then ${reportedPostCountColumn} else 0 end`;
  return database
    .selectFrom('leagues')
    .select(LEAGUE_SUMMARY_COLUMNS)
    .select([
      isOrganizer.as('isOrganizer'),
      isBarred.as('isBarred'),
      reportedCount.as('reportedCount'),
    ])
    .where(isParticipant)
    .where(isLeagueVisible(userId));
}

export async function listCommunities(
  database: Database,
  userId: string,
): Promise<EndpointResponse<typeof listCommunitiesEndpoint>> {
  const [items, user] = await Promise.all([
    selectCommunities(database, userId).orderBy('createdAt', 'desc').execute(),
    database
      .selectFrom('users')
      .select('termsAcceptedAt')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(createNotFoundError),
  ]);
  return { items, nextCursor: null, hasAcceptedTerms: user.termsAcceptedAt !== null };
}

/** Throws 404 for a league that `userId` cannot see, and 403 unless they may write in it. */
export async function requirePostingAccess(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<void> {
  const community = await selectCommunities(database, userId)
    .where('id', '=', leagueId)
    .executeTakeFirst();
  if (!community) {
    await requireLeagueVisible(database, userId, leagueId);
    const message = `the caller is not a follower, member or staff of league ${leagueId}`;
    throw new RequestError('follow_required', message);
  }
  if (community.isBarred) {
    throw new RequestError('posting_barred', `the caller is barred from league ${leagueId}`);
  }
}

/** Keeps the time of the first acceptance. */
export async function acceptTerms({ database, clock }: Context, userId: string): Promise<void> {
  await database
    .updateTable('users')
    .set({ termsAcceptedAt: clock.now().toISOString() })
    .where('id', '=', userId)
    .where('termsAcceptedAt', 'is', null)
    .execute();
}
