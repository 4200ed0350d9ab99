import { expect } from '../support/browser/browser-test';
import { createInviteFixture } from '../support/invite-fixtures';
import { createEmail } from '../support/user-fixtures';
import {
  captureWeb,
  failRequests,
  holdRequests,
  waitUntilRendered,
} from './support/capture-screen';
import { describeDemoPage, resolvePath } from './support/console-pages';

const PHONE = { viewport: { width: 390, height: 844 } };
const LEAGUE = '/console/leagues/:leagueId';

// Each row: the screen, its path, and the end of the API path that it loads first.
const CONSOLE_PAGES = [
  ['league-list', '/console', 'organized-leagues'],
  ['new-league', '/console/new', 'me$'],
  ['setup', '/console/setup/:leagueId?step=schedule', 'leagues/'],
  ['setup-import', '/console/setup/:leagueId/import', 'leagues/'],
  ['overview', LEAGUE, 'progress'],
  ['schedule', `${LEAGUE}/fixtures`, 'rounds'],
  ['schedule-generator', `${LEAGUE}/fixtures/generate`, 'schedule'],
  ['venues', `${LEAGUE}/fixtures/pitches`, 'venues'],
  ['results', `${LEAGUE}/results`, 'round-overview'],
  ['result-match', `${LEAGUE}/matches/:matchId`, 'review'],
  ['result-print', `${LEAGUE}/results/sheets`, 'round-overview'],
  ['match-sheet', `${LEAGUE}/matches/:matchId/sheet`, 'review'],
  ['match-report', `${LEAGUE}/matches/:matchId/report`, 'review'],
  ['import', `${LEAGUE}/import`, 'leagues/'],
  ['standings', `${LEAGUE}/standings`, 'standings'],
  ['playoffs', `${LEAGUE}/playoffs`, 'knockout'],
  ['playoffs-setup', `${LEAGUE}/playoffs/setup`, 'knockout'],
  ['teams', `${LEAGUE}/teams`, 'teams'],
  ['team', `${LEAGUE}/teams/:teamId`, 'teams/'],
  ['referees', `${LEAGUE}/referees`, 'roles'],
  ['discipline', `${LEAGUE}/discipline`, 'discipline'],
  ['finances', `${LEAGUE}/finances`, 'finances'],
  ['statement', `${LEAGUE}/finances/:teamId`, 'statement'],
  ['community', `${LEAGUE}/community`, 'moderation'],
  ['rules', `${LEAGUE}/rules`, 'leagues/'],
  ['league-settings', `${LEAGUE}/settings`, 'audit-entries'],
];
const PUBLIC_PAGES = [
  ['public-start', '/', 'leagues'],
  ['public-league', '/leagues/:leagueId', 'leagues/'],
  ['public-team', '/teams/:teamId', 'teams/'],
  ['public-match', '/matches/:matchId', 'matches/'],
];

function waitUntilRequested(page, urlPattern) {
  const listUrls = async () => (await page.requests()).map((request) => request.url());
  return expect.poll(listUrls).toContainEqual(expect.stringMatching(urlPattern));
}

/** Fails every later request, and makes the loaded page repeat its own. */
async function disconnectPage(page) {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await waitUntilRendered(page);
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 60_000);
  for (const type of ['visibilitychange', 'offline', 'online']) {
    await page.evaluate((eventType) => window.dispatchEvent(new Event(eventType)), type);
  }
  await expect(page.getByText(/^Last updated/).filter({ visible: true })).toHaveCount(1);
}

function captureRequestStates([screen, path, apiPath], getOptions) {
  const urlPattern = new RegExp(`/api/(.*/)?${apiPath}[^/]*$`);
  const states = {
    loading: {
      isLoading: true,
      beforeOpen: holdRequests(urlPattern),
      act: (page) => waitUntilRequested(page, urlPattern),
    },
    error: { beforeOpen: failRequests(urlPattern) },
    denied: { beforeOpen: failRequests(urlPattern, 'not_found', 404) },
    offline: { act: disconnectPage },
  };
  for (const [state, { beforeOpen, ...options }] of Object.entries(states)) {
    captureWeb(`${screen}-requests`, state, async (fixtures) => ({
      path: resolvePath(path, fixtures.demo.elevenASide),
      ...options,
      ...(await getOptions(fixtures)),
      async beforeOpen(page) {
        // A live socket would deliver the match whose request is intercepted.
        await page.routeWebSocket('**', () => undefined);
        await beforeOpen?.(page);
      },
    }));
  }
}

/** `submitForm` sends a request that matches `urlPattern`. It never reaches the server. */
function captureSavingStates(screen, describePage, urlPattern, submitForm) {
  const handlers = { saving: () => undefined, 'save failed': (route) => route.abort() };
  for (const [state, handleRoute] of Object.entries(handlers)) {
    captureWeb(screen, state, (fixtures) => ({
      ...describePage(fixtures),
      beforeOpen: (page) =>
        page.route(urlPattern, (route) =>
          route.request().method() === 'GET' ? route.continue() : handleRoute(route),
        ),
      act: submitForm,
    }));
  }
}

async function submitField(page, label, text) {
  await page.getByLabel(label).fill(text);
  await page.keyboard.press('Enter');
}

for (const row of CONSOLE_PAGES)
  captureRequestStates(row, ({ demo }) => ({ user: demo.users.organizer }));
for (const row of PUBLIC_PAGES) captureRequestStates(row, () => PHONE);
captureRequestStates(['public-invite', '/join', 'invites/'], async ({ app }) => ({
  ...PHONE,
  path: `/join/${(await createInviteFixture(app)).invite.code}`,
}));

captureSavingStates(
  'sign-in',
  () => ({ path: '/console' }),
  '**/api/auth/code',
  (page) => submitField(page, 'Email', createEmail()),
);
captureSavingStates(
  'setup',
  describeDemoPage('', { path: '/console/new' }),
  '**/api/leagues',
  async (page) => {
    await page.getByLabel('League name').fill('Liga del Sur');
    await submitField(page, 'City', 'Cádiz');
  },
);
captureSavingStates('league-settings', describeDemoPage('settings'), '**/api/leagues/*', (page) =>
  submitField(page, 'City', 'Cádiz'),
);
captureSavingStates('rules', describeDemoPage('rules'), '**/api/leagues/**', (page) =>
  submitField(page, 'Points for a win', '2'),
);
captureSavingStates('venues', describeDemoPage('fixtures/pitches'), '**/venues', async (page) => {
  await page.getByRole('button', { name: 'Add pitch' }).click();
  await submitField(page, 'Name', 'El Soto');
});
captureSavingStates(
  'delete-account',
  () => ({ path: '/delete-account', ...PHONE }),
  '**/api/auth/code',
  (page) => submitField(page, 'Email', createEmail()),
);
