import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  nameSchema,
  shirtNumberSchema,
} from '../schemas/fields';

export const createPlayerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/players',
  summary: 'Add a player who has no account',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ displayName: nameSchema, shirtNumber: shirtNumberSchema }),
  response: idResponseSchema,
});

export const uploadPlayerPhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/players/:id/photo',
  summary: "Replace a player's photo with a JPEG or PNG of up to 5 MB",
  authentication: 'required',
  params: idParamsSchema,
  isUpload: true,
  response: z.object({ photoUrl: z.string() }),
});

export const removePlayerPhotoEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/players/:id/photo',
  summary: "Remove a player's photo",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
