import { groupBy } from '../collections';
import { isCardEvent, type MatchEventCore } from './match-event';

export type CardEvent = Pick<MatchEventCore, 'type' | 'teamId' | 'playerId' | 'shirtNumber'>;
export type MatchCardEvent = CardEvent & { matchId: string };

/** One player's cards in one match. */
export interface PlayerCards<Event = CardEvent> {
  events: Event[];
  dismissal: 'red' | 'second_yellow' | null;
  /** Yellows that count toward accumulation: the two of a dismissal do not. */
  accumulatedYellowCount: number;
}

/** Identifies a player within a match. A number outside the roster has no `playerId`. */
export function getPlayerKey(event: Omit<CardEvent, 'type'>): string {
  return event.playerId ?? `${event.teamId}#${event.shirtNumber}`;
}

/** `events` are one player's yellows and reds of one match. */
export function summarizeCards<Event extends Pick<CardEvent, 'type'>>(
  events: Event[],
): PlayerCards<Event> {
  const yellowCount = events.filter((event) => event.type === 'yellow').length;
  if (yellowCount >= 2) return { events, dismissal: 'second_yellow', accumulatedYellowCount: 0 };
  const hasRed = events.some((event) => event.type === 'red');
  return { events, dismissal: hasRed ? 'red' : null, accumulatedYellowCount: yellowCount };
}

/** The cards of one match by `getPlayerKey`. Two yellows and a red are one dismissal. */
export function computePlayerCards<Event extends CardEvent>(
  events: readonly Event[],
): Map<string, PlayerCards<Event>> {
  const cardEvents = events.filter(isCardEvent);
  const groups = [...groupBy(cardEvents, getPlayerKey)];
  return new Map(groups.map(([playerKey, group]) => [playerKey, summarizeCards(group)]));
}

/** The ids of the yellows that dismissed a player. `timeline` must be in match order. */
export function findSecondYellowIds(
  timeline: readonly (CardEvent & { id: string })[],
): Set<string> {
  const yellows = timeline.filter((event) => event.type === 'yellow');
  const groups = [...groupBy(yellows, getPlayerKey).values()];
  return new Set(groups.flatMap((group) => group[1]?.id ?? []));
}
