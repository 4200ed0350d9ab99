import {
  getLeagueEndpoint,
  getStandingsEndpoint,
  getTeamEndpoint,
  listLeagueMatchesEndpoint,
} from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { chooseImportFile } from '../support/browser/import-page';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';

function openImportPage(openWeb, league, kind = 'matches') {
  return openWeb({
    user: league.organizer,
    path: `/console/leagues/${league.id}/import?kind=${kind}`,
  });
}

async function applyImport(page) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
}

function readResource(league, endpoint, id = league.id) {
  return league.organizer.api.request(endpoint, { params: { id } });
}

test('imports the results of a Windows-1252 file into the standings', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openImportPage(openWeb, league);

  await chooseImportFile(page, ['Local;Resultado;Visitante', 'Peña;1-2;King\x92s Lynn'], {
    encoding: 'latin1',
  });
  await applyImport(page);

  const { tables } = await readResource(league, getStandingsEndpoint);
  expect(tables[0].rows).toMatchObject([
    { teamName: 'King’s Lynn', points: 3 },
    { teamName: 'Peña', points: 0 },
  ]);
});

test('uses the date order and the time that the organizer chooses', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openImportPage(openWeb, league);
  await chooseImportFile(page, ['Date,Home,Away', '07.01.2018,Ribera,Norte']);

  await page.getByRole('radio', { name: 'Day first' }).check();
  await page.getByLabel('Kick-off time').fill('16:30');
  await applyImport(page);

  const { items } = await readResource(league, listLeagueMatchesEndpoint);
  expect(items).toMatchObject([{ kickoffAt: '2018-01-07T15:30:00.000Z' }]);
});

test('reads columns that the organizer maps', async ({ app, openWeb }) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  await chooseImportFile(page, ['Heim,Gast', 'Ribera,Norte']);

  await page.getByLabel('Home', { exact: true }).selectOption('Heim · Ribera');
  await page.getByLabel('Away', { exact: true }).selectOption('Gast · Norte');

  await expect(page.getByRole('table', { name: 'Preview' })).toContainText('RiberaNorte');
});

test('creates no team for a name that is assigned to an existing one', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  await createTeamFixture(league, 'Atlético Ribera');
  const page = await openImportPage(openWeb, league);
  await chooseImportFile(page, ['Home,Away', 'At. Ribera,Norte']);

  await page.getByLabel('At. Ribera').selectOption('Atlético Ribera');
  await applyImport(page);

  const { teams } = await readResource(league, getLeagueEndpoint);
  expect(teams.map((team) => team.name)).toEqual(['Atlético Ribera', 'Norte']);
});

test('imports pasted players only once the row with a problem is left out', async ({
  app,
  openWeb,
}) => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'Ribera');
  const page = await openImportPage(openWeb, league, 'roster');
  await page.getByLabel('Or paste cells').fill('Muñoz\t9\nSalas\t00');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('combobox', { name: 'Which team' }).fill('Ribera');
  await expect(page.getByText('“00” isn’t a number from 1 to 99.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 row' })).toBeDisabled();

  await page.getByLabel('Leave out the row with a problem').check();
  await applyImport(page);

  const { roster } = await readResource(league, getTeamEndpoint, team.id);
  expect(roster).toMatchObject([{ displayName: 'Muñoz', shirtNumber: 9 }]);
});

test('finds nothing new when the XLSX template is imported a second time', async ({
  app,
  openWeb,
}) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Template' }).click();
  await page.getByRole('menuitem', { name: 'Excel' }).click();
  const templatePath = await (await download).path();
  await page.locator('input[type=file]').setInputFiles(templatePath);
  await applyImport(page);

  await page.getByRole('button', { name: 'Import another file' }).click();
  await page.locator('input[type=file]').setInputFiles(templatePath);

  await expect(page.getByText('There is nothing new to import.')).toBeVisible();
});

test('reads a dropped file', async ({ app, openWeb }) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Home,Away\nRibera,Norte'], 'season.csv'));
    return transfer;
  });

  await page.getByText('Drop a file here').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByText('2 new teams')).toBeVisible();
});
