import { expect, sendPreviewCommand, test } from '../support/browser/browser-test';
import { clickButton, getConsoleOptions, recordEvent } from '../support/browser/match-console';
import { createMatchFixture, startMatch } from '../support/match-fixtures';

async function createLiveMatch(app) {
  const match = await createMatchFixture(app);
  await startMatch(match);
  return match;
}

function setAirplaneMode(page, isAirplaneMode) {
  return sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode } });
}

test('check 5: a fan sees the goals recorded in airplane mode without a refresh', async ({
  app,
  openPhone,
}) => {
  const match = await createLiveMatch(app);
  const fanPhone = await openPhone({ path: `/matches/${match.id}` });
  const refereePhone = await openPhone(getConsoleOptions(match));
  await fanPhone.getByText('0–0', { exact: true }).waitFor();
  await refereePhone.getByText('All sent').waitFor();
  await setAirplaneMode(refereePhone, true);
  await recordEvent(refereePhone, 'Goal, Atlético Ribera', 9);
  await recordEvent(refereePhone, 'Goal, Atlético Ribera', 7);
  await recordEvent(refereePhone, 'Yellow, Unión Norte', 4);
  await expect(refereePhone.getByText('3 saved on this phone')).toBeVisible();

  await setAirplaneMode(refereePhone, false);

  await expect(refereePhone.getByText('All sent')).toBeVisible();
  await expect(fanPhone.getByText('2–0', { exact: true })).toBeVisible();
});

test('check 10: Sun mode makes the buttons black and larger, also after a restart', async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone(getConsoleOptions(await createLiveMatch(app)));
  const goalButton = phone.getByRole('button', { name: 'Goal, Atlético Ribera' });
  const substitutionButton = phone.getByRole('button', { name: 'Sub, Atlético Ribera' });
  await expect(substitutionButton).toHaveCSS('height', '64px');

  await phone.getByRole('switch', { name: 'Sun mode' }).click();
  // SQLite commits in order, so the preference is stored once the goal is.
  await recordEvent(phone, 'Goal, Atlético Ribera', 9);
  await phone.reload();

  await expect(goalButton).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(substitutionButton).toHaveCSS('height', '80px');
});

test('every console button fits 360×640 in Spanish and Sun mode', async ({ app, openPhone }) => {
  const phone = await openPhone({
    ...getConsoleOptions(await createLiveMatch(app)),
    language: 'es',
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
    preferences: { isSunMode: true },
  });
  await recordEvent(phone, 'Gol, Atlético Ribera', 9);

  const name = /^(Gol,|Amarilla,|Roja,|Cambio,|Deshacer$|Descanso$|Voz$)/;
  const buttons = phone.getByRole('button', { name });
  await expect(buttons).toHaveCount(11);
  for (const button of await buttons.all()) await expect(button).toBeInViewport({ ratio: 1 });
});

test('a double tap on Half-time does not start the second half', async ({ app, openPhone }) => {
  const phone = await openPhone({
    ...getConsoleOptions(await createLiveMatch(app)),
    beforeOpen: (page) => page.clock.install(),
  });
  const button = phone.getByRole('button', { name: /^(Half-time|Second half)$/ });
  await button.click({ trial: true });
  await phone.clock.pauseAt(Date.now() + 60_000);

  await button.click({ force: true });
  await expect(button).toHaveText('Second half');
  await button.click({ force: true });

  await phone.clock.resume();
  await recordEvent(phone, 'Yellow, Unión Norte', 4);
  await expect(button).toHaveText('Second half');
});

test("the start page shows a goal from the referee's phone on the fan's", async ({
  createPage,
  stack,
}) => {
  const page = await createPage({ viewport: { width: 1400, height: 1000 } });
  await page.goto(stack.startPageUrl);
  const refereePhone = page.frameLocator('[title="left phone"]');
  const fanPhone = page.frameLocator('[title="right phone"]');
  await fanPhone.getByText('2–1', { exact: true }).waitFor();

  await recordEvent(refereePhone, 'Goal, Atlético Ribera', 10);
  await expect(fanPhone.getByText('3–1', { exact: true })).toBeVisible();

  // Restores the demo seed, which other tests share.
  await clickButton(refereePhone, 'Undo');
  await expect(fanPhone.getByText('2–1', { exact: true })).toBeVisible();
});
