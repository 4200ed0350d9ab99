import { acceptInvite, createInvite, createInviteFixture } from '../support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { createUserFixture } from '../support/user-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { OFFLINE_STATE } from './support/offline-state';
import { createExtremeTeam } from './support/roster-states';

const WITH_VARIANTS = { hasVariants: true };

function clickElements(role, ...names) {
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

async function scrollDown(page) {
  await page.getByRole('heading', { name: /players|This season/ }).hover();
  await page.mouse.wheel(0, 320);
}

async function enterTakenNumber(page) {
  await clickElements('radio', /I’m new|Ficha nueva/)(page);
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
capturePhone(
  'join',
  'claim',
  describeJoin({ act: clickElements('radio', 'Hugo Nieto') }),
  WITH_VARIANTS,
);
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
capturePhone('team', 'matches', describeTeam({ act: clickElements('tab', 'Matches') }));
capturePhone(
  'team',
  'extremes',
  async ({ app }) => {
    const { user, team } = await createExtremeTeam(app);
    return { user, path: `/teams/${team.id}` };
  },
  WITH_VARIANTS,
);
capturePhone('team', 'scrolled', describeTeam({ act: scrollDown }));
capturePhone('team', 'empty', describeEmptyTeam());
capturePhone('team', 'no matches', describeEmptyTeam({ act: clickElements('tab', 'Matches') }));
capturePhone(
  'team',
  'add player',
  describeTeam({ act: clickElements('button', 'Add player', 'Save') }),
);
capturePhone(
  'team',
  'loading',
  describeTeam({ beforeOpen: holdRequests('**/api/teams/*'), isLoading: true }),
);
capturePhone('team', 'error', describeTeam({ beforeOpen: failRequests('**/api/teams/*') }));
capturePhone('team', 'offline', describeTeam(OFFLINE_STATE));
capturePhone('team', 'denied', ({ demo }) => ({
  user: demo.users.fan,
  path: `/teams/${demo.privateLeague.teams[0].id}`,
}));

const openInvites = clickElements('tab', /Invites|Invitaciones/);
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
capturePhone(
  'team-invites',
  'loading',
  describeTeam({ beforeOpen: holdRequests('**/invites'), act: openInvites, isLoading: true }),
);
capturePhone('team-invites', 'used while open', async ({ app }) => {
  const { league, team, invite } = await createInviteFixture(app);
  return {
    user: league.organizer,
    path: `/teams/${team.id}`,
    beforeOpen: (page) => page.clock.install(),
    async act(page) {
      await openInvites(page);
      await page.getByText('0 of 30 used').waitFor();
      await acceptInvite(await createUserFixture(app), invite);
      await page.clock.fastForward(15_000);
      await page.getByText('1 of 30 used').waitFor();
    },
  };
});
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
      await clickElements('button', 'New invite')(page);
      await page.route('**/invites', (route) => route.abort());
      await clickElements('button', 'Create invite')(page);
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
capturePhone('player', 'edit', describePlayer(9, { act: clickElements('button', 'Edit') }));
capturePhone(
  'player',
  'manage',
  describePlayer(17, { act: clickElements('button', 'Manage player') }),
);
capturePhone(
  'player',
  'camera denied',
  describePlayer(9, {
    switches: { isCameraAllowed: false },
    act: clickElements('button', 'Add your photo', 'Take a photo'),
  }),
);
capturePhone(
  'player',
  'loading',
  describePlayer(9, { beforeOpen: holdRequests('**/api/players/*'), isLoading: true }),
);
capturePhone(
  'player',
  'error',
  describePlayer(9, { beforeOpen: failRequests('**/api/players/*') }),
);
capturePhone('player', 'offline', describePlayer(9, OFFLINE_STATE));
capturePhone('player', 'scrolled', describePlayer(9, { act: scrollDown }));
capturePhone('player', 'denied', ({ demo }) => ({
  user: demo.users.fan,
  path: `/players/${demo.privateLeague.teams[0].playerIds[9]}`,
}));
for (const [state, interceptRequests] of Object.entries({
  saving: holdRequests,
  'save failed': failRequests,
})) {
  capturePhone(
    'player',
    state,
    describePlayer(9, {
      async act(page) {
        await clickElements('button', 'Edit')(page);
        await page.getByRole('textbox', { name: 'Number' }).fill('99');
        await interceptRequests('**/api/players/*')(page);
        await clickElements('button', 'Save')(page);
      },
    }),
  );
}
