import { expect, test } from '../support/browser/browser-test';
import { clickButton } from '../support/browser/console-page';
import { addLeagueRole } from '../support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  submitReport,
} from '../support/match-fixtures';
import {
  createAbandonedMatchFixture,
  createConflictFixture,
  createFlaggedReportFixture,
} from '../support/review-fixtures';
import { scheduleRematch } from '../support/standings-fixtures';
import { createUserFixture } from '../support/user-fixtures';

/** The options of openWeb for a page of the match's league, by default the match's own. */
function describePage({ id, league }, path = `matches/${id}`) {
  return { user: league.organizer, path: `/console/leagues/${league.id}/${path}` };
}

async function chooseRowAction(page, name) {
  await page.getByRole('button', { name: /Atlético Ribera v Unión Norte/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

async function submitReason(page, reason) {
  await page.getByRole('dialog').getByLabel('Reason').fill(reason);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Types each value into the focused field, with Tab between them and Enter after the last. */
async function typeLine(page, values) {
  for (const [index, value] of values.entries()) {
    await page.keyboard.type(value);
    await page.keyboard.press(index < values.length - 1 ? 'Tab' : 'Enter');
  }
}

test('confirms a report that arrives while the page is open', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const page = await openWeb(describePage(match, 'results'));
  await page.getByText('No report').waitFor();
  await submitReport(match);

  await clickButton(page, 'Confirm');

  await expect(page.getByRole('listitem')).toContainText('Confirmed');
});

test('postpones an abandoned match after a warning about its result', async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createAbandonedMatchFixture(app), 'results'));

  await chooseRowAction(page, 'Postpone match');
  await page.getByText('goals and cards of this match are removed').waitFor();
  await submitReason(page, 'To be replayed');

  await expect(page.getByRole('listitem')).toContainText('Postponed');
});

test('corrects the score of a confirmed match in one step', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);
  const page = await openWeb(describePage(match, 'results'));

  await chooseRowAction(page, 'Edit score');
  await page.getByLabel('Unión Norte goals').fill('2');
  await submitReason(page, 'Two goals were missed');

  await expect(page.getByRole('listitem')).toContainText(/0–2.*Confirmed/);
});

test('reopens a confirmed report', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);
  const page = await openWeb(describePage(match, 'results'));

  await chooseRowAction(page, 'Reopen');
  await submitReason(page, 'A card is missing');

  await expect(page.getByRole('listitem')).not.toContainText('Confirmed');
});

test('enters a walkover', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  const page = await openWeb(describePage(match, 'results'));

  await chooseRowAction(page, 'Enter result');
  await page.getByRole('combobox').selectOption('Walkover: Unión Norte didn’t appear');
  await submitReason(page, 'Only five players came');

  expect(await getMatch(match)).toMatchObject({ outcome: 'home_walkover', homeScore: 3 });
});

test('leaves an entered result unconfirmed after Save', async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createMatchFixture(app), 'results'));
  await chooseRowAction(page, 'Enter result');
  await page.getByLabel('Reason').fill('The referee phoned');

  await clickButton(page, 'Save');

  await expect(page.getByRole('listitem')).toContainText('Reported');
});

test('reminds the referee of a missing report', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const page = await openWeb(describePage(match, 'results'));

  await clickButton(page, 'Remind');

  await expect(page.getByRole('button', { name: 'Reminded' })).toBeDisabled();
});

test('replaces the referee', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await addLeagueRole(
    match.league,
    await createUserFixture(app, { displayName: 'Ana Robles' }),
    'referee',
  );
  const page = await openWeb(describePage(match, 'results'));

  await chooseRowAction(page, 'Change referee');
  await page.getByLabel('Ana Robles').check();
  await clickButton(page, 'Save');

  await expect(page.getByRole('listitem')).toContainText('Ana Robles');
});

test('enters a paper sheet by keyboard', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  const page = await openWeb(describePage(match));
  await page.getByLabel('Minute').focus();

  await typeLine(page, ['45+2', 'a', 'g', '9']);
  await typeLine(page, ['60', 'u', 'r', '4']);
  await typeLine(page, ['70', 'a', 's', '9', '14']);
  await clickButton(page, 'Save');

  await page.getByRole('button', { name: 'Confirm result' }).waitFor();
  expect((await getMatch(match)).events).toMatchObject([
    { type: 'goal', period: 1, addedMinute: 2, playerName: 'Diego Salas' },
    { type: 'red', period: 2, playerName: 'Raúl Ortega' },
    { type: 'sub', incomingPlayerName: 'Iván Soto' },
  ]);
});

test('confirms a paper sheet as it is saved', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  const page = await openWeb(describePage(match));
  await page.getByLabel('Minute').focus();
  await typeLine(page, ['12', 'a', 'g', '9']);

  await clickButton(page, 'Save and confirm');

  await expect.poll(() => getMatch(match)).toMatchObject({ status: 'confirmed', homeScore: 1 });
});

test("offers only Save once the referee's events arrive during typing", async ({
  app,
  openWeb,
}) => {
  const match = await createMatchFixture(app);
  const page = await openWeb(describePage(match));
  await page.getByLabel('Minute').focus();
  await typeLine(page, ['12', 'a', 'g', '9']);
  await page.getByRole('button', { name: 'Save and confirm' }).waitFor();

  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  await expect(page.getByRole('button', { name: /^Save/ })).toHaveText(['Save']);
});

test('keeps unsaved lines of a paper sheet when leaving is cancelled', async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createMatchFixture(app)));
  await page.getByLabel('Minute').focus();
  await typeLine(page, ['12', 'a', 'g', '9']);

  await page.getByRole('link', { name: 'Teams' }).click();
  await clickButton(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel');

  await expect(page.getByText('1 unsaved change')).toBeVisible();
});

test('does not confirm a result while it has unsaved lines', async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createFlaggedReportFixture(app)));
  await page.getByLabel('Minute').focus();

  await typeLine(page, ['12', 'a', 'g', '9']);

  await expect(page.getByRole('button', { name: 'Confirm result' })).toBeDisabled();
});

test('assigns an unknown number to a player', async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createFlaggedReportFixture(app)));

  await clickButton(page, 'Assign');
  await page.getByRole('dialog').getByLabel('Player').fill('Soto');
  await page.getByRole('option', { name: '14 · Iván Soto' }).click();
  await clickButton(page.getByRole('dialog'), 'Assign');

  await expect(page.getByRole('listitem').filter({ hasText: '77′' })).toContainText('Iván Soto');
});

test("resolves a conflict with the referee's version", async ({ app, openWeb }) => {
  const match = await createConflictFixture(app);
  const page = await openWeb(describePage(match));

  await page.getByRole('radio', { name: /Referee’s phone/ }).click();
  await clickButton(page, 'Resolve conflict');
  await submitReason(page, 'The referee was right');

  expect(await getMatch(match)).toMatchObject({ homeScore: 2, awayScore: 1, hasConflict: false });
});

test("marks a suspended player on the round's match sheet", async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);
  await scheduleRematch(match, 2);

  const page = await openWeb(describePage(match, 'results/sheets?round=2'));

  await expect(page.getByRole('row', { name: /Diego Salas/ })).toContainText('Suspended');
});

test("lists a match's events on its printable report", async ({ app, openWeb }) => {
  const page = await openWeb(describePage(await createFlaggedReportFixture(app)));

  await clickButton(page, 'Print');
  await page.getByRole('menuitem', { name: 'Match report' }).click();

  await expect(page.getByRole('row', { name: /61′/ })).toContainText(/Red card.*Raúl Ortega/);
});

test('prints one page for each match sheet of a round', async ({ demo, openWeb }) => {
  const path = `/console/leagues/${demo.elevenASide.id}/results/sheets?round=13`;
  const page = await openWeb({ user: demo.users.organizer, path });
  await expect(page.getByRole('article')).toHaveCount(5);

  const pdf = await page.pdf({ format: 'A4' });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(5);
});
