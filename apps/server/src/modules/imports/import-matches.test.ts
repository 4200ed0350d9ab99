import {
  getLeagueEndpoint,
  importMatchesEndpoint,
  previewMatchImportEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import {
  createPricedMatchFixture,
  getTeamAmountDue,
  MATCH_PRICES,
} from '@league/test-support/finance-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { listMatches } from '@league/test-support/schedule-fixtures';
import { readLeagueResource } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

const defaults = { roundRule: 'team_repeat', firstDate: '2026-09-12', time: '10:00' };
const matchRow = { round: 1, homeTeamName: 'ATLETICO RIBERA', awayTeamName: 'Unión Norte' };
const resultRow = { ...matchRow, status: 'confirmed', homeScore: 2, awayScore: 1 };
const walkoverRow = { ...matchRow, status: 'confirmed', outcome: 'away_walkover' };

function sendRows(league, rows, endpoint = importMatchesEndpoint) {
  return league.organizer.api.request(endpoint, {
    params: { id: league.id },
    body: { rows, defaults, reason: 'Imported from matches.csv' },
  });
}

test('previews only the teams and venues that are new', async () => {
  const { league } = await createMatchFixture(app);
  const rows = [
    { ...matchRow, venue: 'campo municipal 1' },
    { ...matchRow, awayTeamName: 'Sur', venue: 'La Cañada' },
  ];

  const preview = await sendRows(league, rows, previewMatchImportEndpoint);

  expect(preview).toMatchObject({ newTeamNames: ['Sur'], newVenueNames: ['La Cañada'] });
});

test('stores nothing in a preview', async () => {
  const league = await createLeagueFixture(app);

  await sendRows(league, [resultRow], previewMatchImportEndpoint);

  expect((await readLeagueResource(league, getLeagueEndpoint)).teams).toEqual([]);
});

test("creates a confirmed match at the league's local time", async () => {
  const league = await createLeagueFixture(app);

  await sendRows(league, [{ ...resultRow, date: '2026-09-13', time: '18:30' }]);

  expect(await listMatches(league)).toMatchObject([
    { kickoffAt: '2026-09-13T16:30:00.000Z', status: 'confirmed', homeScore: 2, awayScore: 1 },
  ]);
});

test('keeps an imported score when the match is reopened', async () => {
  const league = await createLeagueFixture(app);
  await sendRows(league, [resultRow]);
  const [{ id }] = await listMatches(league);

  await changeMatch({ id, league }, reopenMatchEndpoint);

  expect(await getMatch({ id, league })).toMatchObject({ homeScore: 2, awayScore: 1 });
});

test('creates each match once when the same file is imported twice at once', async () => {
  const league = await createLeagueFixture(app);

  await Promise.all([sendRows(league, [resultRow]), sendRows(league, [resultRow])]);

  expect(await listMatches(league)).toHaveLength(1);
});

test('fills in the result of a scheduled match', async () => {
  const match = await createMatchFixture(app);

  await sendRows(match.league, [resultRow]);

  expect(await getMatch(match)).toMatchObject({
    status: 'confirmed',
    version: 1,
    events: [{ type: 'score_override', homeScore: 2, awayScore: 1 }],
  });
});

test("gives a walkover without a score the league's walkover score", async () => {
  const league = await createLeagueFixture(app, { walkoverWinnerScore: 5 });

  await sendRows(league, [walkoverRow]);

  expect(await listMatches(league)).toMatchObject([
    { outcome: 'away_walkover', homeScore: 0, awayScore: 5 },
  ]);
});

test('fines the absent team when a scheduled match becomes a walkover', async () => {
  const { league, home } = await createPricedMatchFixture(app);

  await sendRows(league, [walkoverRow]);

  expect(await getTeamAmountDue(league, home)).toBe(MATCH_PRICES.walkoverFineMinorUnits);
});

test('refuses a walkover whose score names the other winner', async () => {
  const league = await createLeagueFixture(app);

  await expect(sendRows(league, [{ ...resultRow, ...walkoverRow }])).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('leaves a confirmed result as it is', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 0, 3);

  await sendRows(match.league, [resultRow]);

  expect(await getMatch(match)).toMatchObject({ homeScore: 0, awayScore: 3 });
});

test("holds a referee's later events for review", async () => {
  const match = await createMatchFixture(app);
  await sendRows(match.league, [resultRow]);

  expect(await startMatch(match)).toMatchObject([{ status: 'pending_review' }]);
});

test('stores nothing when one row is rejected', async () => {
  const league = await createLeagueFixture(app);

  await expect(sendRows(league, [matchRow, matchRow])).rejects.toMatchObject({
    code: 'import_row_rejected',
  });
  expect((await readLeagueResource(league, getLeagueEndpoint)).teams).toEqual([]);
});

test('refuses a file that would make more than 128 teams', async () => {
  const league = await createLeagueFixture(app);
  const rows = Array.from({ length: 128 }, (_, index) => ({
    ...matchRow,
    awayTeamName: `Team ${index}`,
  }));

  await expect(sendRows(league, rows)).rejects.toMatchObject({ code: 'too_many_teams' });
});

test('refuses more than 10,000 rows', async () => {
  const league = await createLeagueFixture(app);

  await expect(sendRows(league, Array(10_001).fill(matchRow))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('refuses a confirmed row without a score', async () => {
  const league = await createLeagueFixture(app);

  await expect(sendRows(league, [{ ...resultRow, awayScore: null }])).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('returns 403 when the caller is a referee', async () => {
  const league = await createLeagueFixture(app);

  await expect(
    sendRows({ ...league, organizer: league.referee }, [matchRow]),
  ).rejects.toMatchObject({ status: 403 });
});
