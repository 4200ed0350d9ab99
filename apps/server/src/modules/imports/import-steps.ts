import { randomUUID } from 'node:crypto';
import type { ImportCounts, League } from '@league/api';
import { normalizeText, type PlannedMatchRow, type PlannedPlayerRow } from '@league/domain';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { insertTeams } from '../teams/create-teams';
import { listTeams } from '../teams/team-queries';

export interface ImportPlan<Row = PlannedMatchRow | PlannedPlayerRow> {
  rows: Row[];
  newTeamNames: string[];
}

export type TeamLookup = (name: string) => League['teams'][number];

export function requireNoRejectedRow({ rows }: ImportPlan): void {
  for (const [index, row] of rows.entries()) {
    if (row.action === 'reject') {
      throw new RequestError('import_row_rejected', `rows.${index} is rejected: ${row.rejection}`);
    }
  }
}

export function countImportChanges({ rows, newTeamNames }: ImportPlan): ImportCounts {
  return {
    createdCount: rows.filter((row) => row.action === 'create').length,
    updatedCount: rows.filter((row) => row.action === 'update').length,
    newTeamCount: newTeamNames.length,
  };
}

/** Returns a lookup of every team of the league by name, the new ones included. */
export async function insertImportedTeams(
  transaction: Transaction,
  leagueId: string,
  newTeamNames: string[],
  now: Date,
): Promise<TeamLookup> {
  const newTeams = newTeamNames.map((name) => ({ id: randomUUID(), name }));
  await insertTeams(transaction, leagueId, newTeams, now);
  const teams = await listTeams(transaction, leagueId);
  const teamsByName = new Map(teams.map((team) => [normalizeText(team.name), team]));
  return (name) => {
    const team = teamsByName.get(normalizeText(name));
    if (!team) throw new Error(`league ${leagueId} has no team named "${name}"`);
    return team;
  };
}
