import type { EventInput, MatchEvent, MatchPlayer } from '@league/api';
import {
  computeMatchClock,
  computePlayerCards,
  getPlayerKey,
  type MatchTime,
  type PlayerEventType,
  type TeamSide,
} from '@league/domain';
import type { LocalMatch } from '../../../sync/local-match';

/** A goal, card or substitution as the referee enters it. */
export interface PlayerEntry {
  type: PlayerEventType;
  /** The player's side, also for an `own_goal`. */
  side: TeamSide;
  shirtNumber: number | null;
  shirtNumberIn: number | null;
  time: MatchTime;
}

export interface NumberStatus {
  shirtNumber: number;
  player: MatchPlayer | undefined;
  restriction: 'dismissed' | 'suspended' | 'ineligible' | null;
  isBooked: boolean;
}

export interface EntryWarning {
  type: NonNullable<NumberStatus['restriction']> | 'second_yellow' | 'unknown_number';
  shirtNumber: number;
}

/** True when the clock says nothing about a new event, so the referee types its minute. */
export function hasTypedMinutes(match: LocalMatch): boolean {
  return match.isRetroactive || match.status === 'finished';
}

/** The clock's minute. During half-time it is the minute at which the first half ended. */
export function getCurrentMatchTime(match: LocalMatch): MatchTime {
  const { period, periodStartedAt } = match;
  const { halfLengthMinutes } = match.league;
  if (hasTypedMinutes(match) || periodStartedAt === null) {
    return { period, minute: period * halfLengthMinutes, addedMinute: 0 };
  }
  const halftime = match.events.find((event) => event.type === 'halftime');
  const { minute, addedMinute } =
    halftime && match.status === 'halftime'
      ? halftime
      : computeMatchClock({ period, periodStartedAt, halfLengthMinutes }, Date.now());
  return { period, minute, addedMinute };
}

export function findPlayer(
  match: LocalMatch,
  side: TeamSide,
  shirtNumber: number | null,
): MatchPlayer | undefined {
  return match.rosters[side].find((player) => player.shirtNumber === shirtNumber);
}

function getRosterRestriction(player: MatchPlayer | undefined): NumberStatus['restriction'] {
  if (player?.isSuspended) return 'suspended';
  return player?.isIneligible ? 'ineligible' : null;
}

export function listNumberStatuses(
  match: LocalMatch,
  side: TeamSide,
  shirtNumbers: number[],
): NumberStatus[] {
  const teamId = match[`${side}Team`].id;
  const cardsByPlayerKey = computePlayerCards(match.events);
  return shirtNumbers.map((shirtNumber) => {
    const player = findPlayer(match, side, shirtNumber);
    const playerKey = getPlayerKey({ teamId, playerId: player?.playerId ?? null, shirtNumber });
    const cards = cardsByPlayerKey.get(playerKey);
    const restriction = cards?.dismissal ? 'dismissed' : getRosterRestriction(player);
    return { shirtNumber, player, restriction, isBooked: cards?.dismissal === null };
  });
}

/** What the referee should know about `entry`, which `match` does not hold yet. It never blocks. */
export function findEntryWarning(match: LocalMatch, entry: PlayerEntry): EntryWarning | null {
  const shirtNumbers = [entry.shirtNumberIn, entry.shirtNumber].filter((number) => number !== null);
  const statuses = listNumberStatuses(match, entry.side, shirtNumbers);
  for (const { shirtNumber, player, restriction, isBooked } of statuses) {
    if (isBooked && entry.type === 'yellow') return { type: 'second_yellow', shirtNumber };
    if (restriction) return { type: restriction, shirtNumber };
    if (!player) return { type: 'unknown_number', shirtNumber };
  }
  return null;
}

/** Ties each number to the player that the screen showed, or to the one that `editedEvent` names. */
export function buildEventFields(
  match: LocalMatch,
  { side, time, ...entry }: PlayerEntry,
  editedEvent?: MatchEvent,
): Omit<EventInput, 'id' | 'source' | 'createdAt'> {
  const teamId = match[`${side}Team`].id;
  const isSameTeam = editedEvent?.teamId === teamId;
  const playerId =
    isSameTeam && editedEvent.shirtNumber === entry.shirtNumber
      ? editedEvent.playerId
      : findPlayer(match, side, entry.shirtNumber)?.playerId;
  const incomingPlayerId =
    isSameTeam && editedEvent.shirtNumberIn === entry.shirtNumberIn
      ? editedEvent.incomingPlayerId
      : findPlayer(match, side, entry.shirtNumberIn)?.playerId;
  const isRetroactive = hasTypedMinutes(match);
  return { ...entry, ...time, teamId, playerId, incomingPlayerId, isRetroactive };
}
