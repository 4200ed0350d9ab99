import {
  hasAccount,
  isNoteRequired,
  LEDGER_ENTRY_TYPES,
  MANUAL_ENTRY_TYPES,
  MATCH_PRICE_NAMES,
  MAX_AMOUNT_MINOR_UNITS,
} from '@league/domain';
import * as z from 'zod';
import { idSchema, reasonSchema } from './fields';
import { leagueSummarySchema } from './league';
import { refereeSchema } from './match';
import { teamSummarySchema } from './team';

const priceSchema = z.int().min(0).max(MAX_AMOUNT_MINOR_UNITS);

export const pricesSchema = z.object({
  entryFeeMinorUnits: priceSchema,
  matchFeeMinorUnits: priceSchema,
  yellowCardFineMinorUnits: priceSchema,
  redCardFineMinorUnits: priceSchema,
  walkoverFineMinorUnits: priceSchema,
  refereePayMinorUnits: priceSchema,
});

export const ledgerDateSchema = z.iso.date().regex(/^20/, 'must be in the years 2000 to 2099');

export const ledgerEntryInputSchema = z
  .object({
    /** Made by the client, so that a repeated request records one entry. */
    id: idSchema,
    type: z.enum(MANUAL_ENTRY_TYPES),
    amountMinorUnits: priceSchema.min(1),
    teamId: idSchema.nullable().default(null),
    refereeId: idSchema.nullable().default(null),
    note: reasonSchema.nullable().default(null),
    /** Defaults to today in the league's time zone. */
    date: ledgerDateSchema.optional(),
  })
  .refine(({ type, teamId }) => hasAccount(type, 'team') === (teamId !== null), {
    path: ['teamId'],
    message: "must be set exactly when type changes a team's balance",
  })
  .refine(({ type, refereeId }) => hasAccount(type, 'referee') === (refereeId !== null), {
    path: ['refereeId'],
    message: "must be set exactly when type changes a referee's balance",
  })
  .refine(({ type, note }) => note !== null || !isNoteRequired(type), {
    path: ['note'],
    message: 'is required for this type',
  });

export const ledgerEntrySchema = z.object({
  id: z.string(),
  type: z.enum(LEDGER_ENTRY_TYPES),
  /** Negative on a reversal. */
  amountMinorUnits: z.number(),
  quantity: z.int(),
  /** YYYY-MM-DD. A reversal has the date of the entry that it reverses. */
  date: z.string(),
  createdAt: z.string(),
  /** On a reversal, the reason. */
  note: z.string().nullable(),
  reversedEntryId: z.string().nullable(),
  isReversed: z.boolean(),
  team: teamSummarySchema.nullable(),
  referee: refereeSchema.nullable(),
  match: z
    .object({ id: z.string(), homeTeamName: z.string(), awayTeamName: z.string() })
    .nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const statementEntrySchema = ledgerEntrySchema.extend({
  balanceChangeMinorUnits: z.number(),
  /** The amount due after this entry. */
  balanceMinorUnits: z.number(),
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

const balanceSchema = z.object({
  accruedMinorUnits: z.number(),
  paidMinorUnits: z.number(),
  amountDueMinorUnits: z.number(),
});

export const accountBalanceSchema = balanceSchema.extend({
  league: leagueSummarySchema.extend({ currency: z.string() }),
});
export type AccountBalance = z.infer<typeof accountBalanceSchema>;

const cashFlowSchema = z.object({ incomeMinorUnits: z.number(), expensesMinorUnits: z.number() });

export const financeSummarySchema = cashFlowSchema.extend({
  prices: pricesSchema,
  /** The prices that were 0 when some match was confirmed. */
  unchargedPriceNames: z.array(z.enum(MATCH_PRICE_NAMES)),
  hasEntries: z.boolean(),
  /** The previous season, while it has an amount due and the caller organizes it. */
  unsettledSeason: z
    .object({ id: z.string(), season: z.string(), accountCount: z.int() })
    .nullable(),
  /** `month` is YYYY-MM. */
  months: z.array(cashFlowSchema.extend({ month: z.string() })),
  teams: z.array(balanceSchema.extend(teamSummarySchema.shape)),
  /** `name` is the email address of a referee who has no name yet. */
  referees: z.array(balanceSchema.extend({ id: z.string(), name: z.string() })),
});
export type FinanceSummary = z.infer<typeof financeSummarySchema>;
