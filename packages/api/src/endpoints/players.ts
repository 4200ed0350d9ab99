import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idResponseSchema, nameSchema, shirtNumberSchema } from '../schemas/fields';

export const createPlayerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/players',
  summary: 'Add a player who has no account',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ displayName: nameSchema, shirtNumber: shirtNumberSchema }),
  response: idResponseSchema,
});
