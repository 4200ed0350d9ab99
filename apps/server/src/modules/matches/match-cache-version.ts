import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { isLeagueVisible } from '../access/league-access';

/** Changes whenever the match detail does. Throws 404 unless the match is visible to `userId`. */
export async function getMatchCacheVersion(
  database: Database,
  userId: string | null,
  matchId: string,
): Promise<string> {
  const row = await database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select(['matches.version', 'matches.lastRefereeContactAt', 'leagues.version as leagueVersion'])
    .where('matches.id', '=', matchId)
    .where(isLeagueVisible(userId))
    .executeTakeFirstOrThrow(createNotFoundError);
  return `${row.leagueVersion} ${row.version} ${row.lastRefereeContactAt}`;
}
