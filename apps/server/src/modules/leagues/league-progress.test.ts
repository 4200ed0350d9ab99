import {
  getLeagueProgressEndpoint,
  listOrganizedLeaguesEndpoint,
  postponeMatchEndpoint,
} from '@league/api';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

function getProgress(league, user = league.organizer) {
  return user.api.request(getLeagueProgressEndpoint, { params: { id: league.id } });
}

test('counts teams, captains, referees and matches', async () => {
  const match = await createMatchFixture(app);
  const { league, home, away } = match;
  await enterAndConfirmResult(match, 1, 0);
  await scheduleMatch(league, away, home, { round: 2, refereeId: undefined });
  await createMemberFixture(app, league, home, { shirtNumber: 20, isCaptain: true });

  expect(await getProgress(league)).toMatchObject({
    teamCount: 2,
    captainedTeamCount: 1,
    hasInvites: true,
    reportedPostCount: 0,
    refereeCount: 1,
    matchCount: 2,
    confirmedMatchCount: 1,
    unassignedMatchCount: 1,
  });
});

test('counts postponed matches', async () => {
  const match = await createMatchFixture(app, {}, { round: 3 });

  await changeMatch(match, postponeMatchEndpoint);

  expect(await getProgress(match.league)).toMatchObject({
    postponedMatchCount: 1,
    firstPostponedRound: 3,
  });
});

test('returns 403 to a referee', async () => {
  const league = await createLeagueFixture(app);

  await expect(getProgress(league, league.referee)).rejects.toMatchObject({ code: 'forbidden' });
});

test('lists only the leagues that the caller organizes', async () => {
  const { id, organizer } = await createLeagueFixture(app);
  await createLeagueFixture(app, { referee: organizer });

  const { leagues } = await organizer.api.request(listOrganizedLeaguesEndpoint, {});

  expect(leagues).toMatchObject([{ id, teamCount: 0 }]);
});
