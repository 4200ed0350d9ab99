import {
  barUserEndpoint,
  listBarredUsersEndpoint,
  listCommunitiesEndpoint,
  listModeratedPostsEndpoint,
  listNotificationsEndpoint,
  unbarUserEndpoint,
  unblockUserEndpoint,
} from '@league/api';
import {
  barUser,
  blockUser,
  createComment,
  createPost,
  createPostFixture,
  listFeed,
  moderatePost,
  reportPost,
} from '@league/test-support/community-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

async function listReported(league, user = league.organizer) {
  const request = { params: { id: league.id }, query: { filter: 'reported' } };
  return (await user.api.request(listModeratedPostsEndpoint, request)).items;
}

async function getReportedCount({ api }) {
  return (await api.request(listCommunitiesEndpoint, {})).items[0].reportedCount;
}

test('counts one report per user', async () => {
  const { league, reader, post } = await createPostFixture(app);

  await reportPost(reader, post, 'spam');
  await reportPost(reader, post, 'spam');
  await reportPost(league.referee, post, 'abuse');

  expect(await listReported(league)).toMatchObject([{ reportReasons: ['abuse', 'spam'] }]);
});

test('notifies an organizer once about a post that two users report', async () => {
  const { league, reader, post } = await createPostFixture(app);

  await Promise.all([reportPost(reader, post), reportPost(league.referee, post)]);
  await app.runDueJobs();

  const { items } = await league.organizer.api.request(listNotificationsEndpoint, {});
  expect(items).toMatchObject([{ type: 'content_reported' }]);
});

test('removes a reported post from the feed of the reporter only', async () => {
  const { league, reader, post } = await createPostFixture(app);

  await reportPost(reader, post);

  expect(await listFeed(reader, league)).toEqual([]);
  expect(await listFeed(league.referee, league)).toHaveLength(1);
});

test('tells only organizers how many posts are reported', async () => {
  const { league, author, reader, post } = await createPostFixture(app);

  await reportPost(reader, post);

  expect(await getReportedCount(league.organizer)).toBe(1);
  expect(await getReportedCount(author)).toBe(0);
});

test('closes the reports of a post that an organizer keeps', async () => {
  const { league, reader, post } = await createPostFixture(app);
  await reportPost(reader, post);

  await moderatePost(league.organizer, post, { isHidden: false });

  expect(await listReported(league)).toEqual([]);
});

test('shows a hidden post only to its author and the organizers', async () => {
  const { league, author, reader, post } = await createPostFixture(app);

  await moderatePost(league.organizer, post, { isHidden: true });

  expect(await listFeed(reader, league)).toEqual([]);
  expect(await listFeed(author, league)).toMatchObject([{ isHidden: true }]);
  expect(await listFeed(league.organizer, league)).toMatchObject([{ isHidden: true }]);
});

test('returns 403 to a referee on every organizer route', async () => {
  const { league, author, post } = await createPostFixture(app);
  const { referee } = league;
  const params = { id: league.id, userId: author.id };

  const results = await Promise.allSettled([
    listReported(league, referee),
    moderatePost(referee, post, { isHidden: true }),
    referee.api.request(listBarredUsersEndpoint, { params }),
    referee.api.request(barUserEndpoint, { params, body: { reason: 'Spam' } }),
    referee.api.request(unbarUserEndpoint, { params }),
  ]);

  expect(results.map(({ reason }) => reason?.status)).toEqual(results.map(() => 403));
});

test('leaves out the posts of a user until they are unblocked', async () => {
  const { league, author, reader } = await createPostFixture(app);

  await blockUser(reader, author);
  expect(await listFeed(reader, league)).toEqual([]);

  await reader.api.request(unblockUserEndpoint, { params: { id: author.id } });
  expect(await listFeed(reader, league)).toHaveLength(1);
});

test('does not count the comments of a blocked user', async () => {
  const { league, author, reader, post } = await createPostFixture(app);
  await createComment(reader, post);
  await createComment(league.referee, post);

  await blockUser(author, reader);

  expect(await listFeed(author, league)).toMatchObject([{ commentCount: 1 }]);
});

test('lists a reported post whose author the organizer has blocked', async () => {
  const { league, author, reader, post } = await createPostFixture(app);
  await blockUser(league.organizer, author);

  await reportPost(reader, post);

  expect(await listReported(league)).toHaveLength(1);
});

test('refuses to block the caller', async () => {
  const { author } = await createPostFixture(app);

  await expect(blockUser(author, author)).rejects.toMatchObject({ status: 400 });
});

test('refuses to block a user who has written nothing', async () => {
  const { author, reader } = await createPostFixture(app);

  await expect(blockUser(author, reader)).rejects.toMatchObject({ status: 404 });
});

test('refuses to block the author of a post that is private to the caller', async () => {
  const league = await createLeagueFixture(app, { isPublic: false });
  const { author } = await createPost(league.referee, league);

  const request = blockUser(await createUserFixture(app), author);

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('refuses posts and comments from a barred user', async () => {
  const { league, author, post } = await createPostFixture(app);

  await barUser(league, author);

  await expect(createPost(author, league)).rejects.toMatchObject({ code: 'posting_barred' });
  await expect(createComment(author, post)).rejects.toMatchObject({ code: 'posting_barred' });
});

test('refuses to bar an organizer', async () => {
  const { league, post } = await createPostFixture(app);
  await createComment(league.organizer, post);

  await expect(barUser(league, league.organizer)).rejects.toMatchObject({ status: 403 });
});

test('refuses to bar a user who never wrote in the league', async () => {
  const { league, reader } = await createPostFixture(app);

  await expect(barUser(league, reader)).rejects.toMatchObject({ status: 404 });
});
