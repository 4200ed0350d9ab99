import { DECIDING_CRITERIA, LIMITS, TEAM_RESULTS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { leaguePlayerSchema } from '../schemas/discipline';
import {
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  idSchema,
  reasonSchema,
} from '../schemas/fields';
import { createPageSchema, pageQuerySchema } from '../schemas/page';
import { teamSummarySchema } from '../schemas/team';

const pointAdjustmentSchema = z.object({
  id: z.string(),
  points: z.int(),
  reason: z.string(),
  createdAt: z.string(),
});

const standingsRowSchema = z.object({
  position: z.int(),
  teamId: z.string(),
  teamName: z.string(),
  team: teamSummarySchema,
  isWithdrawn: z.boolean(),
  /** In the bracket or, until there is one, in a position that qualifies for it. */
  isQualifying: z.boolean(),
  matchCount: z.int(),
  winCount: z.int(),
  drawCount: z.int(),
  lossCount: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  goalDifference: z.int(),
  /** Includes `adjustments`. */
  points: z.int(),
  /** The last five results, oldest first. */
  form: z.array(z.enum(TEAM_RESULTS)),
  adjustments: z.array(pointAdjustmentSchema),
  /** What separates a tied row from the next one, or the last row of a tie from the previous. */
  decidedBy: z.enum(DECIDING_CRITERIA).nullable(),
});
export type StandingsRow = z.infer<typeof standingsRowSchema>;

const standingsTableSchema = z.object({
  /** Null for the teams that are in no group. */
  group: z.object({ id: z.string(), name: z.string() }).nullable(),
  rows: z.array(standingsRowSchema),
});
export type StandingsTable = z.infer<typeof standingsTableSchema>;

const scorerSchema = leaguePlayerSchema.extend({
  /** Players with the same `goalCount` share it. */
  position: z.int(),
  goalCount: z.int(),
});
export type Scorer = z.infer<typeof scorerSchema>;

export const getStandingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/standings',
  summary: 'Read one table per group, in rank order, from confirmed round-robin matches',
  authentication: 'optional',
  params: idParamsSchema,
  response: z.object({ tables: z.array(standingsTableSchema) }),
});

export const listScorersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/scorers',
  summary: 'List the scorers of confirmed matches, most goals first, without own goals',
  authentication: 'optional',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(scorerSchema),
});

export const addPointAdjustmentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/point-adjustments',
  summary: 'Award points to a team, or deduct them with a negative number',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({
    teamId: idSchema,
    points: z
      .int()
      .min(-LIMITS.adjustmentPoints)
      .max(LIMITS.adjustmentPoints)
      .refine((points) => points !== 0, 'must not be 0'),
    reason: reasonSchema,
  }),
  response: idResponseSchema,
});

export const removePointAdjustmentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/point-adjustments/:adjustmentId/remove',
  summary: 'Remove a point adjustment',
  authentication: 'required',
  params: idParamsSchema.extend({ adjustmentId: idSchema }),
  body: z.object({ reason: reasonSchema }),
  response: emptyResponseSchema,
});
