import type { Context } from '../../context';
import { requireOrganizedLeagueId } from '../access/league-access';
import { enqueueImageDeletion, storeImage } from '../media/stored-images';
import { changeTeamAsOrganizer } from './team-transaction';

function setCrestUrl(
  context: Context,
  userId: string,
  teamId: string,
  crestUrl: string | null,
): Promise<void> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, team) => {
    await transaction.updateTable('teams').set({ crestUrl }).where('id', '=', teamId).execute();
    await enqueueImageDeletion(transaction, [team.crestUrl]);
  });
}

export async function uploadTeamCrest(
  context: Context,
  userId: string,
  teamId: string,
  file: Buffer,
): Promise<{ crestUrl: string }> {
  await requireOrganizedLeagueId(context.database, userId, 'teams', teamId);
  return storeImage(context, file, 'crest', async (crestUrl) => {
    await setCrestUrl(context, userId, teamId, crestUrl);
    return { crestUrl };
  });
}

export function removeTeamCrest(context: Context, userId: string, teamId: string): Promise<void> {
  return setCrestUrl(context, userId, teamId, null);
}
