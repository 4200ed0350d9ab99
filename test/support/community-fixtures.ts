import {
  barUserEndpoint,
  blockUserEndpoint,
  createCommentEndpoint,
  createPostEndpoint,
  listPostsEndpoint,
  moderatePostEndpoint,
  reportPostEndpoint,
  uploadPostImageEndpoint,
} from '@league/api';
import { followLeague } from './follow-fixtures';
import { createLeagueFixture } from './league-fixtures';
import { createUserFixture } from './user-fixtures';

export async function createLeagueFollowerFixture(app, league, displayName = 'Nico Vidal') {
  const user = await createUserFixture(app, { displayName });
  await followLeague(user, league);
  return user;
}

export function createPost(user, league, fields = {}) {
  const body = { body: 'Who is in for Sunday?', ...fields };
  return user.api.request(createPostEndpoint, { params: { id: league.id }, body });
}

export function uploadPostImage(user, league, file) {
  return user.api.request(uploadPostImageEndpoint, { params: { id: league.id }, file });
}

export function createComment(user, post, fields = {}) {
  const body = { body: 'Count me in', ...fields };
  return user.api.request(createCommentEndpoint, { params: { id: post.id }, body });
}

/** A new league with two followers: Lucía Navarro, the author of its one post, and Nico Vidal. */
export async function createPostFixture(app, leagueOptions = {}) {
  const league = await createLeagueFixture(app, leagueOptions);
  const [author, reader] = await Promise.all([
    createLeagueFollowerFixture(app, league, 'Lucía Navarro'),
    createLeagueFollowerFixture(app, league),
  ]);
  return { league, author, reader, post: await createPost(author, league) };
}

export async function listFeed(user, league) {
  return (await user.api.request(listPostsEndpoint, { params: { id: league.id } })).items;
}

export function reportPost(user, post, reason = 'spam') {
  return user.api.request(reportPostEndpoint, { params: { id: post.id }, body: { reason } });
}

export function moderatePost(user, post, body) {
  return user.api.request(moderatePostEndpoint, { params: { id: post.id }, body });
}

export function blockUser(user, blockedUser) {
  return user.api.request(blockUserEndpoint, { params: { id: blockedUser.id } });
}

export function barUser(league, user) {
  return league.organizer.api.request(barUserEndpoint, {
    params: { id: league.id, userId: user.id },
    body: { reason: 'Repeated adverts' },
  });
}
