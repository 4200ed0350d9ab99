import { parseMatchFile, parseRosterFile, type ParseOptions } from '@league/spreadsheet';
import type { ImportKind } from './import-search';

const PARSERS = { matches: parseMatchFile, roster: parseRosterFile };

export type ParseResult<Kind extends ImportKind> = Awaited<ReturnType<(typeof PARSERS)[Kind]>>;

export interface ParseRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ParseOptions<string>;
}

addEventListener('message', ({ data: { kind, bytes, options } }: MessageEvent<ParseRequest>) => {
  // Unlike an unhandled rejection, reportError fires the Worker's `error` event.
  PARSERS[kind](bytes, options).then((parsed) => postMessage(parsed), reportError);
});
