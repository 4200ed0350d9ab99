import { createVenueEndpoint, listClashesEndpoint } from '@league/api';
import { addLeagueRole } from '@league/test-support/league-fixtures';
import { createMatchFixture, scheduleMatch } from '@league/test-support/match-fixtures';
import { createLeagueWithTeams, requestAsOrganizer } from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createEmail } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
const kickoffAt = '2047-05-05T10:30:00.000Z';

/** Returns the later of two overlapping matches, which share what `fields` does not change. */
async function createOverlappingMatch(fields) {
  const league = await createLeagueWithTeams(app, 4);
  const [first, second, third, fourth] = league.teams;
  await scheduleMatch(league, first, second, { kickoffAt: '2047-05-05T10:00:00Z' });
  return scheduleMatch(league, third, fourth, { kickoffAt, ...fields });
}

test('suggests a free referee for a referee clash', async () => {
  const { id, league } = await createOverlappingMatch({ venue: 'El Soto' });
  const { userId } = await addLeagueRole(league, { email: createEmail() }, 'referee');

  const { clashes } = await requestAsOrganizer(league, listClashesEndpoint);

  expect(clashes).toMatchObject([{ type: 'referee', matchId: id, suggestedRefereeId: userId }]);
});

test('suggests a free venue for a venue clash', async () => {
  const { league } = await createOverlappingMatch({ refereeId: null });
  await requestAsOrganizer(league, createVenueEndpoint, { body: { name: 'El Soto' } });

  const { clashes } = await requestAsOrganizer(league, listClashesEndpoint);

  expect(clashes).toMatchObject([
    { type: 'venue', suggestedSlot: { kickoffAt, venue: 'El Soto' } },
  ]);
});

test('counts the clashes of other rounds without listing them', async () => {
  const { league } = await createOverlappingMatch({ refereeId: null, round: 2 });

  const response = await requestAsOrganizer(league, listClashesEndpoint, { query: { round: 1 } });

  expect(response).toEqual({ clashCount: 1, roundsWithClashes: [2], clashes: [] });
});

test('flags a referee who is busy in another league without naming that match', async () => {
  const { id, league } = await createMatchFixture(app, {}, { kickoffAt });
  await createMatchFixture(app, { referee: league.referee, isPublic: false }, { kickoffAt });

  const { clashes } = await requestAsOrganizer(league, listClashesEndpoint);

  expect(clashes).toMatchObject([{ type: 'referee', matchId: id, otherMatchId: null }]);
});
