import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idResponseSchema, nameSchema } from '../schemas/fields';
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
