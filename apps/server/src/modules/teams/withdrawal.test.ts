import {
  deleteTeamEndpoint,
  getStandingsEndpoint,
  postponeMatchEndpoint,
  replaceTeamEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import { acceptInvite, createInvite, getTeam } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  enterAndConfirmResult,
  getMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** D has beaten A 2-1, and has yet to play B. */
async function createSeasonFixture() {
  const league = await createLeagueFixture(app);
  const [a, b, d] = await Promise.all(
    ['A', 'B', 'D'].map((name) => createTeamFixture(league, name)),
  );
  const playedMatch = await scheduleMatch(league, d, a);
  await enterAndConfirmResult(playedMatch, 2, 1);
  const futureMatch = await scheduleMatch(league, b, d, {
    round: 2,
    kickoffAt: '2099-01-01T10:00:00Z',
  });
  const changeTeam = (endpoint, fields) =>
    league.organizer.api.request(endpoint, {
      params: { id: d.id },
      body: { reason: 'Too few players', ...fields },
    });
  return { league, team: d, playedMatch, futureMatch, changeTeam };
}

async function getPointsByTeam(league) {
  const { tables } = await league.organizer.api.request(getStandingsEndpoint, { params: league });
  return Object.fromEntries(tables[0].rows.map((row) => [row.teamName, row.points]));
}

test('keeps played results and awards the rest', async () => {
  const { league, changeTeam } = await createSeasonFixture();

  await changeTeam(withdrawTeamEndpoint, { results: 'keep' });

  expect(await getPointsByTeam(league)).toEqual({ A: 0, B: 3, D: 3 });
});

test('annuls played and unplayed matches', async () => {
  const { league, playedMatch, futureMatch, changeTeam } = await createSeasonFixture();

  await changeTeam(withdrawTeamEndpoint, { results: 'annul' });

  expect((await getMatch(playedMatch)).status).toBe('cancelled');
  expect((await getMatch(futureMatch)).status).toBe('cancelled');
  expect(Object.values(await getPointsByTeam(league))).not.toContain(3);
});

test('returns 409 for a second withdrawal', async () => {
  const { changeTeam } = await createSeasonFixture();
  await changeTeam(withdrawTeamEndpoint, { results: 'keep' });

  await expect(changeTeam(withdrawTeamEndpoint, { results: 'annul' })).rejects.toMatchObject({
    code: 'team_withdrawn',
  });
});

test('revokes the invites of a withdrawn team', async () => {
  const { league, team, changeTeam } = await createSeasonFixture();
  const invite = await createInvite(league, team);

  await changeTeam(withdrawTeamEndpoint, { results: 'keep' });

  await expect(acceptInvite(await createUserFixture(app), invite)).rejects.toMatchObject({
    code: 'invite_revoked',
  });
});

test('gives the remaining matches to a replacement', async () => {
  const { futureMatch, changeTeam } = await createSeasonFixture();

  await changeTeam(replaceTeamEndpoint, { name: 'E' });

  expect(await getMatch(futureMatch)).toMatchObject({
    status: 'scheduled',
    awayTeam: { name: 'E' },
  });
});

test('withdraws a replaced team with its played results', async () => {
  const { league, team, changeTeam } = await createSeasonFixture();

  await changeTeam(replaceTeamEndpoint, { name: 'E' });

  expect(await getTeam(league.organizer, team)).toMatchObject({ isWithdrawn: true, form: ['win'] });
});

test.each(['keep', 'annul'])(
  'reschedules future matches for a replacement after a withdrawal with %s',
  async (results) => {
    const { futureMatch, changeTeam } = await createSeasonFixture();
    await changeTeam(withdrawTeamEndpoint, { results });

    await changeTeam(replaceTeamEndpoint, { name: 'E' });

    expect(await getMatch(futureMatch)).toMatchObject({
      status: 'scheduled',
      outcome: 'played',
      homeScore: 0,
      awayTeam: { name: 'E' },
    });
  },
);

/** A rematch that was postponed from a date in the past. */
async function schedulePostponedMatch({ league, home, away }) {
  const pastRound = { round: 3, kickoffAt: '2020-03-01T10:00:00Z' };
  const match = await scheduleMatch(league, home, away, pastRound);
  await changeMatch(match, postponeMatchEndpoint);
  return match;
}

test.each(['keep', 'annul'])(
  'gives a replacement a postponed match as postponed after a withdrawal with %s',
  async (results) => {
    const { futureMatch, changeTeam } = await createSeasonFixture();
    const match = await schedulePostponedMatch(futureMatch);
    await changeTeam(withdrawTeamEndpoint, { results });

    await changeTeam(replaceTeamEndpoint, { name: 'E' });

    expect(await getMatch(match)).toMatchObject({ status: 'postponed', awayTeam: { name: 'E' } });
  },
);

test('gives a replacement no annulled match that was postponed and then played', async () => {
  const { futureMatch, changeTeam } = await createSeasonFixture();
  const match = await schedulePostponedMatch(futureMatch);
  await enterAndConfirmResult(match, 1, 0);
  await changeTeam(withdrawTeamEndpoint, { results: 'annul' });

  await changeTeam(replaceTeamEndpoint, { name: 'E' });

  expect(await getMatch(match)).toMatchObject({ status: 'cancelled', awayTeam: { name: 'D' } });
});

test('deletes a team after its entered results are annulled', async () => {
  const { league, team, changeTeam } = await createSeasonFixture();
  await changeTeam(withdrawTeamEndpoint, { results: 'annul' });

  await league.organizer.api.request(deleteTeamEndpoint, { params: { id: team.id } });

  await expect(getTeam(league.organizer, team)).rejects.toMatchObject({ status: 404 });
});

test('gives a replacement no match against another withdrawn team', async () => {
  const { league, futureMatch, changeTeam } = await createSeasonFixture();
  await changeTeam(withdrawTeamEndpoint, { results: 'annul' });
  await league.organizer.api.request(withdrawTeamEndpoint, {
    params: futureMatch.home,
    body: { results: 'annul', reason: 'Too few players' },
  });

  await changeTeam(replaceTeamEndpoint, { name: 'E' });

  expect((await getMatch(futureMatch)).status).toBe('cancelled');
});
