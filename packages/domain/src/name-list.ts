import { normalizeText } from './text';

// "1. ", "2) ", "- ", "* " or "• " at the start of a line, as typed in a chat message.
const LIST_MARKER = /^(\d+[.)]|[-*•])\s+/;

/** Reads one name from each line or spreadsheet cell of pasted text. */
export function parseNameList(text: string): string[] {
  const entries = text
    .split(/[\r\n\t]/)
    .map((entry) => entry.replace(/\s+/g, ' ').trim())
    .filter((entry) => entry !== '');
  // A marker on only some lines is part of a name, as in "1. FC Alameda".
  const isMarkedList = entries.length > 1 && entries.every((entry) => LIST_MARKER.test(entry));
  return isMarkedList ? entries.map((entry) => entry.replace(LIST_MARKER, '')) : entries;
}

/** `names` without repeats and without `existingNames`, ignoring case and accents. */
export function selectNewNames(
  names: readonly string[],
  existingNames: readonly string[],
): string[] {
  const seenNames = new Set(existingNames.map(normalizeText));
  const newNames = [];
  for (const name of new Set(names)) {
    if (!seenNames.has(normalizeText(name))) newNames.push(name);
    seenNames.add(normalizeText(name));
  }
  return newNames;
}
