import { normalizeText } from '@league/domain';
import { ParseError } from '../import-error';
import { normalizeValue, requireNameLength } from './text';

const VERSUS_SEPARATORS = [/ (?:vs?\.?|v\/s|versus|contra) /i, / [-–—x] /i];
const BYE = /^\W*(bye|descansa|descanso|libre|equipo libre)\W*$|^(bye|descansa|libre):/;

/** The two names in "Ribera vs Norte" or "Ribera - Norte"; otherwise null. */
export function splitTeamNames(cell: string): string[] | null {
  const splits = VERSUS_SEPARATORS.map((separator) => cell.split(separator));
  return splits.find((names) => names.length === 2) ?? null;
}

export function isBye(cell: string): boolean {
  return BYE.test(normalizeValue(cell));
}

export function parseTeamNames([homeTeamName = '', awayTeamName = '']: string[]): {
  homeTeamName: string;
  awayTeamName: string;
} {
  if (!homeTeamName || !awayTeamName) {
    const name = homeTeamName || awayTeamName;
    throw new ParseError('missing_team', `a match needs two teams, received only "${name}"`, name);
  }
  if (normalizeText(homeTeamName) === normalizeText(awayTeamName)) {
    const message = `homeTeamName and awayTeamName are both "${homeTeamName}"`;
    throw new ParseError('same_team', message, homeTeamName);
  }
  return {
    homeTeamName: requireNameLength(homeTeamName),
    awayTeamName: requireNameLength(awayTeamName),
  };
}
