import {
  acceptTermsEndpoint,
  barUserEndpoint,
  blockUserEndpoint,
  createCommentEndpoint,
  createPostEndpoint,
  deletePostEndpoint,
  editPostEndpoint,
  getPostEndpoint,
  listBarredUsersEndpoint,
  listBlockedUsersEndpoint,
  listCommentsEndpoint,
  listCommunitiesEndpoint,
  listModeratedPostsEndpoint,
  listPostsEndpoint,
  moderatePostEndpoint,
  reportPostEndpoint,
  unbarUserEndpoint,
  unblockUserEndpoint,
  uploadPostImageEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { registerUploadRoute } from '../media/register-upload-route';
import { barUser, listBarredUsers, unbarUser } from './barred-users';
import { blockUser, listBlockedUsers, unblockUser } from './blocked-users';
import { acceptTerms, listCommunities } from './communities';
import { listModeratedPosts, moderatePost, reportPost } from './moderation';
import { uploadPostImage } from './post-images';
import { getPost, listComments, listPosts } from './post-queries';
import { createComment, createPost, deletePost, editPost } from './write-posts';

function registerPostRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerRoute(app, listPostsEndpoint, ({ userId, params, query }) =>
    listPosts(database, userId, params.id, query.cursor),
  );
  registerUploadRoute(app, uploadPostImageEndpoint, ({ userId, params, file }) =>
    uploadPostImage(context, userId, params.id, file),
  );
  registerRoute(app, createPostEndpoint, ({ userId, params, body }) =>
    createPost(context, userId, params.id, body),
  );
  registerRoute(app, getPostEndpoint, ({ userId, params }) => getPost(database, userId, params.id));
  registerRoute(app, editPostEndpoint, ({ userId, params, body }) =>
    editPost(context, userId, params.id, body.body),
  );
  registerRoute(app, deletePostEndpoint, ({ userId, params }) =>
    deletePost(database, userId, params.id),
  );
  registerRoute(app, listCommentsEndpoint, ({ userId, params, query }) =>
    listComments(database, userId, params.id, query.cursor),
  );
  registerRoute(app, createCommentEndpoint, ({ userId, params, body }) =>
    createComment(context, userId, params.id, body),
  );
}

function registerModerationRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerRoute(app, reportPostEndpoint, ({ userId, params, body }) =>
    reportPost(context, userId, params.id, body.reason),
  );
  registerRoute(app, listBlockedUsersEndpoint, ({ userId, query }) =>
    listBlockedUsers(database, userId, query.cursor),
  );
  registerRoute(app, blockUserEndpoint, ({ userId, params }) =>
    blockUser(database, userId, params.id),
  );
  registerRoute(app, unblockUserEndpoint, ({ userId, params }) =>
    unblockUser(database, userId, params.id),
  );
  registerRoute(app, listModeratedPostsEndpoint, ({ userId, params, query }) =>
    listModeratedPosts(database, userId, params.id, query),
  );
  registerRoute(app, moderatePostEndpoint, ({ userId, params, body }) =>
    moderatePost(context, userId, params.id, body.isHidden),
  );
  registerRoute(app, listBarredUsersEndpoint, ({ userId, params, query }) =>
    listBarredUsers(database, userId, params.id, query.cursor),
  );
  registerRoute(app, barUserEndpoint, ({ userId, params, body }) =>
    barUser(context, userId, { leagueId: params.id, userId: params.userId }, body.reason),
  );
  registerRoute(app, unbarUserEndpoint, ({ userId, params }) =>
    unbarUser(database, userId, { leagueId: params.id, userId: params.userId }),
  );
}

export function registerCommunityRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, listCommunitiesEndpoint, ({ userId }) =>
    listCommunities(context.database, userId),
  );
  registerRoute(app, acceptTermsEndpoint, ({ userId }) => acceptTerms(context, userId));
  registerPostRoutes(app, context);
  registerModerationRoutes(app, context);
}
