import { randomUUID } from 'node:crypto';
import type {
  EndpointBody,
  ImportCounts,
  importRosterEndpoint,
  previewRosterImportEndpoint,
} from '@league/api';
import {
  listNewNames,
  planRosterImport,
  type PlannedPlayerRow,
  type RosterImportRow,
  type StoredImportPlayer,
} from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { listTeams } from '../teams/team-queries';
import {
  countImportChanges,
  insertImportedTeams,
  requireNoRejectedRow,
  type ImportPlan,
} from './import-steps';

type RosterImportPlan = ImportPlan<PlannedPlayerRow>;

function listActivePlayers(database: Database, leagueId: string): Promise<StoredImportPlayer[]> {
  return database
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .innerJoin('players', 'players.id', 'memberships.playerId')
    .select([
      'memberships.id as membershipId',
      'memberships.shirtNumber',
      'teams.name as teamName',
      sql<string>`coalesce(players.display_name, '')`.as('displayName'),
    ])
    .where('teams.leagueId', '=', leagueId)
    .where('memberships.endedAt', 'is', null)
    .execute();
}

async function createPlan(
  database: Database,
  leagueId: string,
  inputRows: RosterImportRow[],
): Promise<RosterImportPlan> {
  const teams = await listTeams(database, leagueId);
  const players = await listActivePlayers(database, leagueId);
  const teamNames = inputRows.map((row) => row.teamName);
  return {
    rows: planRosterImport(inputRows, { teams, players }),
    newTeamNames: listNewNames(teamNames, teams),
  };
}

async function insertPlannedPlayers(
  transaction: Transaction,
  leagueId: string,
  { rows, newTeamNames }: RosterImportPlan,
  now: Date,
): Promise<void> {
  const getTeam = await insertImportedTeams(transaction, leagueId, newTeamNames, now);
  const players = rows
    .filter((row) => row.action === 'create')
    .map((row) => ({ ...row.player, id: randomUUID() }));
  await insertRows(
    transaction,
    'players',
    players.map(({ id, displayName }) => ({ id, leagueId, displayName })),
  );
  await insertRows(
    transaction,
    'memberships',
    players.map(({ id, teamName, shirtNumber }) => ({
      leagueId,
      playerId: id,
      teamId: getTeam(teamName).id,
      shirtNumber,
      startedAt: now.toISOString(),
    })),
  );
}

async function updateShirtNumbers(transaction: Transaction, plan: RosterImportPlan): Promise<void> {
  const players = plan.rows.filter((row) => row.action === 'update').map((row) => row.player);
  await sql`
    update memberships set shirt_number = changed."shirtNumber"
    from json_to_recordset(${JSON.stringify(players)})
      as changed ("membershipId" uuid, "shirtNumber" integer)
    where memberships.id = changed."membershipId"
  `.execute(transaction);
}

export async function previewRosterImport(
  context: Context,
  userId: string,
  leagueId: string,
  { rows }: EndpointBody<typeof previewRosterImportEndpoint>,
): Promise<RosterImportPlan> {
  await requireOrganizer(context.database, userId, leagueId);
  return createPlan(context.database, leagueId, rows);
}

export async function importRoster(
  context: Context,
  userId: string,
  leagueId: string,
  { rows, reason }: EndpointBody<typeof importRosterEndpoint>,
): Promise<ImportCounts> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const plan = await createPlan(transaction, leagueId, rows);
    requireNoRejectedRow(plan);
    await updateShirtNumbers(transaction, plan);
    await insertPlannedPlayers(transaction, leagueId, plan, context.clock.now());

    const counts = countImportChanges(plan);
    const action = 'players_imported';
    await insertAuditEntry(transaction, { leagueId, userId, action, reason, details: counts });
    return counts;
  });
}
