import {
  getFinanceSummary,
  getTeamAmountDue,
  listLedgerEntries,
  reverseEntry,
  setPrices,
} from '@league/test-support/finance-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

async function createChargedTeam() {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'El Faro');
  await setPrices(league, { entryFeeMinorUnits: 30_000 });
  return { league, team };
}

test('starts every price at 0', async () => {
  const { prices } = await getFinanceSummary(await createLeagueFixture(app));

  expect(Object.values(prices)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('keeps the prices that a request leaves out', async () => {
  const { league } = await createChargedTeam();

  const prices = await setPrices(league, { matchFeeMinorUnits: 3500 });

  expect(prices).toMatchObject({ entryFeeMinorUnits: 30_000, matchFeeMinorUnits: 3500 });
});

test.each([-1, 12.5, 1e15, '35'])('returns 400 for the price %j', async (matchFeeMinorUnits) => {
  const league = await createLeagueFixture(app);

  await expect(setPrices(league, { matchFeeMinorUnits })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('matchFeeMinorUnits'),
  });
});

test('charges the entry fee once when two price changes race', async () => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'El Faro');
  const setEntryFee = () => setPrices(league, { entryFeeMinorUnits: 30_000 });

  await Promise.all([setEntryFee(), setEntryFee()]);

  expect(await getTeamAmountDue(league, team)).toBe(30_000);
});

test('charges a new entry fee only to teams added after it', async () => {
  const { league, team } = await createChargedTeam();
  await setPrices(league, { entryFeeMinorUnits: 20_000 });

  const laterTeam = await createTeamFixture(league, 'Real Molino');

  expect(await getTeamAmountDue(league, team)).toBe(30_000);
  expect(await getTeamAmountDue(league, laterTeam)).toBe(20_000);
});

test('reverses and reposts the entry fees when replacesEntryFees is set', async () => {
  const { league } = await createChargedTeam();

  await setPrices(league, { entryFeeMinorUnits: 3000, replacesEntryFees: true });

  const amounts = (await listLedgerEntries(league)).map((entry) => entry.amountMinorUnits);
  expect(amounts).toEqual([3000, -30_000, 30_000]);
});

test('does not charge a waived entry fee again', async () => {
  const { league, team } = await createChargedTeam();
  const [entryFee] = await listLedgerEntries(league);
  await reverseEntry(league, entryFee);

  await setPrices(league, { entryFeeMinorUnits: 3000, replacesEntryFees: true });

  expect(await getTeamAmountDue(league, team)).toBe(0);
});

test("dates an entry fee that is set in mid-season on the team's first match", async () => {
  const { league } = await createMatchFixture(app, {}, { kickoffAt: '2026-09-06T09:00:00Z' });

  await setPrices(league, { entryFeeMinorUnits: 30_000 });

  expect((await listLedgerEntries(league))[0].date).toBe('2026-09-06');
});

describe('chargesEarlierMatches', () => {
  async function confirmMatchAtFee(matchFeeMinorUnits) {
    const match = await createMatchFixture(app);
    await setPrices(match.league, { matchFeeMinorUnits });
    await enterAndConfirmResult(match, 1, 0);
    return match;
  }

  test('charges a price that was 0 at the confirmation', async () => {
    const { league, home } = await confirmMatchAtFee(0);

    await setPrices(league, { matchFeeMinorUnits: 3500, chargesEarlierMatches: true });

    expect(await getTeamAmountDue(league, home)).toBe(3500);
  });

  test('keeps a charge that was posted at another price', async () => {
    const { league, home } = await confirmMatchAtFee(2000);

    await setPrices(league, { matchFeeMinorUnits: 3500, chargesEarlierMatches: true });

    expect(await getTeamAmountDue(league, home)).toBe(2000);
  });

  test("leaves another league's matches free", async () => {
    const otherMatch = await confirmMatchAtFee(0);
    const { league } = await confirmMatchAtFee(0);

    await setPrices(league, { matchFeeMinorUnits: 3500, chargesEarlierMatches: true });

    const { unchargedPriceNames } = await getFinanceSummary(otherMatch.league);
    expect(unchargedPriceNames).toContain('matchFeeMinorUnits');
  });
});
