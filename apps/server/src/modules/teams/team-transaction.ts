import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import type { Teams } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';
import { requireOrganizer, requireVisibleLeagueId } from '../access/league-access';
import { runLeagueTransaction } from '../leagues/league-transaction';

export type TeamRow = Selectable<Teams>;

/** Returns the league of the team. Throws 404 or 403 unless `userId` organizes it. */
export async function requireTeamOrganizer(
  database: Database,
  userId: string,
  teamId: string,
): Promise<string> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'teams', teamId);
  await requireOrganizer(database, userId, leagueId);
  return leagueId;
}

/** Runs `write` under the league lock, with the team as it is after the lock was taken. */
export async function changeTeamAsOrganizer<Result>(
  { database }: Context,
  userId: string,
  teamId: string,
  write: (transaction: Transaction, team: TeamRow) => Promise<Result>,
): Promise<Result> {
  const leagueId = await requireTeamOrganizer(database, userId, teamId);
  return runLeagueTransaction(database, leagueId, async (transaction) => {
    const team = await transaction
      .selectFrom('teams')
      .selectAll()
      .where('id', '=', teamId)
      .executeTakeFirstOrThrow(createNotFoundError);
    return write(transaction, team);
  });
}
