import { MINUTE_MS } from '../local-time';

const FULL_SIZE_HALF_MINUTES = 40;
const FULL_SIZE_BREAK_MINUTES = 15;
const SHORT_BREAK_MINUTES = 5;

/** From `startMs` up to, and not including, `endMs`. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Both halves and the break between them. */
export function getMatchDurationMinutes(halfLengthMinutes: number): number {
  const breakMinutes =
    halfLengthMinutes >= FULL_SIZE_HALF_MINUTES ? FULL_SIZE_BREAK_MINUTES : SHORT_BREAK_MINUTES;
  return 2 * halfLengthMinutes + breakMinutes;
}

export function getMatchInterval(kickoffAt: string, halfLengthMinutes: number): TimeInterval {
  const startMs = Date.parse(kickoffAt);
  return { startMs, endMs: startMs + getMatchDurationMinutes(halfLengthMinutes) * MINUTE_MS };
}

export function isOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
