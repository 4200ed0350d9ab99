import { zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { ParseError } from '../import-error';
import { formatExcelTimestamp } from '../values/excel-serial';
import { createSheetRow, type Sheet } from './sheet';
import { extractWorkbookParts } from './workbook-parts';

function formatCellValue(value: CellValue | null): string {
  return value instanceof Date ? formatExcelTimestamp(value.getTime()) : String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    // read-excel-file has no size limit, so it receives only the parts that were measured.
    const sheets = await readXlsxFile(zipSync(extractWorkbookParts(bytes), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim(),
      rows: data.flatMap(
        (values, index) => createSheetRow(index + 1, values.map(formatCellValue)) ?? [],
      ),
    }));
  } catch (error) {
    if (error instanceof ParseError) throw error;
    throw new ParseError('unreadable_file', `the archive is not a valid XLSX file: ${error}`);
  }
}
