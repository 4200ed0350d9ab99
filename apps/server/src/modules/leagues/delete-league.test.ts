import {
  addPointAdjustmentEndpoint,
  deleteLeagueEndpoint,
  getLeagueEndpoint,
  uploadPlayerPhotoEndpoint,
  uploadTeamCrestEndpoint,
} from '@league/api';
import { createPost, listFeed, uploadPostImage } from '@league/test-support/community-fixtures';
import { listTablesContaining } from '@league/test-support/database-search';
import {
  createPricedMatchFixture,
  recordEntry,
  reverseEntry,
} from '@league/test-support/finance-fixtures';
import { createImageFile } from '@league/test-support/image-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createCupFixture, startNextSeason } from '@league/test-support/knockout-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import { connectViewer } from '@league/test-support/live-viewer';
import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
  sendEvents,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

function deleteLeague(league, user = league.organizer) {
  return user.api.request(deleteLeagueEndpoint, { params: { id: league.id } });
}

test('leaves no row of a league with members, results, a conflict and a ledger', async () => {
  const match = await createPricedMatchFixture(app);
  const { league, home } = match;
  await createMemberFixture(app, league, home, { shirtNumber: 20, isCaptain: true });
  await playAndConfirmMatch(match, [buildPlayerEvent('red', home, 9)]);
  await sendEvents(match, [buildPlayerEvent('goal', home, 7)]);
  await reverseEntry(league, await recordEntry(league, 'expense', 500, { note: 'Balls' }));
  await league.organizer.api.request(addPointAdjustmentEndpoint, {
    params: { id: league.id },
    body: { teamId: home.id, points: -1, reason: 'Late start' },
  });
  const ids = [league.id, match.id, home.id, home.playerIds[9]];
  expect(await listTablesContaining(app, ...ids)).toContain('pending_sync_items');

  await deleteLeague(league);
  await app.runDueJobs();

  expect(await listTablesContaining(app, ...ids)).toEqual([]);
});

test('deletes the image files', async () => {
  const { league, home } = await createMatchFixture(app);
  const { api } = league.organizer;
  const file = await createImageFile();
  const { crestUrl } = await api.request(uploadTeamCrestEndpoint, {
    params: { id: home.id },
    file,
  });
  const { photoUrl } = await api.request(uploadPlayerPhotoEndpoint, {
    params: { id: home.playerIds[9] },
    file,
  });

  await deleteLeague(league);
  await app.runDueJobs();

  const responses = await Promise.all([crestUrl, photoUrl].map((url) => fetch(app.baseUrl + url)));
  expect(responses.map((response) => response.status)).toEqual([404, 404]);
});

test('deletes the image file of a post', async () => {
  const league = await createLeagueFixture(app);
  const image = await uploadPostImage(league.organizer, league, await createImageFile());
  await createPost(league.organizer, league, { imageId: image.id });
  const [{ imageUrl }] = await listFeed(league.organizer, league);
  expect((await fetch(app.baseUrl + imageUrl)).status).toBe(200);

  await deleteLeague(league);
  await app.runDueJobs();

  expect((await fetch(app.baseUrl + imageUrl)).status).toBe(404);
});

test('leaves no row of a cup with a bracket', async () => {
  const { league } = await createCupFixture(app, ['Alameda', 'Bahía', 'Cantera', 'Dehesa']);

  await deleteLeague(league);
  await app.runDueJobs();

  expect(await listTablesContaining(app, league.id)).toEqual([]);
});

test('keeps the following season', async () => {
  const { league } = await createMatchFixture(app);
  const { id } = await startNextSeason(league);

  await deleteLeague(league);

  const nextSeason = await league.organizer.api.request(getLeagueEndpoint, { params: { id } });
  expect(nextSeason.teams).toHaveLength(2);
});

test("refuses a referee's later events with an error that is not retried", async () => {
  const match = await createMatchFixture(app);

  await deleteLeague(match.league);

  await expect(startMatch(match)).rejects.toMatchObject({ code: 'not_found', isRetryable: false });
});

test('closes open sockets', async () => {
  const match = await createMatchFixture(app);
  const viewer = await connectViewer(app, match.id);
  await expect.poll(() => viewer.messages).toHaveLength(1);

  await deleteLeague(match.league);

  await expect.poll(() => viewer.closeCode).toBe(4404);
});

test('returns 403 to a referee', async () => {
  const league = await createLeagueFixture(app);

  await expect(deleteLeague(league, league.referee)).rejects.toMatchObject({ code: 'forbidden' });
});
