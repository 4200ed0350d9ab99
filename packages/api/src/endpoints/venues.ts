import { LIMITS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  nameSchema,
} from '../schemas/fields';

const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  matchCount: z.int(),
});
export type Venue = z.infer<typeof venueSchema>;

const venueInputSchema = z.object({
  name: nameSchema,
  address: createTextSchema(1, LIMITS.addressLength).nullish(),
});

export const listVenuesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/venues',
  summary: "List a league's venues by name",
  authentication: 'optional',
  params: idParamsSchema,
  response: z.object({ venues: z.array(venueSchema) }),
});

export const createVenueEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/venues',
  summary: 'Add a venue',
  authentication: 'required',
  params: idParamsSchema,
  body: venueInputSchema,
  response: idResponseSchema,
});

export const updateVenueEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/venues/:id',
  summary: "Replace a venue's name and address",
  authentication: 'required',
  params: idParamsSchema,
  body: venueInputSchema,
  response: emptyResponseSchema,
});

export const deleteVenueEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/venues/:id',
  summary: 'Delete a venue; its matches remain without one',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
