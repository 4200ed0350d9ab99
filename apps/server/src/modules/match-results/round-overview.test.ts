import { enterResultEndpoint, remindRefereeEndpoint, reopenMatchEndpoint } from '@league/api';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  playAndConfirmMatch,
  scheduleMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { getMatchReview, getRoundOverview } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

function scheduleRound({ league, home, away }, round, dayOffset) {
  const kickoffAt = new Date(Date.now() + dayOffset * 86_400_000).toISOString();
  return scheduleMatch(league, home, away, { round, kickoffAt });
}

describe('round overview', () => {
  test('defaults to the current round', async () => {
    const match = await createMatchFixture(app, {}, { round: 2 });
    await scheduleRound(match, 3, 7);

    expect(await getRoundOverview(match.league)).toMatchObject({
      round: 2,
      matches: [{ id: match.id }],
    });
  });

  test('returns the requested round', async () => {
    const match = await createMatchFixture(app);
    const { id } = await scheduleRound(match, 2, 7);

    expect((await getRoundOverview(match.league, { round: 2 })).matches).toMatchObject([{ id }]);
  });

  test('has no round in a league without matches', async () => {
    const league = await createLeagueFixture(app);

    expect(await getRoundOverview(league)).toMatchObject({ round: null, matches: [] });
  });

  test('lists a reported match before a missing report of an earlier round', async () => {
    const match = await createMatchFixture(app, {}, { round: 2 });
    const earlierMatch = await scheduleRound(match, 1, -7);
    await changeMatch(match, enterResultEndpoint, { homeScore: 1, awayScore: 0 });

    expect((await getRoundOverview(match.league)).attentionMatches).toMatchObject([
      { id: match.id, attentionReason: 'reported' },
      { id: earlierMatch.id, attentionReason: 'missing_report' },
    ]);
  });

  test('counts two yellows and a red for one player as one red card', async () => {
    const match = await createMatchFixture(app);
    await finishMatch(
      match,
      ['yellow', 'yellow', 'red'].map((type) => buildPlayerEvent(type, match.home, 9)),
    );

    expect((await getRoundOverview(match.league)).matches).toMatchObject([{ redCardCount: 1 }]);
  });

  test('returns 403 to a referee', async () => {
    const league = await createLeagueFixture(app);

    await expect(getRoundOverview(league, {}, league.referee)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('match review', () => {
  test('returns the notes and the reason of a reopening', async () => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match, [], { notes: 'Floodlights failed' });
    await changeMatch(match, reopenMatchEndpoint, { reason: 'Wrong scorer' });

    const { report } = await getMatchReview(match);

    expect(report).toMatchObject({ notes: 'Floodlights failed', reopenReason: 'Wrong scorer' });
  });

  test('flags a suspended player who was present', async () => {
    const match = await createMatchFixture(app, {}, { round: 2 });
    await finishMatch(await scheduleRound(match, 1, -7), [buildPlayerEvent('red', match.home, 9)]);
    await finishMatch(match);
    await submitReport(match, { presentPlayerIds: [match.home.playerIds[9]] });

    const { flags } = await getMatchReview(match);

    expect(flags).toMatchObject([{ type: 'suspended_player', displayName: 'Diego Salas' }]);
  });

  test('returns 404 to an outsider of a private league', async () => {
    const match = await createMatchFixture(app, { isPublic: false });

    await expect(getMatchReview(match, await createUserFixture(app))).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('referee reminder', () => {
  const remindReferee = (match) =>
    match.league.organizer.api.request(remindRefereeEndpoint, { params: { id: match.id } });

  test('stores the time of the reminder', async () => {
    const match = await createMatchFixture(app);

    const { remindedAt } = await remindReferee(match);

    expect((await getMatchReview(match)).refereeRemindedAt).toBe(remindedAt);
  });

  test('accepts one of two concurrent reminders', async () => {
    const match = await createMatchFixture(app);

    const results = await Promise.allSettled([remindReferee(match), remindReferee(match)]);

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['reminded_recently']);
  });

  test('accepts another reminder after 10 minutes', async () => {
    const match = await createMatchFixture(app);
    await remindReferee(match);
    app.clock.advanceMinutes(10);

    await expect(remindReferee(match)).resolves.toHaveProperty('remindedAt');
  });

  test('returns 409 for a match without a referee', async () => {
    const match = await createMatchFixture(app, {}, { refereeId: null });

    await expect(remindReferee(match)).rejects.toMatchObject({ status: 409 });
  });
});
