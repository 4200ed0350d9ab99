import { getMatchPreviewEndpoint } from '@league/api';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { scheduleRematch } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function getPreview(match) {
  return createAnonymousClient(app).request(getMatchPreviewEndpoint, { params: { id: match.id } });
}

test('counts a match against a third team as form but not as a meeting', async () => {
  const meeting = await createMatchFixture(app);
  const thirdTeam = await createTeamFixture(meeting.league, 'El Faro');
  const otherMatch = await scheduleMatch(meeting.league, thirdTeam, meeting.home, { round: 2 });
  await enterAndConfirmResult(meeting, 1, 0);
  await enterAndConfirmResult(otherMatch, 2, 2);

  const preview = await getPreview(await scheduleRematch(meeting, 3));

  expect(preview).toMatchObject({
    form: { home: [{ id: otherMatch.id }, { id: meeting.id }], away: [{ id: meeting.id }] },
    meetings: [{ id: meeting.id }],
  });
});

test('omits an unconfirmed match', async () => {
  const meeting = await createMatchFixture(app);
  await finishMatch(meeting);

  expect((await getPreview(await scheduleRematch(meeting, 2))).meetings).toEqual([]);
});

test('returns 404 for a match of a private league', async () => {
  const match = await createMatchFixture(app, { isPublic: false });

  await expect(getPreview(match)).rejects.toMatchObject({ status: 404 });
});
