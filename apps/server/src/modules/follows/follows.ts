import type { FollowTarget, Page } from '@league/api';
import { LIMITS } from '@league/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError, RequestError } from '../../http/request-error';
import {
  isLeagueVisible,
  requireLeagueVisible,
  requireVisibleLeagueId,
} from '../access/league-access';
import { isSeasonCurrent } from '../seasons/season-queries';

/** A follow outlives the follower's access to its league, so every reader filters by access. */
export function selectVisibleFollows(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'follows' | 'leagues', object> {
  return database
    .selectFrom('follows')
    .innerJoin('leagues', 'leagues.id', 'follows.leagueId')
    .where('follows.userId', '=', userId)
    .where(isLeagueVisible(userId));
}

export async function listFollows(database: Database, userId: string): Promise<Page<FollowTarget>> {
  const rows = await selectVisibleFollows(database, userId)
    .select(['targetId', 'teamId'])
    .orderBy('targetId')
    .execute();
  return {
    items: rows.map(({ targetId, teamId }) => ({
      targetType: teamId ? 'team' : 'league',
      targetId,
    })),
    nextCursor: null,
  };
}

async function requireVisibleTarget(
  database: Database,
  userId: string,
  { targetType, targetId }: FollowTarget,
): Promise<{ leagueId: string; teamId: string | null }> {
  if (targetType === 'team') {
    const leagueId = await requireVisibleLeagueId(database, userId, 'teams', targetId);
    return { leagueId, teamId: targetId };
  }
  await requireLeagueVisible(database, userId, targetId);
  return { leagueId: targetId, teamId: null };
}

export async function addFollow(
  database: Database,
  userId: string,
  target: FollowTarget,
): Promise<Page<FollowTarget>> {
  const targetColumns = await requireVisibleTarget(database, userId, target);
  return database.transaction().execute(async (transaction) => {
    // Serialises one user's requests, so that concurrent ones cannot exceed the limit.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .insertInto('follows')
      .values({ userId, ...targetColumns })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const currentFollows = await selectVisibleFollows(transaction, userId)
      .select('targetId')
      .where(isSeasonCurrent)
      .execute();
    if (currentFollows.length > LIMITS.followsPerUser) {
      const message = `a user can follow at most ${LIMITS.followsPerUser} leagues and teams`;
      throw new RequestError('too_many_follows', message);
    }
    return listFollows(transaction, userId);
  });
}

export async function removeFollow(
  database: Database,
  userId: string,
  targetId: string,
): Promise<Page<FollowTarget>> {
  await database
    .deleteFrom('follows')
    .where((eb) => eb.and({ userId, targetId }))
    .execute();
  return listFollows(database, userId);
}
