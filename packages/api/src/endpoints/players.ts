import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { leaguePlayerSchema } from '../schemas/discipline';
import {
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  idSchema,
  nameSchema,
  shirtNumberSchema,
} from '../schemas/fields';
import { getPlayerCardEndpoint } from './player-card';

export const createPlayerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/players',
  summary: 'Add a player who has no account',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ displayName: nameSchema, shirtNumber: shirtNumberSchema }),
  response: idResponseSchema,
});

export const updatePlayerEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/players/:id',
  summary: "Change a player's name, number or captaincy",
  authentication: 'required',
  params: idParamsSchema,
  body: z
    .object({ displayName: nameSchema, shirtNumber: shirtNumberSchema, isCaptain: z.boolean() })
    .partial(),
  response: getPlayerCardEndpoint.response,
});

export const removePlayerEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/players/:id/membership',
  summary: 'Leave a team, or remove a player from it; their goals and sanctions are kept',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listFormerPlayersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/teams/:id/former-players',
  summary: 'List the players who left a team and have joined no other; a transfer restores one',
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ players: z.array(leaguePlayerSchema) }),
});

export const undoClaimEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/players/:id/claim',
  summary: 'Separate a player from the account that claimed them, and restore their listed name',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const transferPlayerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/players/:id/transfer',
  summary: 'Move a player, with their goals and sanctions, to another team of the league',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ teamId: idSchema, shirtNumber: shirtNumberSchema }),
  response: emptyResponseSchema,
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
