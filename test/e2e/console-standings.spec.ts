import { addPointAdjustmentEndpoint } from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';

function openStandings(openWeb, league) {
  return openWeb({ user: league.organizer, path: `/console/leagues/${league.id}/standings` });
}

function getLeaderRow(page) {
  return page.getByRole('table', { name: 'Standings' }).getByRole('row').nth(1);
}

test('deducts points with a reason', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 2, 0);
  const page = await openStandings(openWeb, match.league);

  await page.getByRole('button', { name: 'Adjust points' }).click();
  await page.getByLabel('Team').selectOption('Atlético Ribera');
  await page.getByLabel('Points', { exact: true }).fill('4');
  await page.getByLabel('Reason').fill('Ineligible player');
  await page.keyboard.press('Enter');

  await expect(getLeaderRow(page)).toContainText('Unión Norte');
  await expect(page.getByRole('table', { name: 'Point adjustments' })).toContainText(
    'Ineligible player',
  );
});

test('removes a point adjustment', async ({ app, openWeb }) => {
  const { league, home } = await createMatchFixture(app);
  await league.organizer.api.request(addPointAdjustmentEndpoint, {
    params: { id: league.id },
    body: { teamId: home.id, points: -3, reason: 'Ineligible player' },
  });
  const page = await openStandings(openWeb, league);

  await page.getByRole('button', { name: 'Remove −3 for Atlético Ribera' }).click();
  await page.getByLabel('Reason').fill('Appeal upheld');
  await page.keyboard.press('Enter');

  await expect(getLeaderRow(page)).toContainText('Atlético Ribera');
});
