import { groupBy } from '../collections';
import { summarizeCards, type MatchCardEvent, type PlayerCards } from '../match/player-cards';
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

type DisciplineCard = Pick<MatchCardEvent, 'matchId' | 'playerId' | 'type'>;

/** The facts of one league that sanctions are derived from, for all or some of its players. */
export interface DisciplineRecord {
  rules: DisciplineRules;
  /** The matches that count, in kickoff order. The cards of any other match are ignored. */
  matches: readonly DisciplineMatch[];
  /** The matches that do not count yet, in kickoff order, without postponed and cancelled ones. */
  pendingMatches: readonly DisciplineMatch[];
  /** Yellows and reds only. */
  cardEvents: readonly DisciplineCard[];
  /** Oldest first. */
  memberships: readonly MembershipPeriod[];
  /** Oldest first. */
  adjustments: readonly SanctionAdjustment[];
}

export interface PlayerMatchCards extends PlayerCards<DisciplineCard> {
  playerId: string;
  match: DisciplineMatch;
}

/** Each player's cards, match by match in kickoff order. Numbers outside the roster are omitted. */
export function groupCardsByPlayer(record: DisciplineRecord): Map<string, PlayerMatchCards[]> {
  const eventsByMatchId = groupBy(record.cardEvents, (event) => event.matchId);
  const playerMatchCards: PlayerMatchCards[] = [];
  for (const match of record.matches) {
    const matchEvents = eventsByMatchId.get(match.id) ?? [];
    for (const [playerId, events] of groupBy(matchEvents, (event) => event.playerId)) {
      if (playerId === null) continue;
      const { dismissal, accumulatedYellowCount } = summarizeCards(events);
      playerMatchCards.push({ playerId, match, events, dismissal, accumulatedYellowCount });
    }
  }
  return groupBy(playerMatchCards, (cards) => cards.playerId);
}
