import { LANGUAGES, LEAGUE_ROLES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { nameSchema } from '../schemas/fields';
import { leagueSummarySchema } from '../schemas/league';

const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  language: z.enum(LANGUAGES),
  /** Newest league first. */
  roles: z.array(z.object({ role: z.enum(LEAGUE_ROLES), league: leagueSummarySchema })),
});
export type Profile = z.infer<typeof profileSchema>;

export const getProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: "Read the caller's account and league roles",
  authentication: 'required',
  response: profileSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: "Change the caller's name or language",
  authentication: 'required',
  body: z.object({ displayName: nameSchema, language: z.enum(LANGUAGES) }).partial(),
  response: profileSchema,
});
