import type { ApiError } from '@league/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FileRow } from './FileRowTable';

/** The server's plan for a row, with the row of the file that it is for. */
export type PreviewRow<Input, Planned> = Planned & FileRow & { input: Input };

type JoinedPreview<Input, Response extends { rows: object[] }> = Omit<Response, 'rows'> & {
  rows: PreviewRow<Input, Response['rows'][number]>[];
};

/** Requests a preview whenever `body` changes, and keeps the last one meanwhile. */
export function useImportPreview<
  Body extends { rows: FileRow[] },
  Response extends { rows: object[] },
>(
  body: Body,
  requestPreview: (body: Body) => Promise<Response>,
): UseQueryResult<JoinedPreview<Body['rows'][number], Response>, ApiError> {
  return useQuery({
    // A key is hashed on each render, and sorting the properties of 10,000 rows is slow.
    queryKey: ['import-preview', JSON.stringify(body)],
    async queryFn() {
      const preview = await requestPreview(body);
      const rows = body.rows.map((input, index) => {
        const { sheetName, rowNumber } = input;
        return { ...preview.rows[index], sheetName, rowNumber, input };
      });
      return { ...preview, rows };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // A completed import invalidates every query, and must not request its preview again.
    staleTime: 'static',
    gcTime: 0,
  });
}
