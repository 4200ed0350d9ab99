import { sumBy } from '../collections';
import type { DisciplineRules, PlayerMatchCards } from './discipline-record';

export interface CardTotals {
  /** Every yellow shown, including the two of a dismissal. */
  yellowCardCount: number;
  /** Dismissals, by a red or by a second yellow. */
  redCardCount: number;
  /** 1 means that the next yellow gives a sanction. */
  yellowsUntilSuspension: number;
}

/** The yellows of `history` that count toward a sanction in the stage that `isKnockout` names. */
export function countAccumulatedYellows(
  history: readonly PlayerMatchCards[],
  rules: DisciplineRules,
  isKnockout: boolean,
): number {
  const countedCards = history.filter(
    ({ match }) => !rules.resetsYellowsForKnockout || match.isKnockout === isKnockout,
  );
  return sumBy(countedCards, (cards) => cards.accumulatedYellowCount);
}

export function computeCardTotals(
  history: readonly PlayerMatchCards[],
  rules: DisciplineRules,
  hasKnockoutStarted: boolean,
): CardTotals {
  const accumulatedCount = countAccumulatedYellows(history, rules, hasKnockoutStarted);
  return {
    yellowCardCount: sumBy(
      history,
      ({ events }) => events.filter(({ type }) => type === 'yellow').length,
    ),
    redCardCount: history.filter((cards) => cards.dismissal !== null).length,
    yellowsUntilSuspension:
      rules.yellowsForSuspension - (accumulatedCount % rules.yellowsForSuspension),
  };
}
