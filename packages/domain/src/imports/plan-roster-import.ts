import { groupBy } from '../collections';
import { SHIRT_NUMBERS } from '../shirt-numbers';
import { normalizeText } from '../text';
import {
  createWithdrawalCheck,
  findDuplicateRows,
  pairRows,
  rejectRow,
  type ImportTeam,
  type RejectedRow,
} from './import-plan';

export interface RosterImportRow {
  teamName: string;
  displayName: string;
  shirtNumber: number | null;
}

interface ImportedPlayer extends RosterImportRow {
  shirtNumber: number;
}

/** A player with an active membership. */
export interface StoredImportPlayer extends ImportedPlayer {
  membershipId: string;
}

/** `player` is the player as they stand after the import. */
export type PlannedPlayerRow =
  | { action: 'create'; player: ImportedPlayer }
  | { action: 'update'; player: StoredImportPlayer; previous: StoredImportPlayer }
  | { action: 'unchanged'; player: StoredImportPlayer }
  | RejectedRow;

function getTeamKey(player: RosterImportRow): string {
  return normalizeText(player.teamName);
}

function getNameKey(player: RosterImportRow): string {
  return normalizeText(player.displayName);
}

/** Returns a planner for one team's rows. It is called in row order and tracks the taken numbers. */
function createTeamPlanner(
  rows: readonly RosterImportRow[],
  roster: readonly StoredImportPlayer[],
): (row: RosterImportRow) => PlannedPlayerRow {
  const duplicateRows = findDuplicateRows(rows, (row) => `${getNameKey(row)}\n${row.shirtNumber}`);
  const playersByName = groupBy(roster, getNameKey);
  const pairs = pairRows(rows, (row) => playersByName.get(getNameKey(row)) ?? [], [
    (row, player) => row.shirtNumber === player.shirtNumber,
    (row) => !duplicateRows.has(row),
  ]);
  const requestedNumbers = new Set(rows.map((row) => row.shirtNumber));
  const takenNumbers = new Set(roster.map((player) => player.shirtNumber));

  return (row) => {
    if (duplicateRows.has(row)) return rejectRow('duplicate_player');
    const stored = pairs.get(row);
    const shirtNumber =
      row.shirtNumber ??
      stored?.shirtNumber ??
      SHIRT_NUMBERS.find((number) => !takenNumbers.has(number) && !requestedNumbers.has(number));
    if (shirtNumber === undefined) return rejectRow('roster_full');
    if (shirtNumber === stored?.shirtNumber) return { action: 'unchanged', player: stored };
    if (takenNumbers.has(shirtNumber)) return rejectRow('shirt_number_taken');

    takenNumbers.add(shirtNumber);
    return stored
      ? { action: 'update', player: { ...stored, shirtNumber }, previous: stored }
      : { action: 'create', player: { ...row, shirtNumber } };
  };
}

/** What importing each row would do, in the order of `rows`. A player is known by team and name. */
export function planRosterImport(
  rows: readonly RosterImportRow[],
  league: { teams: readonly ImportTeam[]; players: readonly StoredImportPlayer[] },
): PlannedPlayerRow[] {
  const rostersByTeam = groupBy(league.players, getTeamKey);
  const isWithdrawn = createWithdrawalCheck(league.teams);
  const plannersByTeam = new Map(
    [...groupBy(rows, getTeamKey)]
      .filter(([teamKey]) => !isWithdrawn(teamKey))
      .map(([teamKey, teamRows]) => [
        teamKey,
        createTeamPlanner(teamRows, rostersByTeam.get(teamKey) ?? []),
      ]),
  );
  return rows.map((row) => {
    const planRow = plannersByTeam.get(getTeamKey(row));
    return planRow ? planRow(row) : rejectRow('team_withdrawn');
  });
}
