import { hasRosterDeadlinePassed } from '@league/domain';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { hasLeagueRole, requireVisibleLeagueId } from './league-access';

export interface TeamManager {
  leagueId: string;
  isOrganizer: boolean;
}

export async function isTeamCaptain(
  database: Database,
  userId: string,
  teamId: string,
): Promise<boolean> {
  const membership = await database
    .selectFrom('memberships')
    .innerJoin('players', 'players.id', 'memberships.playerId')
    .select('memberships.id')
    .where('memberships.teamId', '=', teamId)
    .where('memberships.isCaptain', '=', true)
    .where('memberships.endedAt', 'is', null)
    .where('players.userId', '=', userId)
    .executeTakeFirst();
  return membership !== undefined;
}

export async function requireCaptainOrOrganizer(
  database: Database,
  userId: string,
  teamId: string,
): Promise<TeamManager> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'teams', teamId);
  const isOrganizer = await hasLeagueRole(database, userId, leagueId, 'organizer');
  if (!isOrganizer && !(await isTeamCaptain(database, userId, teamId))) {
    throw new RequestError(
      'forbidden',
      `the caller is not a captain or organizer of team ${teamId}`,
    );
  }
  return { leagueId, isOrganizer };
}

/** Throws 403 after the league's roster deadline. Callers exempt organizers. */
export async function requireRosterOpen(
  database: Database,
  leagueId: string,
  now: Date,
): Promise<void> {
  const { rosterDeadlineAt } = await database
    .selectFrom('leagues')
    .select('rosterDeadlineAt')
    .where('id', '=', leagueId)
    .executeTakeFirstOrThrow();
  if (hasRosterDeadlinePassed(rosterDeadlineAt, now)) {
    throw new RequestError('roster_closed', `rosterDeadlineAt ${rosterDeadlineAt} has passed`);
  }
}
