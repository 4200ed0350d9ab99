import type {
  EndpointBody,
  ImportCounts,
  importMatchesEndpoint,
  previewMatchImportEndpoint,
} from '@league/api';
import {
  listNewNames,
  planMatchImport,
  type PlannedMatchRow,
  type StoredImportMatch,
} from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { getLeague } from '../leagues/get-league';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { lockUnconfirmedMatches } from '../schedule/schedule-matches';
import {
  countImportChanges,
  insertImportedTeams,
  requireNoRejectedRow,
  type ImportPlan,
} from './import-steps';
import { saveImminentChanges } from './save-imminent-changes';
import { writePlannedMatches } from './write-planned-matches';

type MatchImportInput = EndpointBody<typeof previewMatchImportEndpoint>;

interface MatchImportPlan extends ImportPlan<PlannedMatchRow> {
  newVenueNames: string[];
}

function listStoredMatches(database: Database, leagueId: string): Promise<StoredImportMatch[]> {
  return database
    .selectFrom('matches')
    .innerJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .leftJoin('venues', 'venues.id', 'matches.venueId')
    .select([
      'matches.id',
      'matches.round',
      'matches.kickoffAt',
      'matches.status',
      'matches.outcome',
      'matches.homeScore',
      'matches.awayScore',
      'matches.hasConflict',
      'home.name as homeTeamName',
      'away.name as awayTeamName',
      'venues.name as venue',
      sql<boolean>`matches.knockout_tie_id is not null`.as('isKnockout'),
    ])
    .where('matches.leagueId', '=', leagueId)
    .orderBy('matches.kickoffAt')
    .orderBy('matches.id')
    .execute();
}

async function createPlan(
  database: Database,
  leagueId: string,
  input: MatchImportInput,
): Promise<MatchImportPlan> {
  const league = await getLeague(database, leagueId);
  const matches = await listStoredMatches(database, leagueId);
  const venues = await database
    .selectFrom('venues')
    .select('name')
    .where('leagueId', '=', leagueId)
    .execute();

  const rows = planMatchImport(input.rows, input.defaults, { ...league, matches });
  const plannedMatches = rows.flatMap((row) => (row.action === 'reject' ? [] : row.match));
  const teamNames = plannedMatches.flatMap((match) => [match.homeTeamName, match.awayTeamName]);
  const venueNames = plannedMatches.flatMap((match) => match.venue ?? []);
  return {
    rows,
    newTeamNames: listNewNames(teamNames, league.teams),
    newVenueNames: listNewNames(venueNames, venues),
  };
}

export async function previewMatchImport(
  context: Context,
  userId: string,
  leagueId: string,
  input: MatchImportInput,
): Promise<MatchImportPlan> {
  await requireOrganizer(context.database, userId, leagueId);
  return createPlan(context.database, leagueId, input);
}

export async function importMatches(
  context: Context,
  userId: string,
  leagueId: string,
  { reason, ...input }: EndpointBody<typeof importMatchesEndpoint>,
): Promise<ImportCounts> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await lockUnconfirmedMatches(transaction, leagueId);
    const plan = await createPlan(transaction, leagueId, input);
    requireNoRejectedRow(plan);

    const now = context.clock.now();
    const getTeam = await insertImportedTeams(transaction, leagueId, plan.newTeamNames, now);
    const scope = { transaction, userId, now, leagueId, reason, getTeam };
    const remainingRows = await saveImminentChanges(context, scope, plan.rows);
    await writePlannedMatches(context, scope, remainingRows);

    const counts = countImportChanges(plan);
    const action = 'matches_imported';
    await insertAuditEntry(transaction, { leagueId, userId, action, reason, details: counts });
    return counts;
  });
}
