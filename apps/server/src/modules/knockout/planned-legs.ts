import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { buildRowSet } from '../../database/row-set';

/** The date of a knockout match that does not exist yet, because its tie lacks a team. */
export interface PlannedLeg {
  tieId: string;
  leg: number;
  round: number;
  kickoffAt: string;
}

export function listPlannedLegs(transaction: Transaction, leagueId: string): Promise<PlannedLeg[]> {
  return transaction
    .selectFrom('knockoutLegs as legs')
    .innerJoin('knockoutTies', 'knockoutTies.id', 'legs.tieId')
    .innerJoin('stages', 'stages.id', 'knockoutTies.stageId')
    .leftJoin('matches', 'matches.knockoutTieId', 'legs.tieId')
    .select(['legs.tieId', 'legs.leg', 'legs.round', 'legs.kickoffAt'])
    .where('stages.leagueId', '=', leagueId)
    .where('matches.id', 'is', null)
    .execute();
}

export async function savePlannedKickoffs(
  transaction: Transaction,
  legs: PlannedLeg[],
): Promise<void> {
  if (legs.length === 0) return;
  await sql`
    update knockout_legs as stored set kickoff_at = next.kickoff_at
    from ${buildRowSet('knockoutLegs', legs, ['tieId', 'leg', 'kickoffAt'])} as next
    where stored.tie_id = next.tie_id and stored.leg = next.leg
  `.execute(transaction);
}
