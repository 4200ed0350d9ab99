import { expect, test } from '../support/browser/browser-test';
import { clickButton } from '../support/browser/console-page';
import { chooseImportFile } from '../support/browser/import-page';
import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';
import { createLeagueWithTeams } from '../support/schedule-fixtures';
import { createEmail, createUserFixture } from '../support/user-fixtures';

const clickLink = (page, name) => page.getByRole('link', { name, exact: true }).click();

async function createLeague(page, teamNames) {
  await page.getByLabel('League name').fill('Liga del Sur');
  await page.getByLabel('City').fill('Cádiz');
  await clickButton(page, 'Create league');
  await page.getByLabel('Team names').fill(teamNames.join('\n'));
  await clickButton(page, `Add ${teamNames.length} teams`);
}

/** Enters and confirms the round's only match. `goalCounts` maps team names to goals. */
async function confirmRound(page, round, goalCounts) {
  await page.goto(`${new URL(page.url()).pathname}?round=${round}`);
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await page.getByRole('menuitem', { name: 'Enter result' }).click();
  await page.getByLabel('Reason').fill('Paper sheet');
  for (const input of await page.getByLabel(/ goals$/).all()) {
    const teamName = (await input.getAttribute('aria-label')).replace(' goals', '');
    await input.fill(String(goalCounts[teamName]));
  }
  await clickButton(page, 'Save');
  await clickButton(page, 'Confirm');
  await expect(page.getByRole('listitem')).toContainText('Confirmed');
}

test('takes an empty account to a published 12-team season', async ({ app, openWeb }) => {
  const email = createEmail();
  const teamNames = Array.from({ length: 12 }, (_, index) => `Team ${index + 1}`);
  const refereeLines = ['Marta Gil', 'Luis Vega'].map((name) => `${name} <${createEmail()}>`);
  const page = await openWeb({
    path: '/console',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await app.readSignInCode(email));
  await page.getByLabel('Your name').fill('Olga Prado');
  await createLeague(page, teamNames);
  await page.getByRole('textbox', { name: /email/i }).fill(refereeLines.join('\n'));
  await clickButton(page, 'Add referees');
  await page.getByRole('combobox', { name: 'Pitch' }).nth(0).fill('La Caleta');
  await page.getByRole('combobox', { name: 'Pitch' }).nth(1).fill('El Puerto');
  await clickButton(page, 'Publish fixtures');
  await clickButton(page, 'Get invite links');
  await clickButton(page, 'Copy all');
  await clickButton(page, 'Open your league');

  await expect(page.getByText('0 of 132 matches confirmed')).toBeVisible();
  const matchRows = page.getByRole('listitem').filter({ hasText: /La Caleta|El Puerto/ });
  await expect(matchRows.filter({ hasText: /Marta Gil|Luis Vega/ })).toHaveCount(6);
  const inviteText = await page.evaluate(() => navigator.clipboard.readText());
  expect(inviteText.match(/\/join\//g)).toHaveLength(12);
});

test('takes a new league to its final table', async ({ app, openWeb }) => {
  const goalCounts = { Alameda: 0, Bahía: 1, Cantera: 3 };
  const user = await createUserFixture(app, { displayName: 'Olga Prado' });
  const page = await openWeb({ user, path: '/console' });
  await createLeague(page, Object.keys(goalCounts));
  await page.getByRole('heading', { name: 'Add the referees' }).waitFor();
  await clickButton(page, 'Skip this step');
  await page
    .getByRole('radiogroup', { name: 'Times each pair meets' })
    .locator('label')
    .first()
    .click();
  await clickButton(page, 'Publish fixtures');
  await page.getByRole('heading', { name: 'Invite the captains' }).waitFor();
  await clickLink(page, 'Finish later');
  await clickLink(page, 'Results');

  for (const round of [1, 2, 3]) await confirmRound(page, round, goalCounts);
  await clickLink(page, 'Overview');

  await expect(page.getByRole('heading', { name: 'Final standings' })).toBeVisible();
  await expect(page.locator('tbody tr')).toHaveText(
    ['1 Cantera 2 +5 6', '2 Bahía 2 −1 3', '3 Alameda 2 −4 0'],
    { useInnerText: true },
  );
});

test('leads from the final table to the playoffs', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  const { id, organizer } = match.league;
  const page = await openWeb({ user: organizer, path: `/console/leagues/${id}` });

  await clickLink(page, 'Set up playoffs');

  await expect(page.getByRole('combobox', { name: 'Pitch' })).toHaveValue('Campo Municipal 1');
});

test('continues after an import, and assigns referees to its matches', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openWeb({ user: league.organizer, path: `/console/setup/${league.id}` });
  await clickLink(page, 'Import a spreadsheet');
  await chooseImportFile(page, ['Home,Away', 'Ribera,Norte']);
  await clickButton(page, 'Import 1 row');

  await clickLink(page, 'Continue');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Assign referees');

  await expect(page.getByText('1 match assigned')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Invite the captains' })).toBeVisible();
});

test("defaults to the browser's time zone and currency", async ({ app, openWeb }) => {
  const user = await createUserFixture(app);

  const page = await openWeb({
    user,
    path: '/console',
    timezoneId: 'America/Mexico_City',
  });

  await expect(page.getByLabel('Time zone')).toHaveValue('America/Mexico City');
  await expect(page.getByLabel('Currency')).toHaveValue(/^MXN/);
});

test('resumes at the first incomplete step', async ({ app, openWeb }) => {
  const league = await createLeagueWithTeams(app, 4);
  const page = await openWeb({ user: league.organizer, path: `/console/leagues/${league.id}` });

  await clickLink(page, 'Resume set-up');

  await expect(page.getByRole('heading', { name: 'Publish the fixtures' })).toBeVisible();
});

test('asks before a skipped step discards pasted names', async ({ app, openWeb }) => {
  const league = await createLeagueWithTeams(app, 1);
  const page = await openWeb({ user: league.organizer, path: `/console/setup/${league.id}` });
  await page.getByLabel('Team names').fill('Alameda');

  await clickButton(page, 'Skip this step');
  await clickButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'Add the referees' })).toBeVisible();
});
