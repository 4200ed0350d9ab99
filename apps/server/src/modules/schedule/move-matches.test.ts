import {
  cancelMatchEndpoint,
  postponeMatchEndpoint,
  rescheduleMatchEndpoint,
  shiftRoundEndpoint,
  swapMatchSidesEndpoint,
  swapMatchSlotsEndpoint,
} from '@league/api';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import {
  createLeagueWithTeams,
  listMatches,
  publishSchedule,
  requestAsOrganizer,
} from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();
const kickoffAt = '2047-05-05T10:00:00.000Z';

function shiftFirstRound(league, body) {
  return requestAsOrganizer(league, shiftRoundEndpoint, { params: { round: 1 }, body });
}

async function listDates(league) {
  return (await listMatches(league)).map((match) => match.kickoffAt.slice(0, 10));
}

test('moves a match to another kickoff, venue and round', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt, venue: 'El Soto', round: 4 });

  expect(await getMatch(match)).toMatchObject({ kickoffAt, venue: { name: 'El Soto' }, round: 4 });
});

test.each([
  ['postponed', postponeMatchEndpoint],
  ['cancelled', cancelMatchEndpoint],
])('returns a %s match to scheduled when it moves', async (_status, endpoint) => {
  const match = await createMatchFixture(app);
  await changeMatch(match, endpoint);

  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt });

  expect((await getMatch(match)).status).toBe('scheduled');
});

test('returns 409 for moving a started match', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);

  await expect(changeMatch(match, rescheduleMatchEndpoint, { kickoffAt })).rejects.toMatchObject({
    code: 'invalid_match_status',
  });
});

test('corrects the date of a confirmed match and keeps it confirmed', async () => {
  const match = await createMatchFixture(app);
  const playedAt = '2020-05-05T10:00:00.000Z';
  await enterAndConfirmResult(match, 1, 0);

  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: playedAt });

  expect(await getMatch(match)).toMatchObject({ status: 'confirmed', kickoffAt: playedAt });
});

test('returns 409 for moving an ended match to the future', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await expect(changeMatch(match, rescheduleMatchEndpoint, { kickoffAt })).rejects.toMatchObject({
    code: 'kickoff_in_future',
  });
});

test('swaps home and away', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, swapMatchSidesEndpoint);

  expect(await getMatch(match)).toMatchObject({
    homeTeam: { id: match.away.id },
    awayTeam: { id: match.home.id },
  });
});

test('holds for review a walkover that was reported before the sides were swapped', async () => {
  const match = await createMatchFixture(app);
  await changeMatch(match, swapMatchSidesEndpoint);

  const result = await submitReport(match, { outcome: 'home_walkover', baseVersion: 0 });

  expect(result.status).toBe('pending_review');
});

test('swaps the slots of two matches', async () => {
  const league = await createLeagueWithTeams(app, 2);
  const [first, second] = await publishSchedule(league, { legCount: 2 });

  await changeMatch({ id: first.id, league }, swapMatchSlotsEndpoint, { otherMatchId: second.id });

  expect(await listMatches(league)).toMatchObject([
    { id: second.id, kickoffAt: first.kickoffAt },
    { id: first.id, kickoffAt: second.kickoffAt },
  ]);
});

test('returns 400 for swapping slots with a match of another league', async () => {
  const [match, otherMatch] = await Promise.all([createMatchFixture(app), createMatchFixture(app)]);

  await expect(
    changeMatch(match, swapMatchSlotsEndpoint, { otherMatchId: otherMatch.id }),
  ).rejects.toMatchObject({ status: 400, code: 'match_not_in_league' });
});

test('shifts the postponed match of a round and leaves the played one', async () => {
  const league = await createLeagueWithTeams(app, 4);
  const [played, postponed] = await publishSchedule(league);
  await enterAndConfirmResult({ id: played.id, league }, 1, 0);
  await changeMatch({ id: postponed.id, league }, postponeMatchEndpoint);

  await shiftFirstRound(league, { dayCount: 3 });

  expect((await listMatches(league)).slice(0, 2)).toMatchObject([
    { id: played.id, kickoffAt: played.kickoffAt },
    { id: postponed.id, kickoffAt: '2047-03-06T11:00:00.000Z', status: 'scheduled' },
  ]);
});

test("shifts later rounds past the plan's blackout dates", async () => {
  const league = await createLeagueWithTeams(app, 2);
  await publishSchedule(league, { legCount: 3, blackoutDates: ['2047-03-17'] });

  await shiftFirstRound(league, { dayCount: 7, includesLaterRounds: true });

  expect(await listDates(league)).toEqual(['2047-03-10', '2047-03-24', '2047-03-31']);
});
