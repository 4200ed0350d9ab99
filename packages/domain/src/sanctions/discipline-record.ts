import { groupBy } from '../collections';
import { computePlayerCards, type MatchCardEvent, type PlayerCards } from '../match/player-cards';
import type { MembershipPeriod } from './membership-period';
import type { SanctionAdjustment } from './sanction';

export interface DisciplineMatch {
  id: string;
  kickoffAt: string;
  homeTeamId: string;
  awayTeamId: string;
  isKnockout: boolean;
  /** A walkover or double forfeit, which can be confirmed long before its kickoff. */
  isAwarded: boolean;
}

export interface DisciplineRules {
  yellowsForSuspension: number;
  resetsYellowsForKnockout: boolean;
}

/** The facts of one league that sanctions are derived from, for all or some of its players. */
export interface DisciplineRecord {
  rules: DisciplineRules;
  /** The matches that count, in kickoff order. The cards of any other match are ignored. */
  matches: readonly DisciplineMatch[];
  /** The matches that do not count yet, in kickoff order, without postponed and cancelled ones. */
  pendingMatches: readonly DisciplineMatch[];
  cardEvents: readonly MatchCardEvent[];
  /** Oldest first. */
  memberships: readonly MembershipPeriod[];
  /** Oldest first. */
  adjustments: readonly SanctionAdjustment[];
}

export interface PlayerMatchCards extends PlayerCards {
  playerId: string;
  match: DisciplineMatch;
}

/** Each player's cards, match by match in kickoff order. Numbers outside the roster are omitted. */
export function groupCardsByPlayer(record: DisciplineRecord): Map<string, PlayerMatchCards[]> {
  const identifiedEvents = record.cardEvents.filter((event) => event.playerId !== null);
  const eventsByMatchId = groupBy(identifiedEvents, (event) => event.matchId);
  const playerMatchCards: PlayerMatchCards[] = [];
  for (const match of record.matches) {
    for (const [playerId, cards] of computePlayerCards(eventsByMatchId.get(match.id) ?? [])) {
      const { events, dismissal, accumulatedYellowCount } = cards;
      playerMatchCards.push({ playerId, match, events, dismissal, accumulatedYellowCount });
    }
  }
  return groupBy(playerMatchCards, (cards) => cards.playerId);
}
