import { getProfileEndpoint } from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { verifyEmailForDeletion } from '../support/browser/delete-account-page';
import {
  barUser,
  createPost,
  createPostFixture,
  listFeed,
  moderatePost,
  reportPost,
} from '../support/community-fixtures';
import { createLeagueFixture } from '../support/league-fixtures';
import { createUserFixture } from '../support/user-fixtures';

async function openCommunityTab(openWeb, league, tabName) {
  const page = await openWeb({
    user: league.organizer,
    path: `/console/leagues/${league.id}/community`,
  });
  await page.getByRole('tab', { name: tabName }).click();
  return page;
}

test('hides a reported post', async ({ app, openWeb }) => {
  const { league, reader, post } = await createPostFixture(app);
  await reportPost(reader, post);
  const page = await openCommunityTab(openWeb, league, 'Reported');

  await page.getByRole('button', { name: 'Hide' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await listFeed(league.referee, league)).toEqual([]);
});

test('restores a hidden post', async ({ app, openWeb }) => {
  const { league, reader, post } = await createPostFixture(app);
  await moderatePost(league.organizer, post, { isHidden: true });
  const page = await openCommunityTab(openWeb, league, 'Hidden');

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  expect(await listFeed(reader, league)).toHaveLength(1);
});

test('bars the author of a recent post', async ({ app, openWeb }) => {
  const { league, author } = await createPostFixture(app);
  const page = await openCommunityTab(openWeb, league, 'Recent');

  await page.getByRole('button', { name: 'Lucía Navarro' }).click();
  await page.getByRole('menuitem', { name: 'Bar from posting' }).click();
  await page.getByLabel('Reason').fill('Repeated adverts');
  await page.getByRole('button', { name: 'Bar from posting' }).click();

  await expect(page.getByRole('article').getByText('Barred')).toBeVisible();
  await expect(createPost(author, league)).rejects.toMatchObject({ code: 'posting_barred' });
});

test('lets a barred user post again', async ({ app, openWeb }) => {
  const { league, author } = await createPostFixture(app);
  await barUser(league, author);
  const page = await openCommunityTab(openWeb, league, 'Barred');

  await page.getByRole('button', { name: 'Unbar' }).click();

  await expect(page.getByText('Nobody is barred')).toBeVisible();
  await expect(createPost(author, league)).resolves.toBeDefined();
});

test('deletes an account from the public page', async ({ app, openWeb }) => {
  const user = await createUserFixture(app);
  const page = await openWeb({ path: '/delete-account' });
  await verifyEmailForDeletion(app, page, user.email);

  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(user.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test("tells a league's only organizer why deletion is refused", async ({ app, openWeb }) => {
  const { organizer } = await createLeagueFixture(app);
  const page = await openWeb({ path: '/delete-account' });
  await verifyEmailForDeletion(app, page, organizer.email);

  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('alert')).toContainText('A league needs an organizer');
});
