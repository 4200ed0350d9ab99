import { removePlayerEndpoint } from '@league/api';
import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { captureWeb } from './support/capture-screen';
import { createExtremeTeam } from './support/roster-states';

const WITH_VARIANTS = { hasVariants: true };

function describeList(options = {}) {
  return ({ demo }) => ({
    user: demo.users.organizer,
    path: `/console/leagues/${demo.elevenASide.id}/teams`,
    ...options,
  });
}

function describeTeam(options = {}) {
  return ({ demo: { users, elevenASide } }) => ({
    user: users.organizer,
    path: `/console/leagues/${elevenASide.id}/teams/${elevenASide.teams[0].id}`,
    ...options,
  });
}

function selectAction(rowName, action) {
  return async (page) => {
    await page.getByRole('button', { name: rowName }).click();
    await page.getByRole('menuitem', { name: action }).click();
  };
}

captureWeb('teams', 'list', describeList(), WITH_VARIANTS);
captureWeb('teams', 'empty', async ({ app }) => {
  const league = await createLeagueFixture(app);
  return { user: league.organizer, path: `/console/leagues/${league.id}/teams` };
});

captureWeb(
  'team-dialogs',
  'add teams',
  describeList({
    async act(page) {
      await page.getByRole('button', { name: 'Add teams' }).click();
      await page.getByLabel('Team names').fill('Rayo Tomares\nEl Faro\nBar Manolo FC');
    },
  }),
);
captureWeb('team-dialogs', 'captain invites', async ({ app }) => {
  const { user, league } = await createExtremeTeam(app);
  return {
    user,
    path: `/console/leagues/${league.id}/teams`,
    async act(page) {
      await page.getByRole('button', { name: 'Invite captains' }).click();
      await page.getByRole('dialog').waitFor();
    },
  };
});
captureWeb(
  'team-dialogs',
  'kit',
  describeList({ act: selectAction('El Faro', /^Edit/) }),
  WITH_VARIANTS,
);
captureWeb(
  'team-dialogs',
  'withdraw',
  describeList({ act: selectAction('El Faro', /^(Withdraw|Retirar)/) }),
  WITH_VARIANTS,
);
captureWeb(
  'team-dialogs',
  'delete refused',
  describeList({
    async act(page) {
      await selectAction('El Faro', /^(Delete|Eliminar)/)(page);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Delete|Eliminar)/ })
        .click();
      await page.getByRole('alert').waitFor();
    },
  }),
  WITH_VARIANTS,
);
captureWeb('team-dialogs', 'replace', describeList({ act: selectAction('El Faro', 'Replace') }));

captureWeb('team', 'squad', describeTeam(), WITH_VARIANTS);
captureWeb('team', 'empty', async ({ app }) => {
  const { user, league, opponent } = await createExtremeTeam(app);
  return { user, path: `/console/leagues/${league.id}/teams/${opponent.id}` };
});
captureWeb('team', 'edit player', describeTeam({ act: selectAction('Pablo Rey', 'Edit player') }));
captureWeb('team', 'transfer', describeTeam({ act: selectAction('Pablo Rey', 'Transfer') }));

captureWeb(
  'team',
  'former players',
  async ({ app }) => {
    const { league, home } = await createMatchFixture(app);
    await league.organizer.api.request(removePlayerEndpoint, { params: { id: home.playerIds[9] } });
    return { user: league.organizer, path: `/console/leagues/${league.id}/teams/${home.id}` };
  },
  WITH_VARIANTS,
);
