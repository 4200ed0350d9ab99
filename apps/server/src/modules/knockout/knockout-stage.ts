import { randomUUID } from 'node:crypto';
import type { KnockoutPlan } from '@league/api';
import { hasMatchStarted, normalizeText, type PlannedTie } from '@league/domain';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { getLeague } from '../leagues/get-league';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { enqueueScheduleSummary } from '../notifications/causes/schedule-causes';
import { upsertVenues } from '../venues/upsert-venues';
import { insertTieMatches } from './advance-bracket';
import { findKnockoutStageId, loadBracket } from './load-bracket';
import { planKnockout } from './plan-knockout';

export async function requireNoKnockoutStage(database: Database, leagueId: string): Promise<void> {
  if (await findKnockoutStageId(database, leagueId)) {
    throw new RequestError('knockout_exists', `league ${leagueId} has a knockout stage`);
  }
}

async function insertTies(
  transaction: Transaction,
  { leagueId, stageId }: { leagueId: string; stageId: string },
  plannedTies: PlannedTie[],
): Promise<void> {
  const venueNames = plannedTies.flatMap((tie) => tie.legs).flatMap((leg) => leg.venue ?? []);
  const venueIds = await upsertVenues(transaction, leagueId, venueNames);
  const ties = plannedTies.map(({ legs, ...tie }) => ({
    row: { ...tie, id: randomUUID(), stageId },
    legs,
  }));
  const tieRows = ties.map(({ row }) => row);
  const legRows = ties.flatMap(({ row, legs }) =>
    legs.map(({ venue, ...leg }) => ({
      ...leg,
      tieId: row.id,
      venueId: venue && venueIds.get(normalizeText(venue)),
    })),
  );
  await insertRows(transaction, 'knockoutTies', tieRows);
  await insertRows(transaction, 'knockoutLegs', legRows);
}

export async function createKnockout(
  context: Context,
  userId: string,
  leagueId: string,
  plan: KnockoutPlan,
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  const { teamCount, resetsYellowsForKnockout, minKnockoutAppearances } = plan;
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireNoKnockoutStage(transaction, leagueId);
    const league = await getLeague(transaction, leagueId);
    const { entrants, ties, firstRound } = await planKnockout(transaction, league, plan);
    const stageId = randomUUID();
    const seedRows = entrants.map((entrant) => ({ ...entrant, stageId }));
    await transaction
      .insertInto('stages')
      .values({ id: stageId, leagueId, type: 'knockout', firstRound })
      .execute();
    await insertRows(transaction, 'knockoutSeeds', seedRows);
    await insertTies(transaction, { leagueId, stageId }, ties);
    await insertTieMatches(
      transaction,
      { leagueId, stageId },
      await loadBracket(transaction, stageId),
    );
    await transaction
      .updateTable('leagues')
      .set({ qualifierCount: teamCount, resetsYellowsForKnockout, minKnockoutAppearances })
      .where('id', '=', leagueId)
      .execute();
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'knockout_changed',
      details: { teamCount },
    });
  });
}

export async function removeKnockout(
  context: Context,
  userId: string,
  leagueId: string,
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const stageId = await findKnockoutStageId(transaction, leagueId);
    if (!stageId) throw createNotFoundError();
    const matches = await transaction
      .selectFrom('matches')
      .select(['id', 'status', 'hasConflict', 'homeTeamId', 'awayTeamId', 'refereeId'])
      .where('stageId', '=', stageId)
      .forUpdate()
      .execute();
    const started = matches.find((match) => hasMatchStarted(match.status) || match.hasConflict);
    if (started) throw new RequestError('knockout_started', `match ${started.id} has started`);
    await transaction.deleteFrom('stages').where('id', '=', stageId).execute();
    await enqueueScheduleSummary(transaction, leagueId, matches);
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'knockout_changed',
      details: { teamCount: 0 },
    });
  });
}
