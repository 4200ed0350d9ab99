import type { TeamDetail } from '@league/api';
import { FORM_LENGTH, type TeamResult } from '@league/domain';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { hasLeagueRole, requireVisibleLeagueId } from '../access/league-access';
import { addPlayerDiscipline } from '../discipline/player-discipline';
import { countGoalsByPlayerId } from '../standings/goal-counts';
import { selectTeamMembers } from './roster-queries';
import { getTeamWithLeague } from './team-queries';

async function listForm(
  database: Database,
  leagueId: string,
  teamId: string,
): Promise<TeamResult[]> {
  const rows = await database
    .selectFrom('teamMatchResults')
    .select('result')
    .where((eb) => eb.and({ leagueId, teamId, isAwardedInAdvance: false }))
    .orderBy('kickoffAt', 'desc')
    .limit(FORM_LENGTH)
    .execute();
  return rows.flatMap((row) => row.result ?? []).reverse();
}

export async function getTeam(
  { database, clock }: Context,
  userId: string | null,
  teamId: string,
): Promise<TeamDetail> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'teams', teamId);
  const members = await selectTeamMembers(database).where('teamId', '=', teamId).execute();
  const playerIds = members.map((member) => member.playerId);
  const [{ team, league, isRosterClosed }, players, goalCounts, form] = await Promise.all([
    getTeamWithLeague(database, teamId, clock.now()),
    addPlayerDiscipline(database, members),
    countGoalsByPlayerId(database, playerIds),
    listForm(database, leagueId, teamId),
  ]);
  const ownMember = members.find((member) => member.hasAccount && member.userId === userId);
  const isOrganizer =
    userId !== null && (await hasLeagueRole(database, userId, leagueId, 'organizer'));
  return {
    ...team,
    league,
    form,
    roster: players.map((player) => ({
      ...player,
      goalCount: goalCounts.get(player.playerId) ?? 0,
      isSuspended: player.suspension !== null,
    })),
    viewer: {
      playerId: ownMember?.playerId ?? null,
      canManage: isOrganizer || ownMember?.isCaptain === true,
      isRosterClosed: isRosterClosed && !isOrganizer,
    },
  };
}
