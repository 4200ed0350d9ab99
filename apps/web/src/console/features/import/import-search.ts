import * as z from 'zod';

export const IMPORT_KINDS = ['matches', 'roster'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const importSearchSchema = z.object({
  kind: z.enum(IMPORT_KINDS).optional().catch(undefined),
});
