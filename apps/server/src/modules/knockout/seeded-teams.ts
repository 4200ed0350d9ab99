import { selectQualifiers } from '@league/domain';
import type { Database, Transaction } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';

export async function requireTeamNotSeeded(database: Database, teamId: string): Promise<void> {
  const entrant = await database
    .selectFrom('knockoutSeeds')
    .select('seed')
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  if (entrant) {
    throw new RequestError(
      'team_in_knockout',
      `team ${teamId} is seed ${entrant.seed} of a bracket`,
    );
  }
}

/** From `now`, the team forfeits each tie that it reaches, and no match is created for it. */
export async function markSeedWithdrawn(
  transaction: Transaction,
  teamId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('knockoutSeeds')
    .set({ withdrawnAt: now.toISOString() })
    .where('teamId', '=', teamId)
    .execute();
}

/** The teams of the bracket or, until there is one, those that would qualify from `tables`. */
export async function listQualifyingTeamIds(
  database: Database,
  leagueId: string,
  tables: Parameters<typeof selectQualifiers>[0],
): Promise<string[]> {
  const [entrants, { qualifierCount }] = await Promise.all([
    database
      .selectFrom('knockoutSeeds')
      .innerJoin('stages', 'stages.id', 'knockoutSeeds.stageId')
      .select('teamId')
      .where('stages.leagueId', '=', leagueId)
      .execute(),
    database
      .selectFrom('leagues')
      .select('qualifierCount')
      .where('id', '=', leagueId)
      .executeTakeFirstOrThrow(createNotFoundError),
  ]);
  const teams = entrants.length > 0 ? entrants : selectQualifiers(tables, qualifierCount);
  return teams.map((team) => team.teamId);
}
