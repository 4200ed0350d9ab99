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
import { hasLeagueRole, requireOrganizer } from '../access/league-access';
import { selectLeagueUserName } from '../leagues/league-participants';
import { listTeams } from '../teams/team-queries';
import { listUnchargedPriceNames } from './earlier-matches';
import { amountSumColumn, findPrices } from './finance-queries';

type AccountTotal = LedgerAmount & { teamId: string | null; refereeId: string | null };

function listAccountTotals(database: Database, leagueId: string): Promise<AccountTotal[]> {
  return database
    .selectFrom('ledgerEntries')
    .select(['type', 'teamId', 'refereeId', amountSumColumn])
    .where('leagueId', '=', leagueId)
    .groupBy(['type', 'teamId', 'refereeId'])
    .execute();
}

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

function countUnsettledAccounts(totals: AccountTotal[], kind: AccountKind): number {
  return [...groupBy(totals, (total) => total[`${kind}Id`])].filter(
    ([ownerId, entries]) => ownerId && computeBalance(entries, kind).amountDueMinorUnits > 0,
  ).length;
}

async function findUnsettledSeason(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<FinanceSummary['unsettledSeason']> {
  const previous = await database
    .selectFrom('leagues')
    .innerJoin('leagues as previous', 'previous.id', 'leagues.previousSeasonId')
    .select(['previous.id', 'previous.season'])
    .where('leagues.id', '=', leagueId)
    .executeTakeFirst();
  if (!previous || !(await hasLeagueRole(database, userId, previous.id, 'organizer'))) return null;
  const totals = await listAccountTotals(database, previous.id);
  const accountCount =
    countUnsettledAccounts(totals, 'team') + countUnsettledAccounts(totals, 'referee');
  return accountCount > 0 ? { ...previous, accountCount } : null;
}

export async function getFinanceSummary(
  { database }: Context,
  userId: string,
  leagueId: string,
): Promise<FinanceSummary> {
  await requireOrganizer(database, userId, leagueId);
  const [
    prices,
    unchargedPriceNames,
    unsettledSeason,
    teams,
    referees,
    accountTotals,
    monthTotals,
  ] = await Promise.all([
    findPrices(database, leagueId),
    listUnchargedPriceNames(database, leagueId),
    findUnsettledSeason(database, userId, leagueId),
    listTeams(database, leagueId),
    listRefereeAccounts(database, leagueId),
    listAccountTotals(database, leagueId),
    database
      .selectFrom('ledgerEntries')
      .select(['type', sql<string>`to_char(date, 'YYYY-MM')`.as('month'), amountSumColumn])
      .where('leagueId', '=', leagueId)
      .groupBy(['type', 'month'])
      .execute(),
  ]);
  return {
    ...computeCashFlow(monthTotals),
    prices,
    unchargedPriceNames,
    unsettledSeason,
    hasEntries: monthTotals.length > 0,
    months: computeMonthlyCashFlow(monthTotals),
    teams: addBalances(teams, 'team', accountTotals),
    referees: addBalances(referees, 'referee', accountTotals),
  };
}
