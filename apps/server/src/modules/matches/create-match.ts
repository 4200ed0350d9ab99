import type { createMatchEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import { requireOrganizer, requireRefereeInLeague } from '../access/league-access';
import { getRoundRobinStageId } from '../leagues/get-league';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { listAssignmentCauses } from '../notifications/causes/schedule-causes';
import { enqueueNotifications } from '../notifications/enqueue-notification';
import { requireTeamNotWithdrawn, requireTeamsInLeague } from '../teams/team-queries';
import { upsertVenue } from '../venues/upsert-venues';

export async function createMatch(
  context: Context,
  userId: string,
  leagueId: string,
  { venue, ...match }: EndpointBody<typeof createMatchEndpoint>,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  const { homeTeamId, awayTeamId, refereeId } = match;
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireTeamsInLeague(transaction, leagueId, { homeTeamId, awayTeamId });
    await requireTeamNotWithdrawn(transaction, homeTeamId);
    await requireTeamNotWithdrawn(transaction, awayTeamId);
    if (refereeId) await requireRefereeInLeague(transaction, leagueId, refereeId);
    const row = await transaction
      .insertInto('matches')
      .values({
        ...match,
        leagueId,
        stageId: await getRoundRobinStageId(transaction, leagueId),
        groupId: transaction.selectFrom('teams').select('groupId').where('id', '=', homeTeamId),
        venueId: await upsertVenue(transaction, leagueId, venue),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueueNotifications(transaction, listAssignmentCauses(row, null, userId));
    return { id: row.id };
  });
}
