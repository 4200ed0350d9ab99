import { idSchema } from '@league/api';
import fc from 'fast-check';

const UNKNOWN_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

const WRONG_TYPES = [null, [], {}, true];
const IDS = [UNKNOWN_ID, `${UNKNOWN_ID}\0`, 'not-an-id'];
const NUMBERS = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const TEXTS = ['', 'a\0', 'a\ud800', '\u0301', `\\'"%_&|!:*(<$t({{`, '__proto__', 'x'.repeat(3000)];
const DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2999-12-31', '9999-12-31'];
const INSTANTS = [
  ...DATES.map((date) => `${date}T23:59:59Z`),
  '2027-01-01T10:00:00+23:59',
  `2027-01-01T10:00:00.${'9'.repeat(200)}Z`,
];
const SORT_KEYS = [
  ...NUMBERS,
  ...INSTANTS.map((instant) => [instant, UNKNOWN_ID]),
  ...DATES.map((date) => [date, Number.MAX_SAFE_INTEGER]),
  ['2027-01-01T10:00:00Z', 'a\0'],
];

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** The values that are most likely to pass the validation of `parameter` and fail after it. */
export function listEdgeValues({ path, value }) {
  if (path.at(-1) === 'cursor') return ['a\0', ...SORT_KEYS.map(encodeCursor)];
  if (value === undefined) return [null, 'a\0', 'a\ud800', -1, 2 ** 31, 1e308, UNKNOWN_ID];
  if (typeof value === 'number') return NUMBERS;
  if (typeof value !== 'string') return WRONG_TYPES;
  if (idSchema.safeParse(value).success) return IDS;
  if (/^\d{4}-\d\d-\d\d/.test(value)) return value.includes('T') ? INSTANTS : DATES;
  return TEXTS;
}

export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(...WRONG_TYPES),
  fc.constantFrom(...IDS, ...NUMBERS, ...TEXTS, ...DATES, ...INSTANTS),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Already percent-encoded, because encodeURIComponent cannot produce invalid UTF-8. */
export const MALFORMED_SEGMENTS = [
  '%00',
  '%',
  '%ff',
  '%ED%A0%80',
  'a%2Fb',
  'a'.repeat(3000),
  UNKNOWN_ID,
];
