import { readdir } from 'node:fs/promises';
import {
  createCalendarFeedEndpoint,
  createInviteEndpoint,
  deleteAccountEndpoint,
  updatePlayerEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import {
  barUser,
  blockUser,
  createComment,
  createLeagueFollowerFixture,
  createPost,
  reportPost,
  uploadPostImage,
} from '@league/test-support/community-fixtures';
import { listTablesContaining } from '@league/test-support/database-search';
import { createPricedMatchFixture, recordEntry } from '@league/test-support/finance-fixtures';
import { followTeam } from '@league/test-support/follow-fixtures';
import { createImageFile } from '@league/test-support/image-fixtures';
import { acceptInvite, createInvite } from '@league/test-support/invite-fixtures';
import { addLeagueRole } from '@league/test-support/league-fixtures';
import { buildPlayerEvent, playAndConfirmMatch } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const DISPLAY_NAME = 'Zacarías Quintanilla';
const POST_BODY = 'Lost a pair of orange boots';

// This file has one test, so that every file in the media directory belongs to its user.
const app = await createTestApp();

async function findTraces(user) {
  return {
    id: await listTablesContaining(app, user.id),
    email: await listTablesContaining(app, user.email),
    name: await listTablesContaining(app, 'Quintanilla'),
    postBody: await listTablesContaining(app, POST_BODY),
    imageUrls: await listTablesContaining(app, '/media/'),
    files: await readdir(app.mediaDirectory),
  };
}

/** Claims number 9 as captain, invites a teammate, scores, is sent off, posts and is barred. */
async function addPlayerHistory(user) {
  const match = await createPricedMatchFixture(app);
  const { league, home } = match;
  const params = { id: home.playerIds[9] };
  const file = await createImageFile();
  const teammate = await createLeagueFollowerFixture(app, league);
  await followTeam(teammate, home);

  const body = { displayName: DISPLAY_NAME };
  await league.organizer.api.request(updatePlayerEndpoint, { params, body });
  await league.organizer.api.request(uploadPlayerPhotoEndpoint, { params, file });
  const captainInvite = await createInvite(league, home, { isForCaptain: true });
  await acceptInvite(user, captainInvite, { ...body, playerId: params.id, shirtNumber: 9 });
  await user.api.request(uploadPlayerPhotoEndpoint, { params, file });
  await acceptInvite(teammate, await user.api.request(createInviteEndpoint, { params: home }));
  await acceptInvite(user, { code: 'ZZZZZZZZ' }).catch(() => undefined);

  const events = [buildPlayerEvent('goal', home, 9), buildPlayerEvent('red', home, 9)];
  await playAndConfirmMatch(match, events);

  const image = await uploadPostImage(user, league, file);
  await uploadPostImage(user, league, file);
  await reportPost(
    teammate,
    await createPost(user, league, { body: POST_BODY, imageId: image.id }),
  );
  const teammatePost = await createPost(teammate, league);
  await createComment(user, teammatePost, { body: POST_BODY });
  await reportPost(user, teammatePost);
  await blockUser(user, teammate);
  await blockUser(teammate, user);
  await barUser(league, user);
}

/** Referees a match of another league, confirms it as a co-organizer, and is paid. */
async function addStaffHistory(user) {
  const match = await createPricedMatchFixture(app, { referee: user });
  await addLeagueRole(match.league, user, 'organizer');
  await playAndConfirmMatch({ ...match, league: { ...match.league, organizer: user } });
  const note = `Cash for ${DISPLAY_NAME}`;
  await recordEntry(match.league, 'referee_payment', 4000, { refereeId: user.id, note });
  await user.api.request(createCalendarFeedEndpoint, { body: {} });
}

test('leaves no trace of a deleted user in any table or in the media directory', async () => {
  const user = await createUserFixture(app, { displayName: DISPLAY_NAME });
  await addPlayerHistory(user);
  await addStaffHistory(user);
  await app.runDueJobs();
  expect(Object.values(await findTraces(user))).not.toContainEqual([]);

  await user.api.request(deleteAccountEndpoint, {});
  await app.runDueJobs();

  expect(await findTraces(user)).toEqual({
    // Audit entries about the user keep the random id, which no longer refers to a row.
    id: ['audit_entries'],
    email: [],
    name: [],
    postBody: [],
    imageUrls: [],
    files: [],
  });
});
