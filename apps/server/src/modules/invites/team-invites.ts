import { idSchema, instantSchema, type InviteWithUses, type Page } from '@league/api';
import { groupBy } from '@league/domain';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/request-error';
import { requireCaptainOrOrganizer } from '../access/team-access';
import { describeInvite } from './invite-rows';

const PAGE_SIZE = 20;
const sortKeySchema = z.tuple([instantSchema, idSchema]);

async function listUsesByInviteId(
  database: Database,
  inviteIds: string[],
): Promise<Map<string, InviteWithUses['uses']>> {
  if (inviteIds.length === 0) return new Map();
  const uses = await database
    .selectFrom('inviteUses')
    .innerJoin('users', 'users.id', 'inviteUses.userId')
    .innerJoin('players', 'players.id', 'inviteUses.playerId')
    .select(['inviteId', 'playerId', 'isClaim', 'usedAt'])
    // The account's name comes first, so that a captain sees who is behind a claim.
    .select((eb) => eb.fn.coalesce('users.displayName', 'players.displayName').as('displayName'))
    .where('inviteId', 'in', inviteIds)
    .orderBy('inviteUses.id')
    .execute();
  return groupBy(uses, (use) => use.inviteId);
}

export async function listInvites(
  context: Context,
  userId: string,
  teamId: string,
  cursor: string | undefined,
): Promise<Page<InviteWithUses>> {
  await requireCaptainOrOrganizer(context.database, userId, teamId);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  let query = context.database
    .selectFrom('invites')
    .selectAll()
    .where('teamId', '=', teamId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (sortKey) {
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...sortKey)));
  }
  const rows = await query.execute();
  const inviteIds = rows.map((row) => row.id);
  const usesByInviteId = await listUsesByInviteId(context.database, inviteIds);
  const invites = rows.map((row) => ({
    ...describeInvite(context, row),
    uses: usesByInviteId.get(row.id) ?? [],
  }));
  return createPage(invites, PAGE_SIZE, (invite) => [invite.createdAt, invite.id]);
}

export async function revokeInvite(
  { database }: Context,
  userId: string,
  teamId: string,
  inviteId: string,
): Promise<void> {
  await requireCaptainOrOrganizer(database, userId, teamId);
  await database
    .updateTable('invites')
    .set({ isRevoked: true })
    .where((eb) => eb.and({ id: inviteId, teamId }))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
