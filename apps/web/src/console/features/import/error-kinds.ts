import type { ImportError, ImportErrorCode } from '@league/spreadsheet';

const FILE_CODES = [
  'file_too_large',
  'too_many_rows',
  'unreadable_file',
  'invalid_quotes',
  'no_rows',
  'missing_columns',
] as const;
const QUESTION_CODES = ['ambiguous_date_order', 'missing_year'] as const;

type FileCode = (typeof FILE_CODES)[number];
export type RowErrorCode = Exclude<ImportErrorCode, FileCode | (typeof QUESTION_CODES)[number]>;

export function isFileError(error: ImportError): error is ImportError & { code: FileCode } {
  return FILE_CODES.some((code) => code === error.code);
}

/** Any other error must be resolved before there is a preview. */
export function isRowError(error: ImportError): error is ImportError & { code: RowErrorCode } {
  return ![...FILE_CODES, ...QUESTION_CODES].some((code) => code === error.code);
}
