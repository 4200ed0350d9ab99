import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { addPlayerDiscipline } from '../discipline/player-discipline';
import { getRoundRobinStageId } from '../leagues/get-league';
import type { LeagueRow } from '../leagues/league-transaction';
import type { CopyImage } from '../media/stored-images';

export interface SeasonCopy {
  transaction: Transaction;
  source: LeagueRow;
  /** The id of the new season. */
  leagueId: string;
  now: Date;
  copyImage: CopyImage;
}

/** From an id in the old season to the id of its copy. */
type IdMap = Map<string, string>;

async function copyGroups({ transaction, source, leagueId }: SeasonCopy): Promise<IdMap> {
  const stageId = await getRoundRobinStageId(transaction, leagueId);
  const groups = await transaction
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('stageId', '=', await getRoundRobinStageId(transaction, source.id))
    .execute();
  const groupIds: IdMap = new Map(groups.map(({ id }) => [id, randomUUID()]));
  const rows = groups.map(({ id, name }) => ({ id: groupIds.get(id), stageId, name }));
  await insertRows(transaction, 'groups', rows);
  return groupIds;
}

/** Copies the groups, and the teams that have not withdrawn. */
export async function copyTeams(copy: SeasonCopy): Promise<IdMap> {
  const { transaction, source, leagueId, copyImage } = copy;
  const groupIds = await copyGroups(copy);
  const teams = await transaction
    .selectFrom('teams')
    .selectAll()
    .where('leagueId', '=', source.id)
    .where('isWithdrawn', '=', false)
    .execute();
  const teamIds: IdMap = new Map(teams.map(({ id }) => [id, randomUUID()]));
  const rows = [];
  for (const team of teams) {
    rows.push({
      ...team,
      id: teamIds.get(team.id),
      leagueId,
      groupId: team.groupId && groupIds.get(team.groupId),
      crestUrl: await copyImage(team.crestUrl),
    });
  }
  await insertRows(transaction, 'teams', rows);
  return teamIds;
}

/** Copies the current players of the copied teams, with their accounts and unserved suspensions. */
export async function copyRosters(
  { transaction, source, leagueId, now, copyImage }: SeasonCopy,
  teamIds: IdMap,
): Promise<void> {
  const members = await transaction
    .selectFrom('players')
    .innerJoin('memberships', 'memberships.playerId', 'players.id')
    .select(['playerId', 'userId', 'displayName', 'photoUrl', 'teamId', 'shirtNumber', 'isCaptain'])
    .where('players.leagueId', '=', source.id)
    .where('players.displayName', 'is not', null)
    .where('memberships.endedAt', 'is', null)
    .execute();
  const startedAt = now.toISOString();
  const players = [];
  const memberships = [];
  const sanctions = [];
  for (const member of await addPlayerDiscipline(transaction, members)) {
    const teamId = teamIds.get(member.teamId);
    if (!teamId) continue;
    const { userId, displayName, shirtNumber, isCaptain, suspension } = member;
    const playerId = randomUUID();
    const photoUrl = await copyImage(member.photoUrl);
    players.push({ id: playerId, leagueId, userId, displayName, photoUrl });
    memberships.push({ leagueId, playerId, teamId, shirtNumber, isCaptain, startedAt });
    if (!suspension) continue;
    sanctions.push({
      leagueId,
      playerId,
      sanctionKey: randomUUID(),
      type: 'add' as const,
      matchCount: suspension.matchesRemaining,
      effectiveAt: null,
      reason: `${source.name} ${source.season}`,
      createdAt: startedAt,
    });
  }
  await insertRows(transaction, 'players', players);
  await insertRows(transaction, 'memberships', memberships);
  await insertRows(transaction, 'sanctionAdjustments', sanctions);
}

export async function copyFollows(
  { transaction, source, leagueId }: SeasonCopy,
  teamIds: IdMap,
): Promise<void> {
  const follows = await transaction
    .selectFrom('follows')
    .select(['userId', 'teamId'])
    .where('leagueId', '=', source.id)
    .execute();
  const rows = follows
    .filter(({ teamId }) => teamId === null || teamIds.has(teamId))
    .map(({ userId, teamId }) => ({ userId, leagueId, teamId: teamId && teamIds.get(teamId) }));
  await insertRows(transaction, 'follows', rows);
}
