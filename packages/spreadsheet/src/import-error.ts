export type ImportErrorCode =
  // The file
  | 'file_too_large'
  | 'too_many_rows'
  | 'unreadable_file'
  | 'invalid_quotes'
  | 'no_rows'
  // Questions that an option answers
  | 'missing_columns'
  | 'ambiguous_date_order'
  | 'missing_year'
  // One row
  | 'missing_team'
  | 'same_team'
  | 'missing_player_name'
  | 'name_too_long'
  | 'invalid_round'
  | 'invalid_date'
  | 'invalid_time'
  | 'invalid_score'
  | 'missing_walkover_winner'
  | 'invalid_shirt_number';

export interface RowLocation {
  /** Null in a text file. */
  sheetName: string | null;
  /** Counted from 1, as a spreadsheet program shows it. */
  rowNumber: number;
}

export interface ImportError {
  code: ImportErrorCode;
  /** For programmers; the console translates `code`. */
  message: string;
  value: string | null;
  sheetName: string | null;
  rowNumber: number | null;
}

/** Thrown inside the package, and returned to its callers as an `ImportError`. */
export class ParseError extends Error {
  override readonly name = 'ParseError';
  readonly code: ImportErrorCode;
  readonly value: string | null;
  readonly location: RowLocation | undefined;

  constructor(code: ImportErrorCode, message: string, value?: string, location?: RowLocation) {
    super(message);
    this.code = code;
    this.value = value ?? null;
    this.location = location;
  }
}

/** Rethrows anything but a `ParseError`. */
export function convertToImportError(error: unknown, row?: RowLocation): ImportError {
  if (!(error instanceof ParseError)) throw error;
  const { code, message, value, location = row } = error;
  return {
    code,
    message,
    value,
    sheetName: location?.sheetName ?? null,
    rowNumber: location?.rowNumber ?? null,
  };
}
