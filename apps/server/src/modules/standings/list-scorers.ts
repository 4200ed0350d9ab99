import type { Page, Scorer } from '@league/api';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { selectLeaguePlayers } from '../players/league-players';
import { countGoalsByPlayerId } from './goal-counts';

const PAGE_SIZE = 200;

export async function listScorers(
  database: Database,
  leagueId: string,
  cursor?: string,
): Promise<Page<Scorer>> {
  // Every page needs the whole ranking, so an offset costs no more than a key would.
  const offset = decodeCursor(cursor, z.int32().min(0)) ?? 0;
  const players = await selectLeaguePlayers(database)
    .where('players.leagueId', '=', leagueId)
    .orderBy('players.displayName')
    .orderBy('players.id')
    .execute();
  const goalCounts = await countGoalsByPlayerId(
    database,
    players.map((player) => player.playerId),
  );
  const scorers = players
    .map((player) => ({ goalCount: goalCounts.get(player.playerId) ?? 0, ...player }))
    .filter((scorer) => scorer.goalCount > 0)
    .sort((first, second) => second.goalCount - first.goalCount);
  const rows = scorers.slice(offset, offset + PAGE_SIZE + 1).map((scorer) => ({
    position: scorers.findIndex(({ goalCount }) => goalCount === scorer.goalCount) + 1,
    ...scorer,
  }));
  return createPage(rows, PAGE_SIZE, () => offset + PAGE_SIZE);
}
