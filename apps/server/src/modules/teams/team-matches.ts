import type { Transaction } from '../../database/database';
import { lockMatch, type LockedMatch } from '../matches/locked-match';

/** Locks every match of a team, so that no referee starts one while the team changes. */
export async function lockTeamMatches(
  transaction: Transaction,
  teamId: string,
): Promise<LockedMatch[]> {
  const rows = await transaction
    .selectFrom('matches')
    .select('id')
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .orderBy('kickoffAt')
    .execute();
  const matches = [];
  for (const { id } of rows) matches.push(await lockMatch(transaction, id));
  return matches;
}
