import {
  getLeagueEndpoint,
  getStandingsEndpoint,
  updateLeagueEndpoint,
  getPlayerCardEndpoint,
  createPlayerEndpoint,
} from '@league/api';
import { recordEntry } from '@league/test-support/finance-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { connectViewer } from '@league/test-support/live-viewer';
import {
  buildPlayerEvent,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  playAndConfirmMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { readLeagueResource } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();
const MADRID_KICKOFF = { kickoffAt: '2047-03-03T09:00:00.000Z' };

function updateLeague(league, body, user = league.organizer) {
  return user.api.request(updateLeagueEndpoint, { params: { id: league.id }, body });
}

test('changes only the given settings', async () => {
  const league = await createLeagueFixture(app, { currency: 'MXN' });
  const previous = await readLeagueResource(league, getLeagueEndpoint);

  await updateLeague(league, { name: 'Liga Norte' });

  expect(await readLeagueResource(league, getLeagueEndpoint)).toEqual({
    ...previous,
    name: 'Liga Norte',
  });
});

test('accepts an empty body', async () => {
  const league = await createLeagueFixture(app);

  expect(await updateLeague(league, {})).toMatchObject({ name: league.name });
});

test('returns 403 to a referee', async () => {
  const league = await createLeagueFixture(app);

  await expect(updateLeague(league, { pointsWin: 2 }, league.referee)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  { walkoverLoserScore: 3 },
  { timeZone: 'Europe/Atlantis' },
  { tieBreakers: ['wins', 'wins'] },
])('refuses %j', async (body) => {
  const league = await createLeagueFixture(app);

  await expect(updateLeague(league, body)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses another currency once the ledger has entries', async () => {
  const league = await createLeagueFixture(app);
  await recordEntry(league, 'expense', 500, { note: 'Balls' });

  await expect(updateLeague(league, { currency: 'GBP' })).rejects.toMatchObject({
    code: 'currency_in_use',
  });
});

test('recomputes cached standings with the new points', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  await readLeagueResource(match.league, getStandingsEndpoint);

  await updateLeague(match.league, { pointsWin: 2 });

  const { tables } = await readLeagueResource(match.league, getStandingsEndpoint);
  expect(tables[0].rows[0].points).toBe(2);
});

test('suspends a player who has reached a lowered yellow card threshold', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('yellow', match.home, 9)]);

  await updateLeague(match.league, { yellowsForSuspension: 1 });

  const card = await match.league.organizer.api.request(getPlayerCardEndpoint, {
    params: { id: match.home.playerIds[9] },
  });
  expect(card.suspension).toMatchObject({ matchesRemaining: 1 });
});

test('applies the walkover score to a confirmed walkover that an organizer entered', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 0, 0, { outcome: 'away_walkover' });

  await updateLeague(match.league, { walkoverWinnerScore: 5 });

  expect(await getMatch(match)).toMatchObject({
    status: 'confirmed',
    outcome: 'away_walkover',
    homeScore: 0,
    awayScore: 5,
  });
});

test('applies the walkover score to a walkover that a referee reported', async () => {
  const match = await createMatchFixture(app);
  await submitReport(match, { outcome: 'home_walkover' });

  await updateLeague(match.league, { walkoverWinnerScore: 5 });

  expect(await getMatch(match)).toMatchObject({ homeScore: 5, awayScore: 0 });
});

test('keeps the custom score of a walkover', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 7, 1, { outcome: 'home_walkover' });

  await updateLeague(match.league, { walkoverWinnerScore: 5 });

  expect(await getMatch(match)).toMatchObject({ homeScore: 7, awayScore: 1 });
});

test('keeps kickoff instants when the time zone changes', async () => {
  const match = await createMatchFixture(app, {}, MADRID_KICKOFF);

  await updateLeague(match.league, { timeZone: 'Europe/London' });

  expect(await getMatch(match)).toMatchObject(MADRID_KICKOFF);
});

test('moves a scheduled match with keepsLocalKickoffTimes', async () => {
  const match = await createMatchFixture(app, {}, MADRID_KICKOFF);

  await updateLeague(match.league, { timeZone: 'Europe/London', keepsLocalKickoffTimes: true });

  expect(await getMatch(match)).toMatchObject({ kickoffAt: '2047-03-03T10:00:00.000Z' });
});

test('does not move a played match with keepsLocalKickoffTimes', async () => {
  const match = await createMatchFixture(app, {}, MADRID_KICKOFF);
  await enterAndConfirmResult(match, 1, 0);

  await updateLeague(match.league, { timeZone: 'Europe/London', keepsLocalKickoffTimes: true });

  expect(await getMatch(match)).toMatchObject(MADRID_KICKOFF);
});

test('closes an anonymous socket when the league turns private', async () => {
  const match = await createMatchFixture(app);
  const viewer = await connectViewer(app, match.id);
  await expect.poll(() => viewer.messages).toHaveLength(1);

  await updateLeague(match.league, { isPublic: false });

  await expect.poll(() => viewer.closeCode).toBe(4404);
});

test('stops a captain from adding players after the roster deadline', async () => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'El Faro');
  const captain = await createMemberFixture(app, league, team, { isCaptain: true });

  await updateLeague(league, { rosterDeadlineAt: '2020-01-01T00:00:00Z' });

  const request = { params: { id: team.id }, body: { displayName: 'Leo Marín', shirtNumber: 77 } };
  await expect(captain.api.request(createPlayerEndpoint, request)).rejects.toMatchObject({
    code: 'roster_closed',
  });
});
