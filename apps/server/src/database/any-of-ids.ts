import { sql, type RawBuilder } from 'kysely';

/** The right side of `= any(...)`. Unlike `in`, it is one parameter and accepts an empty list. */
export function anyOfIds(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}
