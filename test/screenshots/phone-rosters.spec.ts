import { createInvite, createInviteFixture } from '../support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeTeam } from './support/roster-states';

const WITH_VARIANTS = { hasVariants: true };

function click(role, ...names) {
  return async (page) => {
    for (const name of names) await page.getByRole(role, { name }).click();
  };
}

function describeJoin(options = {}) {
  return async ({ app, demo }) => {
    const { league, home } = await createMatchFixture(app);
    const { code } = await createInvite(league, home);
    return { user: demo.users.newcomer, path: `/join/${code}`, ...options };
  };
}

function describeTeam(options = {}) {
  return ({ demo }) => ({
    user: demo.users.captain,
    path: `/teams/${demo.elevenASide.teams[0].id}`,
    ...options,
  });
}

function describeEmptyTeam(options = {}) {
  return async ({ app }) => {
    const league = await createLeagueFixture(app);
    const team = await createTeamFixture(league, 'El Faro');
    return { user: league.organizer, path: `/teams/${team.id}`, ...options };
  };
}

function describePlayer(shirtNumber, options = {}) {
  return ({ demo }) => ({
    user: demo.users.captain,
    path: `/players/${demo.elevenASide.teams[0].playerIds[shirtNumber]}`,
    ...options,
  });
}

async function enterTakenNumber(page) {
  await click('radio', /I’m new|Ficha nueva/)(page);
  await page.getByRole('textbox', { name: /Number|Dorsal/ }).fill('9');
}

capturePhone(
  'join',
  'code',
  ({ demo }) => ({
    user: demo.users.newcomer,
    path: '/join',
    act: (page) => page.getByRole('textbox').fill('wmkp4xrw'),
  }),
  WITH_VARIANTS,
);
capturePhone('join', 'claim', describeJoin({ act: click('radio', 'Hugo Nieto') }), WITH_VARIANTS);
capturePhone('join', 'number taken', describeJoin({ act: enterTakenNumber }), WITH_VARIANTS);
capturePhone('join', 'signed out', describeJoin({ user: undefined }));
capturePhone(
  'join',
  'expired',
  describeJoin({ beforeOpen: failRequests('**/api/invites/*', 'invite_expired', 410) }),
);
capturePhone(
  'join',
  'loading',
  describeJoin({ beforeOpen: holdRequests('**/api/invites/*'), isLoading: true }),
);

capturePhone('team', 'squad', describeTeam(), WITH_VARIANTS);
capturePhone('team', 'matches', describeTeam({ act: click('tab', 'Matches') }));
capturePhone('team', 'extremes', async ({ app }) => {
  const { user, team } = await createExtremeTeam(app);
  return { user, path: `/teams/${team.id}`, viewport: { width: 320, height: 844 } };
});
capturePhone('team', 'empty', describeEmptyTeam());
capturePhone('team', 'no matches', describeEmptyTeam({ act: click('tab', 'Matches') }));
capturePhone('team', 'add player', describeTeam({ act: click('button', 'Add player', 'Save') }));
capturePhone(
  'team',
  'loading',
  describeTeam({ beforeOpen: holdRequests('**/api/teams/*'), isLoading: true }),
);
capturePhone('team', 'denied', ({ demo }) => ({
  user: demo.users.fan,
  path: `/teams/${demo.privateLeague.teams[0].id}`,
}));

const openInvites = click('tab', /Invites|Invitaciones/);
capturePhone('team-invites', 'active', describeTeam({ act: openInvites }), WITH_VARIANTS);
capturePhone(
  'team-invites',
  'uses',
  describeTeam({
    async act(page) {
      await openInvites(page);
      await page.getByText('Used up').scrollIntoViewIfNeeded();
    },
  }),
);
capturePhone('team-invites', 'empty', describeEmptyTeam({ act: openInvites }));
capturePhone(
  'team-invites',
  'error',
  describeTeam({ beforeOpen: failRequests('**/invites'), act: openInvites }),
);
capturePhone(
  'team-invites',
  'new invite offline',
  describeTeam({
    async act(page) {
      await openInvites(page);
      await click('button', 'New invite')(page);
      await page.route('**/invites', (route) => route.abort());
      await click('button', 'Create invite')(page);
    },
  }),
);

capturePhone('player', 'own card', describePlayer(9), WITH_VARIANTS);
capturePhone(
  'player',
  'photo and suspension',
  async ({ app }) => {
    const { user, team } = await createExtremeTeam(app);
    return { user, path: `/players/${team.playerIds[1]}` };
  },
  WITH_VARIANTS,
);
capturePhone('player', 'no matches', async ({ app }) => {
  const { team } = await createInviteFixture(app);
  return { path: `/players/${team.playerIds[9]}` };
});
capturePhone('player', 'edit', describePlayer(9, { act: click('button', 'Edit') }));
capturePhone('player', 'manage', describePlayer(17, { act: click('button', 'Manage player') }));
capturePhone(
  'player',
  'camera denied',
  describePlayer(9, {
    switches: { isCameraAllowed: false },
    act: click('button', 'Add your photo', 'Take a photo'),
  }),
);
capturePhone(
  'player',
  'loading',
  describePlayer(9, { beforeOpen: holdRequests('**/api/players/*'), isLoading: true }),
);
