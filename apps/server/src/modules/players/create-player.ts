import type { createPlayerEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import { requireCaptainOrOrganizer, requireRosterOpen } from '../access/team-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { startMembership } from './memberships';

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
    const player = await transaction
      .insertInto('players')
      .values({ leagueId, displayName })
      .returning('id')
      .executeTakeFirstOrThrow();
    await startMembership(transaction, { leagueId, teamId, playerId: player.id, shirtNumber }, now);
    return player;
  });
}
