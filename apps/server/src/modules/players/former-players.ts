import type { LeaguePlayer } from '@league/api';
import type { Context } from '../../context';
import { requireOrganizedLeagueId } from '../access/league-access';
import { selectLeaguePlayers } from './league-players';

/** The latest to leave comes first. Deleted accounts, which have no displayName, are excluded. */
export async function listFormerPlayers(
  { database }: Context,
  userId: string,
  teamId: string,
): Promise<{ players: LeaguePlayer[] }> {
  const leagueId = await requireOrganizedLeagueId(database, userId, 'teams', teamId);
  const players = await selectLeaguePlayers(database)
    .where('players.leagueId', '=', leagueId)
    .where('memberships.teamId', '=', teamId)
    .where('memberships.endedAt', 'is not', null)
    .where('players.displayName', 'is not', null)
    .orderBy('memberships.endedAt', 'desc')
    .execute();
  return { players };
}
