import { listRoundSizes } from './bracket';

interface SeedingRow {
  teamId: string;
  isWithdrawn: boolean;
  matchCount: number;
  points: number;
  goalDifference: number;
  goalsFor: number;
}

/** `rows` is in rank order. */
interface SeedingTable {
  rows: readonly SeedingRow[];
}

interface Qualifier extends SeedingRow {
  tableIndex: number;
  rowIndex: number;
}

interface Pairing {
  higher: Qualifier;
  lower: Qualifier;
}

// Per match, because groups can differ in size.
function compareQualifiers(first: Qualifier, second: Qualifier): number {
  const compareAverages = (field: 'points' | 'goalDifference' | 'goalsFor'): number =>
    second[field] / (second.matchCount || 1) - first[field] / (first.matchCount || 1);
  return (
    first.rowIndex - second.rowIndex ||
    compareAverages('points') ||
    compareAverages('goalDifference') ||
    compareAverages('goalsFor') ||
    first.tableIndex - second.tableIndex
  );
}

/** The best `teamCount` teams: every table's winner, then the runners-up, and so on. */
export function selectQualifiers(tables: readonly SeedingTable[], teamCount: number): Qualifier[] {
  return tables
    .flatMap(({ rows }, tableIndex) =>
      rows
        .filter((row) => !row.isWithdrawn)
        .map((row, rowIndex) => ({ ...row, tableIndex, rowIndex })),
    )
    .sort(compareQualifiers)
    .slice(0, teamCount);
}

/** Swaps the lower seed of each pairing within one table with the nearest one that allows it. */
function separateTables(pairings: Pairing[]): void {
  for (const [index, pairing] of pairings.entries()) {
    const { tableIndex, rowIndex } = pairing.lower;
    if (pairing.higher.tableIndex !== tableIndex) continue;
    const getRowDistance = (other: Pairing): number => Math.abs(other.lower.rowIndex - rowIndex);
    const getSeedDistance = (other: Pairing): number => Math.abs(pairings.indexOf(other) - index);
    const [nearest] = pairings
      .filter(({ higher, lower }) => ![higher.tableIndex, lower.tableIndex].includes(tableIndex))
      .sort(
        (first, second) =>
          getRowDistance(first) - getRowDistance(second) ||
          getSeedDistance(first) - getSeedDistance(second),
      );
    if (nearest) [pairing.lower, nearest.lower] = [nearest.lower, pairing.lower];
  }
}

/**
 * Team ids in seed order. Two teams of one table meet in the first round only when that table
 * supplies more than half of the teams without a bye.
 */
export function seedFromTables(tables: readonly SeedingTable[], teamCount: number): string[] {
  const qualifiers = selectQualifiers(tables, teamCount);
  const [bracketSize = 2] = listRoundSizes(qualifiers.length);
  const byeCount = bracketSize - qualifiers.length;
  const higherSeeds = qualifiers.slice(0, bracketSize / 2);
  const opponents = higherSeeds.slice(byeCount).reverse();
  const pairings = qualifiers
    .slice(bracketSize / 2)
    .map((lower, index) => ({ higher: opponents[index] as Qualifier, lower }));
  separateTables(pairings);
  return [...higherSeeds, ...pairings.map(({ lower }) => lower)].map(({ teamId }) => teamId);
}
