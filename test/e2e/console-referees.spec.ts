import { expect, test } from '../support/browser/browser-test';
import {
  chooseRowAction,
  clickDialogButton,
  getRow,
  openLeaguePage,
} from '../support/browser/console-page';
import { createLeagueWithTeams, createRoundFixture } from '../support/schedule-fixtures';

test('adds a pasted list of referees', async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createLeagueWithTeams(app, 0), 'referees');

  await page.getByRole('button', { name: 'Add referees' }).click();
  await page.getByLabel('Email addresses').fill('Luis Vega, luis@example.com\nana@example.com');
  await clickDialogButton(page, 'Add referees');

  await expect(getRow(page, '@')).toContainText(['ana@example.com', 'Luis Vega', 'Marta Gil']);
});

test('assigns a referee to one match', async ({ app, openWeb }) => {
  const page = await openLeaguePage(
    openWeb,
    await createRoundFixture(app, { refereeId: null }),
    'referees',
  );

  await getRow(page, 'Team 3').getByRole('button', { name: 'Assign' }).click();
  await page.getByRole('menuitem', { name: /Marta Gil.*Free/ }).click();

  await expect(page.getByText('No match is waiting for a referee')).toBeVisible();
});

test('assigns referees automatically', async ({ app, openWeb }) => {
  const page = await openLeaguePage(
    openWeb,
    await createRoundFixture(app, { refereeId: null }),
    'fixtures',
  );

  await page.getByRole('button', { name: 'Assign referees' }).click();
  await clickDialogButton(page, 'Assign');

  await expect(getRow(page, 'Team 3')).toContainText('Marta Gil');
});

test('removes a referee', async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createRoundFixture(app), 'referees');

  await chooseRowAction(page, 'Marta Gil', 'Remove referee');
  await clickDialogButton(page, 'Remove referee');

  await expect(page.getByRole('heading', { name: 'No referees yet' })).toBeVisible();
});
