import {
  idSchema,
  instantSchema,
  type EndpointQuery,
  type listLeagueMatchesEndpoint,
  type MatchSummary,
  type Page,
} from '@league/api';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { selectMatchSummaries } from './match-queries';

const LEAGUE_PAGE_SIZE = 200;
// A team's screens and calendar read one page.
const TEAM_PAGE_SIZE = 500;
const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function listLeagueMatches(
  database: Database,
  leagueId: string,
  { round, teamId, cursor }: EndpointQuery<typeof listLeagueMatchesEndpoint>,
): Promise<Page<MatchSummary>> {
  const pageSize = teamId ? TEAM_PAGE_SIZE : LEAGUE_PAGE_SIZE;
  const lastKey = decodeCursor(cursor, cursorSchema);
  let query = selectMatchSummaries(database).where('matches.leagueId', '=', leagueId);
  if (round) query = query.where('matches.round', '=', round);
  if (teamId) query = query.where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }));
  if (lastKey) {
    query = query.where((eb) =>
      eb(eb.refTuple('matches.kickoffAt', 'matches.id'), '>', eb.tuple(...lastKey)),
    );
  }
  const rows = await query
    .orderBy('matches.kickoffAt')
    .orderBy('matches.id')
    .limit(pageSize + 1)
    .execute();
  return createPage(rows, pageSize, (match) => [match.kickoffAt, match.id]);
}
