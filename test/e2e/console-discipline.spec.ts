import { expect, test } from '../support/browser/browser-test';
import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
} from '../support/match-fixtures';

/** Diego Salas was sent off, and Sam Okafor is one yellow card from a sanction. */
async function openDiscipline(app, openWeb) {
  const match = await createMatchFixture(app, { yellowsForSuspension: 2 });
  const { league, home, away } = match;
  await playAndConfirmMatch(match, [
    buildPlayerEvent('red', home, 9),
    buildPlayerEvent('yellow', away, 10),
  ]);
  return openWeb({ user: league.organizer, path: `/console/leagues/${league.id}/discipline` });
}

function getPlayerRow(page, tableName, playerName) {
  return page.getByRole('table', { name: tableName }).getByRole('row', { name: playerName });
}

async function submitReason(page) {
  await page.getByLabel('Reason').fill('Committee decision');
  await page.keyboard.press('Enter');
}

test('lists who is one card away', async ({ app, openWeb }) => {
  const page = await openDiscipline(app, openWeb);

  await expect(getPlayerRow(page, 'One card away', 'Sam Okafor')).toBeVisible();
});

test('suspends a player who is found without typing accents', async ({ app, openWeb }) => {
  const page = await openDiscipline(app, openWeb);

  await page.getByRole('button', { name: 'Add suspension' }).click();
  await page.getByPlaceholder('Search by name or team').fill('ivan');
  await page.getByRole('option', { name: 'Iván Soto' }).click();
  await page.getByLabel('Matches').fill('3');
  await submitReason(page);

  await expect(getPlayerRow(page, 'Suspended', 'Iván Soto')).toContainText('3 matches');
});

test('extends a sanction', async ({ app, openWeb }) => {
  const page = await openDiscipline(app, openWeb);

  await getPlayerRow(page, 'Suspended', 'Diego Salas').getByRole('button').click();
  await page.getByRole('menuitem', { name: 'Extend suspension' }).click();
  await page.getByLabel('Extra matches').fill('2');
  await submitReason(page);

  await expect(getPlayerRow(page, 'Suspended', 'Diego Salas')).toContainText('3 matches');
});

test('lifts a sanction', async ({ app, openWeb }) => {
  const page = await openDiscipline(app, openWeb);

  await getPlayerRow(page, 'Suspended', 'Diego Salas').getByRole('button').click();
  await page.getByRole('menuitem', { name: 'Lift suspension' }).click();
  await submitReason(page);

  await expect(getPlayerRow(page, 'Served and lifted', 'Diego Salas')).toContainText(
    'Lifted: Committee decision',
  );
});
