import { LIMITS } from '@league/domain';
import { ParseError } from '../import-error';
import { normalizeValue, parseName, readInteger, removeRemarks } from './text';

const ROUND_WORD =
  '(?:jornada|jor|j|fecha|ronda|semana|round|rd|r|match ?(?:day|week)|game ?week|week|wk|md|gw|regular season)';
const WORD_THEN_NUMBER = new RegExp(`^${ROUND_WORD}[ .:#-]*(?:n[o°.]* ?)?(\\d+)(?![./-]?\\d)`);
const NUMBER_THEN_WORD = new RegExp(
  `^(\\d+)\\.?(?:st|nd|rd|th|[a-z]{0,2}[ao]|°)?(?:$| ${ROUND_WORD}\\b)`,
);

/** Splits "Jornada 3 (12/09/2026)" into 3 and the rest; null when it starts with no round. */
export function readRoundPrefix(cell: string): { round: number; remainder: string } | null {
  const text = normalizeValue(cell);
  const match = WORD_THEN_NUMBER.exec(text) ?? NUMBER_THEN_WORD.exec(text);
  return match && { round: Number(match[1]), remainder: text.slice(match[0].length) };
}

function readRoundNumber(cell: string): number | null {
  return readInteger(removeRemarks(cell)) ?? readRoundPrefix(cell)?.round ?? null;
}

export function isRoundNumber(cell: string): boolean {
  const round = readRoundNumber(cell);
  return round !== null && round <= LIMITS.round;
}

/** A number, or a label such as "Final" as it was written. */
export function parseRound(cell: string): number | string | null {
  const round = readRoundNumber(cell);
  if (round === null) return parseName(cell);
  if (round < 1 || round > LIMITS.round) {
    const message = `round must be from 1 to ${LIMITS.round}, received "${cell}"`;
    throw new ParseError('invalid_round', message, cell);
  }
  return round;
}
