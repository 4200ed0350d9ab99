import type { LeaguePlayer } from '@league/api';
import { normalizeText } from '@league/domain';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { requireOrganizedLeagueId } from '../access/league-access';
import { selectLeaguePlayers } from './league-players';

/** The latest to leave comes first. Deleted accounts, which have no displayName, are excluded. */
function selectFormerPlayers(
  database: Database,
  teamId: string,
): ReturnType<typeof selectLeaguePlayers> {
  return selectLeaguePlayers(database)
    .where('memberships.teamId', '=', teamId)
    .where('memberships.endedAt', 'is not', null)
    .where('players.displayName', 'is not', null)
    .orderBy('memberships.endedAt', 'desc');
}

/** Only a player without an account, because a user chooses which team to join. */
export async function findFormerPlayerId(
  database: Database,
  teamId: string,
  displayName: string,
): Promise<string | undefined> {
  const players = await selectFormerPlayers(database, teamId)
    .where('players.userId', 'is', null)
    .execute();
  const normalizedName = normalizeText(displayName);
  return players.find((player) => normalizeText(player.displayName ?? '') === normalizedName)
    ?.playerId;
}

export async function listFormerPlayers(
  { database }: Context,
  userId: string,
  teamId: string,
): Promise<{ players: LeaguePlayer[] }> {
  await requireOrganizedLeagueId(database, userId, 'teams', teamId);
  return { players: await selectFormerPlayers(database, teamId).execute() };
}
