import { expect, test } from 'vitest';
import { computeMatchCharges, DEFAULT_PRICES } from './match-charges';

const PRICES = {
  matchFeeMinorUnits: 35,
  yellowCardFineMinorUnits: 2,
  redCardFineMinorUnits: 7,
  walkoverFineMinorUnits: 50,
  refereePayMinorUnits: 40,
};

function describeCharges(fields, prices = PRICES) {
  const match = {
    homeTeamId: 'home',
    awayTeamId: 'away',
    refereeId: 'referee',
    outcome: 'played',
    hasRefereeReport: false,
    events: [],
    ...fields,
  };
  return computeMatchCharges(match, prices).map(
    (charge) => `${charge.teamId ?? charge.refereeId} ${charge.type} ${charge.amountMinorUnits}`,
  );
}

function describeFines(...cards) {
  const events = cards.map(([type, playerId]) => ({ type, playerId, teamId: 'home' }));
  return describeCharges({ events }).filter((charge) => charge.includes('card_fine'));
}

test.each(['played', 'abandoned'])('a match that was %s costs both fees and the pay', (outcome) => {
  expect(describeCharges({ outcome })).toEqual([
    'home match_fee 35',
    'away match_fee 35',
    'referee referee_pay 40',
  ]);
});

test('a match without a referee pays nobody', () => {
  expect(describeCharges({ refereeId: null })).toEqual(['home match_fee 35', 'away match_fee 35']);
});

test('a price of 0 causes no charge', () => {
  expect(describeCharges({}, DEFAULT_PRICES)).toEqual([]);
});

test.each([
  ['home_walkover', ['away walkover_fine 50']],
  ['away_walkover', ['home walkover_fine 50']],
  ['double_forfeit', ['home walkover_fine 50', 'away walkover_fine 50']],
])('%s costs only the fine of each absent team', (outcome, expected) => {
  expect(describeCharges({ outcome })).toEqual(expected);
});

test('a referee who reported a no-show is paid', () => {
  const charges = describeCharges({ outcome: 'home_walkover', hasRefereeReport: true });

  expect(charges).toContain('referee referee_pay 40');
});

test('the yellow cards of different players add up', () => {
  expect(describeFines(['yellow', 'a'], ['yellow', 'b'])).toEqual(['home yellow_card_fine 4']);
});

test('two yellows cost one red card fine', () => {
  expect(describeFines(['yellow', 'a'], ['yellow', 'a'])).toEqual(['home red_card_fine 7']);
});

test('the red card that follows two yellows costs nothing more', () => {
  expect(describeFines(['yellow', 'a'], ['yellow', 'a'], ['red', 'a'])).toEqual([
    'home red_card_fine 7',
  ]);
});

test('a yellow before a straight red costs both fines', () => {
  expect(describeFines(['yellow', 'a'], ['red', 'a'])).toEqual([
    'home yellow_card_fine 2',
    'home red_card_fine 7',
  ]);
});
