import { LIMITS, TIE_BREAKERS } from '@league/domain';
import * as z from 'zod';
import { nameSchema, scoreSchema } from './fields';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const pointsSchema = z.int().min(-10).max(100);

export const leagueRulesSchema = z.object({
  pointsWin: pointsSchema,
  pointsDraw: pointsSchema,
  pointsLoss: pointsSchema,
  pointsShootoutWin: pointsSchema.min(0),
  tieBreakers: z
    .array(z.enum(TIE_BREAKERS))
    .max(TIE_BREAKERS.length)
    .refine((items) => new Set(items).size === items.length, 'must not repeat a criterion'),
  halfLengthMinutes: z
    .int()
    .min(1)
    .max(LIMITS.minute / 2),
  yellowsForSuspension: z.int().min(1).max(99),
  walkoverWinnerScore: scoreSchema,
  walkoverLoserScore: scoreSchema,
});

export const leagueDetailsSchema = z.object({
  name: nameSchema,
  city: nameSchema,
  season: nameSchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'must be an IANA time zone name'),
  isPublic: z.boolean(),
});

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code');

export const leagueSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  season: z.string(),
  timeZone: z.string(),
  isPublic: z.boolean(),
});
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;
