import { ENDED_STATUSES } from '@league/domain';
import { sql } from 'kysely';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';

/**
 * Those of `playerIds` with fewer round-robin appearances than their league's minimum. A player
 * appeared in a match when the report ticks them as present or an event names them.
 */
export async function listIneligiblePlayerIds(
  database: Database,
  playerIds: readonly string[],
): Promise<Set<string>> {
  if (playerIds.length === 0) return new Set();
  const appearanceCount = sql<number>`(
    select count(*) from matches
    where knockout_tie_id is null and status = any(${ENDED_STATUSES}) and id in (
      select match_id from match_appearances where player_id = players.id
      union
      select match_id from match_events
      where (player_id = players.id or incoming_player_id = players.id) and not is_deleted
    )
  )`;
  const players = await database
    .selectFrom('players')
    .innerJoin('leagues', 'leagues.id', 'players.leagueId')
    .select('players.id')
    .where('players.id', '=', anyOfIds(playerIds))
    .where('leagues.minKnockoutAppearances', '>', appearanceCount)
    .execute();
  return new Set(players.map((player) => player.id));
}
