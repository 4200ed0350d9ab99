import type { createPlayerEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { requireCaptainOrOrganizer, requireRosterOpen } from '../access/team-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { findFormerPlayerId } from './former-players';
import { startMembership } from './memberships';

async function insertPlayer(
  transaction: Transaction,
  leagueId: string,
  displayName: string,
): Promise<string> {
  const player = await transaction
    .insertInto('players')
    .values({ leagueId, displayName })
    .returning('id')
    .executeTakeFirstOrThrow();
  return player.id;
}

/** A removed player who is added again continues their record, so their sanctions still apply. */
export async function createPlayer(
  context: Context,
  userId: string,
  teamId: string,
  { displayName, shirtNumber }: EndpointBody<typeof createPlayerEndpoint>,
): Promise<{ id: string }> {
  const { leagueId, isOrganizer } = await requireCaptainOrOrganizer(
    context.database,
    userId,
    teamId,
  );
  const now = context.clock.now();
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    if (!isOrganizer) await requireRosterOpen(transaction, leagueId, now);
    const playerId =
      (await findFormerPlayerId(transaction, teamId, displayName)) ??
      (await insertPlayer(transaction, leagueId, displayName));
    await startMembership(transaction, { leagueId, teamId, playerId, shirtNumber }, now);
    return { id: playerId };
  });
}
