import { randomUUID } from 'node:crypto';
import {
  createLedgerEntryEndpoint,
  getFinanceSummaryEndpoint,
  reverseLedgerEntryEndpoint,
  updatePricesEndpoint,
  type EndpointRequest,
  type FinanceSummary,
} from '@league/api';
import { DAY_MS } from '@league/domain';
import type { Demo, DemoLeague, DemoUser } from './demo-types';

type DemoEntry = Omit<EndpointRequest<typeof createLedgerEntryEndpoint>['body'], 'id'> & {
  daysAgo: number;
};

const PRICES = {
  entryFeeMinorUnits: 25_000,
  matchFeeMinorUnits: 3500,
  yellowCardFineMinorUnits: 200,
  redCardFineMinorUnits: 750,
  walkoverFineMinorUnits: 5000,
  refereePayMinorUnits: 3500,
};

const LEAGUE_ENTRIES: DemoEntry[] = [
  { daysAgo: 76, type: 'expense', amountMinorUnits: 89_000, note: 'Seguro de accidentes' },
  { daysAgo: 74, type: 'expense', amountMinorUnits: 21_450, note: 'Balones y petos' },
  { daysAgo: 60, type: 'other_income', amountMinorUnits: 50_000, note: 'Patrocinio de Bar Manolo' },
  { daysAgo: 58, type: 'expense', amountMinorUnits: 48_000, note: 'Alquiler de campos' },
  { daysAgo: 30, type: 'expense', amountMinorUnits: 48_000, note: 'Alquiler de campos' },
  { daysAgo: 2, type: 'expense', amountMinorUnits: 48_000, note: 'Alquiler de campos' },
];

/** Every team has paid its entry fee and a first instalment; every third team has paid it all. */
function listTeamPayments(team: FinanceSummary['teams'][number], index: number): DemoEntry[] {
  const payment = { type: 'team_payment', teamId: team.id } as const;
  const instalment = 4 * PRICES.matchFeeMinorUnits;
  const remainder = team.amountDueMinorUnits - PRICES.entryFeeMinorUnits - 2 * instalment;
  const payments = [
    {
      ...payment,
      daysAgo: 76 - index,
      amountMinorUnits: PRICES.entryFeeMinorUnits,
      note: 'Transferencia',
    },
    { ...payment, daysAgo: 54 - index, amountMinorUnits: instalment, note: 'Bizum' },
    { ...payment, daysAgo: 26 - index, amountMinorUnits: instalment, note: 'Bizum' },
    { ...payment, daysAgo: 1, amountMinorUnits: remainder },
  ];
  return payments.slice(0, 2 + (index % 3));
}

function listRefereePayments({ id }: { id: string }): DemoEntry[] {
  const amountMinorUnits = 4 * PRICES.refereePayMinorUnits;
  return [52, 24].map((daysAgo) => ({
    daysAgo,
    type: 'referee_payment',
    refereeId: id,
    amountMinorUnits,
  }));
}

/** Runs before the season is played, because a match is charged at the prices of its confirmation. */
export async function seedPrices(league: DemoLeague, organizer: DemoUser): Promise<void> {
  await organizer.api.request(updatePricesEndpoint, { params: { id: league.id }, body: PRICES });
}

export async function seedPayments({ users, elevenASide }: Demo): Promise<void> {
  const { api } = users.organizer;
  const params = { id: elevenASide.id };

  function recordEntry({ daysAgo, ...fields }: DemoEntry): Promise<{ id: string }> {
    const date = new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
    return api.request(createLedgerEntryEndpoint, {
      params,
      body: { id: randomUUID(), date, ...fields },
    });
  }

  const { teams, referees } = await api.request(getFinanceSummaryEndpoint, { params });
  const teamId = elevenASide.featuredMatch.home.id;
  const entries: DemoEntry[] = [
    ...LEAGUE_ENTRIES,
    ...teams.flatMap(listTeamPayments),
    ...referees.flatMap(listRefereePayments),
    {
      daysAgo: 7,
      type: 'pitch_payment',
      amountMinorUnits: PRICES.matchFeeMinorUnits,
      teamId,
      refereeId: users.referee.id,
    },
  ];
  for (const entry of entries) await recordEntry(entry);

  const mistake = await recordEntry({
    daysAgo: 4,
    type: 'team_payment',
    amountMinorUnits: 7000,
    teamId,
  });
  await api.request(reverseLedgerEntryEndpoint, {
    params: { ...params, entryId: mistake.id },
    body: { reason: 'Era de otro equipo' },
  });
}
