import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { hasLeagueRole, requireVisibleLeagueId } from '../access/league-access';
import { isTeamCaptain, requireRosterOpen } from '../access/team-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { getPlayerRecord, type PlayerRecord } from './player-records';

/** A player, and how the caller relates to them. */
export interface PlayerAccess {
  player: PlayerRecord;
  isOwner: boolean;
  /** The caller captains the player's current team. */
  isCaptain: boolean;
  isOrganizer: boolean;
}

/** Throws 404 unless the player's league is visible to `userId`. */
export async function getPlayerAccess(
  database: Database,
  userId: string,
  playerId: string,
): Promise<PlayerAccess> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'players', playerId);
  const player = await getPlayerRecord(database, playerId);
  return {
    player,
    isOwner: player.userId === userId,
    isCaptain: player.teamId !== null && (await isTeamCaptain(database, userId, player.teamId)),
    isOrganizer: await hasLeagueRole(database, userId, leagueId, 'organizer'),
  };
}

/** Reads the access under the league lock, because a concurrent transfer changes it. */
export async function runPlayerTransaction<Result>(
  { database }: Context,
  userId: string,
  playerId: string,
  write: (transaction: Transaction, access: PlayerAccess) => Promise<Result>,
): Promise<Result> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'players', playerId);
  return runLeagueTransaction(database, leagueId, async (transaction) =>
    write(transaction, await getPlayerAccess(transaction, userId, playerId)),
  );
}

export function requirePlayerManager({ player, isCaptain, isOrganizer }: PlayerAccess): void {
  if (isCaptain || isOrganizer) return;
  const message = `the caller is not a captain or organizer of player ${player.id}`;
  throw new RequestError('forbidden', message);
}

/** Name and photo belong to the owner, or to the captain of a player without an account. */
export function isIdentityEditor(
  player: Pick<PlayerRecord, 'userId'>,
  { isOwner, isCaptain }: Pick<PlayerAccess, 'isOwner' | 'isCaptain'>,
): boolean {
  return player.userId === null ? isCaptain : isOwner;
}

/** An organizer changes a name or photo at any time, and its editor until the roster deadline. */
export async function requireIdentityEditor(
  database: Database,
  { player, isOwner, isCaptain, isOrganizer }: PlayerAccess,
  now: Date,
): Promise<void> {
  if (isOrganizer) return;
  if (!isIdentityEditor(player, { isOwner, isCaptain })) {
    const message = `the caller cannot change the name or photo of player ${player.id}`;
    throw new RequestError('forbidden', message);
  }
  await requireRosterOpen(database, player.leagueId, now);
}
