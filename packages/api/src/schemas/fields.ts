import { LIMITS } from '@league/domain';
import * as z from 'zod';
import { ERROR_CODES } from '../error-codes';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed user text of `minLength` to `maxLength` characters. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must be valid Unicode without NUL');
}

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const idResponseSchema = z.object({ id: z.string() });
export const emptyResponseSchema = z.object({});

export const nameSchema = createTextSchema(1, LIMITS.nameLength);
export const reasonSchema = createTextSchema(1, LIMITS.reasonLength);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const shirtNumberSchema = z.int().min(1).max(LIMITS.shirtNumber);
export const scoreSchema = z.int().min(0).max(LIMITS.score);
export const roundSchema = z.int().min(1).max(LIMITS.round);
/** A round in a path or a query string. */
export const roundParameterSchema = z.coerce.number<number>().pipe(roundSchema);
export const periodSchema = z.int().min(1).max(2);
export const minuteSchema = z.int().min(0).max(LIMITS.minute);
export const addedMinuteSchema = z.int().min(0).max(LIMITS.addedMinute);
export const versionSchema = z.int32().min(0);

const isoInstantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** An ISO 8601 instant in a request, with or without seconds. */
export const instantSchema = z
  .string()
  .refine((text) => isoInstantSchema.safeParse(text).success, 'must be an ISO 8601 instant')
  // PostgreSQL refuses a very long fraction of a second.
  .max('YYYY-MM-DDTHH:mm:ss.SSSSSSSSS+HH:mm'.length)
  .regex(
    /^(19|2\d)\d\d-.*(Z|[+-](0\d|1[0-4]):\d\d)$/,
    'must be in the years 1900 to 2999, with an offset under 15 hours',
  )
  .meta({ format: 'date-time' });

/** A calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso.date().regex(/^(19|2\d)/, 'must be in the years 1900 to 2999');
/** A time of day as HH:mm. */
export const timeSchema = z.iso.time({ precision: -1 });

/** A code that a newer server added reads as `internal_error`. */
export const errorCodeSchema = z.enum(ERROR_CODES).catch('internal_error');
export const errorBodySchema = z.object({
  code: z.string().transform((code) => errorCodeSchema.parse(code)),
  message: z.string(),
});
