import { createCalendarFeedEndpoint } from '@league/api';
import { sendPreviewCommand } from '../support/browser/browser-test';
import { createMemberFixture } from '../support/invite-fixtures';
import { createMatchFixture } from '../support/match-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeMatch } from './support/match-states';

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
capturePhone(
  'home',
  'offline',
  describeScreen('/home', 'captain', {
    beforeOpen: (page) => page.clock.install(),
    async act(page) {
      await page.getByText('Latest results').waitFor();
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
      await page.clock.fastForward(60_000);
      await page.getByText(/^Last updated/).waitFor();
    },
  }),
);
capturePhone('home', 'extremes', async ({ app }) => {
  const { league, home } = await createExtremeMatch(app);
  const user = await createMemberFixture(app, league, home, { playerId: home.playerIds[9] });
  return { user, path: '/home', language: 'es', viewport: { width: 320, height: 844 } };
});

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

capturePhone(
  'calendar',
  'private team',
  async ({ app }) => {
    const { league, home } = await createMatchFixture(app, { isPublic: false });
    await league.referee.api.request(createCalendarFeedEndpoint, { body: { teamId: home.id } });
    return {
      user: league.referee,
      path: `/teams/${home.id}`,
      act: (page) => page.getByRole('button', { name: /calendar/ }).click(),
    };
  },
  ALL_VARIANTS,
);
