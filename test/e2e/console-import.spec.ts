import {
  getLeagueEndpoint,
  getStandingsEndpoint,
  getTeamEndpoint,
  importMatchesEndpoint,
  listLeagueMatchesEndpoint,
} from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { downloadExport, readCsvExport } from '../support/browser/export-menu';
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

function downloadWorkbook(page, buttonName, title) {
  return downloadExport(page.getByRole('button', { name: buttonName }), title, 'Excel');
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

test('creates one team for two spellings in a file', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const page = await openImportPage(openWeb, league);
  await chooseImportFile(page, ['Home,Away', 'At. Ribera,Norte', 'Norte,Atlético Ribera']);

  await page.getByRole('combobox', { name: 'At. Ribera' }).selectOption('Atlético Ribera');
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

test('points out a new team that looks like an existing one', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  await createTeamFixture(league, 'Red Lion FC');
  const page = await openImportPage(openWeb, league);

  await chooseImportFile(page, ['Home,Away', 'Red Lion,Norte']);

  await expect(page.getByLabel('Red Lion')).toHaveAccessibleDescription('Looks like Red Lion FC');
});

test('reads a roster file that was chosen as fixtures', async ({ app, openWeb }) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  await chooseImportFile(page, ['Team,No.,Player', 'Ribera,9,Diego Salas']);

  await page.getByRole('button', { name: 'Read it as squads' }).click();

  await expect(page.getByRole('table', { name: 'Preview' })).toContainText('Diego Salas');
});

test('reads its own template', async ({ app, openWeb }) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  const templatePath = await downloadWorkbook(page, 'Template', 'Fixtures template');

  await page.locator('input[type=file]').setInputFiles(templatePath);

  await expect(page.getByRole('button', { name: 'Import 3 rows' })).toBeEnabled();
});

// A sheet of this size is compressed in a worker, which the content security policy must allow.
test('finds nothing new in the XLSX export of 800 matches', async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const rows = Array.from({ length: 800 }, (_, index) => ({
    round: 1 + Math.floor(index / 4),
    homeTeamName: `=Home ${index % 4}`,
    awayTeamName: `Away ${index % 4}`,
  }));
  const defaults = { roundRule: 'team_repeat', firstDate: '2026-09-12', time: '10:00' };
  await league.organizer.api.request(importMatchesEndpoint, {
    params: { id: league.id },
    body: { rows, defaults, reason: 'Season' },
  });
  const page = await openWeb({
    user: league.organizer,
    path: `/console/leagues/${league.id}/fixtures`,
  });
  const exportPath = await downloadWorkbook(page, 'Export', 'Fixtures and results');

  await page.getByRole('link', { name: 'Import' }).click();
  await page.locator('input[type=file]').setInputFiles(exportPath);

  await expect(page.getByText('800 rows read')).toBeVisible();
  await expect(page.getByText('There is nothing new to import.')).toBeVisible();
});

test.describe('the export of a file with a problem', () => {
  async function openExportButtons(app, openWeb) {
    const page = await openImportPage(openWeb, await createLeagueFixture(app));
    await chooseImportFile(page, ['Home,Away,Result', 'Ribera,Norte,2-1', 'Norte,Ribera,W.O.']);
    const buttons = page.getByRole('button', { name: 'Export' });
    await expect(buttons).toHaveCount(2);
    return buttons;
  }

  test('lists the rows with a problem', async ({ app, openWeb }) => {
    const buttons = await openExportButtons(app, openWeb);

    const problems = await readCsvExport(buttons.first(), 'Rows with a problem');

    expect(problems).toContain('3,"“W.O.” doesn’t say who wins');
  });

  test('lists the preview', async ({ app, openWeb }) => {
    const buttons = await openExportButtons(app, openWeb);

    expect(await readCsvExport(buttons.last(), 'Preview')).toContain('2,Ribera v Norte,New');
  });
});

test('shows the step and the row count while it saves', async ({ app, openWeb }) => {
  const page = await openImportPage(openWeb, await createLeagueFixture(app));
  await page.route('**/imports/matches', () => undefined);
  await chooseImportFile(page, ['Home,Away', 'Ribera,Norte', 'Norte,Ribera']);

  await page.getByRole('button', { name: 'Import 2 rows' }).click();

  await expect(page.getByRole('status')).toHaveText(/Saving 2 rows….*Step 3 of 3/);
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
