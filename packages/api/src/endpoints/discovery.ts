import { LIMITS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { createTextSchema } from '../schemas/fields';
import { leagueSummarySchema } from '../schemas/league';
import { createPageSchema, pageQuerySchema } from '../schemas/page';
import { teamSummarySchema } from '../schemas/team';

export const leagueListingSchema = leagueSummarySchema.extend({
  /** Withdrawn teams are not counted. */
  teamCount: z.int(),
  /** Up to three teams, whose crests illustrate the league. */
  sampleTeams: z.array(teamSummarySchema),
});
export type LeagueListing = z.infer<typeof leagueListingSchema>;

export const searchLeaguesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues',
  summary: 'List public leagues, newest first; each word of `search` starts a word of name or city',
  authentication: 'optional',
  query: pageQuerySchema.extend({ search: createTextSchema(0, LIMITS.nameLength).optional() }),
  response: createPageSchema(leagueListingSchema),
});
