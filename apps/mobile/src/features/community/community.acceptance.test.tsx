import { deletePostEndpoint } from '@league/api';
import { createPostFixture } from '@league/test-support/community-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { screen } from '@testing-library/react-native';

test('check 11: an own post is edited with a marker, then removed from the feed', async () => {
  const { author } = await createPostFixture(app);
  await renderApp({ user: author, path: '/community' });

  await pressButton('Options: Lucía Navarro');
  await pressButton('Edit');
  await fillField('Text', 'Who is in for Saturday?');
  await pressButton('Save');

  expect(await screen.findByText(/Edited/)).toBeOnTheScreen();
  expect(screen.getByText('Who is in for Saturday?')).toBeOnTheScreen();

  await pressButton('Options: Lucía Navarro');
  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('check 11: another user cannot delete the post', async () => {
  const { reader, post } = await createPostFixture(app);
  await renderApp({ user: reader, path: '/community' });

  await pressButton('Options: Lucía Navarro');

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  const request = reader.api.request(deletePostEndpoint, { params: post });
  await expect(request).rejects.toMatchObject({ status: 403 });
});
