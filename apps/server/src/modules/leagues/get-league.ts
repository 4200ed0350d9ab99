import type { League } from '@league/api';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { isSeasonCurrent, nextSeasonColumn, previousSeasonColumn } from '../seasons/season-queries';
import { listTeams } from '../teams/team-queries';

// Round-robin matches come before the first round of a knockout stage.
const isKnockoutOnly = sql<boolean>`exists (
  select from stages where stages.league_id = leagues.id and stages.first_round = 1
)`;

export async function getLeague(database: Database, leagueId: string): Promise<League> {
  const [league, stages, teams] = await Promise.all([
    database
      .selectFrom('leagues')
      .selectAll()
      .select([
        isKnockoutOnly.as('isKnockoutOnly'),
        previousSeasonColumn.as('previousSeason'),
        nextSeasonColumn.as('nextSeason'),
        isSeasonCurrent.as('isCurrentSeason'),
      ])
      .where('id', '=', leagueId)
      .executeTakeFirstOrThrow(createNotFoundError),
    database
      .selectFrom('stages')
      .select(['id', 'type'])
      .where('leagueId', '=', leagueId)
      .orderBy('type')
      .execute(),
    listTeams(database, leagueId),
  ]);
  return { ...league, stages, teams };
}

/** Every league has this stage. In a knockout-only cup it has no matches. */
export async function getRoundRobinStageId(database: Database, leagueId: string): Promise<string> {
  const stage = await database
    .selectFrom('stages')
    .select('id')
    .where('leagueId', '=', leagueId)
    .where('type', '=', 'round_robin')
    .executeTakeFirstOrThrow(createNotFoundError);
  return stage.id;
}
