import type * as z from 'zod';

/** A rule for @mantine/form from a field of an endpoint's schema, so that it is declared once. */
export function createValidator(
  schema: z.ZodType,
  message: string,
): (value: unknown) => string | null {
  return (value) => (schema.safeParse(value).success ? null : message);
}
