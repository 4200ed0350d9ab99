import { getCalendarDate } from '@league/locales';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import {
  buildAutomaticEntry,
  buildReversal,
  selectPostedCharges,
  type PostedCharge,
} from './automatic-entries';
import { findPrices } from './finance-queries';

function listEntryFees(transaction: Transaction, leagueId: string): Promise<PostedCharge[]> {
  return selectPostedCharges(transaction)
    .where('leagueId', '=', leagueId)
    .where('type', '=', 'entry_fee')
    .execute();
}

/** Charges the entry fee to each active team that has none. The caller holds the league lock. */
export async function postEntryFees(
  transaction: Transaction,
  leagueId: string,
  now: Date,
): Promise<void> {
  const { entryFeeMinorUnits } = await findPrices(transaction, leagueId);
  if (entryFeeMinorUnits === 0) return;
  const postedFees = await listEntryFees(transaction, leagueId);
  const chargedTeamIds = new Set(postedFees.map((fee) => fee.teamId));
  // A fee that is set in mid-season still opens the team's statement.
  const chargedAt = sql<string>`least(${now}, (
    select min(kickoff_at) from matches where teams.id in (home_team_id, away_team_id)
  ))`;
  const teams = await transaction
    .selectFrom('teams')
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .select(['teams.id', 'leagues.timeZone', chargedAt.as('chargedAt')])
    .where('teams.leagueId', '=', leagueId)
    .where('teams.isWithdrawn', '=', false)
    .execute();
  const entries = teams
    .filter((team) => !chargedTeamIds.has(team.id))
    .map((team) =>
      buildAutomaticEntry(
        {
          leagueId,
          type: 'entry_fee',
          amountMinorUnits: entryFeeMinorUnits,
          quantity: 1,
          teamId: team.id,
          refereeId: null,
          matchId: null,
          date: getCalendarDate(team.chargedAt, team.timeZone),
        },
        now,
      ),
    );
  await insertRows(transaction, 'ledgerEntries', entries);
}

/** Reverses the entry fees that differ from the current price, so that they are posted again. */
export async function reverseOutdatedEntryFees(
  transaction: Transaction,
  leagueId: string,
  now: Date,
): Promise<void> {
  const { entryFeeMinorUnits } = await findPrices(transaction, leagueId);
  const reversals = (await listEntryFees(transaction, leagueId))
    .filter((fee) => !fee.isWaived && fee.amountMinorUnits !== entryFeeMinorUnits)
    .map((fee) => buildReversal(fee, now));
  await insertRows(transaction, 'ledgerEntries', reversals);
}
