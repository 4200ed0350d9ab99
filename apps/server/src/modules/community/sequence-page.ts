import type { Page } from '@league/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { createPage, decodeCursor } from '../../http/pagination';

export const PAGE_SIZE = 30;

/** One page of `query`, exactly one of whose tables has a `sequence` column. */
export async function fetchSequencePage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  cursor: string | undefined,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const sequence = sql.ref<number>('sequence');
  const lastSequence = decodeCursor(cursor, z.int());
  if (lastSequence !== undefined) {
    query = query.where(sequence, direction === 'asc' ? '>' : '<', lastSequence);
  }
  const rows = await query
    .select(sequence.as('sequence'))
    .orderBy(sequence, direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows as (Row & { sequence: number })[], PAGE_SIZE, (row) => row.sequence);
}
