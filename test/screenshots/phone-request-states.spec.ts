import { createPostFixture } from '../support/community-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

const SCREENS = {
  post: {
    urlPattern: '**/api/posts/*',
    async describeScreen({ app }) {
      const { reader, post } = await createPostFixture(app);
      return { user: reader, path: `/posts/${post.id}` };
    },
  },
  'reported-posts': {
    urlPattern: /\/moderation\?/,
    describeScreen: ({ demo }) => ({
      user: demo.users.organizer,
      path: `/leagues/${demo.elevenASide.id}/reported-posts`,
    }),
  },
  privacy: {
    urlPattern: /\/blocked-users/,
    describeScreen: ({ demo }) => ({
      user: demo.users.fan,
      path: '/settings',
      act: (page) => page.getByRole('button', { name: 'Blocked users' }).click(),
    }),
  },
  'notification-settings': {
    urlPattern: /\/notification-settings/,
    describeScreen: ({ demo }) => ({ user: demo.users.fan, path: '/notifications/settings' }),
  },
};

for (const [screen, { urlPattern, describeScreen }] of Object.entries(SCREENS)) {
  capturePhone(screen, 'loading', async (fixtures) => ({
    ...(await describeScreen(fixtures)),
    beforeOpen: holdRequests(urlPattern),
    isLoading: true,
  }));
  capturePhone(screen, 'error', async (fixtures) => ({
    ...(await describeScreen(fixtures)),
    beforeOpen: failRequests(urlPattern),
  }));
}
