import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireTeamNotWithdrawn } from '../teams/team-queries';
import type { PlayerRecord } from './player-records';

interface NewMembership {
  leagueId: string;
  teamId: string;
  playerId: string;
  shirtNumber: number;
}

function createNoMembershipError(): RequestError {
  return new RequestError('player_not_in_team', 'the player has no active membership');
}

/** A taken number violates a unique index, which the error handler answers with 409. */
export async function startMembership(
  transaction: Transaction,
  membership: NewMembership,
  now: Date,
): Promise<void> {
  await requireTeamNotWithdrawn(transaction, membership.teamId);
  await transaction
    .insertInto('memberships')
    .values({ ...membership, startedAt: now.toISOString() })
    .execute();
}

export async function updateActiveMembership(
  transaction: Transaction,
  playerId: string,
  changes: { shirtNumber: number } | { isCaptain: boolean },
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set(changes)
    .where('playerId', '=', playerId)
    .where('endedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(createNoMembershipError);
}

export async function followOwnTeam(
  transaction: Transaction,
  follow: { userId: string; leagueId: string; teamId: string },
): Promise<void> {
  await transaction
    .insertInto('follows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollowOwnTeam(
  transaction: Transaction,
  { userId, teamId }: PlayerRecord,
): Promise<void> {
  if (userId === null || teamId === null) return;
  await transaction
    .deleteFrom('follows')
    .where((eb) => eb.and({ userId, targetId: teamId }))
    .execute();
}

/** Frees the player's number. The player row stays, because events and sanctions point to it. */
export async function endMembership(
  transaction: Transaction,
  player: PlayerRecord,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    // startedAt can come from another server process whose clock is ahead.
    .set({ endedAt: sql`greatest(started_at, ${now.toISOString()})` })
    .where('playerId', '=', player.id)
    .where('endedAt', 'is', null)
    .execute();
  await unfollowOwnTeam(transaction, player);
}
