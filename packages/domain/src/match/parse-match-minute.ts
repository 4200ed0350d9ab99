import { LIMITS } from '../limits';
import type { MatchTime } from './match-event';

/** Reads `67` or `45+2` as written on a paper sheet. Null for any other text. */
export function parseMatchMinute(text: string, halfLengthMinutes: number): MatchTime | null {
  const parts = /^(\d{1,3})(?:\+(\d{1,2}))?$/.exec(text.replace(/[\s'′’]/g, ''));
  const minute = Number(parts?.[1]);
  if (!parts || minute > LIMITS.minute) return null;
  return { period: minute > halfLengthMinutes ? 2 : 1, minute, addedMinute: Number(parts[2] ?? 0) };
}
