import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  idParamsSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  nameSchema,
  roundParameterSchema,
  roundSchema,
} from '../schemas/fields';
import { matchDetailSchema, matchSummarySchema } from '../schemas/match';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

const leagueRoundSchema = z.object({
  round: z.int(),
  /** Set for a round of the knockout stage, as in a match's `knockout`. */
  knockout: z
    .object({ teamCount: z.int(), isThirdPlace: z.boolean(), leg: z.int(), legCount: z.int() })
    .nullable(),
  firstKickoffAt: z.string(),
  lastKickoffAt: z.string(),
  /** Cancelled matches are not counted. */
  matchCount: z.int(),
  confirmedCount: z.int(),
  byeTeamIds: z.array(z.string()),
});
export type LeagueRound = z.infer<typeof leagueRoundSchema>;

export const createMatchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/matches',
  summary: 'Add a match; `venue` is a name, and a new name creates the venue',
  authentication: 'required',
  params: idParamsSchema,
  body: z
    .object({
      round: roundSchema,
      homeTeamId: idSchema,
      awayTeamId: idSchema,
      kickoffAt: instantSchema,
      venue: nameSchema.nullish(),
      refereeId: idSchema.nullish(),
    })
    .refine((match) => match.homeTeamId !== match.awayTeamId, {
      path: ['awayTeamId'],
      message: 'must differ from homeTeamId',
    }),
  response: idResponseSchema,
});

export const listLeagueMatchesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/matches',
  summary: "List a league's matches by kickoff, optionally of one round or team",
  authentication: 'optional',
  params: idParamsSchema,
  query: pageQuerySchema.extend({
    round: roundParameterSchema.optional(),
    teamId: idSchema.optional(),
  }),
  response: createPageSchema(matchSummarySchema),
});

export const listLeagueRoundsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/rounds',
  summary: "List a league's rounds with their byes, and name the current one",
  authentication: 'optional',
  params: idParamsSchema,
  response: z.object({ rounds: z.array(leagueRoundSchema), currentRound: z.int().nullable() }),
});

export const getMatchEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id',
  summary: 'Read a match with the events that count',
  authentication: 'optional',
  params: idParamsSchema,
  response: matchDetailSchema,
});
