import type { Playoffs } from '@league/api';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { requireLeagueVisible } from '../access/league-access';
import { listTeams } from '../teams/team-queries';
import { findKnockoutStageId, loadBracket } from './load-bracket';
import { serializeBracket } from './serialize-bracket';

/** Includes the match versions, because a referee's event leaves the league's version as it is. */
export async function getPlayoffsCacheVersion(
  database: Database,
  userId: string | null,
  leagueId: string,
): Promise<string> {
  const leagueVersion = await requireLeagueVisible(database, userId, leagueId);
  const { versionSum } = await database
    .selectFrom('stages')
    .innerJoin('matches', 'matches.stageId', 'stages.id')
    .select((eb) => eb.fn.sum<number | null>('matches.version').as('versionSum'))
    .where('stages.leagueId', '=', leagueId)
    .where('stages.type', '=', 'knockout')
    .executeTakeFirstOrThrow();
  return `${leagueVersion} ${versionSum}`;
}

export async function getPlayoffs(database: Database, leagueId: string): Promise<Playoffs> {
  const [rules, stageId, teams] = await Promise.all([
    database
      .selectFrom('leagues')
      .select(['qualifierCount', 'resetsYellowsForKnockout', 'minKnockoutAppearances'])
      .where('id', '=', leagueId)
      .executeTakeFirstOrThrow(createNotFoundError),
    findKnockoutStageId(database, leagueId),
    listTeams(database, leagueId),
  ]);
  const bracket = stageId ? serializeBracket(await loadBracket(database, stageId), teams) : null;
  return { ...rules, bracket };
}
