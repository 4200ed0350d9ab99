import { createInviteFixture } from '../support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import { captureWeb, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeMatch, MATCH_STATES } from './support/match-states';

const PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_DARK_PHONE = {
  viewport: { width: 320, height: 640 },
  language: 'es',
  colorScheme: 'dark',
};
const SITE_WITH_STORES = {
  contactEmail: 'help@example.com',
  appStoreUrl: 'https://example.com/ios',
  playStoreUrl: 'https://example.com/android',
};

/** One page on a laptop, on a phone, and in dark Spanish on the smallest phone. */
function capturePage(screen, state, getPath, options) {
  for (const [device, deviceOptions] of Object.entries({
    laptop: {},
    phone: PHONE,
    small: SMALL_DARK_PHONE,
  })) {
    captureWeb(`public-${screen}`, `${state} ${device}`, async (fixtures) => ({
      path: await getPath(fixtures),
      ...options,
      ...deviceOptions,
    }));
  }
}

function captureState(state, getPath, options) {
  captureWeb('public-states', state, async (fixtures) => ({
    path: await getPath(fixtures),
    ...PHONE,
    ...options,
  }));
}

function getLiveMatchPath({ demo }) {
  return `/matches/${demo.elevenASide.featuredMatch.id}`;
}

capturePage('site', 'start', () => '/?search=a');
capturePage('site', 'privacy', () => '/privacy');
capturePage(
  'site',
  'invite',
  async ({ app }) => `/join/${(await createInviteFixture(app)).invite.code}`,
  {
    beforeOpen: (page) =>
      page.route('**/api/site', (route) => route.fulfill({ json: SITE_WITH_STORES })),
  },
);
capturePage('league', 'matches', ({ demo }) => `/leagues/${demo.elevenASide.id}`);
capturePage('league', 'standings', ({ demo }) => `/leagues/${demo.elevenASide.id}?tab=standings`);
capturePage('team', 'loaded', ({ demo }) => `/teams/${demo.elevenASide.teams[0].id}`);
capturePage('match', 'live', getLiveMatchPath);

for (const [state, createMatch] of Object.entries(MATCH_STATES)) {
  captureState(state, async (fixtures) => `/matches/${(await createMatch(fixtures)).id}`);
}
captureState(
  'extremes',
  async ({ app }) => `/matches/${(await createExtremeMatch(app)).id}`,
  SMALL_DARK_PHONE,
);
for (const tab of ['matches', 'standings', 'scorers']) {
  captureState(
    `empty ${tab}`,
    async ({ app }) => `/leagues/${(await createLeagueFixture(app)).id}?tab=${tab}`,
  );
}
captureState('empty team', async ({ app }) => {
  const team = await createTeamFixture(await createLeagueFixture(app), 'El Faro');
  return `/teams/${team.id}`;
});
captureState('private', ({ demo }) => `/leagues/${demo.privateLeague.id}`);
captureState('unknown invite', () => '/join/AAAAAAAA');
captureState('no search results', () => '/?search=zzz');
captureState('contact loading', () => '/terms', {
  isLoading: true,
  beforeOpen: holdRequests('**/api/site'),
});
captureState('contact error', () => '/terms', { beforeOpen: failRequests('**/api/site') });
captureState('unknown page', () => '/unknown');
captureWeb('public-lists', 'scorers', ({ demo }) => ({
  path: `/leagues/${demo.sevenASide.id}?tab=scorers`,
  ...PHONE,
}));
captureWeb('public-lists', 'terms', () => ({ path: '/terms', ...PHONE }));
