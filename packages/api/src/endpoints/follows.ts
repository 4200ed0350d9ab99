import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idSchema } from '../schemas/fields';
import { createPageSchema } from '../schemas/page';

const followTargetSchema = z.object({ targetType: z.enum(['league', 'team']), targetId: idSchema });
export type FollowTarget = z.infer<typeof followTargetSchema>;

const followListSchema = createPageSchema(followTargetSchema);

export const listFollowsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/follows',
  summary: 'List the leagues and teams that the caller follows and may see, in one page',
  authentication: 'required',
  response: followListSchema,
});

export const addFollowEndpoint = defineEndpoint({
  method: 'POST',
  path: '/follows',
  summary: "Follow a league or team, and list the caller's follows",
  authentication: 'required',
  body: followTargetSchema,
  response: followListSchema,
});

export const removeFollowEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/follows/:id',
  summary: "Stop following the league or team with this id, and list the caller's follows",
  authentication: 'required',
  params: idParamsSchema,
  response: followListSchema,
});
