import { computeMatchCharges, type ChargeableMatch, type MatchPrices } from '@league/domain';
import { getCalendarDate } from '@league/locales';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { MatchChange } from '../matches/locked-match';
import {
  buildAutomaticEntry,
  buildReversal,
  selectPostedCharges,
  type NewEntry,
} from './automatic-entries';
import { findPrices } from './finance-queries';

interface LedgerMatch extends ChargeableMatch {
  id: string;
  leagueId: string;
  isConfirmed: boolean;
  isCancelled: boolean;
  kickoffAt: string;
  timeZone: string;
  /** Null until the charges of the current confirmation are posted. */
  prices: MatchPrices | null;
}

const cardsColumn = sql<LedgerMatch['events']>`(
  select coalesce(json_agg(card), '[]') from (
    select type, team_id, player_id, shirt_number from match_events
    where match_id = matches.id and type in ('yellow', 'red') and not is_deleted
  ) as card
)`;

const pricesColumn = sql<LedgerMatch['prices']>`(
  select to_json(match_prices) from match_prices where match_id = matches.id
)`;

function listLedgerMatches(
  transaction: Transaction,
  matchIds: readonly string[],
): Promise<LedgerMatch[]> {
  return transaction
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select([
      'matches.id',
      'matches.leagueId',
      'matches.homeTeamId',
      'matches.awayTeamId',
      'matches.refereeId',
      'matches.outcome',
      'matches.isAwardedByWithdrawal',
      'matches.kickoffAt',
      'leagues.timeZone',
      sql<boolean>`matches.status = 'confirmed'`.as('isConfirmed'),
      sql<boolean>`matches.status = 'cancelled'`.as('isCancelled'),
      sql<boolean>`exists (select from match_reports where match_id = matches.id and not is_discarded)`.as(
        'hasRefereeReport',
      ),
      cardsColumn.as('events'),
      pricesColumn.as('prices'),
    ])
    .where('matches.id', '=', anyOfIds(matchIds))
    .orderBy('matches.kickoffAt')
    .execute();
}

/** Stores `currentPrices` for newly confirmed matches, and drops the prices of reopened ones. */
async function updateMatchPrices(
  transaction: Transaction,
  matches: LedgerMatch[],
  currentPrices: MatchPrices,
): Promise<void> {
  const newRows = matches
    .filter((match) => match.isConfirmed && match.prices === null)
    .map((match) => ({ matchId: match.id, ...currentPrices }));
  await insertRows(transaction, 'matchPrices', newRows);

  const reopenedIds = matches
    .filter((match) => !match.isConfirmed && match.prices !== null)
    .map((match) => match.id);
  if (reopenedIds.length === 0) return;
  await transaction
    .deleteFrom('matchPrices')
    .where('matchId', '=', anyOfIds(reopenedIds))
    .execute();
}

function buildMatchEntries(match: LedgerMatch, prices: MatchPrices, now: Date): NewEntry[] {
  // A walkover can be awarded before its kickoff.
  const chargedAt = Math.min(Date.parse(match.kickoffAt), now.getTime());
  const date = getCalendarDate(chargedAt, match.timeZone);
  return computeMatchCharges(match, prices).map((charge) =>
    buildAutomaticEntry({ ...charge, leagueId: match.leagueId, matchId: match.id, date }, now),
  );
}

function getChargeKey({ matchId, type, teamId, refereeId, amountMinorUnits }: NewEntry): string {
  return [matchId, type, teamId, refereeId, amountMinorUnits].join();
}

function subtractCharges<Entry extends NewEntry>(entries: Entry[], others: NewEntry[]): Entry[] {
  const otherKeys = new Set(others.map(getChargeKey));
  return entries.filter((entry) => !otherKeys.has(getChargeKey(entry)));
}

/**
 * Makes the ledger agree with the stored state of `matchIds`: posts the missing charges of
 * confirmed matches and reverses those that no longer apply. Idempotent, and at most six queries.
 * Code that changes matches without `saveMatch` calls it under the league lock.
 */
export async function reconcileMatchLedger(
  context: Context,
  transaction: Transaction,
  leagueId: string,
  matchIds: readonly string[],
): Promise<void> {
  const now = context.clock.now();
  const { entryFeeMinorUnits: _fee, ...currentPrices } = await findPrices(transaction, leagueId);
  const matches = await listLedgerMatches(transaction, matchIds);
  await updateMatchPrices(transaction, matches, currentPrices);

  const expectedCharges = matches
    .filter((match) => match.isConfirmed)
    .flatMap((match) => buildMatchEntries(match, match.prices ?? currentPrices, now));
  const postedCharges = await selectPostedCharges(transaction)
    .where('matchId', '=', anyOfIds(matchIds))
    // The entries of a deleted team or referee belong to no balance.
    .where((eb) => eb('teamId', 'is not', null).or('refereeId', 'is not', null))
    .execute();
  // Only an annulment cancels a confirmed match, and its referee has still done the work.
  const annulledIds = matches.filter((match) => match.isCancelled).map((match) => match.id);
  const isEarnedPay = ({ refereeId, matchId }: NewEntry): boolean =>
    Boolean(refereeId) && annulledIds.some((id) => id === matchId);
  const reversals = subtractCharges(postedCharges, expectedCharges)
    .filter((charge) => !charge.isWaived && !isEarnedPay(charge))
    .map((charge) => buildReversal(charge, now));
  const missingCharges = subtractCharges(expectedCharges, postedCharges);
  await insertRows(transaction, 'ledgerEntries', [...reversals, ...missingCharges]);
}

export async function updateLedgerOnMatchChanges(
  context: Context,
  transaction: Transaction,
  changes: MatchChange[],
): Promise<void> {
  const matches = changes
    .filter(({ previous, current }) => [previous.status, current.status].includes('confirmed'))
    .map((change) => change.current);
  const leagueId = matches[0]?.leagueId;
  if (!leagueId) return;
  const matchIds = matches.map((match) => match.id);
  await reconcileMatchLedger(context, transaction, leagueId, matchIds);
}
