import { createCalendarFeedEndpoint } from '@league/api';
import { createMemberFixture } from '../support/invite-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeMatch } from './support/match-states';
import { OFFLINE_STATE } from './support/offline-state';

const ALL_VARIANTS = { hasVariants: true };

function describeScreen(path, role, options) {
  return ({ demo }) => ({ user: demo.users[role], path, ...options });
}

capturePhone('home', 'fan', describeScreen('/home', 'fan'), ALL_VARIANTS);
capturePhone(
  'home',
  'fan scrolled',
  describeScreen('/home', 'fan', {
    act: (page) => page.getByText('Use an invite').scrollIntoViewIfNeeded(),
  }),
);
capturePhone('home', 'suspended player', describeScreen('/home', 'player'));
capturePhone('home', 'empty', describeScreen('/home', 'newcomer'));
capturePhone('home', 'signed out', () => ({ path: '/home' }));
capturePhone(
  'home',
  'loading',
  describeScreen('/home', 'fan', { beforeOpen: holdRequests('**/me/home'), isLoading: true }),
);
capturePhone(
  'home',
  'error',
  describeScreen('/home', 'fan', { beforeOpen: failRequests('**/me/home') }),
);
capturePhone('home', 'offline', describeScreen('/home', 'captain', OFFLINE_STATE));
capturePhone(
  'home',
  'extremes',
  async ({ app }) => {
    const { league, home } = await createExtremeMatch(app);
    const user = await createMemberFixture(app, league, home, { playerId: home.playerIds[9] });
    return { user, path: '/home' };
  },
  ALL_VARIANTS,
);

capturePhone('discover', 'loaded', describeScreen('/discover', 'fan'), ALL_VARIANTS);
capturePhone(
  'discover',
  'search',
  describeScreen('/discover', 'newcomer', {
    act: (page) => page.getByLabel('Find a league').fill('futbol'),
  }),
);
capturePhone(
  'discover',
  'no results',
  describeScreen('/discover', 'newcomer', {
    async act(page) {
      await page.getByLabel('Find a league').fill('Reykjavík');
      await page.getByText('No leagues found').waitFor();
    },
  }),
);
capturePhone(
  'discover',
  'loading',
  describeScreen('/discover', 'fan', {
    beforeOpen: holdRequests(/api\/leagues\?/),
    isLoading: true,
  }),
);
capturePhone(
  'discover',
  'error',
  describeScreen('/discover', 'fan', { beforeOpen: failRequests(/api\/leagues\?/) }),
);

function describeCalendarSheet(act?) {
  return async ({ app }) => {
    const { league, home } = await createMatchFixture(app, { isPublic: false });
    await league.referee.api.request(createCalendarFeedEndpoint, { body: { teamId: home.id } });
    return {
      user: league.referee,
      path: `/teams/${home.id}`,
      async act(page) {
        await page.getByRole('button', { name: /calendar/ }).click();
        await act?.(page);
      },
    };
  };
}

function copyLinkAfter(interceptRequests) {
  return async (page) => {
    await interceptRequests(page);
    await page.getByRole('button', { name: /^Copy/ }).click();
  };
}

capturePhone('calendar', 'private team', describeCalendarSheet(), ALL_VARIANTS);
capturePhone('calendar', 'saving', describeCalendarSheet(copyLinkAfter(holdRequests('**/api/**'))));
capturePhone('calendar', 'error', describeCalendarSheet(copyLinkAfter(failRequests('**/api/**'))));
