import { createMemberFixture } from '../support/invite-fixtures';
import { createLeagueFixture } from '../support/league-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeMatch } from './support/match-states';
import { OFFLINE_STATE } from './support/offline-state';

const TAB_LABELS = {
  matches: /Fixtures|Calendario/,
  standings: /Standings|Clasificación/,
  scorers: /Top scorers|Goleadores/,
};
const VIEW_LABELS = { summary: /Summary|Resumen/, full: /Full|Completa/, form: /Form|Racha/ };
const withVariants = { hasVariants: true };

function selectTab(tabName, viewName) {
  return async (page) => {
    await page.getByRole('tab', { name: TAB_LABELS[tabName] }).click();
    if (viewName) await page.getByRole('radio', { name: VIEW_LABELS[viewName] }).click();
  };
}

function describeDemoLeague(leagueName, options = {}) {
  return ({ demo }) => ({
    user: demo.users.player,
    path: `/leagues/${demo[leagueName].id}`,
    ...options,
  });
}

capturePhone('league-matches', 'loaded', describeDemoLeague('elevenASide'), withVariants);
capturePhone('league-matches', 'bye', describeDemoLeague('sevenASide'));
capturePhone(
  'league-matches',
  'round sheet',
  describeDemoLeague('elevenASide', {
    act: (page) => page.getByRole('button', { name: /^(Round|Jornada) 12/ }).click(),
  }),
  withVariants,
);
capturePhone(
  'league-matches',
  'suspensions',
  describeDemoLeague('elevenASide', {
    act: (page) =>
      page.getByText('Current suspensions').evaluate((title) => title.scrollIntoView()),
  }),
);

for (const viewName of Object.keys(VIEW_LABELS)) {
  const act = selectTab('standings', viewName);
  capturePhone('league-standings', viewName, describeDemoLeague('elevenASide', { act }), {
    hasVariants: viewName !== 'form',
  });
}
capturePhone(
  'league-standings',
  'long name',
  describeDemoLeague('sevenASide', { act: selectTab('standings') }),
);
capturePhone(
  'league-scorers',
  'loaded',
  describeDemoLeague('sevenASide', { act: selectTab('scorers') }),
  withVariants,
);

for (const tabName of Object.keys(TAB_LABELS)) {
  capturePhone('league', `empty ${tabName}`, async ({ app }) => {
    const league = await createLeagueFixture(app);
    return { user: league.referee, path: `/leagues/${league.id}`, act: selectTab(tabName) };
  });
}
capturePhone(
  'league',
  'loading',
  describeDemoLeague('elevenASide', {
    beforeOpen: holdRequests('**/api/leagues/*'),
    isLoading: true,
  }),
);
capturePhone(
  'league',
  'error',
  describeDemoLeague('elevenASide', { beforeOpen: failRequests('**/api/leagues/*/rounds') }),
);
capturePhone('league', 'denied', describeDemoLeague('privateLeague'));
capturePhone('league', 'offline', describeDemoLeague('elevenASide', OFFLINE_STATE));
capturePhone(
  'league',
  'extremes',
  async ({ app }) => {
    const { league, home } = await createExtremeMatch(app);
    const user = await createMemberFixture(app, league, home, { playerId: home.playerIds[9] });
    return { user, path: `/leagues/${league.id}` };
  },
  withVariants,
);
capturePhone(
  'league',
  'follow failed',
  describeDemoLeague('sevenASide', {
    async act(page) {
      await page.getByText('Current suspensions').waitFor();
      await page.route('**/follows', (route) => route.abort());
      await page.getByRole('button', { name: /^Follow / }).click();
    },
  }),
);
for (const tabName of ['standings', 'scorers']) {
  const urlPattern = new RegExp(`/api/leagues/.*/${tabName}`);
  const act = selectTab(tabName);
  capturePhone(
    `league-${tabName}`,
    'loading',
    describeDemoLeague('elevenASide', {
      beforeOpen: holdRequests(urlPattern),
      act,
      isLoading: true,
    }),
  );
  capturePhone(
    `league-${tabName}`,
    'error',
    describeDemoLeague('elevenASide', { beforeOpen: failRequests(urlPattern), act }),
  );
}
