import { expect, test } from '../support/browser/browser-test';
import { clickButton } from '../support/browser/console-page';
import {
  createPricedMatchFixture,
  getRefereeAmountDue,
  listLedgerEntries,
} from '../support/finance-fixtures';
import { startNextSeason } from '../support/knockout-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';

const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };

/** Each team owes €35, and the referee is owed €40. */
async function createChargedMatch(app) {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 2, 1);
  return match;
}

function getPageOptions(league, pathSuffix = '') {
  return { user: league.organizer, path: `/console/leagues/${league.id}/finances${pathSuffix}` };
}

test('charges every team when the entry fee is set', async ({ app, openWeb }) => {
  const { league } = await createMatchFixture(app);
  const page = await openWeb(getPageOptions(league));

  await clickButton(page, 'Set prices');
  await page.getByLabel('Entry fee').fill('1.200,50');
  await clickButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Teams owe' })).toContainText('€2,401.00');
});

test('charges the results that were confirmed before there were prices', async ({
  app,
  openWeb,
}) => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 2, 1);
  const page = await openWeb(getPageOptions(match.league));

  await clickButton(page, 'Set prices');
  await page.getByLabel('Match fee').fill('35');
  await page.getByLabel('Also charge the results already confirmed').check();
  await clickButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Teams owe' })).toContainText('€70.00');
});

test('leads from a new season to the debts of the previous one', async ({ app, openWeb }) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb(getPageOptions(await startNextSeason(league)));

  await page.getByRole('link', { name: 'Open that season' }).click();

  await expect(page.getByRole('group', { name: 'Teams owe' })).toContainText('€70.00');
});

test('records a part payment typed with a comma on a phone', async ({ app, openWeb }) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb({ ...getPageOptions(league), ...PHONE });

  await clickButton(page, 'Record payment: Unión Norte');
  await page.getByLabel('Amount').fill('12,50');
  await clickButton(page, 'Save');

  await expect(page.getByRole('row', { name: /Unión Norte/ })).toContainText('€22.50');
});

test('asks about an ambiguous amount', async ({ app, openWeb }) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb(getPageOptions(league));

  await clickButton(page, 'Record payment: Unión Norte');
  await page.getByLabel('Amount').fill('1.250');
  await clickButton(page, 'Save');

  await expect(page.getByText('Thousands or decimals?')).toBeVisible();
});

test('records a payment once when its reply is lost and it is saved again', async ({
  app,
  openWeb,
}) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb(getPageOptions(league));
  await clickButton(page, 'Record payment: Unión Norte');
  await page.route('**/ledger-entries', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'Save');
  await page.getByText('This needs a connection').waitFor();

  await clickButton(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listLedgerEntries(league, { type: 'team_payment' })).toHaveLength(1);
});

test('settles the team and the referee with one pitch payment', async ({ app, openWeb }) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb(getPageOptions(league));

  await clickButton(page, 'Record payment: Unión Norte');
  await page.getByLabel('Kind of entry').selectOption('Cash to the referee');
  await page.getByLabel('Referee', { exact: true }).selectOption('Marta Gil');
  await clickButton(page, 'Save');

  await expect(page.getByRole('row', { name: /Unión Norte/ })).toContainText('Nothing due');
  expect(await getRefereeAmountDue(league)).toBe(500);
});

test('reverses a charge from a statement, with its reason', async ({ app, openWeb }) => {
  const { league } = await createChargedMatch(app);
  const page = await openWeb(getPageOptions(league));
  await page.getByRole('link', { name: 'Unión Norte' }).click();

  await page.getByRole('button', { name: /Match fee/ }).click();
  await page.getByRole('menuitem', { name: 'Reverse' }).click();
  await page.getByLabel('Reason').fill('First match is free');
  await clickButton(page, 'Reverse');

  await expect(page.getByRole('row', { name: /First match is free/ })).toContainText('−€35.00');
});
