import {
  cancelMatchEndpoint,
  getMatchReviewEndpoint,
  postponeMatchEndpoint,
  reopenMatchEndpoint,
  rescheduleMatchEndpoint,
  setMatchRefereeEndpoint,
  swapMatchSidesEndpoint,
  updateLeagueEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import {
  changeLeague,
  createCupFixture,
  getBracket,
  listRoundMatches,
} from '@league/test-support/knockout-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  enterAndConfirmResult,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { resolveMatchConflict } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** A has beaten D, and B has beaten C. */
async function playSemiFinals(planOptions) {
  const { league } = await createCupFixture(app, ['A', 'B', 'C', 'D'], planOptions);
  const semiFinals = await listRoundMatches(league, 1);
  for (const match of semiFinals) await enterAndConfirmResult(match, 1, 0);
  const [nextMatch] = await listRoundMatches(league, 2);
  return { league, semiFinal: semiFinals[0], nextMatch };
}

async function startWithReferee(match) {
  await changeMatch(match, setMatchRefereeEndpoint, { refereeId: match.league.referee.id });
  await startMatch(match);
}

function withdrawTeam(league, { id }) {
  const body = { results: 'annul', reason: 'Too few players' };
  return league.organizer.api.request(withdrawTeamEndpoint, { params: { id }, body });
}

test('creates the final from the confirmed winners', async () => {
  const { nextMatch } = await playSemiFinals();

  expect(nextMatch).toMatchObject({ name: 'A v B', venue: { name: 'La Estación' } });
});

test('creates the third-place match from the losers', async () => {
  const { nextMatch } = await playSemiFinals({ hasThirdPlace: true });

  expect(nextMatch).toMatchObject({ name: 'C v D', knockout: { isThirdPlace: true } });
});

test('names the winner of the shoot-out in the final as champion', async () => {
  const { league, nextMatch } = await playSemiFinals();

  await enterAndConfirmResult(nextMatch, 1, 1, { homeShootoutScore: 3, awayShootoutScore: 4 });

  expect((await getBracket(league)).champion.name).toBe('B');
});

test('refuses to confirm a level deciding match without its shoot-out', async () => {
  const { nextMatch } = await playSemiFinals();

  await expect(enterAndConfirmResult(nextMatch, 1, 1)).rejects.toMatchObject({
    code: 'shootout_required',
  });
});

test('withdraws the advancement when a result is reopened', async () => {
  const { league, semiFinal } = await playSemiFinals();

  await changeMatch(semiFinal, reopenMatchEndpoint);

  expect((await getBracket(league)).rounds[1].ties[0]).toMatchObject({
    sides: [{ team: null }, { team: { name: 'B' } }],
    legs: [{ match: null }],
  });
});

test('gives the same final to the new winner of a corrected result', async () => {
  const { league, semiFinal, nextMatch } = await playSemiFinals();

  await enterAndConfirmResult(semiFinal, 0, 2, { shouldReopen: true });

  expect(await listRoundMatches(league, 2)).toMatchObject([
    { id: nextMatch.id, name: 'B v D', status: 'scheduled' },
  ]);
});

test('keeps the final postponed when a semi-final is reopened and confirmed again', async () => {
  const { league, semiFinal, nextMatch } = await playSemiFinals();
  await changeMatch(nextMatch, postponeMatchEndpoint);
  await changeMatch(semiFinal, reopenMatchEndpoint);

  await confirmMatch(semiFinal);

  expect(await listRoundMatches(league, 2)).toMatchObject([{ status: 'postponed' }]);
});

test('does not restore a postponement after the final got a new date', async () => {
  const { league, semiFinal, nextMatch } = await playSemiFinals();
  await changeMatch(nextMatch, postponeMatchEndpoint);
  await changeMatch(semiFinal, reopenMatchEndpoint);
  await confirmMatch(semiFinal);
  await changeMatch(nextMatch, rescheduleMatchEndpoint, { kickoffAt: '2047-03-03T09:00:00Z' });
  await changeMatch(semiFinal, reopenMatchEndpoint);

  await confirmMatch(semiFinal);

  expect(await listRoundMatches(league, 2)).toMatchObject([{ status: 'scheduled' }]);
});

test('refuses a result for a match whose team is no longer known', async () => {
  const { semiFinal, nextMatch } = await playSemiFinals();
  await changeMatch(semiFinal, reopenMatchEndpoint);

  await expect(enterAndConfirmResult(nextMatch, 1, 0)).rejects.toMatchObject({
    code: 'tie_lacks_teams',
  });
});

test('refuses to reopen a result once the next match has started', async () => {
  const { semiFinal, nextMatch } = await playSemiFinals();
  await startWithReferee(nextMatch);

  await expect(changeMatch(semiFinal, reopenMatchEndpoint)).rejects.toMatchObject({
    code: 'next_match_started',
  });
});

test('refuses to cancel a knockout match', async () => {
  const { nextMatch } = await playSemiFinals();

  await expect(changeMatch(nextMatch, cancelMatchEndpoint)).rejects.toMatchObject({
    code: 'tie_needs_winner',
  });
});

test("shows a referee's goal in a bracket that was cached", async () => {
  const { league, nextMatch } = await playSemiFinals();
  await changeMatch(nextMatch, setMatchRefereeEndpoint, { refereeId: league.referee.id });
  await getBracket(league);

  await startMatch(nextMatch, [buildPlayerEvent('goal', nextMatch.homeTeam, 9)]);

  expect((await getBracket(league)).rounds[1].ties[0].sides[0].aggregateScore).toBe(1);
});

test('keeps the first-leg goals with their team after the sides are swapped', async () => {
  const { league } = await createCupFixture(app, ['A', 'B'], { legCount: 2 });
  const [firstLeg] = await listRoundMatches(league, 1);
  const [{ id }] = await listRoundMatches(league, 2);
  await enterAndConfirmResult(firstLeg, 2, 0);

  await league.organizer.api.request(swapMatchSidesEndpoint, { params: { id } });

  const review = await league.organizer.api.request(getMatchReviewEndpoint, { params: { id } });
  expect(review.firstLegScore).toEqual({ homeScore: 2, awayScore: 0 });
});

test("keeps the winner of a tie when the league's walkover score changes", async () => {
  const { league } = await createCupFixture(app, ['A', 'B'], { legCount: 2 });
  const [firstLeg] = await listRoundMatches(league, 1);
  const [secondLeg] = await listRoundMatches(league, 2);
  await enterAndConfirmResult(firstLeg, 3, 0, { outcome: 'home_walkover' });
  await enterAndConfirmResult(secondLeg, 2, 0);

  await changeLeague(league, updateLeagueEndpoint, { walkoverWinnerScore: 1 });

  expect((await getBracket(league)).champion.name).toBe('B');
});

test("keeps a reported walkover's score when its date is corrected after a rule change", async () => {
  const { league } = await createCupFixture(app, ['A', 'B']);
  const [final] = await listRoundMatches(league, 1);
  await changeMatch(final, setMatchRefereeEndpoint, { refereeId: league.referee.id });
  await submitReport(final, { outcome: 'home_walkover' });
  await confirmMatch(final);
  await changeLeague(league, updateLeagueEndpoint, { walkoverWinnerScore: 1 });

  await changeMatch(final, rescheduleMatchEndpoint, { kickoffAt: '2020-03-01T10:00:00Z' });

  expect(await listRoundMatches(league, 1)).toMatchObject([{ homeScore: 3, awayScore: 0 }]);
});

test('eliminates a team that withdraws with a first-leg lead', async () => {
  const { league, teams } = await createCupFixture(app, ['A', 'B'], { legCount: 2 });
  const [firstLeg] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(firstLeg, 5, 0);

  await withdrawTeam(league, teams[1]);

  expect((await getBracket(league)).champion.name).toBe('A');
});

test('awards a tie to the opponent of a team that withdrew during its bye', async () => {
  const { league, teams } = await createCupFixture(app, ['A', 'B', 'C']);
  await withdrawTeam(league, teams[0]);
  const [semiFinal] = await listRoundMatches(league, 1);

  await enterAndConfirmResult(semiFinal, 1, 0);

  expect((await getBracket(league)).champion.name).toBe('B');
});

test('refuses to count an event in review for a team that has left the tie', async () => {
  const { league, semiFinal, nextMatch } = await playSemiFinals();
  await changeMatch(nextMatch, setMatchRefereeEndpoint, { refereeId: league.referee.id });
  await changeMatch(semiFinal, reopenMatchEndpoint);
  await startMatch(nextMatch, [buildPlayerEvent('goal', semiFinal.homeTeam, 9)]);
  await enterAndConfirmResult(semiFinal, 0, 1);

  await expect(resolveMatchConflict(nextMatch, 'referee')).rejects.toMatchObject({
    code: 'team_not_in_match',
  });
});
