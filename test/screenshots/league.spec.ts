import { createLeagueFixture } from '../support/league-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

const TAB_NAMES = ['matches', 'standings', 'scorers'];
const VIEW_NAMES = ['summary', 'full', 'form'];
const withVariants = { hasVariants: true };

// Controls are found by index, because a variant changes their language.
function selectTab(tabName, viewName) {
  return async (page) => {
    await page.getByRole('tab').nth(TAB_NAMES.indexOf(tabName)).click();
    if (viewName) await page.getByRole('radio').nth(VIEW_NAMES.indexOf(viewName)).click();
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
    act: (page) => page.getByText(/^3 (matches|partidos)$/).scrollIntoViewIfNeeded(),
  }),
  withVariants,
);

for (const viewName of VIEW_NAMES) {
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

for (const tabName of TAB_NAMES) {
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
