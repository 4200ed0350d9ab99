import { acceptTermsEndpoint, getProfileEndpoint } from '@league/api';
import {
  blockUser,
  createPostFixture,
  listFeed,
  reportPost,
} from '@league/test-support/community-fixtures';
import { createMatchFixture } from '@league/test-support/match-fixtures';
import { PICKED_IMAGE } from '@league/test-support/phone/fake-device';
import {
  app,
  createDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '@league/test-support/phone/render-app';
import { screen, waitFor } from '@testing-library/react-native';

/** A phone that loses the reply to its first POST to a path that ends in `pathSuffix`. */
async function createDeviceWithLostReply(user, pathSuffix) {
  const device = await createDevice({ user });
  let isReplyLost = false;
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (isReplyLost || init.method !== 'POST' || !url.endsWith(pathSuffix)) return response;
    isReplyLost = true;
    throw new TypeError('Network request failed');
  };
  return device;
}

async function writeDraft(user, device) {
  await user.api.request(acceptTermsEndpoint, {});
  await renderApp({ device, path: '/community' });
  await pressButton('Write a post');
  await fillField('Text', 'What a goal');
}

async function readLocalDatabase(device) {
  const tables = await device.database.runTransaction(async (execute) => {
    const names = await execute("select name from sqlite_master where type = 'table'");
    return Promise.all(names.map(({ name }) => execute(`select * from ${name}`)));
  });
  return JSON.stringify(tables);
}

test('asks for the terms before the first post', async () => {
  const { reader } = await createPostFixture(app);
  await renderApp({ user: reader, path: '/community' });

  await pressButton('Write a post');
  expect(screen.queryByLabelText('Text')).toBeNull();
  await pressButton('Accept the terms');

  expect(await screen.findByLabelText('Text')).toBeOnTheScreen();
});

test('keeps a failed upload as a draft that Retry publishes after a restart', async () => {
  const { league, reader } = await createPostFixture(app);
  const device = await createDeviceWithLostReply(reader, '/post-images');
  device.answers.pickedImage = PICKED_IMAGE;
  await writeDraft(reader, device);
  await pressButton('Gallery');
  await screen.findByText('Remove photo');
  await pressButton('Post');
  await screen.findByRole('button', { name: 'Retry', disabled: false });

  await restartApp(device, '/community');
  await pressButton('Retry');

  await screen.findByText('Write a post');
  const [newestPost] = await listFeed(reader, league);
  expect(newestPost).toMatchObject({ body: 'What a goal', imageUrl: expect.any(String) });
});

test('posts once when Retry follows a lost reply', async () => {
  const { league, reader, post } = await createPostFixture(app);
  await writeDraft(reader, await createDeviceWithLostReply(reader, '/posts'));

  await pressButton('Post');
  await pressButton('Retry');

  await screen.findByText('Nico Vidal');
  expect(await listFeed(reader, league)).toMatchObject([{ body: 'What a goal' }, { id: post.id }]);
});

test('sends a first comment once the terms are accepted', async () => {
  const { reader, post } = await createPostFixture(app);
  await renderApp({ user: reader, path: `/posts/${post.id}` });

  await fillField('Add a comment', 'Count me in');
  await pressButton('Send');
  await pressButton('Accept the terms');

  expect(await screen.findByText('Count me in')).toBeOnTheScreen();
});

test('removes a reported post from the feed', async () => {
  const { reader } = await createPostFixture(app);
  await renderApp({ user: reader, path: '/community' });

  await pressButton('Options: Lucía Navarro');
  await pressButton('Report');
  await pressButton('Spam or advertising', 'radio');
  await pressButton('Send report');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('removes the posts of a blocked user from the feed', async () => {
  const { reader } = await createPostFixture(app);
  await renderApp({ user: reader, path: '/community' });

  await pressButton('Options: Lucía Navarro');
  await pressButton('Block Lucía Navarro');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('unblocks a user from Settings', async () => {
  const { author, reader } = await createPostFixture(app);
  await blockUser(reader, author);
  await renderApp({ user: reader, path: '/settings' });

  await pressButton('Blocked users');
  await pressButton('Unblock Lucía Navarro');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('lets an organizer hide a reported post', async () => {
  const { league, reader, post } = await createPostFixture(app);
  await reportPost(reader, post);
  await renderApp({ user: league.organizer, path: '/community' });

  await pressButton('Review');
  await pressButton('Hide');

  await screen.findByText('Nothing to review');
  expect(await listFeed(league.referee, league)).toEqual([]);
});

test("deletes the account, and the user's matches and drafts on the phone", async () => {
  const { league, home } = await createMatchFixture(app);
  const { referee } = league;
  const device = await createDevice({ user: referee });
  await writeDraft(referee, device);
  await waitFor(async () => expect(await readLocalDatabase(device)).toContain(home.name));
  await restartApp(device, '/settings');

  await pressButton('Request data deletion');
  await pressButton('Delete my data');

  await screen.findByText('Your account is deleted');
  await waitFor(async () => expect(await readLocalDatabase(device)).not.toContain(referee.id));
  await expect(referee.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ status: 401 });
});
