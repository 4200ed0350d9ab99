import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';

export async function countGoalsByPlayerId(
  database: Database,
  playerIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await database
    .selectFrom('matchEvents')
    .innerJoin('matches', 'matches.id', 'matchEvents.matchId')
    .select((eb) => ['playerId', eb.fn.countAll<number>().as('goalCount')])
    .where('playerId', '=', anyOfIds(playerIds))
    .where((eb) => eb.and({ type: 'goal', isDeleted: false, status: 'confirmed' }))
    .groupBy('playerId')
    .execute();
  return new Map(rows.map((row) => [row.playerId, row.goalCount]));
}
