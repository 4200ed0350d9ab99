import { randomUUID } from 'node:crypto';
import {
  enterResultEndpoint,
  overrideScoreEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import { MATCH_OUTCOMES } from '@league/domain';
import {
  createPricedMatchFixture,
  getFinanceSummary,
  MATCH_PRICES,
  recordEntry,
} from '@league/test-support/finance-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  finishMatch,
  getMatch,
  scheduleMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 15);
const ABSENT_SIDES = {
  played: [],
  abandoned: [],
  home_walkover: ['away'],
  away_walkover: ['home'],
  double_forfeit: ['home', 'away'],
};

const app = await createTestApp();

/** Two finished matches. The first has a referee's report, and `fines` are those of the cards. */
async function createSeason() {
  const first = await createPricedMatchFixture(app);
  const { league, home, away } = first;
  const second = await scheduleMatch(league, away, home);
  const { yellowCardFineMinorUnits: yellowFine, redCardFineMinorUnits: redFine } = MATCH_PRICES;
  await finishMatch(first, [buildPlayerEvent('yellow', home, 4), buildPlayerEvent('red', away, 4)]);
  await submitReport(first);
  await finishMatch(second, [
    buildPlayerEvent('yellow', home, 7),
    buildPlayerEvent('yellow', home, 7),
  ]);
  const matches = [
    { ...first, hasReport: true, fines: { home: yellowFine, away: redFine } },
    { ...second, hasReport: false, fines: { home: 0, away: redFine } },
  ];
  return { league, matches, payments: [] };
}

/** Sends the payment twice, as a double submit does. */
async function recordPayment(season, type, amount, accounts) {
  const fields = { id: randomUUID(), ...accounts };
  await Promise.all([1, 2].map(() => recordEntry(season.league, type, amount, fields)));
  season.payments.push({ amount, accountIds: Object.values(accounts) });
}

function sendOperation(season, { name, matchIndex, amount, outcome, ...score }) {
  const match = season.matches[matchIndex];
  const teamId = match.home.id;
  const refereeId = season.league.referee.id;
  const operations = {
    confirm: () => confirmMatch(match),
    reopen: () => changeMatch(match, reopenMatchEndpoint),
    override: () => changeMatch(match, overrideScoreEndpoint, score),
    removeOverride: () => changeMatch(match, removeScoreOverrideEndpoint),
    enterResult: () =>
      changeMatch(match, enterResultEndpoint, { outcome, homeScore: 0, awayScore: 0 }),
    payAsTeam: () => recordPayment(season, 'team_payment', amount, { teamId }),
    payReferee: () => recordPayment(season, 'referee_payment', amount, { refereeId }),
    payAtPitch: () => recordPayment(season, 'pitch_payment', amount, { teamId, refereeId }),
  };
  return operations[name]();
}

function ignoreRefusedTransition(error) {
  if (!['invalid_match_status', 'match_changed'].includes(error.code)) throw error;
}

/** Uses only the final state of each match, and none of the production rules. */
async function computeExpectedBalances({ league, matches, payments }) {
  const balances = { [matches[0].home.id]: 0, [matches[0].away.id]: 0, [league.referee.id]: 0 };
  for (const match of matches) {
    const { status, outcome } = await getMatch(match);
    if (status !== 'confirmed') continue;
    const absentSides = ABSENT_SIDES[outcome];
    const wasPlayed = absentSides.length === 0;
    for (const side of ['home', 'away']) {
      balances[match[side].id] += match.fines[side];
      if (wasPlayed) balances[match[side].id] += MATCH_PRICES.matchFeeMinorUnits;
    }
    for (const side of absentSides) balances[match[side].id] += MATCH_PRICES.walkoverFineMinorUnits;
    if (wasPlayed || match.hasReport) {
      balances[league.referee.id] += MATCH_PRICES.refereePayMinorUnits;
    }
  }
  for (const { amount, accountIds } of payments) {
    for (const accountId of accountIds) balances[accountId] -= amount;
  }
  return balances;
}

async function getBalances(league) {
  const { teams, referees } = await getFinanceSummary(league);
  const accounts = [...teams, ...referees];
  return Object.fromEntries(accounts.map((account) => [account.id, account.amountDueMinorUnits]));
}

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constant('confirm'),
    fc.constant('reopen'),
    fc.constantFrom('enterResult', 'override', 'removeOverride'),
    fc.constantFrom('payAsTeam', 'payReferee', 'payAtPitch'),
  ),
  matchIndex: fc.nat(1),
  outcome: fc.constantFrom(...MATCH_OUTCOMES),
  homeScore: fc.nat(2),
  awayScore: fc.nat(2),
  amount: fc.integer({ min: 1, max: 10_000 }),
});

test(
  'after any order of operations, every balance follows from the final results and the payments',
  { timeout: RUN_COUNT * 5000 },
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const season = await createSeason();

      for (const operation of operations) {
        await sendOperation(season, operation).catch(ignoreRefusedTransition);
      }

      expect(await getBalances(season.league)).toEqual(await computeExpectedBalances(season));
    });

    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);
