import { expect, test } from '../support/browser/browser-test';
import { buildImage } from '../support/image-fixtures';
import { getTeam } from '../support/invite-fixtures';
import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture, getMatch } from '../support/match-fixtures';
import { createUserFixture } from '../support/user-fixtures';

function openTeams(openWeb, league, subpath = '') {
  return openWeb({
    user: league.organizer,
    path: `/console/leagues/${league.id}/teams${subpath}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
}

/** The page of Atlético Ribera, which has a scheduled match against Unión Norte. */
async function openHomeTeam(app, openWeb) {
  const match = await createMatchFixture(app);
  return { match, page: await openTeams(openWeb, match.league, `/${match.home.id}`) };
}

async function selectAction(page, rowName, action) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function submitDialog(page, name) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function chooseFile(page, buffer) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

test('adds teams from a pasted list', async ({ app, openWeb }) => {
  const page = await openTeams(openWeb, await createLeagueFixture(app));

  await page.getByRole('button', { name: 'Add teams' }).click();
  await page.getByLabel('Team names').fill('1. Real Molino\n2. El Faro\n3. el faro');
  await submitDialog(page, 'Add 2 teams');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['El Faro', 'Real Molino']);
});

test('restores a removed player', async ({ app, openWeb }) => {
  const { page } = await openHomeTeam(app, openWeb);
  await selectAction(page, 'Diego Salas', 'Remove from squad');
  await submitDialog(page, 'Remove from squad');

  await page.getByRole('button', { name: 'Restore' }).click();
  await submitDialog(page, 'Restore');

  await expect(page.getByRole('table', { name: 'Former players' })).toBeHidden();
  await expect(page.getByRole('table', { name: 'Squad' })).toContainText('Diego Salas');
});

test('makes a captain through a copied link that is opened on a phone', async ({
  app,
  openWeb,
  openPhone,
}) => {
  const { league } = await createMatchFixture(app);
  const page = await openTeams(openWeb, league);
  await page.getByRole('button', { name: 'Invite captains' }).click();
  await page.getByRole('button', { name: 'Copy link: Unión Norte' }).click();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const phone = await openPhone({
    user: await createUserFixture(app, { displayName: 'Sam' }),
    path: link,
  });
  await phone.getByRole('radio', { name: 'Sam Okafor' }).click();
  await phone.getByRole('button', { name: 'Join as Sam Okafor' }).click();

  await expect(phone.getByRole('button', { name: 'Sam Okafor, Number 10, Captain' })).toBeVisible();
});

test('uploads a crest', async ({ app, openWeb }) => {
  const { match, page } = await openHomeTeam(app, openWeb);

  await page.getByRole('button', { name: 'Edit team' }).click();
  await chooseFile(page, await buildImage().png().toBuffer());
  await page.getByRole('button', { name: 'Remove crest' }).waitFor();
  await submitDialog(page, 'Save');

  expect((await getTeam(match.league.organizer, match.home)).crestUrl).toMatch(/^\/media\//);
});

test('saves a kit', async ({ app, openWeb }) => {
  const { match, page } = await openHomeTeam(app, openWeb);

  await page.getByRole('button', { name: 'Edit team' }).click();
  await page.getByRole('radio', { name: 'Sash' }).click();
  await page.getByLabel('Main colour').fill('#112233');
  await page.getByLabel('Team name').focus();
  await submitDialog(page, 'Save');

  expect(await getTeam(match.league.organizer, match.home)).toMatchObject({
    kit: { primaryColor: '#112233', pattern: 'sash' },
  });
});

test('says why a photo is refused', async ({ app, openWeb }) => {
  const { page } = await openHomeTeam(app, openWeb);

  await selectAction(page, 'Diego Salas', 'Edit player');
  await chooseFile(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toHaveText('That file isn’t a JPEG or PNG picture.');
});

test('adds consecutive players by keyboard with the next free numbers', async ({
  app,
  openWeb,
}) => {
  const { page } = await openHomeTeam(app, openWeb);
  await page.getByRole('button', { name: 'Add player' }).click();
  await page.getByLabel('Add another').check();
  await page.getByLabel('Name').focus();

  for (const name of ['Marc Vidal', 'Jaime Mora']) {
    await page.keyboard.insertText(name);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Name')).toBeEmpty();
  }

  await expect(page.getByRole('row', { name: '2 Jaime Mora' })).toBeVisible();
});

test('transfers a player to the next number that is free in the new team', async ({
  app,
  openWeb,
}) => {
  const { match, page } = await openHomeTeam(app, openWeb);

  await selectAction(page, 'Pablo Rey', 'Transfer');
  await page.getByRole('combobox', { name: 'New team' }).click();
  await page.getByRole('option', { name: 'Unión Norte' }).click();
  await submitDialog(page, 'Transfer');

  const { roster } = await getTeam(match.league.organizer, match.away);
  expect(roster[1]).toMatchObject({ displayName: 'Pablo Rey', shirtNumber: 5 });
});

test('revokes an invite', async ({ app, openWeb }) => {
  const { page } = await openHomeTeam(app, openWeb);
  await page.getByRole('button', { name: 'Invite players' }).click();

  await page.getByRole('button', { name: 'Revoke' }).click();
  await submitDialog(page, 'Revoke');

  await expect(page.getByRole('table', { name: 'Invites' })).toContainText('Revoked');
});

test('withdraws a team and annuls its matches', async ({ app, openWeb }) => {
  const { match, page } = await openHomeTeam(app, openWeb);

  await selectAction(page, 'Atlético Ribera', 'Withdraw team');
  await page.getByLabel('Annul all its matches').check();
  await page.getByLabel('Reason').fill('Too few players');
  await submitDialog(page, 'Withdraw team');

  expect((await getMatch(match)).status).toBe('cancelled');
});

test("opens the replacement's page after replacing a team", async ({ app, openWeb }) => {
  const { page } = await openHomeTeam(app, openWeb);

  await selectAction(page, 'Atlético Ribera', 'Replace team');
  await page.getByLabel('Name of the new team').fill('El Faro');
  await page.getByLabel('Reason').fill('Too few players');
  await submitDialog(page, 'Replace team');

  await expect(page.getByRole('heading', { name: 'El Faro' })).toBeVisible();
});

test('returns to the list after deleting a team', async ({ app, openWeb }) => {
  const { page } = await openHomeTeam(app, openWeb);

  await selectAction(page, 'Atlético Ribera', 'Delete team');
  await submitDialog(page, 'Delete team');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Unión Norte']);
});
