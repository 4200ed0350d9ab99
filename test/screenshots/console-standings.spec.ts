import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { captureWeb } from './support/capture-screen';
import { describeDemoPage } from './support/console-pages';

for (const name of ['standings', 'discipline']) {
  captureWeb(name, 'loaded', describeDemoPage(name), { hasVariants: true });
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
  'standings',
  'export menu',
  describeDemoPage('standings', {
    act: (page) => page.getByRole('button', { name: 'Export' }).click(),
  }),
);
captureWeb(
  'discipline',
  'add sanction',
  describeDemoPage('discipline', {
    act: (page) => page.getByRole('button', { name: 'Add suspension' }).click(),
  }),
);
