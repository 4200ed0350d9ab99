import { reopenMatchEndpoint } from '@league/api';
import { sendPreviewCommand } from '../support/browser/browser-test';
import { clickButton, getConsoleOptions } from '../support/browser/match-console';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  scheduleMatch,
  sendEvents,
  submitReport,
} from '../support/match-fixtures';
import { getInstantInMinutes } from '../support/referee-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

const WITH_VARIANTS = { hasVariants: true };

function describeDemoAgenda(options = {}) {
  return ({ demo }) => ({ user: demo.users.referee, path: '/agenda', ...options });
}

async function createFinishedMatch(app, leagueOptions?) {
  const match = await createMatchFixture(app, leagueOptions);
  await finishMatch(match, [
    buildPlayerEvent('goal', match.home, 9, { minute: 12 }),
    buildPlayerEvent('goal', match.away, 23, { minute: 31 }),
    buildPlayerEvent('red', match.away, 4, { minute: 40 }),
  ]);
  return match;
}

async function createReportedMatch(app) {
  const match = await createFinishedMatch(app);
  await submitReport(match, { notes: 'Red card for a tackle from behind.' });
  return match;
}

async function createReopenedMatch(app) {
  const match = await createReportedMatch(app);
  await changeMatch(match, reopenMatchEndpoint, { reason: 'Unión Norte has no number 23.' });
  return match;
}

capturePhone('agenda', 'in play', describeDemoAgenda(), WITH_VARIANTS);
capturePhone(
  'agenda',
  'past',
  describeDemoAgenda({ act: (page) => page.getByRole('radio', { name: 'Past' }).click() }),
);
capturePhone(
  'agenda',
  'loading',
  describeDemoAgenda({ beforeOpen: holdRequests('**/me/agenda'), isLoading: true }),
);
capturePhone('agenda', 'error', describeDemoAgenda({ beforeOpen: failRequests('**/me/agenda') }));
capturePhone('agenda', 'empty', ({ demo }) => ({ user: demo.users.fan, path: '/agenda' }));
capturePhone('agenda', 'reopened and offline', async ({ app }) => {
  const { league, home, away } = await createReopenedMatch(app);
  await scheduleMatch(league, away, home, { round: 2, kickoffAt: getInstantInMinutes(24 * 60) });
  return {
    user: league.referee,
    path: '/agenda',
    async act(page) {
      await page.getByText('Reopened').waitFor();
      await page.route('**/me/agenda', (route) => route.abort());
      await page.clock.setSystemTime(getInstantInMinutes(10));
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('tab', { name: 'Agenda' }).click();
      await page.getByText(/^Last updated/).waitFor();
    },
  };
});

capturePhone(
  'match-report',
  'draft',
  async ({ app }) => getConsoleOptions(await createFinishedMatch(app), 'report'),
  WITH_VARIANTS,
);
capturePhone('match-report', 'level shoot-out', async ({ app }) => ({
  ...getConsoleOptions(await createFinishedMatch(app, { pointsShootoutWin: 1 }), 'report'),
  act: (page) => clickButton(page, 'Submit report'),
}));
capturePhone('match-report', 'no-show', async ({ app }) => ({
  ...getConsoleOptions(await createMatchFixture(app), 'report'),
  act: (page) => page.getByRole('radio').first().click(),
}));
capturePhone('match-report', 'reopened', async ({ app }) =>
  getConsoleOptions(await createReopenedMatch(app), 'report'),
);
capturePhone('match-report', 'submitted offline', async ({ app }) => ({
  ...getConsoleOptions(await createFinishedMatch(app), 'report'),
  async act(page) {
    await page.getByRole('textbox').fill('Red card for a tackle from behind.');
    await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
    await clickButton(page, 'Submit report');
  },
}));
capturePhone('match-report', 'sent', async ({ app }) =>
  getConsoleOptions(await createReportedMatch(app), 'report'),
);
capturePhone('match-report', 'refused', async ({ app }) => ({
  ...getConsoleOptions(await createFinishedMatch(app), 'report'),
  beforeOpen: failRequests('**/api/matches/*/report', 'forbidden', 403),
  act: (page) => clickButton(page, 'Submit report'),
}));
capturePhone('match-report', 'conflict', async ({ app }) => {
  const match = await createReportedMatch(app);
  await sendEvents(match, [buildPlayerEvent('goal', match.home, 7)]);
  return getConsoleOptions(match, 'report');
});
