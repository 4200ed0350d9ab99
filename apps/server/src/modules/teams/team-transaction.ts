import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { Teams } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { runLeagueTransaction } from '../leagues/league-transaction';

export type TeamRow = Selectable<Teams>;

/** Runs `write` under the league lock, with the team as it is after the lock was taken. */
export async function changeTeamAsOrganizer<Result>(
  { database }: Context,
  userId: string,
  teamId: string,
  write: (transaction: Transaction, team: TeamRow) => Promise<Result>,
): Promise<Result> {
  const leagueId = await requireOrganizedLeagueId(database, userId, 'teams', teamId);
  return runLeagueTransaction(database, leagueId, async (transaction) => {
    const team = await transaction
      .selectFrom('teams')
      .selectAll()
      .where('id', '=', teamId)
      .executeTakeFirstOrThrow(createNotFoundError);
    return write(transaction, team);
  });
}
