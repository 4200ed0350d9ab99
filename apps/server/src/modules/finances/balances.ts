import type { AccountBalance, Page } from '@league/api';
import { computeBalance, groupBy } from '@league/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import { createPage, decodeCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/request-error';
import { isLeagueVisible } from '../access/league-access';
import { requireAccountAccess, type AccountReference } from './account-access';
import { amountSumColumn, selectAccountLeagues } from './finance-queries';

const LEAGUE_PAGE_SIZE = 50;

export async function getAccountBalance(
  { database }: Context,
  userId: string,
  reference: AccountReference,
): Promise<AccountBalance> {
  const account = await requireAccountAccess(database, userId, reference);
  const [league, totals] = await Promise.all([
    selectAccountLeagues(database)
      .where('id', '=', account.leagueId)
      .executeTakeFirstOrThrow(createNotFoundError),
    database
      .selectFrom('ledgerEntries')
      .select(['type', amountSumColumn])
      .where('leagueId', '=', account.leagueId)
      .where(`${account.kind}Id`, '=', account.id)
      .groupBy('type')
      .execute(),
  ]);
  return { league, ...computeBalance(totals, account.kind) };
}

export async function listOwnRefereeBalances(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<AccountBalance>> {
  const beforeSequence = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const ownEntries = database.selectFrom('ledgerEntries').where('refereeId', '=', userId);
  const latestSequence = sql<number>`(
    select max(sequence) from ledger_entries where referee_id = ${userId} and league_id = leagues.id
  )`;
  const [leagues, totals] = await Promise.all([
    selectAccountLeagues(database)
      .select(latestSequence.as('latestSequence'))
      .where('id', 'in', ownEntries.select('leagueId'))
      .where(isLeagueVisible(userId))
      .orderBy('latestSequence', 'desc')
      .execute(),
    ownEntries
      .select(['leagueId', 'type', amountSumColumn])
      .groupBy(['leagueId', 'type'])
      .execute(),
  ]);
  const totalsByLeagueId = groupBy(totals, (total) => total.leagueId);
  const balances = leagues
    .filter((league) => league.latestSequence < beforeSequence)
    .map((league) => ({
      league,
      ...computeBalance(totalsByLeagueId.get(league.id) ?? [], 'referee'),
    }));
  return createPage(balances, LEAGUE_PAGE_SIZE, ({ league }) => league.latestSequence);
}
