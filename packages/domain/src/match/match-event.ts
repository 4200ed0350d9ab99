export const PERIOD_EVENT_TYPES = ['kickoff', 'halftime', 'second_half', 'fulltime'] as const;
export const PLAYER_EVENT_TYPES = ['goal', 'own_goal', 'yellow', 'red', 'sub'] as const;
export const MATCH_EVENT_TYPES = [
  ...PERIOD_EVENT_TYPES,
  ...PLAYER_EVENT_TYPES,
  'score_override',
] as const;

export type PeriodEventType = (typeof PERIOD_EVENT_TYPES)[number];
export type PlayerEventType = (typeof PLAYER_EVENT_TYPES)[number];
export type MatchEventType = (typeof MATCH_EVENT_TYPES)[number];

export const TEAM_SIDES = ['home', 'away'] as const;
export type TeamSide = (typeof TEAM_SIDES)[number];

/** A position in the match: 45+2 is `{ period: 1, minute: 45, addedMinute: 2 }`. */
export interface MatchTime {
  period: number;
  minute: number;
  addedMinute: number;
}

/** The fields of an event that the match rules read. Callers pass their own wider types. */
export interface MatchEventCore extends MatchTime {
  id: string;
  type: MatchEventType;
  /** Arrival order within the match. */
  sequence: number;
  /** The player's team, so an `own_goal` counts for the opponent. */
  teamId: string | null;
  playerId: string | null;
  shirtNumber: number | null;
  /** ISO 8601 instant. */
  occurredAt: string;
  /** Set on a `score_override` only. */
  homeScore: number | null;
  awayScore: number | null;
}

export function isPeriodEventType(type: MatchEventType): type is PeriodEventType {
  return PERIOD_EVENT_TYPES.some((periodEventType) => periodEventType === type);
}

export function isPlayerEventType(type: MatchEventType): type is PlayerEventType {
  return PLAYER_EVENT_TYPES.some((playerEventType) => playerEventType === type);
}

export function isGoalEvent({ type }: Pick<MatchEventCore, 'type'>): boolean {
  return type === 'goal' || type === 'own_goal';
}

export function isCardEvent({ type }: Pick<MatchEventCore, 'type'>): boolean {
  return type === 'yellow' || type === 'red';
}

export function getOpponentSide(side: TeamSide): TeamSide {
  return side === 'home' ? 'away' : 'home';
}

/** The side whose score the event raises, or null when it is not a goal. */
export function getScoringSide(
  event: Pick<MatchEventCore, 'type' | 'teamId'>,
  homeTeamId: string,
): TeamSide | null {
  const playerSide = event.teamId === homeTeamId ? 'home' : 'away';
  if (event.type === 'goal') return playerSide;
  if (event.type === 'own_goal') return getOpponentSide(playerSide);
  return null;
}
