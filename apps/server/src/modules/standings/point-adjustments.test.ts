import { addPointAdjustmentEndpoint, removePointAdjustmentEndpoint } from '@league/api';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { getStandingsRows } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

function adjustPoints(league, team, points, user = league.organizer) {
  return user.api.request(addPointAdjustmentEndpoint, {
    params: { id: league.id },
    body: { teamId: team.id, points, reason: 'Ineligible player' },
  });
}

function removeAdjustment(league, adjustmentId) {
  return league.organizer.api.request(removePointAdjustmentEndpoint, {
    params: { id: league.id, adjustmentId },
    body: { reason: 'Appeal upheld' },
  });
}

test('the row includes the adjusted points and shows the reason', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await adjustPoints(match.league, match.home, -4);

  expect((await getStandingsRows(match.league))[1]).toMatchObject({
    points: -1,
    adjustments: [{ points: -4, reason: 'Ineligible player' }],
  });
});

test('removing an adjustment restores the points', async () => {
  const { league, home } = await createMatchFixture(app);
  const { id } = await adjustPoints(league, home, -4);

  await removeAdjustment(league, id);

  expect(await getStandingsRows(league)).toMatchObject([{ points: 0 }, { points: 0 }]);
});

test('returns 403 when the caller is not an organizer', async () => {
  const { league, home } = await createMatchFixture(app);

  await expect(adjustPoints(league, home, 3, league.referee)).rejects.toMatchObject({
    status: 403,
  });
});

test('refuses a team of another league', async () => {
  const { home } = await createMatchFixture(app);

  await expect(adjustPoints(await createLeagueFixture(app), home, 3)).rejects.toMatchObject({
    code: 'team_not_in_league',
  });
});

test('returns 404 for removing an adjustment of another league', async () => {
  const { league, home } = await createMatchFixture(app);
  const { id } = await adjustPoints(league, home, -4);

  await expect(removeAdjustment(await createLeagueFixture(app), id)).rejects.toMatchObject({
    status: 404,
  });
});
