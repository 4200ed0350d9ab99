import { getLeagueEndpoint } from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { clickButton, openLeaguePage } from '../support/browser/console-page';
import { createLeagueFixture } from '../support/league-fixtures';
import { createEmail } from '../support/user-fixtures';

/** Returns the league as the server stores it afterwards. */
async function saveRules(page, league) {
  await clickButton(page, 'Save changes');
  await page.getByText('Rules saved').waitFor();
  return league.organizer.api.request(getLeagueEndpoint, { params: { id: league.id } });
}

test('saves a preset together with an edited rule', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openLeaguePage(openWeb, league, 'rules');

  await page.getByLabel('Points for a win').fill('2');
  await page.getByRole('radio', { name: '5-a-side' }).click();

  expect(await saveRules(page, league)).toMatchObject({
    pointsWin: 2,
    halfLengthMinutes: 20,
    walkoverWinnerScore: 5,
  });
});

test('reorders tie-breakers by keyboard', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app, {
    tieBreakers: ['wins', 'goals_for', 'fair_play'],
  });
  const page = await openLeaguePage(openWeb, league, 'rules');

  await page.getByRole('button', { name: 'Move down: Matches won' }).focus();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');

  expect((await saveRules(page, league)).tieBreakers).toEqual(['goals_for', 'fair_play', 'wins']);
});

test("sets the roster deadline to the end of the league's day", async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openLeaguePage(openWeb, league, 'rules');

  await page.getByLabel('Last day for squad changes').fill('2047-01-31');

  expect((await saveRules(page, league)).rosterDeadlineAt).toBe('2047-01-31T22:59:00.000Z');
});

test('keeps unsaved rules when leaving is cancelled', async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createLeagueFixture(app), 'rules');
  await page.getByLabel('Points for a win').fill('2');

  await page.getByRole('link', { name: 'Teams' }).click();
  await clickButton(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel');

  await expect(page.getByLabel('Points for a win')).toHaveValue('2');
});

test('hands a league over to another organizer', async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createLeagueFixture(app), 'settings');
  await clickButton(page, 'Add organizer');
  await page.getByLabel('Email').fill(createEmail());
  await clickButton(page, 'Add');

  await clickButton(page, 'Leave');
  await clickButton(page.getByRole('dialog'), 'Leave');

  await expect(page.getByRole('heading', { name: 'Create your league' })).toBeVisible();
});

test('deletes a league only after its name is typed', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openLeaguePage(openWeb, league, 'settings');
  await clickButton(page, 'Delete league');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeDisabled();

  await page.getByLabel('to confirm').fill(league.name);
  await clickButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Create your league' })).toBeVisible();
});

test("changes the organizer's name from the account menu", async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createLeagueFixture(app), '');

  await clickButton(page, 'Account');
  await page.getByRole('menuitem', { name: 'Change your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Olga Ruiz');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Account' })).toHaveText('Olga Ruiz');
});
