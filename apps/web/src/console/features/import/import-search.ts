export const IMPORT_KINDS = ['matches', 'roster'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export interface ImportSearch {
  kind?: ImportKind;
}

export function validateImportSearch(search: Record<string, unknown>): ImportSearch {
  return { kind: IMPORT_KINDS.find((kind) => kind === search.kind) };
}
