import type { ImportCounts } from '@league/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import type { ImportKind } from './import-search';
import type { ParseRequest, ParseResult } from './parse-worker';

export interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportFlowProps {
  source: ImportSource;
  /** Reads the same source as the other kind of import. */
  otherKindButton: ReactNode;
  onCancel(): void;
  onImported(counts: ImportCounts): void;
}

/** Parsing 10,000 rows on the main thread would freeze the page for about a second. */
function parseInWorker<Result>(request: ParseRequest): Promise<Result> {
  const worker = new Worker(new URL('./parse-worker.ts', import.meta.url), { type: 'module' });
  return new Promise<Result>((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(`the parse worker failed: ${message}`));
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}

/** Parses `source` again whenever `options` change, and keeps the last result meanwhile. */
export function useParsedFile<Kind extends ImportKind>(
  kind: Kind,
  { bytes, fileName }: ImportSource,
  options: Omit<ParseRequest['options'], 'fileName'>,
): ParseResult<Kind> | undefined {
  return useQuery({
    queryKey: ['parsed-file', useId(), options],
    queryFn: () =>
      parseInWorker<ParseResult<Kind>>({ kind, bytes, options: { ...options, fileName } }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  }).data;
}
