import { MATCH_STATUSES, TIE_DECISIONS } from '@league/domain';
import * as z from 'zod';
import { teamSummarySchema } from './team';

const bracketSideSchema = z.object({
  /** Null while an earlier tie is undecided, and for a bye. */
  team: teamSummarySchema.nullable(),
  seed: z.int().nullable(),
  isBye: z.boolean(),
  isWinner: z.boolean(),
  /** The team's goals in each leg that has started. */
  legScores: z.array(z.int()),
  aggregateScore: z.int().nullable(),
  shootoutScore: z.int().nullable(),
});
export type BracketSide = z.infer<typeof bracketSideSchema>;

const bracketLegSchema = z.object({
  leg: z.int(),
  kickoffAt: z.string(),
  /** Null until both teams are known. */
  match: z.object({ id: z.string(), status: z.enum(MATCH_STATUSES) }).nullable(),
});
export type BracketLeg = z.infer<typeof bracketLegSchema>;

const bracketTieSchema = z.object({
  position: z.int(),
  sides: z.array(bracketSideSchema),
  /** Empty for a tie that is decided without a match. */
  legs: z.array(bracketLegSchema),
  decidedBy: z.enum(TIE_DECISIONS).nullable(),
});
export type BracketTie = z.infer<typeof bracketTieSchema>;

export const bracketSchema = z.object({
  rounds: z.array(
    z.object({ teamCount: z.int(), isReseeded: z.boolean(), ties: z.array(bracketTieSchema) }),
  ),
  thirdPlace: bracketTieSchema.nullable(),
  champion: teamSummarySchema.nullable(),
  hasStarted: z.boolean(),
});
export type Bracket = z.infer<typeof bracketSchema>;
