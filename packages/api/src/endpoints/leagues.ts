import { STAGE_TYPES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idResponseSchema } from '../schemas/fields';
import {
  currencySchema,
  leagueDetailsSchema,
  leagueRulesSchema,
  leagueSummarySchema,
} from '../schemas/league';
import { teamSummarySchema } from '../schemas/team';

const seasonLinkSchema = leagueSummarySchema.pick({ id: true, season: true }).nullable();

const leagueSchema = leagueSummarySchema.extend({
  ...leagueRulesSchema.shape,
  currency: z.string(),
  rosterDeadlineAt: z.string().nullable(),
  stages: z.array(z.object({ id: z.string(), type: z.enum(STAGE_TYPES) })),
  /** It has a bracket and no round-robin match, so it has no table. */
  isKnockoutOnly: z.boolean(),
  previousSeason: seasonLinkSchema,
  nextSeason: seasonLinkSchema,
  /** False once the next season exists and no match of this one is left to play. */
  isCurrentSeason: z.boolean(),
  teams: z.array(
    teamSummarySchema.extend({ groupId: z.string().nullable(), isWithdrawn: z.boolean() }),
  ),
});
export type League = z.infer<typeof leagueSchema>;

export const createLeagueEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues',
  summary: 'Create a league with the caller as its organizer',
  authentication: 'required',
  body: leagueDetailsSchema.extend({
    ...leagueRulesSchema.partial().shape,
    currency: currencySchema.default('EUR'),
  }),
  response: idResponseSchema,
});

export const getLeagueEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id',
  summary: 'Read a league with its rules and teams',
  authentication: 'optional',
  params: idParamsSchema,
  response: leagueSchema,
});
