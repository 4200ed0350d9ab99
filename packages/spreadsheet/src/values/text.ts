import { LIMITS, normalizeText } from '@league/domain';
import { ParseError } from '../import-error';

const ASCII_WORD = /^[!-~]*$/;
const PLACEHOLDER =
  /^([-?:./_ ]*|#?n\/[ad]|na|nan|nat|null|none|\\n|s\/[nd]|t\.?b\.?[acd]\.?|unknown|pendiente|(por|a|sin) (definir|confirmar|determinar|asignar|designar|fecha|hora))$/;

/** Lower case, without accents, with ASCII digits and one kind of dash. */
export function normalizeValue(text: string): string {
  // Most cells are one ASCII word, and each is normalized several times.
  if (ASCII_WORD.test(text)) return text.toLowerCase();
  return normalizeText(text.normalize('NFKC')).replace(/[\p{Pd}\u2212]/gu, '-');
}

/** Removes remarks such as a half-time score or "(P)". */
export function removeRemarks(text: string): string {
  return text.replace(/\([^)]*\)|\[[^\]]*\]|\*/g, ' ').trim();
}

/** True for an empty cell and for what people type in its place: "-", "TBC", "por definir". */
export function isAbsent(text: string): boolean {
  return PLACEHOLDER.test(normalizeValue(text));
}

/** Also reads "3.0" and "3E+00", as data tools and number formats write an integer. */
export function readInteger(text: string): number | null {
  const numeral = normalizeValue(text).replace(',', '.');
  const isNumeral = /^\+?\d+(\.0{0,2}|(\.\d+)?e\+\d\d)?$/.test(numeral);
  return isNumeral && Number.isInteger(Number(numeral)) ? Number(numeral) : null;
}

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function requireNameLength(name: string): string {
  if (name.length > LIMITS.nameLength) {
    const message = `a name has at most ${LIMITS.nameLength} characters, received "${name}"`;
    throw new ParseError('name_too_long', message, name);
  }
  return name;
}

export function parseName(text: string): string | null {
  return isAbsent(text) ? null : requireNameLength(text);
}
