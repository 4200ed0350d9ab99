import { addLeagueRoleEndpoint } from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import {
  chooseRowAction,
  clickDialogButton,
  getRow,
  openLeaguePage,
} from '../support/browser/console-page';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';
import {
  createLeagueWithTeams,
  createRoundFixture,
  publishSchedule,
  requestAsOrganizer,
} from '../support/schedule-fixtures';

function openPage(openWeb, league, path = 'fixtures') {
  return openLeaguePage(openWeb, league, path);
}

test('publishes a 12-team season with the default plan', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createLeagueWithTeams(app, 12));

  await page.getByRole('link', { name: 'Generate fixtures' }).click();
  await page.getByRole('button', { name: 'Publish fixtures' }).click();

  await expect(page.getByText('22 rounds · 0 of 132 matches confirmed')).toBeVisible();
  await expect(getRow(page, 'Marta Gil')).toHaveCount(3);
});

test('counts the missing slots while the plan is edited', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createLeagueWithTeams(app, 12), 'fixtures/generate');

  await page.getByRole('button', { name: 'Remove Pitch 2' }).click();
  await page.getByPlaceholder('Add a time').fill('16:45');
  await page.getByRole('option', { name: '16:45' }).click();

  await expect(page.getByText('2 more slots a week are needed.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish fixtures' })).toBeDisabled();
});

test('regenerates around a blackout date after a confirmation', async ({ app, openWeb }) => {
  const league = await createLeagueWithTeams(app, 4);
  await publishSchedule(league);
  const page = await openPage(openWeb, league, 'fixtures/generate');

  await page.getByLabel('Dates off').click();
  await page.getByRole('button', { name: '3 March 2047', exact: true }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Publish fixtures' }).click();
  await clickDialogButton(page, 'Replace fixtures');

  await expect(page).toHaveURL(/fixtures$/);
  await expect(getRow(page, 'Sun 10 Mar')).toHaveCount(2);
});

test('shows the bye of a round', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));

  await expect(page.getByRole('group', { name: 'Bye' })).toContainText('Team 5');
});

test("adds a match in the league's time zone", async ({ app, openWeb }) => {
  const league = await createLeagueWithTeams(app, 2, { timeZone: 'America/Mexico_City' });
  const page = await openPage(openWeb, league);

  await page.getByRole('button', { name: 'Add match' }).click();
  await page.getByLabel('Home').selectOption('Team 1');
  await page.getByLabel('Away').selectOption('Team 2');
  await page.getByLabel('Date').fill('2027-03-20');
  await page.getByLabel('Kick-off').fill('20:00');
  await clickDialogButton(page, 'Add match');

  await expect(getRow(page, 'Team 1')).toContainText('20:00 Sat 20 Mar');
});

test('gives a postponed match a new date', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));
  await chooseRowAction(page, 'Team 1', 'Postpone');
  await page.getByLabel('Reason').fill('Waterlogged');
  await clickDialogButton(page, 'Postpone match');

  await chooseRowAction(page, 'Postponed', 'Set a new date');
  await page.getByLabel('Date', { exact: true }).fill('2047-03-06');
  await clickDialogButton(page, 'Save');

  await expect(getRow(page, 'Team 1')).toContainText('10:00 Wed 6 Mar');
  await expect(getRow(page, 'Postponed')).toHaveCount(0);
});

test('corrects the date of a confirmed match', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app, {}, { kickoffAt: '2020-01-04T09:00:00Z' });
  await enterAndConfirmResult(match, 1, 0);
  const page = await openPage(openWeb, match.league);

  await chooseRowAction(page, 'Atlético Ribera', 'Change date or pitch');
  await page.getByLabel('Date', { exact: true }).fill('2020-01-08');
  await clickDialogButton(page, 'Save');

  await expect(getRow(page, 'Atlético Ribera')).toContainText('Wed 8 Jan');
});

test('cancels a match', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));

  await chooseRowAction(page, 'Team 1', 'Cancel match');
  await page.getByLabel('Reason').fill('Ground closed');
  await clickDialogButton(page, 'Cancel match');

  await expect(getRow(page, 'Team 1')).toContainText('Cancelled');
});

test('swaps home and away', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));

  await chooseRowAction(page, 'Team 1', 'Swap home and away');

  await expect(getRow(page, 'Team 1')).toContainText(/Team 2.*Team 1/);
});

test('swaps the slots of two matches', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));

  await chooseRowAction(page, 'Team 1', 'Swap with another match');
  await page.getByRole('radio', { name: 'Team 3 v Team 4' }).check();
  await clickDialogButton(page, 'Swap');

  await expect(getRow(page, 'Team 1')).toContainText('12:00');
});

test('moves a rained-off round by a week', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));

  await page.getByRole('button', { name: 'Move this round' }).click();
  await clickDialogButton(page, 'Move round');

  await expect(getRow(page, 'Sun 10 Mar')).toHaveCount(2);
});

test('postpones a rained-off day that has no new date', async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createRoundFixture(app));
  await page.getByRole('button', { name: 'Move this round' }).click();

  await page.getByRole('button', { name: 'No new date yet?' }).click();
  await page.getByLabel('Reason').fill('Waterlogged pitch');
  await clickDialogButton(page, 'Postpone match');

  await expect(getRow(page, 'Postponed')).toHaveCount(2);
});

test('fixes a referee clash with one click', async ({ app, openWeb }) => {
  const league = await createRoundFixture(app, {
    kickoffAt: '2047-03-03T09:30:00Z',
    venue: 'El Soto',
  });
  const body = { email: 'ana.robles@example.com', role: 'referee', displayName: 'Ana Robles' };
  await requestAsOrganizer(league, addLeagueRoleEndpoint, { body });
  const page = await openPage(openWeb, league);

  await page.getByRole('button', { name: 'Assign Ana Robles' }).click();

  await expect(getRow(page, 'Team 3')).toContainText('Ana Robles');
  await expect(page.getByText('two matches at once')).toBeHidden();
});

test('fixes a venue clash with one click', async ({ app, openWeb }) => {
  const league = await createRoundFixture(app, {
    kickoffAt: '2047-03-03T09:30:00Z',
    refereeId: null,
  });
  const page = await openPage(openWeb, league);

  await page.getByRole('button', { name: 'Move to 11:45' }).click();

  await expect(getRow(page, 'Team 3')).toContainText('11:45');
});
