import type { EventInput } from '@league/api';
import { isPlayerEventType } from '@league/domain';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import type { LockedMatch, StoredEvent } from './locked-match';

export interface TeamMembership {
  teamId: string;
  playerId: string;
  shirtNumber: number;
  endedAt: string | null;
}

type PlayerFields = Pick<
  StoredEvent,
  'teamId' | 'playerId' | 'shirtNumber' | 'incomingPlayerId' | 'shirtNumberIn'
>;
type PlayerInput = Pick<EventInput, 'type' | keyof PlayerFields>;

export const NO_PLAYER_FIELDS: PlayerFields = {
  teamId: null,
  playerId: null,
  shirtNumber: null,
  incomingPlayerId: null,
  shirtNumberIn: null,
};

/** Current and past memberships of both teams: an offline phone may show a player who has left. */
export function listMatchMemberships(
  database: Database,
  match: LockedMatch,
): Promise<TeamMembership[]> {
  return database
    .selectFrom('memberships')
    .select(['teamId', 'playerId', 'shirtNumber', 'endedAt'])
    .where('teamId', 'in', [match.homeTeamId, match.awayTeamId])
    .orderBy('startedAt', 'desc')
    .execute();
}

function identifyPlayer(
  memberships: TeamMembership[],
  playerId: string | null = null,
  shirtNumber: number | null = null,
): { playerId: string | null; shirtNumber: number | null } {
  if (playerId === null) {
    const holder = memberships.find(
      (row) => row.shirtNumber === shirtNumber && row.endedAt === null,
    );
    return { playerId: holder?.playerId ?? null, shirtNumber };
  }
  const membership = memberships.find((row) => row.playerId === playerId);
  if (!membership) {
    throw new RequestError(
      'player_not_in_league',
      `playerId ${playerId} was never in the event's team`,
    );
  }
  return { playerId, shirtNumber: shirtNumber ?? membership.shirtNumber };
}

export function requireTeamInMatch(match: LockedMatch, teamId: string | null): void {
  if (teamId === match.homeTeamId || teamId === match.awayTeamId) return;
  const message = `teamId ${teamId} does not play in match ${match.id}`;
  throw new RequestError('team_not_in_match', message);
}

/** Ties an event to the given player, else to whoever holds its number now, else to nobody. */
export function resolvePlayerFields(
  match: LockedMatch,
  memberships: TeamMembership[],
  input: PlayerInput,
): PlayerFields {
  if (!isPlayerEventType(input.type)) return NO_PLAYER_FIELDS;
  const { teamId = null } = input;
  requireTeamInMatch(match, teamId);
  const teamMemberships = memberships.filter((membership) => membership.teamId === teamId);
  const player = identifyPlayer(teamMemberships, input.playerId, input.shirtNumber);
  if (input.type !== 'sub') return { ...NO_PLAYER_FIELDS, teamId, ...player };
  const incoming = identifyPlayer(teamMemberships, input.incomingPlayerId, input.shirtNumberIn);
  return {
    teamId,
    ...player,
    incomingPlayerId: incoming.playerId,
    shirtNumberIn: incoming.shirtNumber,
  };
}
