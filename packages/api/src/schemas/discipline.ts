import { SANCTION_REASONS } from '@league/domain';
import * as z from 'zod';
import { matchSummarySchema } from './match';
import { rosterPlayerSchema, teamSummarySchema } from './team';

/** A player with their current team and number, or their last ones when `isActive` is false. */
export const leaguePlayerSchema = rosterPlayerSchema.extend({
  team: teamSummarySchema,
  isActive: z.boolean(),
});
export type LeaguePlayer = z.infer<typeof leaguePlayerSchema>;

/** A match from the side of one player's team. */
export const opponentMatchSchema = matchSummarySchema
  .pick({ id: true, round: true, knockout: true, kickoffAt: true })
  .extend({ opponent: teamSummarySchema });
export type OpponentMatch = z.infer<typeof opponentMatchSchema>;

export const playerSanctionSchema = z.object({
  key: z.string(),
  reason: z.enum(SANCTION_REASONS),
  /** The causing match. A manual sanction may have none. */
  matchId: z.string().nullable(),
  /** It is served by later matches. Null when it was carried over from another season. */
  effectiveAt: z.string().nullable(),
  matchCount: z.int(),
  matchesRemaining: z.int(),
  servedMatchIds: z.array(z.string()),
  isLifted: z.boolean(),
});
export type PlayerSanction = z.infer<typeof playerSanctionSchema>;

/** All of one player's unserved sanctions together. */
export const suspensionSchema = z.object({
  /** In the order in which they are served, without repeats. */
  reasons: z.array(z.enum(SANCTION_REASONS)),
  matchesRemaining: z.int(),
  /** The matches that will serve it, as far as they are scheduled. */
  missedMatches: z.array(opponentMatchSchema),
});
export type Suspension = z.infer<typeof suspensionSchema>;

/** From confirmed matches. */
export const playerDisciplineSchema = z.object({
  yellowCardCount: z.int(),
  /** Dismissals, by a red or by a second yellow. */
  redCardCount: z.int(),
  /** 1 means that the next yellow gives a sanction. */
  yellowsUntilSuspension: z.int(),
  /** Oldest first, served and lifted ones included. */
  sanctions: z.array(playerSanctionSchema),
  suspension: suspensionSchema.nullable(),
});
export type PlayerDiscipline = z.infer<typeof playerDisciplineSchema>;
