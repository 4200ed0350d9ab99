import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  nameSchema,
} from '../schemas/fields';
import { kitSchema } from '../schemas/team';

export const createTeamEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/teams',
  summary: 'Add a team; without a kit it gets one that no other team has',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ name: nameSchema, kit: kitSchema.optional() }),
  response: idResponseSchema,
});

export const uploadTeamCrestEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/teams/:id/crest',
  summary: "Replace a team's crest with a JPEG or PNG of up to 5 MB",
  authentication: 'required',
  params: idParamsSchema,
  isUpload: true,
  response: z.object({ crestUrl: z.string() }),
});

export const removeTeamCrestEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/teams/:id/crest',
  summary: "Remove a team's crest",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
