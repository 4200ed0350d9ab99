import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { captureWeb, failRequests, holdRequests } from './support/capture-screen';

function describeDemoPage(name, options = {}) {
  return ({ demo }) => ({
    user: demo.users.organizer,
    path: `/console/leagues/${demo.elevenASide.id}/${name}`,
    ...options,
  });
}

for (const name of ['standings', 'discipline']) {
  const urlPattern = `**/api/leagues/*/${name}`;
  captureWeb(name, 'loaded', describeDemoPage(name), { hasVariants: true });
  captureWeb(
    name,
    'loading',
    describeDemoPage(name, { beforeOpen: holdRequests(urlPattern), isLoading: true }),
  );
  captureWeb(name, 'error', describeDemoPage(name, { beforeOpen: failRequests(urlPattern) }));
  captureWeb(name, 'empty', async ({ app }) => {
    const league = await createLeagueFixture(app);
    return { user: league.organizer, path: `/console/leagues/${league.id}/${name}` };
  });
  captureWeb(name, 'no results', async ({ app }) => {
    const { league } = await createMatchFixture(app);
    return { user: league.organizer, path: `/console/leagues/${league.id}/${name}` };
  });
}

captureWeb(
  'standings',
  'invalid adjustment',
  describeDemoPage('standings', {
    async act(page) {
      await page.getByRole('button', { name: 'Adjust points' }).click();
      await page.getByRole('button', { name: 'Save' }).click();
    },
  }),
);
captureWeb(
  'discipline',
  'add sanction',
  describeDemoPage('discipline', {
    act: (page) => page.getByRole('button', { name: 'Add suspension' }).click(),
  }),
);
