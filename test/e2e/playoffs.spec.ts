import { expect, test } from '../support/browser/browser-test';
import { clickButton } from '../support/browser/console-page';
import { createLeagueWithNamedTeams, listRoundMatches } from '../support/knockout-fixtures';
import { enterAndConfirmResult } from '../support/match-fixtures';
import { publishSchedule } from '../support/schedule-fixtures';

// In order of strength. Groups take them in turn: A has Alameda, Cantera and Estación.
const TEAM_NAMES = ['Alameda', 'Betania', 'Cantera', 'Dehesa', 'Estación', 'Faro'];

async function createTwoGroups(page) {
  await clickButton(page, 'Edit groups');
  await page.getByLabel('Number of groups').selectOption('2');
  await clickButton(page, 'Save');
  await expect(page.getByRole('region', { name: 'Group B' })).toContainText('Faro');
}

async function playGroupMatches(league) {
  for (const { id, homeTeam, awayTeam } of await publishSchedule(league)) {
    const score = homeTeam.name < awayTeam.name ? [1, 0] : [0, 1];
    await enterAndConfirmResult({ id, league }, ...score);
  }
}

async function createBracketWithTwoLeggedSemiFinals(page) {
  await page.getByRole('link', { name: 'Set up playoffs' }).click();
  await page.getByRole('group', { name: 'Semi-finals' }).getByLabel('Format').selectOption('2');
  await clickButton(page, 'Create bracket');
  await page.getByRole('button', { name: 'Remove bracket' }).waitFor();
}

async function confirmNamedMatch(league, round, matchName, score) {
  const matches = await listRoundMatches(league, round);
  const match = matches.find(({ name }) => name === matchName);
  await enterAndConfirmResult(match, ...score);
}

async function enterAndConfirmInConsole(page, valuesByLabel) {
  await clickButton(page, 'Enter result or walkover');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('dialog').getByLabel(label).fill(value);
  }
  await clickButton(page.getByRole('dialog'), 'Save');
  await clickButton(page, 'Confirm result');
  await page.getByRole('button', { name: 'Confirm result' }).waitFor({ state: 'hidden' });
}

test('takes two groups through the playoffs and into the next season', async ({
  app,
  openWeb,
  openPhone,
}) => {
  test.slow();
  const { league } = await createLeagueWithNamedTeams(app, TEAM_NAMES);
  const page = await openWeb({
    user: league.organizer,
    path: `/console/leagues/${league.id}/playoffs`,
  });
  const semiFinal = page.getByRole('article', { name: 'Alameda v Dehesa' });

  await test.step('seeds the semi-finals across the groups', async () => {
    await createTwoGroups(page);
    await playGroupMatches(league);
    await createBracketWithTwoLeggedSemiFinals(page);

    await expect(semiFinal).toBeVisible();
    await expect(page.getByRole('article', { name: 'Betania v Cantera' })).toBeVisible();
  });

  await test.step('decides a level aggregate by a shoot-out', async () => {
    await confirmNamedMatch(league, 4, 'Dehesa v Alameda', [2, 1]);
    await confirmNamedMatch(league, 4, 'Cantera v Betania', [0, 0]);
    await confirmNamedMatch(league, 5, 'Betania v Cantera', [2, 0]);
    await semiFinal.getByRole('link', { name: '2nd leg' }).click();
    await enterAndConfirmInConsole(page, {
      'Alameda goals': '1',
      'Alameda penalties': '3',
      'Dehesa penalties': '4',
      Reason: 'Paper match sheet',
    });
    await page.goBack();

    await expect(semiFinal).toContainText('4–3 on penalties');
    await expect(page.getByRole('article', { name: 'Dehesa v Betania' })).toBeVisible();
  });

  await test.step('names the champion', async () => {
    await page.getByRole('article', { name: 'Dehesa v Betania' }).getByRole('link').click();
    await enterAndConfirmInConsole(page, { 'Dehesa goals': '2', Reason: 'Paper match sheet' });
    await page.goBack();

    await expect(page.getByRole('region', { name: '2026/27 champions' })).toContainText('Dehesa');
  });

  await test.step('starts the next season with the same teams', async () => {
    await clickButton(page, 'Start next season');
    await clickButton(page.getByRole('dialog'), 'Start next season');

    await expect(page.getByRole('table')).toContainText('Faro');
    expect(page.url()).not.toContain(league.id);
  });

  await test.step('keeps the old season readable on the phone, linked to the new one', async () => {
    const phone = await openPhone({ user: league.referee, path: `/leagues/${league.id}` });
    await expect(phone.getByRole('button', { name: '2026/27 champions' })).toContainText('Dehesa');

    await clickButton(phone, 'Next season: 2027/28');

    await expect(phone.getByRole('button', { name: 'Previous season: 2026/27' })).toBeVisible();
  });
});
