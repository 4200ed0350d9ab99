import { groupBy } from '@league/domain';
import type { Table } from './columns/find-table';
import { MATCH_FORMAT, type MatchField } from './columns/match-columns';
import type { ImportError } from './import-error';
import { createKickoffParser, detectDateOrder, type ParsedKickoff } from './kickoff-parser';
import {
  parseFile,
  parseRecords,
  type ParsedFile,
  type ParsedRows,
  type ParseOptions,
} from './parse-file';
import { listRecords, type RecordPredicate, type TableRecord } from './table-records';
import { isDateWithYear, readDateTime, type DateOrder } from './values/date';
import { parseResult, type ParsedResult } from './values/result';
import { parseRound, readRoundPrefix } from './values/round';
import { isBye, parseTeamNames, splitTeamNames } from './values/teams';
import { hasLetters, isAbsent, normalizeValue, parseName } from './values/text';

export interface MatchFileOptions extends ParseOptions<MatchField> {
  /** Answers `ambiguous_date_order`. */
  dateOrder?: DateOrder;
  /** Answers `missing_year`: the year of the first match. */
  firstYear?: number;
}

export interface MatchFileRow extends ParsedKickoff, ParsedResult {
  /** A number, or a label such as "Final". */
  round: number | string | null;
  venue: string | null;
  homeTeamName: string;
  awayTeamName: string;
}

type MatchRecord = TableRecord<MatchField>;

// A heading such as "Printed on 12/09/2026" is not the date of the matches below it.
const DATE_HEADING_START = /^\W*(\d|mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom)/;

function getTeamNames(cells: MatchRecord['cells']): string[] {
  const { homeTeamName, awayTeamName, teamNames } = cells;
  const names =
    homeTeamName || awayTeamName
      ? [homeTeamName, awayTeamName]
      : (splitTeamNames(teamNames) ?? [teamNames]);
  return names.map((name) => (isAbsent(name) ? '' : name));
}

const isMatchRecord: RecordPredicate<MatchField> = (cells, { filledCellCount }) => {
  const names = getTeamNames(cells).filter((name) => name !== '');
  const [firstName] = names;
  if (firstName === undefined || names.some(isBye)) return false;
  return names.length === 2 || (filledCellCount > 1 && !readRoundPrefix(firstName));
};

/** The round and date in "Jornada 3", "Sábado 12/09/2026" or "Round 3 (12 Sep 2026)". */
function readHeading(heading: string): { round?: string; date?: string } {
  const prefix = hasLetters(heading) ? readRoundPrefix(heading) : null;
  const remainder = (prefix?.remainder ?? normalizeValue(heading)).replace(/[()]/g, '').trim();
  const date = DATE_HEADING_START.test(remainder) && isDateWithYear(remainder) ? remainder : '';
  if (prefix) return { round: String(prefix.round), date };
  return date ? { date } : {};
}

/** Without a value of its own in any row, a field comes from the heading above or the sheet name. */
function listMatchRecords(table: Table<MatchField>): MatchRecord[] {
  const records = listRecords(table, MATCH_FORMAT, isMatchRecord);
  const emptyFields = (['round', 'date'] as const).filter((field) =>
    records.every((record) => record.cells[field] === ''),
  );
  let section = readHeading(table.sheet.name ?? '');
  for (const { cells, headings } of records) {
    for (const heading of headings) section = { ...section, ...readHeading(heading) };
    for (const field of emptyFields) cells[field] = section[field] ?? '';
  }
  return records;
}

function listMissingYearErrors(records: MatchRecord[], dateOrder: DateOrder): ImportError[] {
  const record = records.find(({ cells }) => readDateTime(cells.date, dateOrder)?.year === null);
  if (!record) return [];
  const value = record.cells.date;
  const message = `date "${value}" has no year; pass firstYear`;
  return [{ code: 'missing_year', message, value, ...record.location }];
}

/** Reading a date is the slowest step of a row, and a season repeats a few dates. */
function listFirstRecordPerDate(records: MatchRecord[]): MatchRecord[] {
  const recordsByDate = groupBy(records, (record) => record.cells.date);
  return [...recordsByDate.values()].flatMap((dateRecords) => dateRecords.slice(0, 1));
}

function parseMatchRecords(
  records: MatchRecord[],
  options: MatchFileOptions,
): ParsedRows<MatchFileRow> {
  const dateRecords = listFirstRecordPerDate(records);
  const { dateOrder = detectDateOrder(dateRecords), firstYear } = options;
  const parseKickoff = createKickoffParser(dateOrder, firstYear);
  const { rows, errors } = parseRecords(records, (cells) => ({
    round: parseRound(cells.round),
    ...parseKickoff(cells),
    venue: parseName(cells.venue),
    ...parseTeamNames(getTeamNames(cells)),
    ...parseResult(cells),
  }));
  const yearErrors = firstYear === undefined ? listMissingYearErrors(dateRecords, dateOrder) : [];
  return { rows, errors: [...yearErrors, ...errors] };
}

/** Reads matches and results from CSV, XLSX or pasted cells. */
export function parseMatchFile(
  bytes: Uint8Array | ArrayBuffer,
  options: MatchFileOptions,
): Promise<ParsedFile<MatchField, MatchFileRow>> {
  return parseFile(bytes, options, {
    format: MATCH_FORMAT,
    listFileRecords: (tables) => tables.flatMap(listMatchRecords),
    parseFileRecords: (records) => parseMatchRecords(records, options),
  });
}
