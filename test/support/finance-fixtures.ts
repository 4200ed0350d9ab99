import { randomUUID } from 'node:crypto';
import {
  createLedgerEntryEndpoint,
  getFinanceSummaryEndpoint,
  getRefereeBalanceEndpoint,
  getTeamBalanceEndpoint,
  listLedgerEntriesEndpoint,
  reverseLedgerEntryEndpoint,
  updatePricesEndpoint,
} from '@league/api';
import { createMatchFixture } from './match-fixtures';

export const MATCH_PRICES = {
  matchFeeMinorUnits: 3500,
  yellowCardFineMinorUnits: 200,
  redCardFineMinorUnits: 700,
  walkoverFineMinorUnits: 5000,
  refereePayMinorUnits: 4000,
};

export function setPrices(league, body) {
  return league.organizer.api.request(updatePricesEndpoint, { params: { id: league.id }, body });
}

/** A scheduled match in a new league that has MATCH_PRICES and no entry fee. */
export async function createPricedMatchFixture(app, leagueOptions = {}) {
  const match = await createMatchFixture(app, leagueOptions);
  await setPrices(match.league, MATCH_PRICES);
  return match;
}

export function recordEntry(league, type, amountMinorUnits, fields = {}) {
  return league.organizer.api.request(createLedgerEntryEndpoint, {
    params: { id: league.id },
    body: { id: randomUUID(), type, amountMinorUnits, ...fields },
  });
}

export function reverseEntry(league, entry, reason = 'Entered by mistake') {
  return league.organizer.api.request(reverseLedgerEntryEndpoint, {
    params: { id: league.id, entryId: entry.id },
    body: { reason },
  });
}

export async function listLedgerEntries(league, query = {}) {
  const params = { id: league.id };
  return (await league.organizer.api.request(listLedgerEntriesEndpoint, { params, query })).items;
}

export function getFinanceSummary(league) {
  return league.organizer.api.request(getFinanceSummaryEndpoint, { params: { id: league.id } });
}

export async function getTeamAmountDue(league, team) {
  const params = { id: team.id };
  const balance = await league.organizer.api.request(getTeamBalanceEndpoint, { params });
  return balance.amountDueMinorUnits;
}

export async function getRefereeAmountDue(league) {
  const params = { id: league.id, refereeId: league.referee.id };
  const balance = await league.organizer.api.request(getRefereeBalanceEndpoint, { params });
  return balance.amountDueMinorUnits;
}
