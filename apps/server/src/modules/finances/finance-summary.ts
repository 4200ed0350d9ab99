import type { FinanceSummary } from '@league/api';
import {
  computeBalance,
  computeCashFlow,
  computeMonthlyCashFlow,
  groupBy,
  type AccountKind,
  type Balance,
  type LedgerAmount,
} from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
import { selectLeagueUserName } from '../leagues/league-participants';
import { listTeams } from '../teams/team-queries';
import { amountSumColumn, findPrices } from './finance-queries';

type AccountTotal = LedgerAmount & { teamId: string | null; refereeId: string | null };

/** Current referees, and former ones who have entries. */
function listRefereeAccounts(
  database: Database,
  leagueId: string,
): Promise<{ id: string; name: string }[]> {
  const anyRefereeId = sql<string>`any(array(
    select user_id from league_roles where league_id = ${leagueId} and role = 'referee'
    union select referee_id from ledger_entries where league_id = ${leagueId}
  ))`;
  const displayName = selectLeagueUserName(leagueId, sql.ref('users.id'));
  return database
    .selectFrom('users')
    .select((eb) => ['id', eb.fn.coalesce(displayName, 'email').as('name')])
    .where('users.id', '=', anyRefereeId)
    .orderBy('name')
    .execute();
}

/** Adds each owner's balance, and sorts the largest amount due first. */
function addBalances<Owner extends { id: string }>(
  owners: Owner[],
  kind: AccountKind,
  totals: AccountTotal[],
): (Owner & Balance)[] {
  const totalsByOwnerId = groupBy(totals, (total) => total[`${kind}Id`]);
  return owners
    .map((owner) => ({ ...owner, ...computeBalance(totalsByOwnerId.get(owner.id) ?? [], kind) }))
    .sort((first, second) => second.amountDueMinorUnits - first.amountDueMinorUnits);
}

export async function getFinanceSummary(
  { database }: Context,
  userId: string,
  leagueId: string,
): Promise<FinanceSummary> {
  await requireOrganizer(database, userId, leagueId);
  const totals = database
    .selectFrom('ledgerEntries')
    .select(['type', amountSumColumn])
    .where('leagueId', '=', leagueId)
    .groupBy('type');
  const [prices, teams, referees, accountTotals, monthTotals] = await Promise.all([
    findPrices(database, leagueId),
    listTeams(database, leagueId),
    listRefereeAccounts(database, leagueId),
    totals.select(['teamId', 'refereeId']).groupBy(['teamId', 'refereeId']).execute(),
    totals
      .select(sql<string>`to_char(date, 'YYYY-MM')`.as('month'))
      .groupBy('month')
      .execute(),
  ]);
  return {
    ...computeCashFlow(monthTotals),
    prices,
    hasEntries: monthTotals.length > 0,
    months: computeMonthlyCashFlow(monthTotals),
    teams: addBalances(teams, 'team', accountTotals),
    referees: addBalances(referees, 'referee', accountTotals),
  };
}
