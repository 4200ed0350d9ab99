export type { ColumnMapping } from './columns/column-mapping';
export { MATCH_FIELDS, type MatchField } from './columns/match-columns';
export { ROSTER_FIELDS, type RosterField } from './columns/roster-columns';
export * from './export-table';
export type { ImportError, ImportErrorCode } from './import-error';
export type { FileLayout, ParsedFile, ParseOptions } from './parse-file';
export * from './parse-match-file';
export * from './parse-roster-file';
export { listDateReadings, type DateOrder } from './values/date';
