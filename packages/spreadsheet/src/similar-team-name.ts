import { groupBy, normalizeText } from '@league/domain';

const CLUB_WORDS = /\b(fc|afc|cf|cd|ud|sd|ad|club|the)\b/g;

function getComparisonKey(name: string): string {
  return normalizeText(name)
    .replace(/[^\p{L}\d ]/gu, '')
    .replace(CLUB_WORDS, '')
    .replace(/ /g, '');
}

/** Returns a lookup of another name that differs only in punctuation or a word such as "FC". */
export function createSimilarNameLookup(teamNames: string[]): (name: string) => string | undefined {
  const namesByKey = groupBy(teamNames, getComparisonKey);
  return (name) => namesByKey.get(getComparisonKey(name))?.find((other) => other !== name);
}
