import { sumBy } from '../collections';
import type { SanctionReason } from '../league-rules';

// Every instant here is a UTC string of Date.toISOString(), so string order is time order.

export const SANCTION_ADJUSTMENT_TYPES = ['add', 'extend', 'lift'] as const;
type SanctionAdjustmentType = (typeof SANCTION_ADJUSTMENT_TYPES)[number];

/** An organizer's decision about one sanction. `add` creates a manual sanction. */
export interface SanctionAdjustment {
  playerId: string;
  sanctionKey: string;
  type: SanctionAdjustmentType;
  /** The causing match of a manual sanction, if it has one. */
  matchId: string | null;
  /** The matches that it adds; 0 for `lift`. */
  matchCount: number;
  /** It applies to matches that kick off after this instant, or to every match when null. */
  effectiveAt: string | null;
}

export interface Sanction {
  /** Unique among one player's sanctions, and the same in every replay. */
  key: string;
  playerId: string;
  matchId: string | null;
  reason: SanctionReason;
  /** It is served by matches that kick off after this instant, or by any match when null. */
  effectiveAt: string | null;
  adjustments: SanctionAdjustment[];
  servedMatches: { id: string; kickoffAt: string }[];
}

type SanctionProgress = Pick<Sanction, 'reason' | 'adjustments' | 'servedMatches'>;

function isEffective(effectiveAt: string | null, kickoffAt: string): boolean {
  return effectiveAt === null || effectiveAt < kickoffAt;
}

export function isSanctionLifted({ adjustments }: SanctionProgress): boolean {
  return adjustments.some((adjustment) => adjustment.type === 'lift');
}

/** The full length: one match for a card, plus what organizers added. */
export function countSanctionMatches({ reason, adjustments }: SanctionProgress): number {
  const automaticMatchCount = reason === 'manual' ? 0 : 1;
  return automaticMatchCount + sumBy(adjustments, (adjustment) => adjustment.matchCount);
}

export function countMatchesRemaining(sanction: SanctionProgress): number {
  if (isSanctionLifted(sanction)) return 0;
  return countSanctionMatches(sanction) - sanction.servedMatches.length;
}

/** Whether `sanction` had matches remaining at `kickoffAt`, ignoring all that happened later. */
export function isSanctionActiveAt(sanction: Sanction, kickoffAt: string): boolean {
  if (!isEffective(sanction.effectiveAt, kickoffAt)) return false;
  const matchesRemaining = countMatchesRemaining({
    reason: sanction.reason,
    adjustments: sanction.adjustments.filter((row) => isEffective(row.effectiveAt, kickoffAt)),
    servedMatches: sanction.servedMatches.filter((match) => match.kickoffAt < kickoffAt),
  });
  return matchesRemaining > 0;
}
