import { randomUUID } from 'node:crypto';
import { getRepositoryPath } from '@league/dev-server/paths';
import sharp from 'sharp';
import { sendPreviewCommand } from '../support/browser/browser-test';
import { verifyEmailForDeletion } from '../support/browser/delete-account-page';
import {
  barUser,
  blockUser,
  createLeagueFollowerFixture,
  createPost,
  createPostFixture,
  moderatePost,
} from '../support/community-fixtures';
import { createLeagueFixture } from '../support/league-fixtures';
import { capturePhone, captureWeb, failRequests, holdRequests } from './support/capture-screen';

const ALL_VARIANTS = { hasVariants: true };
const LONG_NAME = 'Francisco Javier Fernández de Córdoba y Álvarez de Toledo';

/** For `act`: presses the first button with each name, in order. */
function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

function describeFeed(role, options) {
  return ({ demo }) => ({
    user: demo.users[role],
    path: `/community?leagueId=${demo.elevenASide.id}`,
    ...options,
  });
}

async function writeDraftWithImage(page) {
  const buffer = await sharp(getRepositoryPath('dev/server/src/seed/demo-pitch.svg'))
    .jpeg()
    .toBuffer();
  await pressButtons(/Write a post|Escribe algo/)(page);
  await page.getByRole('textbox').fill('Three points under the lights. Thanks to all who came!');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(/Gallery|Galería/)(page);
  await (await fileChooser).setFiles({ name: 'pitch.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByText(/Remove photo|Quitar foto/).waitFor();
}

/** A barred author with a long name, whose long post is hidden. */
async function createBarredFixture(app) {
  const { league } = await createPostFixture(app);
  const user = await createLeagueFollowerFixture(app, league, LONG_NAME);
  const post = await createPost(user, league, {
    body: `G${'O'.repeat(60)}L! ${'Boots for sale. '.repeat(30)}`,
  });
  await moderatePost(league.organizer, post, { isHidden: true });
  await barUser(league, user);
  return { league, user };
}

capturePhone('community', 'feed', describeFeed('fan'), ALL_VARIANTS);
capturePhone('community', 'organizer', describeFeed('organizer', { act: pressButtons('Options') }));
capturePhone('community', 'reported', describeFeed('organizer', { act: pressButtons(/^Review$/) }));
capturePhone(
  'community',
  'report',
  describeFeed('fan', { act: pressButtons('Options', /^Report$/) }),
);
capturePhone('community', 'no leagues', describeFeed('newcomer'));
capturePhone('community', 'signed out', () => ({ path: '/community' }));
capturePhone(
  'community',
  'loading',
  describeFeed('fan', { beforeOpen: holdRequests('**/posts'), isLoading: true }),
);
capturePhone('community', 'error', describeFeed('fan', { beforeOpen: failRequests('**/posts') }));
capturePhone(
  'community',
  'offline',
  describeFeed('fan', {
    async act(page) {
      await page.getByText('Write a post').waitFor();
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('tab', { name: 'Community' }).click();
      await page
        .getByText(/^Last updated/)
        .last()
        .waitFor();
    },
  }),
);
capturePhone('community', 'empty with league switcher', async ({ app }) => {
  const { organizer } = await createLeagueFixture(app);
  await createLeagueFixture(app, { organizer, name: 'Veteranos del Sur' });
  return { user: organizer, path: '/community', act: pressButtons(/^Veteranos del Sur$/) };
});
capturePhone('community', 'barred extremes', async ({ app }) => ({
  user: (await createBarredFixture(app)).user,
  path: '/community',
}));

capturePhone(
  'composer',
  'terms',
  describeFeed('fan', { act: pressButtons(/Write a post|Escribe algo/) }),
);
capturePhone('composer', 'with image', describeFeed('captain', { act: writeDraftWithImage }));
capturePhone(
  'composer',
  'saving',
  describeFeed('captain', {
    beforeOpen: holdRequests('**/post-images'),
    isLoading: true,
    async act(page) {
      await writeDraftWithImage(page);
      await pressButtons(/^Post$/)(page);
    },
  }),
);
capturePhone(
  'composer',
  'camera denied',
  describeFeed('captain', {
    switches: { isCameraAllowed: false },
    act: pressButtons('Write a post', 'Camera'),
  }),
);
capturePhone(
  'composer',
  'edit',
  describeFeed('captain', { act: pressButtons('Options', /^Edit$/) }),
);
capturePhone(
  'composer',
  'failed draft',
  describeFeed('captain', {
    beforeOpen: (page) => page.route('**/post-images', (route) => route.abort()),
    async act(page) {
      await writeDraftWithImage(page);
      await pressButtons(/^(Post|Publicar)$/, /^(Close|Cerrar)$/)(page);
    },
  }),
  ALL_VARIANTS,
);

capturePhone(
  'post',
  'comments',
  describeFeed('fan', { act: pressButtons('friendly') }),
  ALL_VARIANTS,
);
capturePhone(
  'post',
  'image',
  describeFeed('fan', {
    async act(page) {
      await pressButtons('floodlights')(page);
      await page.getByRole('textbox').fill('Looks great!');
    },
  }),
);
capturePhone(
  'post',
  'comment offline',
  describeFeed('captain', {
    async act(page) {
      await pressButtons('friendly')(page);
      await page.getByRole('textbox').fill('Count us in');
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
      await pressButtons(/^Send/)(page);
      await page.getByText('This needs a connection').waitFor();
    },
  }),
);
capturePhone('post', 'not following', async ({ app, demo }) => ({
  user: demo.users.fan,
  path: `/posts/${(await createPostFixture(app)).post.id}`,
}));
capturePhone('post', 'gone', ({ demo }) => ({
  user: demo.users.fan,
  path: `/posts/${randomUUID()}`,
}));

capturePhone('reported-posts', 'empty', async ({ app }) => {
  const { id, organizer } = await createLeagueFixture(app);
  return { user: organizer, path: `/leagues/${id}/reported-posts` };
});
capturePhone('reported-posts', 'denied', ({ demo }) => ({
  user: demo.users.fan,
  path: `/leagues/${demo.elevenASide.id}/reported-posts`,
}));

capturePhone('privacy', 'blocked users', async ({ app }) => {
  const { league, author, reader } = await createPostFixture(app);
  const otherPost = await createPost(
    await createLeagueFollowerFixture(app, league, LONG_NAME),
    league,
  );
  await blockUser(reader, otherPost.author);
  await blockUser(reader, author);
  return { user: reader, path: '/settings', act: pressButtons('Blocked users') };
});
capturePhone(
  'privacy',
  'nobody blocked',
  describeFeed('fan', { path: '/settings', act: pressButtons('Blocked users') }),
);
capturePhone(
  'privacy',
  'deletion',
  describeFeed('fan', { path: '/settings', act: pressButtons(/data deletion|borrado de datos/) }),
  ALL_VARIANTS,
);
capturePhone('privacy', 'deletion refused', async ({ app }) => ({
  user: (await createLeagueFixture(app)).organizer,
  path: '/settings',
  act: pressButtons('Request data deletion', 'Delete my data'),
}));

function describeConsole(user, league, tabIndex) {
  return {
    user,
    path: `/console/leagues/${league.id}/community`,
    act: (page) => page.getByRole('tab').nth(tabIndex).click(),
  };
}

function describeDemoConsole(tabIndex) {
  return ({ demo }) => describeConsole(demo.users.organizer, demo.elevenASide, tabIndex);
}

captureWeb('community', 'reported', describeDemoConsole(0), ALL_VARIANTS);
captureWeb('community', 'recent', describeDemoConsole(1));
for (const [state, tabIndex] of Object.entries({ empty: 0, hidden: 2, barred: 3 })) {
  captureWeb('community', state, async ({ app }) => {
    const { league } = await createBarredFixture(app);
    return describeConsole(league.organizer, league, tabIndex);
  });
}

function describeDeletionPage(role, { code, buttonNames = [] } = {}) {
  return async ({ app }) => {
    const league = await createLeagueFixture(app);
    return {
      path: '/delete-account',
      viewport: { width: 390, height: 844 },
      async act(page) {
        await verifyEmailForDeletion(app, page, league[role].email, code);
        await pressButtons(...buttonNames)(page);
        await page.getByRole('button', { name: '…' }).waitFor({ state: 'detached' });
      },
    };
  };
}

captureWeb('delete-account', 'email', () => ({ path: '/delete-account' }), ALL_VARIANTS);
captureWeb('delete-account', 'wrong code', describeDeletionPage('referee', { code: '000000' }));
captureWeb('delete-account', 'confirm', describeDeletionPage('referee'));
captureWeb(
  'delete-account',
  'refused',
  describeDeletionPage('organizer', { buttonNames: ['Delete my data'] }),
);
captureWeb(
  'delete-account',
  'done',
  describeDeletionPage('referee', { buttonNames: ['Delete my data'] }),
);
