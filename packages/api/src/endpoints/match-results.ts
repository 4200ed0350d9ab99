import { MATCH_OUTCOMES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, reasonSchema, scoreSchema, versionSchema } from '../schemas/fields';

const reasonBodySchema = z.object({ reason: reasonSchema });
const scoreBodySchema = reasonBodySchema.extend({
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  homeShootoutScore: scoreSchema.nullish(),
  awayShootoutScore: scoreSchema.nullish(),
});

/** Shared by every organizer action on one match; `version` is the version after it. */
export const matchActionDefinition = {
  method: 'POST',
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ version: z.int() }),
} as const;

export const confirmMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/confirm',
  summary: 'Confirm a result; 409 when the match changed since `expectedVersion`',
  body: z.object({ expectedVersion: versionSchema }),
});

export const reopenMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/reopen',
  summary: 'Return a reported or confirmed match to finished',
  body: reasonBodySchema,
});

export const postponeMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/postpone',
  summary: 'Postpone a scheduled match',
  body: reasonBodySchema,
});

export const cancelMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/cancel',
  summary: 'Cancel an unplayed match',
  body: reasonBodySchema,
});

export const overrideScoreEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/score-override',
  summary: 'Replace the score of a started, unconfirmed match',
  body: scoreBodySchema,
});

export const removeScoreOverrideEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/score-override/remove',
  summary: 'Return the score to the recorded goals',
  body: reasonBodySchema,
});

export const enterResultEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/result',
  summary: "Enter a result and move the match to reported; a 0-0 walkover takes the league's score",
  body: scoreBodySchema.extend({ outcome: z.enum(MATCH_OUTCOMES).default('played') }),
});
