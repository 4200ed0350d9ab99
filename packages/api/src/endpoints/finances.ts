import { LEDGER_ENTRY_TYPES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema, idResponseSchema, idSchema, reasonSchema } from '../schemas/fields';
import {
  accountBalanceSchema,
  financeSummarySchema,
  ledgerEntryInputSchema,
  ledgerEntrySchema,
  pricesSchema,
  statementEntrySchema,
} from '../schemas/finances';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

export const MAX_ENTRY_PAGE_SIZE = 500;

const entryPageQuerySchema = pageQuerySchema.extend({
  pageSize: z.coerce.number<number>().int().min(1).max(MAX_ENTRY_PAGE_SIZE).default(50),
});
const refereeParamsSchema = idParamsSchema.extend({ refereeId: idSchema });

export const updatePricesEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/leagues/:id/prices',
  summary: 'Change prices for future charges, and charge the entry fee to teams that have none',
  authentication: 'required',
  params: idParamsSchema,
  body: pricesSchema.partial().extend({
    /** Also reverses the entry fees of another amount and charges the current one instead. */
    replacesEntryFees: z.boolean().default(false),
    /** Also charges confirmed matches each price that was 0 at their confirmation. */
    chargesEarlierMatches: z.boolean().default(false),
  }),
  response: pricesSchema,
});

export const getFinanceSummaryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/finances',
  summary: 'Read income and expenses by month, and the balance of every team and referee',
  authentication: 'required',
  params: idParamsSchema,
  response: financeSummarySchema,
});

export const listLedgerEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/ledger-entries',
  summary: "List a league's ledger, latest date first",
  authentication: 'required',
  params: idParamsSchema,
  query: entryPageQuerySchema.extend({ type: z.enum(LEDGER_ENTRY_TYPES).optional() }),
  response: createPageSchema(ledgerEntrySchema),
});

export const createLedgerEntryEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/ledger-entries',
  summary: 'Record a payment, expense, income or charge; repeating a request records nothing more',
  authentication: 'required',
  params: idParamsSchema,
  body: ledgerEntryInputSchema,
  response: idResponseSchema,
});

export const reverseLedgerEntryEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/ledger-entries/:entryId/reverse',
  summary: 'Cancel an entry by adding its opposite',
  authentication: 'required',
  params: idParamsSchema.extend({ entryId: idSchema }),
  body: z.object({ reason: reasonSchema }),
  response: idResponseSchema,
});

export const getTeamBalanceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/teams/:id/balance',
  summary: 'Read what a team owes; for its captains and the organizers',
  authentication: 'required',
  params: idParamsSchema,
  response: accountBalanceSchema,
});

export const listTeamStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/teams/:id/statement',
  summary: "List a team's entries with its running balance, latest date first",
  authentication: 'required',
  params: idParamsSchema,
  query: entryPageQuerySchema,
  response: createPageSchema(statementEntrySchema),
});

export const getRefereeBalanceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/referees/:refereeId/balance',
  summary: 'Read what a league owes a referee; for that referee and the organizers',
  authentication: 'required',
  params: refereeParamsSchema,
  response: accountBalanceSchema,
});

export const listRefereeStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/referees/:refereeId/statement',
  summary: "List a referee's entries with their running balance, latest date first",
  authentication: 'required',
  params: refereeParamsSchema,
  query: entryPageQuerySchema,
  response: createPageSchema(statementEntrySchema),
});

export const listOwnRefereeBalancesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/referee-balances',
  summary: "List the caller's pay in each league that has entries for them, latest entry first",
  authentication: 'required',
  query: pageQuerySchema,
  response: createPageSchema(accountBalanceSchema),
});
