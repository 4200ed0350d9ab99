import { createLeagueFixture } from '../support/league-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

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
    act: (page) => page.getByRole('button', { name: /^Round 12/ }).click(),
  }),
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
capturePhone(
  'league',
  'offline',
  describeDemoLeague('elevenASide', {
    beforeOpen: (page) => page.clock.install(),
    async act(page) {
      await page.getByText('Current suspensions').waitFor();
      await page.route('**/api/**', (route) => route.abort());
      await page.clock.fastForward('00:20');
      await page.getByText('Last updated').last().waitFor();
    },
  }),
);
