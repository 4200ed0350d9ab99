import {
  LEVEL_TIE_RULES,
  MATCH_EVENT_TYPES,
  MATCH_OUTCOMES,
  MATCH_STATUSES,
  PERIOD_EVENT_TYPES,
  PLAYER_EVENT_TYPES,
  isPlayerEventType,
} from '@league/domain';
import * as z from 'zod';
import {
  addedMinuteSchema,
  idSchema,
  instantSchema,
  minuteSchema,
  periodSchema,
  shirtNumberSchema,
  versionSchema,
} from './fields';
import { rosterPlayerSchema, teamSummarySchema } from './team';

const eventSourceSchema = z.enum(['tap', 'voice', 'organizer']);

/** An event as a referee's phone sends it. A tombstone is the same event with `deleted: true`. */
export const eventInputSchema = z
  .object({
    id: idSchema,
    type: z.enum([...PERIOD_EVENT_TYPES, ...PLAYER_EVENT_TYPES]),
    period: periodSchema,
    minute: minuteSchema,
    addedMinute: addedMinuteSchema.nullish(),
    teamId: idSchema.nullish(),
    shirtNumber: shirtNumberSchema.nullish(),
    shirtNumberIn: shirtNumberSchema.nullish(),
    playerId: idSchema.nullish(),
    incomingPlayerId: idSchema.nullish(),
    source: eventSourceSchema,
    /** By the phone's clock. */
    createdAt: instantSchema,
    deleted: z.boolean().optional(),
    baseVersion: versionSchema.optional(),
    /** Typed after the match, so followers are not alerted to it. */
    isRetroactive: z.boolean().optional(),
  })
  .refine((event) => !isPlayerEventType(event.type) || event.teamId, {
    path: ['teamId'],
    message: 'is required for a player event',
  })
  .refine(
    (event) =>
      !['yellow', 'red', 'sub'].includes(event.type) || event.shirtNumber || event.playerId,
    {
      path: ['shirtNumber'],
      message: 'is required for a card or a substitution',
    },
  )
  .refine((event) => event.type !== 'sub' || event.shirtNumberIn || event.incomingPlayerId, {
    path: ['shirtNumberIn'],
    message: 'is required for a substitution',
  });
export type EventInput = z.infer<typeof eventInputSchema>;

export const matchEventSchema = z.object({
  id: z.string(),
  type: z.enum(MATCH_EVENT_TYPES),
  period: z.int(),
  minute: z.int(),
  addedMinute: z.int(),
  sequence: z.int(),
  teamId: z.string().nullable(),
  shirtNumber: z.int().nullable(),
  shirtNumberIn: z.int().nullable(),
  playerId: z.string().nullable(),
  incomingPlayerId: z.string().nullable(),
  /** Null for a number outside the roster or a deleted account; shown as "Player #N". */
  playerName: z.string().nullable(),
  incomingPlayerName: z.string().nullable(),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
  reason: z.string().nullable(),
  source: eventSourceSchema,
  /** By the recording phone's clock. */
  createdAt: z.string(),
  /** `createdAt` corrected to the server's clock. */
  occurredAt: z.string(),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

export const refereeSchema = z.object({ id: z.string(), displayName: z.string().nullable() });

export const matchSummarySchema = z.object({
  id: z.string(),
  league: z.object({
    id: z.string(),
    name: z.string(),
    isPublic: z.boolean(),
    timeZone: z.string(),
    halfLengthMinutes: z.int(),
    walkoverWinnerScore: z.int(),
    walkoverLoserScore: z.int(),
  }),
  stageId: z.string(),
  groupId: z.string().nullable(),
  round: z.int(),
  /** Set in a knockout stage. `teamCount` is 2 for the final, 4 for the semi-finals, and so on. */
  knockout: z
    .object({
      teamCount: z.int(),
      isThirdPlace: z.boolean(),
      leg: z.int(),
      legCount: z.int(),
      levelTieRule: z.enum(LEVEL_TIE_RULES),
    })
    .nullable(),
  homeTeam: teamSummarySchema,
  awayTeam: teamSummarySchema,
  kickoffAt: z.string(),
  venue: z.object({ id: z.string(), name: z.string(), address: z.string().nullable() }).nullable(),
  referee: refereeSchema.nullable(),
  status: z.enum(MATCH_STATUSES),
  outcome: z.enum(MATCH_OUTCOMES),
  homeScore: z.int(),
  awayScore: z.int(),
  homeShootoutScore: z.int().nullable(),
  awayShootoutScore: z.int().nullable(),
  hasScoreOverride: z.boolean(),
  period: z.int(),
  periodStartedAt: z.string().nullable(),
  lastRefereeContactAt: z.string().nullable(),
  hasConflict: z.boolean(),
  version: z.int(),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;

/** `events` holds the events that count, in timeline order. */
export const matchDetailSchema = matchSummarySchema.extend({ events: z.array(matchEventSchema) });
export type MatchDetail = z.infer<typeof matchDetailSchema>;

const matchPlayerSchema = rosterPlayerSchema.extend({
  /** Ticked as present in the report. */
  isPresent: z.boolean(),
  /** From every finished, reported or confirmed match before this one. */
  isSuspended: z.boolean(),
  /** From the same matches. 1 means that a yellow in this match gives a sanction. */
  yellowsUntilSuspension: z.int(),
  /** Below the knockout stage's minimum of appearances. */
  isIneligible: z.boolean(),
});
export type MatchPlayer = z.infer<typeof matchPlayerSchema>;

export const matchRostersSchema = z.object({
  home: z.array(matchPlayerSchema),
  away: z.array(matchPlayerSchema),
});
export type MatchRosters = z.infer<typeof matchRostersSchema>;

export const matchReportSchema = z.object({
  notes: z.string(),
  submittedAt: z.string().nullable(),
  /** Set from a reopening until the next report, result or confirmation. */
  reopenReason: z.string().nullable(),
});
