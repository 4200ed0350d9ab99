import { createCalendarFeedEndpoint } from '@league/api';
import { createMemberFixture } from '../support/invite-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { rewindToDemoStart } from './support/demo-clock';
import { createExtremeMatch } from './support/match-states';
import { OFFLINE_STATE } from './support/offline-state';

const ALL_VARIANTS = { hasVariants: true };

function describeScreen(path, role, options) {
  return ({ app, demo }) => ({
    user: demo.users[role],
    path,
    beforeOpen: rewindToDemoStart({ app, demo }),
    ...options,
  });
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
capturePhone('home', 'referee', async ({ app }) => {
  const { league } = await createMatchFixture(app);
  return { user: league.referee, path: '/home' };
});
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
