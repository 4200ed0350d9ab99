import type { EndpointBody, updatePricesEndpoint } from '@league/api';
import type { Prices } from '@league/domain';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { chargeEarlierMatches } from './earlier-matches';
import { postEntryFees, reverseOutdatedEntryFees } from './entry-fees';
import { findPrices } from './finance-queries';

export async function updatePrices(
  context: Context,
  userId: string,
  leagueId: string,
  {
    replacesEntryFees,
    chargesEarlierMatches,
    ...changes
  }: EndpointBody<typeof updatePricesEndpoint>,
): Promise<Prices> {
  await requireOrganizer(context.database, userId, leagueId);
  const now = context.clock.now();
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const prices = { ...(await findPrices(transaction, leagueId)), ...changes };
    await transaction
      .insertInto('leaguePrices')
      .values({ leagueId, ...prices })
      .onConflict((conflict) => conflict.column('leagueId').doUpdateSet(prices))
      .execute();
    if (replacesEntryFees) await reverseOutdatedEntryFees(transaction, leagueId, now);
    await postEntryFees(transaction, leagueId, now);
    if (chargesEarlierMatches) await chargeEarlierMatches(context, transaction, leagueId, prices);
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'prices_changed',
      details: { ...changes, replacesEntryFees, chargesEarlierMatches },
    });
    return prices;
  });
}
