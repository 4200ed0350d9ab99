import type { ImportCounts } from '@league/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

export interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportFlowProps {
  source: ImportSource;
  onCancel(): void;
  onImported(counts: ImportCounts): void;
}

/** Parses `source` again whenever `options` change, and keeps the last result meanwhile. */
export function useParsedFile<Options extends object, Parsed>(
  parse: (bytes: Uint8Array, options: Options & { fileName: string }) => Promise<Parsed>,
  { bytes, fileName }: ImportSource,
  options: Options,
): Parsed | undefined {
  return useQuery({
    queryKey: ['parsed-file', useId(), options],
    queryFn: () => parse(bytes, { ...options, fileName }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  }).data;
}
