import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  getStandingsEndpoint,
  listScorersEndpoint,
} from '@league/api';
import { formatPlayerName } from '@league/locales';
import { createPostFixture, listFeed } from '@league/test-support/community-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { readLeagueResource } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

const requestDeletion = ({ api }) => api.request(deleteAccountEndpoint, {});
const getProfile = ({ api }) => api.request(getProfileEndpoint, {});

/** A confirmed 1–0 whose scorer, number 9, has an account. */
async function createScorerFixture() {
  const match = await createMatchFixture(app);
  const { league, home } = match;
  const scorer = await createMemberFixture(app, league, home, { playerId: home.playerIds[9] });
  await playAndConfirmMatch(match, [buildPlayerEvent('goal', home, 9)]);
  return { match, league, scorer };
}

test('signs the user out on every device before the job runs', async () => {
  const phone = await createUserFixture(app);
  const tablet = await createUserFixture(app, { email: phone.email });

  await requestDeletion(phone);

  await expect(getProfile(tablet)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('gives a new account to a user who signs in before the job runs', async () => {
  const { league, author } = await createPostFixture(app);
  await requestDeletion(author);

  const returningUser = await createUserFixture(app, { email: author.email });
  await app.runDueJobs();

  expect(returningUser.id).not.toBe(author.id);
  expect(await listFeed(returningUser, league)).toEqual([]);
});

test('refuses the only organizer of a league and changes nothing', async () => {
  const { organizer } = await createLeagueFixture(app);
  const expectedProfile = await getProfile(organizer);

  await expect(requestDeletion(organizer)).rejects.toMatchObject({ code: 'last_organizer' });

  expect(await getProfile(organizer)).toEqual(expectedProfile);
});

test('refuses one of two organizers who ask at once', async () => {
  const league = await createLeagueFixture(app);
  await addLeagueRole(league, league.referee, 'organizer');

  const results = await Promise.allSettled([league.organizer, league.referee].map(requestDeletion));

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['last_organizer']);
});

test('shows "Player #9" in a match that was cached before the job ran', async () => {
  const { match, scorer } = await createScorerFixture();
  await requestDeletion(scorer);
  await getMatch(match);

  await app.runDueJobs();

  const goal = (await getMatch(match)).events.find(({ type }) => type === 'goal');
  const name = formatPlayerName(app.context.translators.en, goal.playerName, goal.shirtNumber);
  expect(name).toBe('Player #9');
});

test('leaves the standings unchanged', async () => {
  const { league, scorer } = await createScorerFixture();
  const expectedStandings = await readLeagueResource(league, getStandingsEndpoint);

  await requestDeletion(scorer);
  await requestDeletion(league.referee);
  await app.runDueJobs();

  expect(await readLeagueResource(league, getStandingsEndpoint)).toEqual(expectedStandings);
});

test('keeps the goal in the top scorers without a name', async () => {
  const { league, scorer } = await createScorerFixture();

  await requestDeletion(scorer);
  await app.runDueJobs();

  const { items } = await readLeagueResource(league, listScorersEndpoint);
  expect(items).toMatchObject([{ displayName: 'Player #9', shirtNumber: 9, goalCount: 1 }]);
});
