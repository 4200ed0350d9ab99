import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptyResponseSchema, idParamsSchema, instantSchema } from '../schemas/fields';
import {
  currencySchema,
  leagueDetailsSchema,
  leagueRulesSchema,
  leagueSummarySchema,
} from '../schemas/league';
import { getLeagueEndpoint } from './leagues';

const leagueSettingsSchema = leagueDetailsSchema.extend({
  ...leagueRulesSchema.shape,
  currency: currencySchema,
  rosterDeadlineAt: instantSchema.nullable(),
});
export type LeagueSettings = z.infer<typeof leagueSettingsSchema>;
export const LEAGUE_SETTING_NAMES = leagueSettingsSchema.keyof().options;

/** Withdrawn teams and cancelled matches are not counted. */
const seasonCountsSchema = z.object({
  teamCount: z.int(),
  matchCount: z.int(),
  confirmedMatchCount: z.int(),
});

const organizedLeagueSchema = leagueSummarySchema.extend(seasonCountsSchema.shape);
export type OrganizedLeague = z.infer<typeof organizedLeagueSchema>;

const leagueProgressSchema = seasonCountsSchema.extend({
  refereeCount: z.int(),
  /** Scheduled matches without a referee. */
  unassignedMatchCount: z.int(),
  postponedMatchCount: z.int(),
  firstPostponedRound: z.int().nullable(),
  /** Teams with a captain who has an account. */
  captainedTeamCount: z.int(),
  hasInvites: z.boolean(),
  reportedPostCount: z.number(),
});
export type LeagueProgress = z.infer<typeof leagueProgressSchema>;

export const updateLeagueEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/leagues/:id',
  summary: "Change a league's details, rules, currency or roster deadline",
  authentication: 'required',
  params: idParamsSchema,
  body: leagueSettingsSchema.partial().extend({
    /** With another `timeZone`: moves scheduled matches so that their local times stay the same. */
    keepsLocalKickoffTimes: z.boolean().default(false),
  }),
  response: getLeagueEndpoint.response,
});

export const deleteLeagueEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/leagues/:id',
  summary: 'Delete a league with all its data and image files',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const getLeagueProgressEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/progress',
  summary: 'Count what a league has set up and played so far',
  authentication: 'required',
  params: idParamsSchema,
  response: leagueProgressSchema,
});

export const listOrganizedLeaguesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/organized-leagues',
  summary: 'List the leagues that the caller organizes, newest first',
  authentication: 'required',
  response: z.object({ leagues: z.array(organizedLeagueSchema) }),
});
