import { ATTENTION_REASONS, MATCH_OUTCOMES, PLAYER_FLAG_TYPES } from '@league/domain';
import * as z from 'zod';
import {
  matchEventSchema,
  matchReportSchema,
  matchRostersSchema,
  matchSummarySchema,
} from './match';

const reportFlagSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('conflict') }),
  z.object({
    type: z.enum(PLAYER_FLAG_TYPES),
    side: z.enum(['home', 'away']),
    shirtNumber: z.int(),
    displayName: z.string().nullable(),
  }),
]);

const reportContentSchema = z.object({
  notes: z.string(),
  outcome: z.enum(MATCH_OUTCOMES),
  homeShootoutScore: z.int().nullable(),
  awayShootoutScore: z.int().nullable(),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

/** A match as its league's organizers see it in a list. */
export const organizerMatchSchema = matchSummarySchema.extend({
  attentionReason: z.enum(ATTENTION_REASONS).nullable(),
  /** Players sent off, by a red card or a second yellow. */
  redCardCount: z.int(),
  flags: z.array(reportFlagSchema),
  report: matchReportSchema.extend(reportContentSchema.shape),
  refereeRemindedAt: z.string().nullable(),
  pointsShootoutWin: z.int(),
  /** In a second leg, the goals that its home and away team scored in the first. */
  firstLegScore: z.object({ homeScore: z.int(), awayScore: z.int() }).nullable(),
});
export type OrganizerMatch = z.infer<typeof organizerMatchSchema>;

export const matchReviewSchema = organizerMatchSchema.extend({
  events: z.array(matchEventSchema),
  rosters: matchRostersSchema,
  /** What referees' phones sent that awaits review. Of several reports, the latest. */
  pendingItems: z.object({
    events: z.array(matchEventSchema),
    deletedEventIds: z.array(z.string()),
    report: reportContentSchema.nullable(),
  }),
});
export type MatchReview = z.infer<typeof matchReviewSchema>;
