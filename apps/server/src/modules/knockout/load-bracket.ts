import {
  computeBracket,
  groupBy,
  type LegMatch,
  type TieDefinition,
  type TieState,
} from '@league/domain';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { KnockoutLegs } from '../../database/generated-types';

export interface StoredTie extends TieDefinition, TieState {
  id: string;
  legs: Selectable<KnockoutLegs>[];
  /** In leg order, cancelled matches included. */
  matches: (LegMatch & { id: string; kickoffAt: string })[];
}

export async function findKnockoutStageId(
  database: Database,
  leagueId: string,
): Promise<string | null> {
  const stage = await database
    .selectFrom('stages')
    .select('id')
    .where('leagueId', '=', leagueId)
    .where('type', '=', 'knockout')
    .executeTakeFirst();
  return stage?.id ?? null;
}

export async function loadBracket(database: Database, stageId: string): Promise<StoredTie[]> {
  const stageTies = database.selectFrom('knockoutTies').where('stageId', '=', stageId);
  const [entrants, ties, legs, matches] = await Promise.all([
    database.selectFrom('knockoutSeeds').selectAll().where('stageId', '=', stageId).execute(),
    stageTies.selectAll().execute(),
    database
      .selectFrom('knockoutLegs')
      .selectAll()
      .where('tieId', 'in', stageTies.select('id'))
      .orderBy('leg')
      .execute(),
    database
      .selectFrom('matches')
      .selectAll()
      .where('stageId', '=', stageId)
      .orderBy('leg')
      .execute(),
  ]);
  const legsByTieId = groupBy(legs, (leg) => leg.tieId);
  const matchesByTieId = groupBy(matches, (match) => match.knockoutTieId);
  return computeBracket(
    entrants,
    ties.map((tie) => ({
      ...tie,
      legs: legsByTieId.get(tie.id) ?? [],
      matches: matchesByTieId.get(tie.id) ?? [],
    })),
  );
}
