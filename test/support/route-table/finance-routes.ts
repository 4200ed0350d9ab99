import { randomUUID } from 'node:crypto';
import * as api from '@league/api';
import { allowCallers, ANY_USER, ORGANIZER, TEAM_MANAGERS } from './audiences';
import { defineRoute, targetLeague, targetTeam } from './define-route';

const REFEREE_AND_ORGANIZER = allowCallers('referee', 'organizer');

function buildPaymentRequest({ id, home, referee }) {
  const body = {
    id: randomUUID(),
    type: 'pitch_payment',
    amountMinorUnits: 2500,
    teamId: home.id,
    refereeId: referee.id,
    note: 'Paid in cash',
    date: '2026-10-04',
  };
  return { params: { id }, body };
}

function buildRefereeRequest({ id, referee }) {
  return { params: { id, refereeId: referee.id } };
}

export const FINANCE_ROUTES = [
  defineRoute(
    api.updatePricesEndpoint,
    ORGANIZER,
    targetLeague({
      body: { matchFeeMinorUnits: 3000, replacesEntryFees: false, chargesEarlierMatches: false },
    }),
  ),
  defineRoute(api.getFinanceSummaryEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.listLedgerEntriesEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.createLedgerEntryEndpoint, ORGANIZER, buildPaymentRequest),
  defineRoute(api.reverseLedgerEntryEndpoint, ORGANIZER, async (league) => {
    const payment = buildPaymentRequest(league);
    const entry = await league.organizer.api.request(api.createLedgerEntryEndpoint, payment);
    return { params: { id: league.id, entryId: entry.id }, body: { reason: 'Entered twice' } };
  }),
  defineRoute(api.getTeamBalanceEndpoint, TEAM_MANAGERS, targetTeam()),
  defineRoute(api.listTeamStatementEndpoint, TEAM_MANAGERS, targetTeam()),
  defineRoute(api.getRefereeBalanceEndpoint, REFEREE_AND_ORGANIZER, buildRefereeRequest),
  defineRoute(api.listRefereeStatementEndpoint, REFEREE_AND_ORGANIZER, buildRefereeRequest),
  defineRoute(api.listOwnRefereeBalancesEndpoint, ANY_USER),
];
