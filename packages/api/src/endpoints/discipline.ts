import { LIMITS, SANCTION_ADJUSTMENT_TYPES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  leaguePlayerSchema,
  playerDisciplineSchema,
  playerSanctionSchema,
  suspensionSchema,
} from '../schemas/discipline';
import {
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  reasonSchema,
} from '../schemas/fields';
import { matchRostersSchema } from '../schemas/match';
import { createPageSchema } from '../schemas/page';

const matchCountSchema = z.int().min(1).max(LIMITS.sanctionMatches);
const sanctionParamsSchema = idParamsSchema.extend({ sanctionKey: createTextSchema(1, 80) });

const suspendedPlayerSchema = leaguePlayerSchema.extend({ suspension: suspensionSchema });
export type SuspendedPlayer = z.infer<typeof suspendedPlayerSchema>;

const sanctionDetailSchema = playerSanctionSchema.extend({
  adjustments: z.array(
    z.object({
      id: z.int(),
      type: z.enum(SANCTION_ADJUSTMENT_TYPES),
      matchCount: z.int(),
      reason: z.string(),
    }),
  ),
});
export type SanctionDetail = z.infer<typeof sanctionDetailSchema>;

const disciplinePlayerSchema = leaguePlayerSchema.extend({
  ...playerDisciplineSchema.shape,
  sanctions: z.array(sanctionDetailSchema),
  /** An active player with a yellow card whose next one gives a sanction. */
  isOneCardAway: z.boolean(),
});
export type DisciplinePlayer = z.infer<typeof disciplinePlayerSchema>;

export const listSuspensionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/suspensions',
  summary: "List a league's suspended players by team, in one page",
  authentication: 'optional',
  params: idParamsSchema,
  response: createPageSchema(suspendedPlayerSchema),
});

export const getDisciplineEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/discipline',
  summary: "Read every player's cards and sanctions, with the organizers' reasons",
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ players: z.array(disciplinePlayerSchema) }),
});

export const addSanctionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/players/:id/sanctions',
  summary: 'Suspend a player for the matches after `matchId`, or from now without it',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({
    matchCount: matchCountSchema,
    reason: reasonSchema,
    matchId: idSchema.nullish(),
  }),
  response: z.object({ key: z.string() }),
});

export const extendSanctionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/players/:id/sanctions/:sanctionKey/extend',
  summary: 'Add `matchCount` matches to a sanction, to be served from now',
  authentication: 'required',
  params: sanctionParamsSchema,
  body: z.object({ matchCount: matchCountSchema, reason: reasonSchema }),
  response: emptyResponseSchema,
});

export const liftSanctionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/players/:id/sanctions/:sanctionKey/lift',
  summary: 'Cancel the remaining matches of a sanction',
  authentication: 'required',
  params: sanctionParamsSchema,
  body: z.object({ reason: reasonSchema }),
  response: emptyResponseSchema,
});

export const getMatchRostersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id/rosters',
  summary: 'Read both rosters of a match, with who is present, suspended or ineligible',
  authentication: 'optional',
  params: idParamsSchema,
  response: matchRostersSchema,
});
