import { sumBy } from '../collections';
import { listAbsentTeamIds, type MatchOutcome } from '../match/match-result';
import { computePlayerCards, type CardEvent } from '../match/player-cards';
import type { LedgerAmount, LedgerEntryType } from './ledger';

export const MATCH_PRICE_NAMES = [
  'matchFeeMinorUnits',
  'yellowCardFineMinorUnits',
  'redCardFineMinorUnits',
  'walkoverFineMinorUnits',
  'refereePayMinorUnits',
] as const;

/** The match fee is per team. */
export type MatchPrices = Record<(typeof MATCH_PRICE_NAMES)[number], number>;

export interface Prices extends MatchPrices {
  entryFeeMinorUnits: number;
}

export const DEFAULT_PRICES: Prices = {
  entryFeeMinorUnits: 0,
  matchFeeMinorUnits: 0,
  yellowCardFineMinorUnits: 0,
  redCardFineMinorUnits: 0,
  walkoverFineMinorUnits: 0,
  refereePayMinorUnits: 0,
};

export interface ChargeableMatch {
  homeTeamId: string;
  awayTeamId: string;
  refereeId: string | null;
  outcome: MatchOutcome;
  hasRefereeReport: boolean;
  /** A withdrawal is one decision, so its walkovers are not fined one by one. */
  isAwardedByWithdrawal: boolean;
  events: readonly CardEvent[];
}

/** `amountMinorUnits` is the total for `quantity` units. */
export interface Charge extends LedgerAmount {
  teamId: string | null;
  refereeId: string | null;
  quantity: number;
}

function wasPlayed(match: ChargeableMatch): boolean {
  return listAbsentTeamIds(match).length === 0;
}

function computeTeamCharges(match: ChargeableMatch, teamId: string, prices: MatchPrices): Charge[] {
  function createCharge(type: LedgerEntryType, quantity: number, price: number): Charge {
    return { type, teamId, refereeId: null, quantity, amountMinorUnits: quantity * price };
  }

  const teamEvents = match.events.filter((event) => event.teamId === teamId);
  const playerCards = [...computePlayerCards(teamEvents).values()];
  const yellowCount = sumBy(playerCards, (cards) => cards.accumulatedYellowCount);
  const dismissalCount = playerCards.filter((cards) => cards.dismissal !== null).length;
  const isNoShow = listAbsentTeamIds(match).includes(teamId) && !match.isAwardedByWithdrawal;
  return [
    createCharge('match_fee', wasPlayed(match) ? 1 : 0, prices.matchFeeMinorUnits),
    createCharge('yellow_card_fine', yellowCount, prices.yellowCardFineMinorUnits),
    createCharge('red_card_fine', dismissalCount, prices.redCardFineMinorUnits),
    createCharge('walkover_fine', isNoShow ? 1 : 0, prices.walkoverFineMinorUnits),
  ];
}

function computeRefereeCharges(match: ChargeableMatch, prices: MatchPrices): Charge[] {
  // A referee who reported a no-show went to the pitch; one awarded by an organizer needed nobody.
  const wasPresent = wasPlayed(match) || match.hasRefereeReport;
  if (match.refereeId === null || !wasPresent) return [];
  const amountMinorUnits = prices.refereePayMinorUnits;
  return [
    {
      type: 'referee_pay',
      teamId: null,
      refereeId: match.refereeId,
      quantity: 1,
      amountMinorUnits,
    },
  ];
}

/** What a confirmed match costs its teams and earns its referee. A charge of 0 is left out. */
export function computeMatchCharges(match: ChargeableMatch, prices: MatchPrices): Charge[] {
  return [
    ...computeTeamCharges(match, match.homeTeamId, prices),
    ...computeTeamCharges(match, match.awayTeamId, prices),
    ...computeRefereeCharges(match, prices),
  ].filter((charge) => charge.amountMinorUnits > 0);
}
