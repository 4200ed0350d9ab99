import type { StandingsRow, StandingsTable } from '@league/api';
import { computeStandings, type StageRecord, type TeamMatchResult } from '@league/domain';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { isCountedCard } from '../discipline/discipline-records';
import { listQualifyingTeamIds } from '../knockout/seeded-teams';
import { listTeams } from '../teams/team-queries';

interface StoredStageRecord extends StageRecord {
  pointAdjustments: (StandingsRow['adjustments'][number] & { teamId: string })[];
}

async function loadStageRecord(database: Database, leagueId: string): Promise<StoredStageRecord> {
  const { stageId, tieBreakers } = await database
    .selectFrom('stages')
    .innerJoin('leagues', 'leagues.id', 'stages.leagueId')
    .select(['stages.id as stageId', 'leagues.tieBreakers'])
    .where('stages.leagueId', '=', leagueId)
    .where('stages.type', '=', 'round_robin')
    .executeTakeFirstOrThrow(createNotFoundError);
  const stageMatches = database.selectFrom('matches').where('stageId', '=', stageId);
  const confirmedMatchIds = stageMatches.select('id').where('status', '=', 'confirmed');
  const [results, unconfirmedMatches, cardEvents, pointAdjustments] = await Promise.all([
    database
      .selectFrom('teamMatchResults')
      .select(['matchId', 'teamId', 'opponentId', 'goalsFor', 'goalsAgainst', 'result', 'points'])
      .select('isAwardedInAdvance')
      // With leagueId, the view joins one league by its key.
      .where((eb) => eb.and({ leagueId, stageId }))
      .orderBy('kickoffAt')
      // PostgreSQL reports every column of a view as nullable.
      .$narrowType<TeamMatchResult>()
      .execute(),
    stageMatches
      .select(['homeTeamId', 'awayTeamId'])
      .where('status', 'not in', ['confirmed', 'cancelled'])
      .execute(),
    tieBreakers.includes('fair_play')
      ? database
          .selectFrom('matchEvents')
          .select(['matchId', 'type', 'teamId', 'playerId', 'shirtNumber'])
          .where(isCountedCard)
          .where('matchId', 'in', confirmedMatchIds)
          .execute()
      : [],
    database
      .selectFrom('pointAdjustments')
      .select(['id', 'teamId', 'points', 'reason', 'createdAt'])
      .where('leagueId', '=', leagueId)
      .orderBy('createdAt')
      .execute(),
  ]);
  return { tieBreakers, results, unconfirmedMatches, cardEvents, pointAdjustments };
}

async function listGroups(
  database: Database,
  leagueId: string,
): Promise<StandingsTable['group'][]> {
  const groups = await database
    .selectFrom('groups')
    .innerJoin('stages', 'stages.id', 'groups.stageId')
    .select(['groups.id', 'groups.name'])
    .where('stages.leagueId', '=', leagueId)
    .execute();
  return groups.sort((first, second) =>
    first.name.localeCompare(second.name, 'en', { numeric: true }),
  );
}

/** One table per group that has teams, by group name, then one of the teams in no group. */
export async function listStandingsTables(
  database: Database,
  leagueId: string,
): Promise<StandingsTable[]> {
  const [stage, groups, teams] = await Promise.all([
    loadStageRecord(database, leagueId),
    listGroups(database, leagueId),
    listTeams(database, leagueId),
  ]);
  const tables = [...groups, null].map((group) => {
    const groupTeams = teams.filter((team) => team.groupId === (group?.id ?? null));
    const rows = computeStandings(groupTeams, stage).map((row) => ({
      ...row,
      teamId: row.team.id,
      teamName: row.team.name,
      isWithdrawn: row.team.isWithdrawn,
      adjustments: stage.pointAdjustments.filter(({ teamId }) => teamId === row.team.id),
    }));
    return { group, rows };
  });
  const qualifyingTeamIds = await listQualifyingTeamIds(database, leagueId, tables);
  return tables
    .filter((table) => table.rows.length > 0)
    .map(({ group, rows }) => ({
      group,
      rows: rows.map((row) => ({ ...row, isQualifying: qualifyingTeamIds.includes(row.teamId) })),
    }));
}
