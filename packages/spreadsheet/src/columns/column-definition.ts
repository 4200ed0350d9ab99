import { normalizeValue, removeRemarks } from '../values/text';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Headers are in the form that `getHeaderKey` returns, the preferred one first. */
export interface ColumnDefinition<Field extends string> {
  field: Field;
  headers: string[];
  /** Headers with other meanings too, which count only when the column's values fit. */
  ambiguousHeaders?: string[];
  isValue(cell: string): boolean;
}

const STOP_WORDS = new Set(['de', 'del', 'la', 'el', 'y', 'of', 'the', 'and']);
// Data tools rename a second "Goles" to "Goles.1", which is not the goals of team 1.
const DUPLICATE_SUFFIX = /\.\d$/;
// As in "Date dd/mm/yyyy" and "Time HH:MM".
const FORMAT_HINT = /^(dd|mm|yy|yyyy|aa|aaaa|hh)$/;

/** "Nº de camiseta" gives "nocamiseta"; "HomeTeam" and "home_team" give "hometeam". */
export function getHeaderKey(header: string): string {
  return normalizeValue(header)
    .replace(DUPLICATE_SUFFIX, '')
    .split(/[^\p{L}\d#]+/u)
    .filter((word) => !STOP_WORDS.has(word) && !FORMAT_HINT.test(word))
    .join('');
}

/** With and without remarks, which matter in "Goles (local)" but not in "Hora (CET)". */
export function getHeaderKeys(header: string): string[] {
  return [getHeaderKey(header), getHeaderKey(removeRemarks(header))];
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Every pair in both word orders: "hometeam" and "teamhome". */
export function combineWords(words: string[], otherWords: string[]): string[] {
  return words.flatMap((word) => otherWords.flatMap((other) => [word + other, other + word]));
}

export function countKnownHeaders(
  cells: string[],
  definitions: readonly ColumnDefinition<string>[],
): number {
  const keys = new Set(cells.flatMap(getHeaderKeys));
  return definitions.filter(({ headers }) => headers.some((header) => keys.has(header))).length;
}
