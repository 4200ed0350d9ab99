import { expect, test } from '../support/browser/browser-test';
import { createLeagueFixture } from '../support/league-fixtures';
import { createUserFixture } from '../support/user-fixtures';

test('opens the requested page after signing in with the mailed code', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openWeb({ path: `/console/leagues/${league.id}` });

  await page.getByLabel('Email').fill(league.organizer.email);
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await app.readSignInCode(league.organizer.email));

  await expect(page.getByRole('navigation')).toContainText('Liga del Barrio');
});

test('stays signed out after a sign-out and a reload', async ({ app, openWeb }) => {
  const page = await openWeb({ user: await createUserFixture(app), path: '/console' });
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.getByLabel('Email').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test("refuses another organizer's league", async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);

  const page = await openWeb({ user: league.referee, path: `/console/leagues/${league.id}` });

  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
});
