import {
  createLedgerEntryEndpoint,
  getFinanceSummaryEndpoint,
  getRefereeBalanceEndpoint,
  getTeamBalanceEndpoint,
  listLedgerEntriesEndpoint,
  listOwnRefereeBalancesEndpoint,
  listRefereeStatementEndpoint,
  listTeamStatementEndpoint,
  reverseLedgerEntryEndpoint,
  updatePricesEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import type { AccountReference } from './account-access';
import { getAccountBalance, listOwnRefereeBalances } from './balances';
import { getFinanceSummary } from './finance-summary';
import { listLedgerEntries, listStatementEntries } from './list-entries';
import { createLedgerEntry, reverseLedgerEntry } from './manual-entries';
import { updatePrices } from './prices';

function getRefereeReference(params: { id: string; refereeId: string }): AccountReference {
  return { kind: 'referee', id: params.refereeId, leagueId: params.id };
}

export function registerFinanceRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, updatePricesEndpoint, ({ userId, params, body }) =>
    updatePrices(context, userId, params.id, body),
  );
  registerRoute(app, getFinanceSummaryEndpoint, ({ userId, params }) =>
    getFinanceSummary(context, userId, params.id),
  );
  registerRoute(app, listLedgerEntriesEndpoint, ({ userId, params, query }) =>
    listLedgerEntries(context, userId, params.id, query),
  );
  registerRoute(app, createLedgerEntryEndpoint, ({ userId, params, body }) =>
    createLedgerEntry(context, userId, params.id, body),
  );
  registerRoute(app, reverseLedgerEntryEndpoint, ({ userId, params, body }) =>
    reverseLedgerEntry(context, userId, params, body.reason),
  );
  registerRoute(app, getTeamBalanceEndpoint, ({ userId, params }) =>
    getAccountBalance(context, userId, { kind: 'team', id: params.id }),
  );
  registerRoute(app, listTeamStatementEndpoint, ({ userId, params, query }) =>
    listStatementEntries(context, userId, { kind: 'team', id: params.id }, query),
  );
  registerRoute(app, getRefereeBalanceEndpoint, ({ userId, params }) =>
    getAccountBalance(context, userId, getRefereeReference(params)),
  );
  registerRoute(app, listRefereeStatementEndpoint, ({ userId, params, query }) =>
    listStatementEntries(context, userId, getRefereeReference(params), query),
  );
  registerRoute(app, listOwnRefereeBalancesEndpoint, ({ userId, query }) =>
    listOwnRefereeBalances(context, userId, query.cursor),
  );
}
