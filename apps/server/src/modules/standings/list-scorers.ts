import type { Page, Scorer } from '@league/api';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { selectLeaguePlayers } from '../players/league-players';

const PAGE_SIZE = 200;

export async function listScorers(
  database: Database,
  leagueId: string,
  cursor?: string,
): Promise<Page<Scorer>> {
  // Every page needs the whole ranking, so an offset costs no more than a key would.
  const offset = decodeCursor(cursor, z.int32().min(0)) ?? 0;
  const goalCounts = database
    .selectFrom('matches')
    .innerJoin('matchEvents', 'matchEvents.matchId', 'matches.id')
    .select((eb) => ['matchEvents.playerId', eb.fn.countAll<number>().as('goalCount')])
    .where('matches.leagueId', '=', leagueId)
    .where('matches.status', '=', 'confirmed')
    .where('matchEvents.type', '=', 'goal')
    .where('matchEvents.isDeleted', '=', false)
    .groupBy('matchEvents.playerId');
  const rows = await selectLeaguePlayers(database)
    .innerJoin(goalCounts.as('goals'), 'goals.playerId', 'players.id')
    .select([
      'goals.goalCount',
      sql<number>`rank() over (order by goals.goal_count desc)`.as('position'),
    ])
    .where('players.leagueId', '=', leagueId)
    .orderBy('goals.goalCount', 'desc')
    .orderBy('players.displayName')
    .orderBy('players.id')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, PAGE_SIZE, () => offset + PAGE_SIZE);
}
