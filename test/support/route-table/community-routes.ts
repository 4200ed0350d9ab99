import * as api from '@league/api';
import { barUser, createComment, createPost, reportPost } from '../community-fixtures';
import { createImageFile } from '../image-fixtures';
import { createMemberFixture } from '../invite-fixtures';
import { allowCallers, ANY_USER, ORGANIZER, SIGNED_IN_READERS } from './audiences';
import { defineRoute, targetLeague } from './define-route';

const POSTERS = allowCallers('follower', 'player', 'captain', 'referee', 'organizer');
const AUTHOR = allowCallers('player');
const READERS_BUT_AUTHOR = allowCallers(
  ...SIGNED_IN_READERS.callerNames.filter((name) => name !== 'player'),
);
const file = await createImageFile();

/** Returns a `buildRequest` that sends `body` to a new post by the player, with one comment. */
function targetNewPost(body) {
  return async (league) => {
    const post = await createPost(league.player, league);
    await createComment(league.captain, post);
    return { params: { id: post.id }, body };
  };
}

/** The author is none of the callers, so that a bar changes no other row's answers. */
async function createFormerAuthor(league) {
  const author = await createMemberFixture(league.app, league, league.away, { shirtNumber: 51 });
  await createPost(author, league);
  await author.api.request(api.removePlayerEndpoint, { params: { id: author.playerId } });
  return author;
}

async function buildBlockRequest({ otherLeague }) {
  await createPost(otherLeague.referee, otherLeague);
  return { params: { id: otherLeague.referee.id } };
}

export const COMMUNITY_ROUTES = [
  defineRoute(api.listCommunitiesEndpoint, ANY_USER),
  defineRoute(api.acceptTermsEndpoint, ANY_USER),

  defineRoute(api.getPostEndpoint, SIGNED_IN_READERS, targetNewPost()),
  defineRoute(api.listPostsEndpoint, SIGNED_IN_READERS, targetLeague()),
  defineRoute(api.listCommentsEndpoint, SIGNED_IN_READERS, targetNewPost()),
  defineRoute(api.uploadPostImageEndpoint, POSTERS, targetLeague({ file })),
  defineRoute(
    api.createPostEndpoint,
    POSTERS,
    targetLeague({ body: { body: 'See you on Sunday' } }),
  ),
  defineRoute(api.createCommentEndpoint, POSTERS, targetNewPost({ body: 'Count me in' })),
  defineRoute(api.editPostEndpoint, AUTHOR, targetNewPost({ body: 'See you on Saturday' })),
  defineRoute(api.deletePostEndpoint, AUTHOR, targetNewPost()),

  defineRoute(api.reportPostEndpoint, READERS_BUT_AUTHOR, targetNewPost({ reason: 'spam' })),
  defineRoute(api.listBlockedUsersEndpoint, ANY_USER),
  defineRoute(api.blockUserEndpoint, ANY_USER, buildBlockRequest),
  defineRoute(api.unblockUserEndpoint, ANY_USER, buildBlockRequest),

  defineRoute(api.listModeratedPostsEndpoint, ORGANIZER, async (league) => {
    await reportPost(league.captain, await createPost(league.player, league));
    return { params: { id: league.id }, query: { filter: 'reported' } };
  }),
  defineRoute(api.moderatePostEndpoint, ORGANIZER, targetNewPost({ isHidden: true })),
  defineRoute(api.listBarredUsersEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.barUserEndpoint, ORGANIZER, async (league) => {
    const author = await createFormerAuthor(league);
    return { params: { id: league.id, userId: author.id }, body: { reason: 'Repeated adverts' } };
  }),
  defineRoute(api.unbarUserEndpoint, ORGANIZER, async (league) => {
    const author = await createFormerAuthor(league);
    await barUser(league, author);
    return { params: { id: league.id, userId: author.id } };
  }),
];
