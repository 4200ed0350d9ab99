import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal';

export type ExportFormat = 'csv' | 'xlsx';
export type ExportCell = string | number | null;

export interface ExportTable {
  header: readonly string[];
  rows: readonly (readonly ExportCell[])[];
}

// Without it, Excel reads a UTF-8 file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const MAX_COLUMN_WIDTH = 50;

function createCsvBlob({ header, rows }: ExportTable): Blob {
  const text = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX });
  return new Blob([BYTE_ORDER_MARK, text, '\r\n'], { type: 'text/csv;charset=utf-8' });
}

function createXlsxBlob({ header, rows }: ExportTable): Promise<Blob> {
  const columns = header.map((title, index) => {
    const maxLength = rows.reduce(
      (length, row) => Math.max(length, String(row[index] ?? '').length),
      title.length,
    );
    return { width: Math.min(maxLength + 2, MAX_COLUMN_WIDTH) };
  });
  const headerCells = header.map((value) => ({ value, fontWeight: 'bold' as const }));
  const sheetRows = [headerCells, ...rows.map((row) => [...row])];
  return writeXlsxFile(sheetRows, { columns, stickyRowsCount: 1 }).toBlob();
}

/** A file in which numbers are numbers and no string is evaluated as a formula. */
export async function exportTable(table: ExportTable, format: ExportFormat): Promise<Blob> {
  return format === 'csv' ? createCsvBlob(table) : createXlsxBlob(table);
}
