import type { Table } from './columns/find-table';
import { ROSTER_FORMAT, type RosterField } from './columns/roster-columns';
import { ParseError } from './import-error';
import { parseFile, parseRecords, type ParsedFile, type ParseOptions } from './parse-file';
import { listRecords, type RecordPredicate, type TableRecord } from './table-records';
import { parseShirtNumber } from './values/shirt-number';
import { hasLetters, parseName, requireNameLength } from './values/text';

export interface RosterFileRow {
  teamName: string | null;
  displayName: string;
  shirtNumber: number | null;
}

type RosterRecord = TableRecord<RosterField>;

// Data sets write these in the first name column of a player who has one name.
const ABSENT_NAME_PART = /^(n\/a|NA|N\/A|NULL|null|not applicable)$/;
// A note such as "Entrenador: Luis" or "Updated 12/09" is not a player without a number.
const NOTE_CHARACTER = /[:#\d]/;

function getDisplayName(cells: RosterRecord['cells']): string {
  const parts = cells.displayName
    ? [cells.displayName]
    : [cells.firstName, cells.lastName, cells.secondLastName];
  return parts.filter((part) => hasLetters(part) && !ABSENT_NAME_PART.test(part)).join(' ');
}

const isPlayerRecord: RecordPredicate<RosterField> = (cells, { filledCellCount, table }) => {
  const displayName = getDisplayName(cells);
  if (filledCellCount > 1) return displayName !== '' || cells.shirtNumber !== '';
  const hasTeamColumn = table.indexes.teamName !== undefined;
  return displayName !== '' && !hasTeamColumn && !NOTE_CHARACTER.test(displayName);
};

/** Without a team column, several sheets, or several headings in one sheet, name the teams. */
function listPlayerRecords(table: Table<RosterField>, tableCount: number): RosterRecord[] {
  const records = listRecords(table, ROSTER_FORMAT, isPlayerRecord);
  if (table.indexes.teamName !== undefined) return records;

  const hasSections = records.filter((record) => record.headings.length > 0).length > 1;
  let teamName = tableCount > 1 ? table.sheet.name : null;
  for (const { cells, headings } of records) {
    if (hasSections && tableCount === 1) teamName = headings.at(-1) ?? teamName;
    cells.teamName = teamName?.replace(/^(team|equipo|club): ?/i, '') ?? '';
  }
  return records;
}

function parsePlayerCells(cells: RosterRecord['cells']): RosterFileRow {
  const displayName = getDisplayName(cells);
  if (!displayName) {
    const message = `displayName is empty for shirtNumber "${cells.shirtNumber}"`;
    throw new ParseError('missing_player_name', message, cells.shirtNumber);
  }
  return {
    teamName: parseName(cells.teamName),
    displayName: requireNameLength(displayName),
    shirtNumber: parseShirtNumber(cells.shirtNumber),
  };
}

/** Reads players from CSV, XLSX or pasted cells. */
export function parseRosterFile(
  bytes: Uint8Array | ArrayBuffer,
  options: ParseOptions<RosterField>,
): Promise<ParsedFile<RosterField, RosterFileRow>> {
  return parseFile(bytes, options, {
    format: ROSTER_FORMAT,
    listFileRecords: (tables) => tables.flatMap((table) => listPlayerRecords(table, tables.length)),
    parseFileRecords: (records) => parseRecords(records, parsePlayerCells),
  });
}
