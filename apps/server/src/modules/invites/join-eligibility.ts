import type { TeamMember } from '@league/api';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { selectPlayerRecords, type PlayerRecord } from '../players/player-records';
import { selectTeamMembers } from '../teams/roster-queries';

/** The player that `userId` was before leaving a team. Throws 409 while they are still in one. */
export async function findFormerPlayer(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<PlayerRecord | undefined> {
  const player = await selectPlayerRecords(database)
    .where((eb) => eb.and({ leagueId, userId }))
    .executeTakeFirst();
  if (player?.teamId) {
    const message = `the caller is a member of team ${player.teamId} in league ${leagueId}`;
    throw new RequestError('already_in_league', message);
  }
  return player;
}

async function hasPlayerHistory(database: Database, playerId: string): Promise<boolean> {
  for (const table of ['matchEvents', 'matchAppearances', 'sanctionAdjustments'] as const) {
    const row = await database
      .selectFrom(table)
      .select('playerId')
      .where('playerId', '=', playerId)
      .limit(1)
      .executeTakeFirst();
    if (row) return true;
  }
  return false;
}

export async function listClaimablePlayers(
  database: Database,
  teamId: string,
  formerPlayer: PlayerRecord | undefined,
): Promise<TeamMember[]> {
  // Claiming another record would leave the former player's sanctions behind.
  if (formerPlayer && (await hasPlayerHistory(database, formerPlayer.id))) return [];
  const members = await selectTeamMembers(database).where('teamId', '=', teamId).execute();
  // A player without a name deleted their account.
  return members.filter((member) => !member.hasAccount && member.displayName !== null);
}
