import Papa from 'papaparse';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from '../columns/column-definition';
import { MATCH_COLUMNS } from '../columns/match-columns';
import { ROSTER_COLUMNS } from '../columns/roster-columns';
import { ParseError } from '../import-error';
import {
  createRowLimitError,
  createSheetRow,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

/**
 * The delimiter that yields the most known headers, then the one that splits the most rows.
 * Papa Parse's own guess is misled by title rows and decimal commas.
 */
function selectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const splitRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const headerCounts = splitRows.flatMap((cells) => [
      countKnownHeaders(cells, MATCH_COLUMNS),
      countKnownHeaders(cells, ROSTER_COLUMNS),
    ]);
    return { delimiter, headerCount: Math.max(0, ...headerCounts), rowCount: splitRows.length };
  });
  candidates.sort((a, b) => b.headerCount - a.headerCount || b.rowCount - a.rowCount);
  return candidates[0]?.delimiter ?? ',';
}

/** Papa Parse takes a quote for the start of a quoted cell only directly after the delimiter. */
function trimQuotedCells(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

export function readDelimitedText(rawText: string): Sheet {
  const text = rawText.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = selectDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        const message = `row ${rowNumber} has a quoted cell without a matching closing quote`;
        throw new ParseError('invalid_quotes', message, '"', { sheetName: null, rowNumber });
      }
      const row = createSheetRow(rowNumber, data);
      if (row) rows.push(row);
      if (rows.length > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
    },
  });
  return { name: null, rows };
}
