import {
  cancelMatchEndpoint,
  enterResultEndpoint,
  postponeMatchEndpoint,
  rescheduleMatchEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import {
  createFollowerFixture,
  listNotificationTypes,
} from '@league/test-support/notification-fixtures';
import {
  createAbandonedMatchFixture,
  createConflictFixture,
  getMatchReview,
} from '@league/test-support/review-fixtures';
import { requestAsOrganizer } from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();
const DISCARD = { shouldDiscardResult: true };

async function postponeAndReschedule(match) {
  await changeMatch(match, postponeMatchEndpoint, DISCARD);
  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: new Date().toISOString() });
}

describe('an abandoned match', () => {
  test.each([
    ['postponed', postponeMatchEndpoint],
    ['cancelled', cancelMatchEndpoint],
  ])('is %s without its score and events', async (status, endpoint) => {
    const match = await createAbandonedMatchFixture(app);

    await changeMatch(match, endpoint, DISCARD);

    const expectedFields = { status, outcome: 'played', homeScore: 0, events: [] };
    expect(await getMatch(match)).toMatchObject(expectedFields);
  });

  test('loses its report and list of present players', async () => {
    const match = await createAbandonedMatchFixture(app);

    await changeMatch(match, postponeMatchEndpoint, DISCARD);

    const { report, rosters } = await getMatchReview(match);
    expect(report).toMatchObject({ notes: '', outcome: 'played' });
    expect(rosters.home.filter((player) => player.isPresent)).toEqual([]);
  });

  test('is played again from kickoff', async () => {
    const match = await createAbandonedMatchFixture(app);
    await postponeAndReschedule(match);

    await playAndConfirmMatch(match, [buildPlayerEvent('goal', match.away, 10)]);

    const expectedFields = { status: 'confirmed', homeScore: 0, awayScore: 1 };
    expect(await getMatch(match)).toMatchObject(expectedFields);
  });

  test('announces the postponement without a correction for each goal', async () => {
    const match = await createAbandonedMatchFixture(app);
    await app.runDueJobs();
    const follower = await createFollowerFixture(app, match.home);

    await changeMatch(match, postponeMatchEndpoint, DISCARD);

    expect(await listNotificationTypes(app, follower)).toEqual(['match_postponed']);
  });

  test('announces the result of the replay as a new one', async () => {
    const match = await createAbandonedMatchFixture(app);
    await postponeAndReschedule(match);
    await app.runDueJobs();
    const follower = await createFollowerFixture(app, match.home);

    await finishMatch(match);

    expect(await listNotificationTypes(app, follower)).toEqual(['result']);
  });

  test('is not postponed without shouldDiscardResult', async () => {
    const request = changeMatch(await createAbandonedMatchFixture(app), postponeMatchEndpoint);

    await expect(request).rejects.toMatchObject({ code: 'invalid_match_status' });
  });

  test('is not postponed once confirmed', async () => {
    const match = await createAbandonedMatchFixture(app);
    await confirmMatch(match);

    const request = changeMatch(match, postponeMatchEndpoint, DISCARD);

    await expect(request).rejects.toMatchObject({ code: 'invalid_match_status' });
  });
});

test('discards a result that was entered for the wrong match', async () => {
  const match = await createMatchFixture(app);
  await changeMatch(match, enterResultEndpoint, { homeScore: 2, awayScore: 1 });

  await postponeAndReschedule(match);

  expect(await getMatch(match)).toMatchObject({ status: 'scheduled', homeScore: 0, awayScore: 0 });
});

test('discards a match that a referee recorded on the wrong fixture', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  await submitReport(match);

  await postponeAndReschedule(match);

  expect(await getMatch(match)).toMatchObject({ status: 'scheduled', events: [] });
});

test('does not discard a result during a conflict', async () => {
  const request = changeMatch(await createConflictFixture(app), postponeMatchEndpoint, DISCARD);

  await expect(request).rejects.toMatchObject({ code: 'match_has_conflict' });
});

test("does not postpone a withdrawn team's result", async () => {
  const match = await createAbandonedMatchFixture(app);
  const body = { results: 'keep', reason: 'Left the league' };
  await requestAsOrganizer(match.league, withdrawTeamEndpoint, {
    params: { id: match.away.id },
    body,
  });

  const request = changeMatch(match, postponeMatchEndpoint, DISCARD);

  await expect(request).rejects.toMatchObject({ code: 'team_withdrawn' });
});
