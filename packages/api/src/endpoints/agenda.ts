import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema } from '../schemas/fields';
import { matchSummarySchema } from '../schemas/match';
import { matchReviewSchema } from '../schemas/match-review';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

/** Everything that a phone needs to record and report a match without a connection. */
const refereeMatchSchema = matchSummarySchema.extend(
  matchReviewSchema.pick({
    events: true,
    rosters: true,
    report: true,
    pointsShootoutWin: true,
    firstLegScore: true,
  }).shape,
);
export type RefereeMatch = z.infer<typeof refereeMatchSchema>;

export const getAgendaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/agenda',
  summary: "List the caller's upcoming, in-play and unreported matches as a referee, by kickoff",
  authentication: 'required',
  response: z.object({
    /** The started matches and those nearest to now. */
    matches: z.array(refereeMatchSchema),
    distantMatches: z.array(matchSummarySchema),
  }),
});

export const listRefereedMatchesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/refereed-matches',
  summary: "List the caller's reported and confirmed matches as a referee, latest first",
  authentication: 'required',
  query: pageQuerySchema,
  response: createPageSchema(matchSummarySchema),
});

export const getRefereeMatchEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id/referee-view',
  summary: 'Read a match with its rosters and report, as its current or former referee',
  authentication: 'required',
  params: idParamsSchema,
  response: refereeMatchSchema,
});
