import type { MatchPreview } from '@league/api';
import { FORM_LENGTH } from '@league/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { selectMatchSummaries } from '../matches/match-queries';

function hasTeam(teamId: string): Expression<SqlBool> {
  return sql`(home_team_id = ${teamId} or away_team_id = ${teamId})`;
}

export async function getMatchPreview(database: Database, matchId: string): Promise<MatchPreview> {
  const { homeTeamId, awayTeamId, kickoffAt } = await database
    .selectFrom('matches')
    .select(['homeTeamId', 'awayTeamId', 'kickoffAt'])
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const earlierMatches = selectMatchSummaries(database)
    .where('matches.status', '=', 'confirmed')
    .where('matches.kickoffAt', '<', kickoffAt)
    .orderBy('matches.kickoffAt', 'desc')
    .limit(FORM_LENGTH);
  const [home, away, meetings] = await Promise.all([
    earlierMatches.where(hasTeam(homeTeamId)).execute(),
    earlierMatches.where(hasTeam(awayTeamId)).execute(),
    earlierMatches.where(hasTeam(homeTeamId)).where(hasTeam(awayTeamId)).execute(),
  ]);
  return { form: { home, away }, meetings };
}
