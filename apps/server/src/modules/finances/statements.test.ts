import { randomUUID } from 'node:crypto';
import {
  createLedgerEntryEndpoint,
  getFinanceSummaryEndpoint,
  getRefereeBalanceEndpoint,
  getTeamBalanceEndpoint,
  listLedgerEntriesEndpoint,
  listOwnRefereeBalancesEndpoint,
  listRefereeStatementEndpoint,
  listTeamStatementEndpoint,
  reverseLedgerEntryEndpoint,
  updatePricesEndpoint,
} from '@league/api';
import {
  createPricedMatchFixture,
  getFinanceSummary,
  recordEntry,
} from '@league/test-support/finance-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { addLeagueRole } from '@league/test-support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** Calls every route about the league, its home team and its referee. Returns status by path. */
async function requestFinanceRoutes(user, { league, home }) {
  const leagueParams = { id: league.id, refereeId: league.referee.id, entryId: randomUUID() };
  const body = { id: randomUUID(), type: 'expense', amountMinorUnits: 1, note: 'A', reason: 'B' };
  const requests = [
    [updatePricesEndpoint, { params: leagueParams, body }],
    [getFinanceSummaryEndpoint, { params: leagueParams }],
    [listLedgerEntriesEndpoint, { params: leagueParams }],
    [createLedgerEntryEndpoint, { params: leagueParams, body }],
    [reverseLedgerEntryEndpoint, { params: leagueParams, body }],
    [getRefereeBalanceEndpoint, { params: leagueParams }],
    [listRefereeStatementEndpoint, { params: leagueParams }],
    [getTeamBalanceEndpoint, { params: { id: home.id } }],
    [listTeamStatementEndpoint, { params: { id: home.id } }],
  ];
  return Promise.all(
    requests.map(([endpoint, request]) =>
      user.api.request(endpoint, request).then(
        () => ({ endpoint, status: 200 }),
        (error) => ({ endpoint, status: error.status }),
      ),
    ),
  );
}

async function listAllowedEndpoints(user, match) {
  const results = await requestFinanceRoutes(user, match);
  return results.filter(({ status }) => status !== 403).map(({ endpoint }) => endpoint);
}

test("a captain reads only their team's balance and statement", async () => {
  const match = await createMatchFixture(app);
  const captain = await createMemberFixture(app, match.league, match.home, { isCaptain: true });

  expect(await listAllowedEndpoints(captain, match)).toEqual([
    getTeamBalanceEndpoint,
    listTeamStatementEndpoint,
  ]);
});

test('a referee reads only their own balance and statement', async () => {
  const match = await createMatchFixture(app);

  expect(await listAllowedEndpoints(match.league.referee, match)).toEqual([
    getRefereeBalanceEndpoint,
    listRefereeStatementEndpoint,
  ]);
});

test('a player who is not a captain reads nothing', async () => {
  const match = await createMatchFixture(app);
  const player = await createMemberFixture(app, match.league, match.home, { isCaptain: false });

  expect(await listAllowedEndpoints(player, match)).toEqual([]);
});

test("the opponent's captain reads nothing", async () => {
  const match = await createMatchFixture(app);
  const captain = await createMemberFixture(app, match.league, match.away, {
    isCaptain: true,
    shirtNumber: 20,
  });

  expect(await listAllowedEndpoints(captain, match)).toEqual([]);
});

test('another referee of the league reads nothing', async () => {
  const match = await createMatchFixture(app);
  const referee = await createUserFixture(app);
  await addLeagueRole(match.league, referee, 'referee');

  expect(await listAllowedEndpoints(referee, match)).toEqual([]);
});

test('a private league returns 404 to an outsider on every route', async () => {
  const match = await createMatchFixture(app, { isPublic: false });

  const results = await requestFinanceRoutes(await createUserFixture(app), match);

  expect(new Set(results.map(({ status }) => status))).toEqual(new Set([404]));
});

test('the running balance follows the dates and continues across pages', async () => {
  const { league, home } = await createMatchFixture(app);
  const teamId = home.id;
  await recordEntry(league, 'team_payment', 300, { teamId, date: '2026-10-02' });
  await recordEntry(league, 'manual_charge', 1000, { teamId, date: '2026-10-01', note: 'Bibs' });
  await recordEntry(league, 'team_payment', 500, { teamId, date: '2026-10-03' });
  const getPage = (cursor) =>
    league.organizer.api.request(listTeamStatementEndpoint, {
      params: { id: teamId },
      query: { pageSize: 2, cursor },
    });

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.nextCursor);

  const entries = [...firstPage.items, ...secondPage.items];
  expect(entries.map((entry) => entry.balanceMinorUnits)).toEqual([200, 700, 1000]);
});

test("lists a referee's pay in each league, in that league's currency", async () => {
  const referee = await createUserFixture(app);
  for (const currency of ['EUR', 'GBP']) {
    await enterAndConfirmResult(await createPricedMatchFixture(app, { referee, currency }), 1, 0);
  }

  const { items } = await referee.api.request(listOwnRefereeBalancesEndpoint, {});

  expect(items).toMatchObject([
    { league: { currency: 'GBP' }, amountDueMinorUnits: 4000 },
    { league: { currency: 'EUR' }, amountDueMinorUnits: 4000 },
  ]);
});

test('the summary lists the largest debt first', async () => {
  const { league, away } = await createMatchFixture(app);
  await recordEntry(league, 'manual_charge', 1000, { teamId: away.id, note: 'Bibs' });

  expect((await getFinanceSummary(league)).teams).toMatchObject([
    { name: 'Unión Norte', amountDueMinorUnits: 1000 },
    { name: 'Atlético Ribera', amountDueMinorUnits: 0 },
  ]);
});

test('the summary keeps a former referee who is still owed', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await app.database
    .deleteFrom('leagueRoles')
    .where('userId', '=', match.league.referee.id)
    .execute();

  expect((await getFinanceSummary(match.league)).referees).toMatchObject([
    { id: match.league.referee.id, amountDueMinorUnits: 4000 },
  ]);
});
