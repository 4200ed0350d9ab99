import {
  idSchema,
  instantSchema,
  type EndpointQuery,
  type LeagueListing,
  type Page,
  type searchLeaguesEndpoint,
} from '@league/api';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createPage, decodeCursor } from '../../http/pagination';
import { LEAGUE_SUMMARY_COLUMNS, teamCountColumn } from '../leagues/league-columns';
import { isSeasonCurrent } from '../seasons/season-queries';
import { selectTeamSummary } from '../teams/team-queries';

const PAGE_SIZE = 20;
const cursorSchema = z.tuple([instantSchema, idSchema]);

const sampleTeamsColumn = sql<LeagueListing['sampleTeams']>`to_json(array(
  select ${selectTeamSummary('teams')} from teams
  where league_id = leagues.id and not is_withdrawn order by normalized_name limit 3
))`;

const LISTING_COLUMNS = [
  ...LEAGUE_SUMMARY_COLUMNS,
  teamCountColumn.as('teamCount'),
  sampleTeamsColumn.as('sampleTeams'),
] as const;

// As JSON it keeps its microseconds, which a cursor needs.
const exactCreatedAtColumn = sql<string>`to_json(leagues.created_at)`;

export function selectLeagueListings(
  database: Database,
): SelectQueryBuilder<DB, 'leagues', LeagueListing> {
  return database.selectFrom('leagues').select(LISTING_COLUMNS);
}

export async function searchLeagues(
  database: Database,
  { search, cursor }: EndpointQuery<typeof searchLeaguesEndpoint>,
): Promise<Page<LeagueListing>> {
  const lastKey = decodeCursor(cursor, cursorSchema);
  let candidates = database
    .selectFrom('leagues')
    .selectAll()
    .where('isPublic', '=', true)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  if (search)
    candidates = candidates.where(sql<SqlBool>`search_vector @@ build_search_query(${search})`);
  if (lastKey) {
    candidates = candidates.where((eb) =>
      eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey)),
    );
  }
  // The subquery sorts first, so that isSeasonCurrent runs only until the page is full.
  const rows = await database
    .selectFrom(candidates.as('leagues'))
    .select([...LISTING_COLUMNS, exactCreatedAtColumn.as('exactCreatedAt')])
    .where(isSeasonCurrent)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, PAGE_SIZE, (league) => [league.exactCreatedAt, league.id]);
}
