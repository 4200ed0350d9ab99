import { isGoalEvent, LIMITS, MATCH_OUTCOMES, PLAYER_EVENT_TYPES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  addedMinuteSchema,
  idParamsSchema,
  idSchema,
  minuteSchema,
  periodSchema,
  reasonSchema,
  scoreSchema,
  shirtNumberSchema,
  versionSchema,
} from '../schemas/fields';

export const reasonBodySchema = z.object({ reason: reasonSchema });
const scoreChangeBodySchema = reasonBodySchema.extend({
  /** Allows the change on a confirmed match, which returns to reported in the same step. */
  shouldReopen: z.boolean().optional(),
});
/** Also confirms the result. When the confirmation is refused, the change is not saved either. */
const shouldConfirmSchema = z.boolean().optional();
const scoreBodySchema = scoreChangeBodySchema.extend({
  shouldConfirm: shouldConfirmSchema,
  /** When given, a match with another version refuses the change. */
  expectedVersion: versionSchema.optional(),
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  homeShootoutScore: scoreSchema.nullish(),
  awayShootoutScore: scoreSchema.nullish(),
});

const eventIdsSchema = z.array(idSchema).max(LIMITS.eventsPerMatch);

/** A goal, card or substitution as an organizer copies it from a paper sheet. */
export const organizerEventSchema = z
  .object({
    type: z.enum(PLAYER_EVENT_TYPES),
    teamId: idSchema,
    period: periodSchema,
    minute: minuteSchema,
    addedMinute: addedMinuteSchema.default(0),
    shirtNumber: shirtNumberSchema.nullable().default(null),
    shirtNumberIn: shirtNumberSchema.nullable().default(null),
    /** Left out, the event is tied to whoever holds the number now. */
    playerId: idSchema.nullable().default(null),
    incomingPlayerId: idSchema.nullable().default(null),
  })
  .refine((event) => isGoalEvent(event) || event.shirtNumber, {
    path: ['shirtNumber'],
    message: 'is required for a card or a substitution',
  })
  .refine(
    (event) => event.type !== 'sub' || ![null, event.shirtNumber].includes(event.shirtNumberIn),
    {
      path: ['shirtNumberIn'],
      message: 'must be set and differ from shirtNumber in a substitution',
    },
  );
export type OrganizerEventInput = z.infer<typeof organizerEventSchema>;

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

const callOffBodySchema = reasonBodySchema.extend({
  /** Also accepts a finished or reported match, and removes its result, events and report. */
  shouldDiscardResult: z.boolean().default(false),
});

export const postponeMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/postpone',
  summary: "Postpone a match, and with `includesSameDay` the league's others on its date",
  body: callOffBodySchema.extend({ includesSameDay: z.boolean().default(false) }),
});

export const cancelMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/cancel',
  summary: 'Cancel an unplayed match, or with `shouldDiscardResult` an unconfirmed one',
  body: callOffBodySchema,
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
  body: scoreChangeBodySchema,
});

export const enterResultEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/result',
  summary:
    "Enter a result, which is reported or with `shouldConfirm` confirmed; a 0-0 walkover takes the league's score",
  body: scoreBodySchema.extend({ outcome: z.enum(MATCH_OUTCOMES).default('played') }),
});

export const editMatchEventsEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/events',
  summary:
    'Add and delete goals, cards and substitutions; without `shouldConfirm` an unplayed or confirmed match becomes reported',
  body: reasonBodySchema
    .extend({
      shouldConfirm: shouldConfirmSchema,
      expectedVersion: versionSchema,
      addedEvents: z.array(organizerEventSchema).max(LIMITS.eventsPerBatch).default([]),
      deletedEventIds: eventIdsSchema.default([]),
    })
    .refine((body) => body.addedEvents.length + body.deletedEventIds.length > 0, {
      path: ['addedEvents'],
      message: 'must not be empty when deletedEventIds is',
    }),
});

export const assignShirtNumberEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/number-assignments',
  summary: "Tie an unknown number's events to a player; a confirmed match returns to reported",
  body: z.object({ teamId: idSchema, shirtNumber: shirtNumberSchema, playerId: idSchema }),
});

export const resolveConflictEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/conflict-resolution',
  summary:
    'Select which events count, whether the override stands and whether a pending report does',
  body: reasonBodySchema.extend({
    expectedVersion: versionSchema,
    countedEventIds: eventIdsSchema,
    shouldKeepScoreOverride: z.boolean(),
    shouldAcceptReport: z.boolean(),
  }),
});

export const remindRefereeEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/referee-reminder',
  summary: 'Ask the referee for the report, at most once every 10 minutes',
  response: z.object({ remindedAt: z.string() }),
});
