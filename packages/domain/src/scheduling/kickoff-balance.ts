import type { Pairing } from './round-robin';

// Later passes gain little: 12 teams on three kickoff times settle within this many.
const PASS_COUNT = 12;

interface SlottedMatch extends Pairing {
  slot: { time: string };
}

/** The count arrays hold a team's matches by time index, and its entries share one array. */
interface BalanceEntry {
  match: SlottedMatch;
  timeIndex: number;
  homeCounts: number[];
  awayCounts: number[];
}

function addToCounts({ homeCounts, awayCounts, timeIndex }: BalanceEntry, amount: number): void {
  homeCounts[timeIndex] = (homeCounts[timeIndex] ?? 0) + amount;
  awayCounts[timeIndex] = (awayCounts[timeIndex] ?? 0) + amount;
}

/** How many other matches the entry's two teams play at the time with `timeIndex`. */
function countOtherMatches(entry: BalanceEntry, timeIndex: number): number {
  const matchCount = (entry.homeCounts[timeIndex] ?? 0) + (entry.awayCounts[timeIndex] ?? 0);
  return timeIndex === entry.timeIndex ? matchCount - 2 : matchCount;
}

// A swap of equal cost is taken too, because it often opens an improvement in another round.
function shouldSwap(first: BalanceEntry, second: BalanceEntry): boolean {
  if (first.timeIndex === second.timeIndex) return false;
  const currentCost =
    countOtherMatches(first, first.timeIndex) + countOtherMatches(second, second.timeIndex);
  const swappedCost =
    countOtherMatches(first, second.timeIndex) + countOtherMatches(second, first.timeIndex);
  return swappedCost <= currentCost;
}

function swapSlots(first: BalanceEntry, second: BalanceEntry): void {
  addToCounts(first, -1);
  addToCounts(second, -1);
  [first.timeIndex, second.timeIndex] = [second.timeIndex, first.timeIndex];
  [first.match.slot, second.match.slot] = [second.match.slot, first.match.slot];
  addToCounts(first, 1);
  addToCounts(second, 1);
}

function improveRound(entries: BalanceEntry[]): void {
  for (const [index, first] of entries.entries()) {
    for (const second of entries.slice(index + 1)) {
      if (shouldSwap(first, second)) swapSlots(first, second);
    }
  }
}

/** Swaps slots within each round, in place, so that teams play each time of day equally often. */
export function balanceKickoffTimes(rounds: SlottedMatch[][]): void {
  const times = [...new Set(rounds.flat().map((match) => match.slot.time))];
  const countsByTeamId = new Map<string, number[]>();
  const getCounts = (teamId: string): number[] => {
    const counts = countsByTeamId.get(teamId) ?? times.map(() => 0);
    countsByTeamId.set(teamId, counts);
    return counts;
  };
  const entryRounds = rounds.map((matches) =>
    matches.map((match) => ({
      match,
      timeIndex: times.indexOf(match.slot.time),
      homeCounts: getCounts(match.homeTeamId),
      awayCounts: getCounts(match.awayTeamId),
    })),
  );
  for (const entry of entryRounds.flat()) addToCounts(entry, 1);
  for (let pass = 0; pass < PASS_COUNT; pass++) entryRounds.forEach(improveRound);
}
