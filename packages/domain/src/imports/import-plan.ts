import { selectNewNames } from '../name-list';
import { normalizeText } from '../text';

/** `keep`: the row differs from a stored record that an import never changes. */
export const IMPORT_ACTIONS = ['create', 'update', 'unchanged', 'keep', 'reject'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

export const IMPORT_REJECTIONS = [
  'same_team',
  'duplicate_match',
  'too_many_rounds',
  'team_withdrawn',
  'duplicate_player',
  'shirt_number_taken',
  'roster_full',
] as const;
export type ImportRejection = (typeof IMPORT_REJECTIONS)[number];

export interface RejectedRow {
  action: 'reject';
  rejection: ImportRejection;
}

export interface ImportTeam {
  name: string;
  isWithdrawn: boolean;
}

export function rejectRow(rejection: ImportRejection): RejectedRow {
  return { action: 'reject', rejection };
}

/** Returns a test of whether a name belongs to a withdrawn team. */
export function createWithdrawalCheck(teams: readonly ImportTeam[]): (name: string) => boolean {
  const withdrawnNames = new Set(
    teams.filter((team) => team.isWithdrawn).map((team) => normalizeText(team.name)),
  );
  return (name) => withdrawnNames.has(normalizeText(name));
}

/** The first spelling of each name that no stored record has. */
export function listNewNames(
  names: readonly string[],
  storedRecords: readonly { name: string }[],
): string[] {
  const storedNames = storedRecords.map((record) => record.name);
  return selectNewNames(names, storedNames);
}

/** The rows whose key an earlier row has. A row with a null key is never a duplicate. */
export function findDuplicateRows<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string | null,
): Set<Row> {
  const seenKeys = new Set<string | null>();
  const duplicates = new Set<Row>();
  for (const row of rows) {
    const key = getKey(row);
    if (key !== null && seenKeys.has(key)) duplicates.add(row);
    seenKeys.add(key);
  }
  return duplicates;
}

/**
 * Pairs each row with at most one stored record, and the reverse. Each criterion is tried on every
 * row before the next, so that a loose match never takes the record of an exact one.
 */
export function pairRows<Row, Stored>(
  rows: readonly Row[],
  listCandidates: (row: Row) => readonly Stored[],
  criteria: readonly ((row: Row, stored: Stored) => boolean)[],
): Map<Row, Stored> {
  const pairs = new Map<Row, Stored>();
  const pairedRecords = new Set<Stored>();
  const candidatesByRow = new Map(rows.map((row) => [row, listCandidates(row)]));
  for (const isSame of criteria) {
    for (const [row, candidates] of candidatesByRow) {
      if (pairs.has(row)) continue;
      const stored = candidates.find((record) => isSame(row, record) && !pairedRecords.has(record));
      if (stored === undefined) continue;
      pairs.set(row, stored);
      pairedRecords.add(stored);
    }
  }
  return pairs;
}
