import { addDays, getWeekday } from '../local-time';
import { normalizeText } from '../text';
import type { MatchImportRow, RoundRule } from './match-import';

type Rounds = Map<MatchImportRow, number>;

/** Rows without a date keep their order, after the others. */
function sortByKickoff(rows: readonly MatchImportRow[]): MatchImportRow[] {
  const getSortKey = ({ date, time }: MatchImportRow): string => `${date} ${time ?? ''}`;
  const datedRows = rows.filter((row) => row.date !== null);
  datedRows.sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
  return [...datedRows, ...rows.filter((row) => row.date === null)];
}

/** Gives every row without a round number a key that the rows of one round share. */
function assignRoundKeys(
  rows: readonly MatchImportRow[],
  roundRule: RoundRule,
): Map<MatchImportRow, string> {
  const keys = new Map<MatchImportRow, string>();
  const teamsInRound = new Set<string>();
  let roundIndex = 0;

  for (const row of sortByKickoff(rows.filter(({ round }) => typeof round !== 'number'))) {
    if (typeof row.round === 'string') {
      keys.set(row, `label ${normalizeText(row.round)}`);
    } else if (roundRule === 'calendar_week' && row.date !== null) {
      keys.set(row, `week ${addDays(row.date, -getWeekday(row.date))}`);
    } else {
      const teams = [row.homeTeamName, row.awayTeamName].map(normalizeText);
      if (teams.some((team) => teamsInRound.has(team))) {
        roundIndex += 1;
        teamsInRound.clear();
      }
      for (const team of teams) teamsInRound.add(team);
      keys.set(row, `index ${roundIndex}`);
    }
  }
  return keys;
}

/**
 * The round number of every row. A round without one takes the number of a stored match in it,
 * or else the next number after the league's and the file's highest.
 */
export function assignRounds(
  rows: readonly MatchImportRow[],
  roundRule: RoundRule,
  stored: { pairs: Map<MatchImportRow, { round: number }>; matches: readonly { round: number }[] },
): Rounds {
  const rounds: Rounds = new Map();
  for (const row of rows) if (typeof row.round === 'number') rounds.set(row, row.round);
  const usedRounds = new Set([...rounds.values(), ...stored.matches.map(({ round }) => round)]);
  let lastRound = Math.max(0, ...usedRounds);

  const keys = assignRoundKeys(rows, roundRule);
  const roundsByKey = new Map(
    [...stored.pairs].map(([row, match]) => [keys.get(row), match.round]),
  );
  for (const [row, key] of keys) {
    const round = roundsByKey.get(key) ?? lastRound + 1;
    lastRound = Math.max(lastRound, round);
    roundsByKey.set(key, round);
    rounds.set(row, round);
  }
  return rounds;
}

/** Returns a round's date: that of its first dated row, or else one a week from `firstDate` on. */
export function createRoundDateLookup(
  rounds: Rounds,
  firstDate: string,
): (round: number) => string {
  const datesByRound = new Map<number, string>();
  for (const [{ date }, round] of rounds) {
    if (date !== null && !datesByRound.has(round)) datesByRound.set(round, date);
  }
  const undatedRounds = [...new Set(rounds.values())].filter((round) => !datesByRound.has(round));
  const firstRound = Math.min(...undatedRounds);
  return (round) => datesByRound.get(round) ?? addDays(firstDate, 7 * (round - firstRound));
}
