import { randomUUID } from 'node:crypto';
import {
  acceptTermsEndpoint,
  deletePostEndpoint,
  editPostEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  listCommunitiesEndpoint,
  listPostsEndpoint,
  requestAllPages,
} from '@league/api';
import {
  createComment,
  createPost,
  createPostFixture,
  listFeed,
  reportPost,
  uploadPostImage,
} from '@league/test-support/community-fixtures';
import { followTeam, makeLeaguePrivate } from '@league/test-support/follow-fixtures';
import { createImageFile } from '@league/test-support/image-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient, createUserFixture } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';
import { deleteUnusedPostImagesJob } from './post-images';
import { PAGE_SIZE } from './sequence-page';

const app = await createTestApp();

function editPost(user, { id }, body) {
  return user.api.request(editPostEndpoint, { params: { id }, body: { body } });
}

function deletePost(user, { id }) {
  return user.api.request(deletePostEndpoint, { params: { id } });
}

describe('access', () => {
  test('lets a team follower, a member, a referee and an organizer post', async () => {
    const league = await createLeagueFixture(app);
    const team = await createTeamFixture(league, 'Atlético Ribera');
    const member = await createMemberFixture(app, league, team);
    const follower = await createUserFixture(app);
    await followTeam(follower, team);

    for (const user of [follower, member, league.referee, league.organizer]) {
      await createPost(user, league);
    }

    expect((await listFeed(follower, league)).map(({ author }) => author)).toMatchObject([
      { displayName: 'Olga Prado', role: 'organizer' },
      { displayName: 'Marta Gil', role: 'referee' },
      { displayName: 'Nico Vidal', teamName: 'Atlético Ribera' },
      { displayName: null, role: null, teamName: null },
    ]);
  });

  test('refuses a post or comment from a user who does not follow the league', async () => {
    const { league, post } = await createPostFixture(app);
    const outsider = await createUserFixture(app);

    await expect(createPost(outsider, league)).rejects.toMatchObject({ code: 'follow_required' });
    await expect(createComment(outsider, post)).rejects.toMatchObject({ code: 'follow_required' });
  });

  test('returns 401 for the feed of a public league when signed out', async () => {
    const league = await createLeagueFixture(app);
    const anonymous = { api: createAnonymousClient(app) };

    await expect(listFeed(anonymous, league)).rejects.toMatchObject({ status: 401 });
  });

  test('returns 404 to a follower once the league is private', async () => {
    const { league, reader, post } = await createPostFixture(app);
    await makeLeaguePrivate(app, league);

    const results = await Promise.allSettled([
      listFeed(reader, league),
      createPost(reader, league),
      createComment(reader, post),
      reportPost(reader, post),
      reader.api.request(getPostEndpoint, { params: post }),
      reader.api.request(listCommentsEndpoint, { params: post }),
    ]);

    expect(results.map(({ reason }) => reason?.status)).toEqual(results.map(() => 404));
  });

  test('records that the terms were accepted', async () => {
    const { api } = await createUserFixture(app);

    await api.request(acceptTermsEndpoint, {});

    expect(await api.request(listCommunitiesEndpoint, {})).toMatchObject({
      hasAcceptedTerms: true,
    });
  });
});

describe('writing', () => {
  test('stores concurrent requests with one id once', async () => {
    const league = await createLeagueFixture(app);
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => createPost(league.referee, league, { id })));

    expect(await listFeed(league.referee, league)).toMatchObject([{ id, editedAt: null }]);
  });

  test('refuses the id of a post by another user', async () => {
    const { league, reader, post } = await createPostFixture(app);

    const request = createPost(reader, league, { id: post.id, body: 'Replaced' });

    await expect(request).rejects.toMatchObject({ code: 'id_reused' });
  });

  test('marks an edited post', async () => {
    const { author, post } = await createPostFixture(app);

    const edited = await editPost(author, post, 'Saturday, sorry');

    expect(edited).toMatchObject({ body: 'Saturday, sorry', editedAt: expect.any(String) });
  });

  test('lets nobody but the author edit or delete a post', async () => {
    const { league, reader, post } = await createPostFixture(app);

    await expect(editPost(reader, post, 'Mine')).rejects.toMatchObject({ status: 403 });
    await expect(deletePost(reader, post)).rejects.toMatchObject({ status: 403 });
    await expect(deletePost(league.organizer, post)).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['a post', ({ author, league }, body) => createPost(author, league, { body })],
    ['a comment', ({ author, post }, body) => createComment(author, post, { body })],
    ['an edit', ({ author, post }, body) => editPost(author, post, body)],
  ])('applies the word filter to %s', async (_, sendText) => {
    const request = sendText(await createPostFixture(app), 'Árbitro gilipollas');

    await expect(request).rejects.toMatchObject({ code: 'text_not_allowed' });
  });

  test('refuses an edit that takes a comment past 500 characters', async () => {
    const { reader, post } = await createPostFixture(app);
    const comment = await createComment(reader, post);

    await expect(editPost(reader, comment, 'a'.repeat(501))).rejects.toMatchObject({ status: 400 });
  });

  test('refuses a comment on a comment', async () => {
    const { reader, post } = await createPostFixture(app);
    const comment = await createComment(reader, post);

    await expect(createComment(reader, comment)).rejects.toMatchObject({ status: 400 });
  });
});

describe('paging', () => {
  const bodies = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Text ${index}`);

  async function listAllBodies({ api }, endpoint, { id }) {
    return (await requestAllPages(api, endpoint, { params: { id } })).map(({ body }) => body);
  }

  test('lists posts newest first', async () => {
    const league = await createLeagueFixture(app);
    for (const body of bodies) await createPost(league.referee, league, { body });

    const listed = await listAllBodies(league.referee, listPostsEndpoint, league);

    expect(listed).toEqual(bodies.toReversed());
  });

  test('lists comments oldest first', async () => {
    const { reader, post } = await createPostFixture(app);
    for (const body of bodies) await createComment(reader, post, { body });

    expect(await listAllBodies(reader, listCommentsEndpoint, post)).toEqual(bodies);
  });
});

describe('images', () => {
  async function createUploadFixture() {
    const league = await createLeagueFixture(app);
    const { id } = await uploadPostImage(league.referee, league, await createImageFile());
    return { league, author: league.referee, imageId: id };
  }

  async function getImageStatus(url) {
    await app.runDueJobs();
    return (await fetch(app.baseUrl + url, { method: 'HEAD' })).status;
  }

  test('keeps the image of a published post', async () => {
    const { league, author, imageId } = await createUploadFixture();
    const post = await createPost(author, league, { imageId });

    app.clock.advanceMinutes(61);
    await deleteUnusedPostImagesJob.run(app.context);

    expect(await getImageStatus(post.imageUrl)).toBe(200);
  });

  test('deletes an upload that no post used within an hour', async () => {
    const { league, author, imageId } = await createUploadFixture();

    app.clock.advanceMinutes(61);
    await deleteUnusedPostImagesJob.run(app.context);

    await expect(createPost(author, league, { imageId })).rejects.toThrow('imageId');
  });

  test('deletes the image with its post', async () => {
    const { league, author, imageId } = await createUploadFixture();
    const post = await createPost(author, league, { imageId });

    await deletePost(author, post);

    expect(await getImageStatus(post.imageUrl)).toBe(404);
  });

  test('keeps one image when a retry uploads it again', async () => {
    const { league, author, imageId } = await createUploadFixture();
    const first = await createPost(author, league, { imageId });
    const upload = await uploadPostImage(author, league, await createImageFile());

    const second = await createPost(author, league, { id: first.id, imageId: upload.id });

    expect(await getImageStatus(first.imageUrl)).toBe(404);
    expect(await getImageStatus(second.imageUrl)).toBe(200);
  });

  test('publishes nothing when the upload belongs to another user', async () => {
    const { league, imageId } = await createUploadFixture();

    await expect(createPost(league.organizer, league, { imageId })).rejects.toThrow('imageId');

    expect(await listFeed(league.organizer, league)).toEqual([]);
  });
});
