import { searchLeaguesEndpoint } from '@league/api';
import { createLeagueFixture } from '../support/league-fixtures';
import { createAnonymousClient } from '../support/user-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { OFFLINE_STATE } from './support/offline-state';

const ALL_VARIANTS = { hasVariants: true };
const LIST_URL = /api\/leagues\?/;

function stubLeagueList(items) {
  const headers = { 'access-control-allow-origin': '*' };
  return (page) =>
    page.route(LIST_URL, (route) => route.fulfill({ headers, json: { items, nextCursor: null } }));
}

/** They are the oldest leagues, so those of other tests come before them. */
async function listDemoLeagues(app, { elevenASide, sevenASide, cup }) {
  const demoIds = [elevenASide.id, sevenASide.id, cup.id];
  const api = createAnonymousClient(app);
  const leagues = [];
  let cursor;
  do {
    const { items, nextCursor } = await api.request(searchLeaguesEndpoint, { query: { cursor } });
    leagues.push(...items.filter(({ id }) => demoIds.includes(id)));
    cursor = nextCursor;
  } while (cursor);
  return leagues;
}

function describeDiscover(options) {
  return ({ demo }) => ({ user: demo.users.fan, path: '/discover', ...options });
}

function searchLeagues(text, expectedText) {
  return async (page) => {
    const response = page.waitForResponse(/api\/leagues\?search=./);
    await page.getByRole('textbox').fill(text);
    await response;
    await page.getByText(expectedText).last().waitFor();
  };
}

capturePhone(
  'discover',
  'loaded',
  async ({ app, demo }) => ({
    user: demo.users.fan,
    path: '/discover',
    beforeOpen: stubLeagueList(await listDemoLeagues(app, demo)),
  }),
  ALL_VARIANTS,
);
capturePhone('discover', 'search', describeDiscover({ act: searchLeagues('futbol', 'Fútbol 7') }));
capturePhone(
  'discover',
  'no results',
  describeDiscover({ act: searchLeagues('Reykjavík', 'No leagues found') }),
);
capturePhone('discover', 'empty', describeDiscover({ beforeOpen: stubLeagueList([]) }));
capturePhone(
  'discover',
  'loading',
  describeDiscover({ beforeOpen: holdRequests(LIST_URL), isLoading: true }),
);
capturePhone('discover', 'error', describeDiscover({ beforeOpen: failRequests(LIST_URL) }));
capturePhone('discover', 'offline', describeDiscover(OFFLINE_STATE));
capturePhone(
  'discover',
  'extremes',
  async ({ app }) => {
    const name = 'Liga Municipal de Veteranos de la Sierra Norte';
    await createLeagueFixture(app, { name, city: 'San Sebastián de los Reyes' });
    return { path: '/discover', act: searchLeagues('Reyes', name) };
  },
  ALL_VARIANTS,
);
