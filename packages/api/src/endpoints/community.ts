import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  commentBodySchema,
  communitySchema,
  postBodySchema,
  postSchema,
} from '../schemas/community';
import { emptyResponseSchema, idParamsSchema, idResponseSchema, idSchema } from '../schemas/fields';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

export const listCommunitiesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/communities',
  summary: 'List the leagues that the caller follows, plays in or is staff of, in one page',
  authentication: 'required',
  response: createPageSchema(communitySchema).extend({ hasAcceptedTerms: z.boolean() }),
});

export const acceptTermsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/terms',
  summary: 'Record that the caller accepted the terms',
  authentication: 'required',
  response: emptyResponseSchema,
});

export const listPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/posts',
  summary: "List a league's posts, newest first",
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(postSchema),
});

export const uploadPostImageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/post-images',
  summary: 'Store a JPEG or PNG of up to 5 MB for a post that follows within an hour',
  authentication: 'required',
  params: idParamsSchema,
  isUpload: true,
  response: idResponseSchema,
});

export const createPostEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/posts',
  summary: 'Publish a post; a repeated client-made id never makes a second one',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ id: idSchema.optional(), body: postBodySchema, imageId: idSchema.optional() }),
  response: postSchema,
});

export const getPostEndpoint = defineEndpoint({
  method: 'GET',
  path: '/posts/:id',
  summary: 'Read a post or comment',
  authentication: 'required',
  params: idParamsSchema,
  response: postSchema,
});

export const editPostEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/posts/:id',
  summary: "Change the text of the caller's post or comment",
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ body: postBodySchema }),
  response: postSchema,
});

export const deletePostEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/posts/:id',
  summary: "Delete the caller's comment, or their post with its image and comments",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listCommentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/posts/:id/comments',
  summary: "List a post's comments, oldest first",
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(postSchema),
});

export const createCommentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/posts/:id/comments',
  summary: 'Comment on a post; a repeated client-made id never makes a second comment',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ id: idSchema.optional(), body: commentBodySchema }),
  response: postSchema,
});
