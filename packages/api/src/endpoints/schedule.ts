import { CLASH_TYPES, LIMITS, MAX_LEG_COUNT, normalizeText, type WeeklySlot } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  reasonSchema,
  roundParameterSchema,
  roundSchema,
  timeSchema,
} from '../schemas/fields';
import { matchSummarySchema } from '../schemas/match';
import { matchActionDefinition } from './match-results';

function areSlotsDistinct(slots: WeeklySlot[]): boolean {
  const keys = slots.map((slot) => `${slot.weekday} ${slot.time} ${normalizeText(slot.venue)}`);
  return new Set(keys).size === keys.length;
}

const schedulePlanSchema = z.object({
  legCount: z.int().min(1).max(MAX_LEG_COUNT),
  /** Dates and times are local to the league's time zone. */
  startDate: dateSchema,
  /** `weekday` 1 is Monday. `venue` is a name, and publishing a new name creates the venue. */
  slots: z
    .array(z.object({ weekday: z.int().min(1).max(7), time: timeSchema, venue: nameSchema }))
    .max(LIMITS.weeklySlots)
    .refine(areSlotsDistinct, 'must not repeat a slot'),
  blackoutDates: z.array(dateSchema).max(LIMITS.blackoutDates),
});
export type SchedulePlan = z.infer<typeof schedulePlanSchema>;

const schedulePreviewSchema = z.object({
  /** By kickoff. Empty while `missingSlotCount` is above 0. */
  matches: z.array(
    z.object({
      round: z.int(),
      homeTeamId: z.string(),
      awayTeamId: z.string(),
      kickoffAt: z.string(),
      venue: z.string(),
    }),
  ),
  missingSlotCount: z.int(),
  /** Existing matches that have started or await review, and stay as they are. */
  keptMatchCount: z.int(),
  /** Existing unplayed matches that take a slot of the new schedule. */
  reusedMatchCount: z.int(),
  /** Existing unplayed matches that publishing cancels or deletes. */
  droppedMatchCount: z.int(),
});
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;

const clashSchema = z.object({
  type: z.enum(CLASH_TYPES),
  /** The id of the venue, team or referee. */
  resourceId: z.string(),
  matchId: z.string(),
  /** Null when the referee is busy in another league. */
  otherMatchId: z.string().nullable(),
  suggestedRefereeId: z.string().nullable(),
  suggestedSlot: z.object({ kickoffAt: z.string(), venue: z.string().nullable() }).nullable(),
});
export type ScheduleClash = z.infer<typeof clashSchema>;

export const getSchedulePlanEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/schedule',
  summary: 'Read the plan that was last published',
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ plan: schedulePlanSchema.nullable() }),
});

export const previewScheduleEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/schedule/preview',
  summary: 'Compute the matches that publishing a plan would schedule; stores nothing',
  authentication: 'required',
  params: idParamsSchema,
  body: schedulePlanSchema,
  response: schedulePreviewSchema,
});

export const publishScheduleEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/schedule',
  summary: 'Generate or regenerate the round robin; started matches stay as they are',
  authentication: 'required',
  params: idParamsSchema,
  body: schedulePlanSchema,
  response: z.object({ matchCount: z.int() }),
});

export const listClashesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/clashes',
  summary: "Count a league's clashes, and list the earliest 50 (of `round`, if given) with fixes",
  authentication: 'required',
  params: idParamsSchema,
  query: z.object({ round: roundParameterSchema.optional() }),
  response: z.object({
    clashCount: z.int(),
    roundsWithClashes: z.array(z.int()),
    clashes: z.array(clashSchema),
  }),
});

export const rescheduleMatchEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/reschedule',
  summary:
    'Move a match; a postponed or cancelled one returns to scheduled, an ended one needs a past date',
  body: z.object({
    kickoffAt: instantSchema,
    /** A name. Null clears the venue, and an absent value keeps it. */
    venue: nameSchema.nullish(),
    round: roundSchema.optional(),
    reason: reasonSchema.optional(),
  }),
});

export const swapMatchSidesEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/swap-sides',
  summary: 'Swap the home and away teams of an unplayed match',
});

export const swapMatchSlotsEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/swap-slots',
  summary: 'Swap the kickoff, venue and referee of two scheduled matches',
  body: z.object({ otherMatchId: idSchema }),
});

export const shiftRoundEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/rounds/:round/shift',
  summary: "Move a round's scheduled and postponed matches by whole days",
  authentication: 'required',
  params: idParamsSchema.extend({ round: roundParameterSchema }),
  body: z.object({
    dayCount: z.int().min(-LIMITS.roundShiftDays).max(LIMITS.roundShiftDays),
    includesLaterRounds: z.boolean().default(false),
    reason: reasonSchema.optional(),
  }),
  response: z.object({ matchCount: z.int() }),
});

export const listRefereeAssignmentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/referee-assignments',
  summary: "Count a referee's scheduled matches, or the unassigned ones, and list the next 12",
  authentication: 'required',
  params: idParamsSchema,
  query: z.object({ refereeId: idSchema.optional() }),
  response: z.object({ matchCount: z.int(), matches: z.array(matchSummarySchema) }),
});

export const assignRefereesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/referee-assignments',
  summary: 'Assign referees to scheduled matches, evenly and without clashes',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({
    round: roundSchema.optional(),
    /** Also redistributes future matches that already have a referee. */
    replacesExisting: z.boolean().default(false),
  }),
  response: z.object({ assignedCount: z.int(), unassignedCount: z.int() }),
});
