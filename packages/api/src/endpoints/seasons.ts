import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idResponseSchema, nameSchema } from '../schemas/fields';

export const startNextSeasonEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/next-season',
  summary: 'Create the next season as a league with the same teams, squads, staff and rules',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ season: nameSchema }),
  response: idResponseSchema,
});
