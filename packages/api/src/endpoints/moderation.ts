import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  barredUserSchema,
  blockedUserSchema,
  moderatedPostSchema,
  MODERATION_FILTERS,
  REPORT_REASONS,
} from '../schemas/community';
import { emptyResponseSchema, idParamsSchema, idSchema, reasonSchema } from '../schemas/fields';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

const barredUserParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const reportPostEndpoint = defineEndpoint({
  method: 'POST',
  path: '/posts/:id/reports',
  summary: "Report a post or comment to the league's organizers, and stop seeing it",
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ reason: z.enum(REPORT_REASONS) }),
  response: emptyResponseSchema,
});

export const listBlockedUsersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/blocked-users',
  summary: 'List the users whom the caller has blocked, latest first',
  authentication: 'required',
  query: pageQuerySchema,
  response: createPageSchema(blockedUserSchema),
});

export const blockUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/blocked-users/:id',
  summary: "Stop seeing a user's posts and comments in every league",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const unblockUserEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/blocked-users/:id',
  summary: "See a user's posts and comments again",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listModeratedPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/moderation',
  summary: "List a league's posts and comments for its organizers, newest first",
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema.extend({ filter: z.enum(MODERATION_FILTERS) }),
  response: createPageSchema(moderatedPostSchema),
});

export const moderatePostEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/posts/:id/moderation',
  summary: 'Hide, keep or restore a post or comment, which closes its reports',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ isHidden: z.boolean() }),
  response: emptyResponseSchema,
});

export const listBarredUsersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/barred-users',
  summary: 'List the users who are barred from posting in a league, latest first',
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(barredUserSchema),
});

export const barUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/leagues/:id/barred-users/:userId',
  summary: 'Bar an author from posting and commenting in a league',
  authentication: 'required',
  params: barredUserParamsSchema,
  body: z.object({ reason: reasonSchema }),
  response: emptyResponseSchema,
});

export const unbarUserEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/leagues/:id/barred-users/:userId',
  summary: 'Let a barred user post again',
  authentication: 'required',
  params: barredUserParamsSchema,
  response: emptyResponseSchema,
});
