import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, roundParameterSchema } from '../schemas/fields';
import { matchReviewSchema, organizerMatchSchema } from '../schemas/match-review';
import { listLeagueRoundsEndpoint } from './matches';

const roundOverviewSchema = listLeagueRoundsEndpoint.response.extend({
  /** Null when the league has no matches. */
  round: z.int().nullable(),
  /** The round's matches by kickoff. */
  matches: z.array(organizerMatchSchema),
  /** Matches that need an organizer, most urgent first: this round's, and up to 30 of others. */
  attentionMatches: z.array(organizerMatchSchema),
  /** Counts every round, so it can exceed the length of `attentionMatches`. */
  attentionCount: z.int(),
});
export type RoundOverview = z.infer<typeof roundOverviewSchema>;

export const getRoundOverviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/round-overview',
  summary: 'Read one round, by default the current one, and the matches that need an organizer',
  authentication: 'required',
  params: idParamsSchema,
  query: z.object({ round: roundParameterSchema.optional() }),
  response: roundOverviewSchema,
});

export const getMatchReviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id/review',
  summary: 'Read a match with its report, rosters, flags and items in review',
  authentication: 'required',
  params: idParamsSchema,
  response: matchReviewSchema,
});
