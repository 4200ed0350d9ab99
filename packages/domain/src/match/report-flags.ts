import type { MatchEventCore, TeamSide } from './match-event';

export const PLAYER_FLAG_TYPES = [
  'unknown_number',
  'suspended_player',
  'ineligible_player',
] as const;

export interface PlayerFlag {
  type: (typeof PLAYER_FLAG_TYPES)[number];
  side: TeamSide;
  shirtNumber: number;
  /** Null for an unknown number and for a deleted account. */
  displayName: string | null;
}

/** Something in a match report that an organizer should see before confirming it. */
export type ReportFlag = { type: 'conflict' } | PlayerFlag;

interface FlaggedEvent extends Pick<MatchEventCore, 'teamId' | 'playerId' | 'shirtNumber'> {
  incomingPlayerId: string | null;
  shirtNumberIn: number | null;
}

interface FlaggedMatch {
  homeTeam: { id: string };
  awayTeam: { id: string };
  hasConflict: boolean;
  events: readonly FlaggedEvent[];
}

interface FlaggedPlayer {
  playerId: string;
  displayName: string | null;
  shirtNumber: number;
  isPresent: boolean;
  isSuspended: boolean;
  isIneligible: boolean;
}

function computeTeamFlags(
  side: TeamSide,
  teamEvents: FlaggedEvent[],
  roster: readonly FlaggedPlayer[],
): PlayerFlag[] {
  const participants = teamEvents.flatMap((event) => [
    { playerId: event.playerId, shirtNumber: event.shirtNumber },
    { playerId: event.incomingPlayerId, shirtNumber: event.shirtNumberIn },
  ]);
  const participantIds = new Set(participants.map(({ playerId }) => playerId));
  const unknownNumbers = new Set(
    participants.flatMap(({ playerId, shirtNumber }) => (playerId ? [] : (shirtNumber ?? []))),
  );

  const flags: PlayerFlag[] = [];
  for (const { shirtNumber, displayName, ...player } of roster) {
    if (!player.isPresent && !participantIds.has(player.playerId)) continue;
    const subject = { side, shirtNumber, displayName };
    if (player.isSuspended) flags.push({ type: 'suspended_player', ...subject });
    if (player.isIneligible) flags.push({ type: 'ineligible_player', ...subject });
  }
  for (const shirtNumber of unknownNumbers) {
    flags.push({ type: 'unknown_number', side, shirtNumber, displayName: null });
  }
  return flags;
}

/**
 * One flag per cause and player. A suspended or ineligible player is flagged only when they took
 * part: they are in an event, or were ticked as present.
 */
export function computeReportFlags(
  match: FlaggedMatch,
  rosters: Record<TeamSide, readonly FlaggedPlayer[]>,
): ReportFlag[] {
  const listTeamEvents = (teamId: string): FlaggedEvent[] =>
    match.events.filter((event) => event.teamId === teamId);
  const playerFlags = [
    ...computeTeamFlags('home', listTeamEvents(match.homeTeam.id), rosters.home),
    ...computeTeamFlags('away', listTeamEvents(match.awayTeam.id), rosters.away),
  ];
  return match.hasConflict ? [{ type: 'conflict' }, ...playerFlags] : playerFlags;
}

/** Unique within one match's flags. */
export function getReportFlagKey(flag: ReportFlag): string {
  return flag.type === 'conflict' ? flag.type : `${flag.type} ${flag.side} ${flag.shirtNumber}`;
}
