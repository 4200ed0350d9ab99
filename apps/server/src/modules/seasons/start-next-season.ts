import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { findPrices } from '../finances/finance-queries';
import { runLeagueTransaction, type LeagueRow } from '../leagues/league-transaction';
import { runWithImageCopies } from '../media/stored-images';
import { copyFollows, copyRosters, copyTeams, type SeasonCopy } from './copy-teams';

async function copyLeague(
  transaction: Transaction,
  source: LeagueRow,
  season: string,
): Promise<string> {
  const {
    id: previousSeasonId,
    createdAt: _createdAt,
    searchVector: _searchVector,
    ...columns
  } = source;
  const { id: leagueId } = await transaction
    .insertInto('leagues')
    .values({ ...columns, season, previousSeasonId, rosterDeadlineAt: null, version: 0 })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.insertInto('stages').values({ leagueId, type: 'round_robin' }).execute();
  return leagueId;
}

async function copyStaff({ transaction, source, leagueId }: SeasonCopy): Promise<void> {
  const roles = await transaction
    .selectFrom('leagueRoles')
    .selectAll()
    .where('leagueId', '=', source.id)
    .execute();
  const rows = roles.map((role) => ({ ...role, leagueId }));
  await insertRows(transaction, 'leagueRoles', rows);
}

async function copyParticipants({ transaction, source, leagueId }: SeasonCopy): Promise<void> {
  const participants = await transaction
    .selectFrom('leagueParticipants')
    .select('userId')
    .where('leagueId', '=', source.id)
    .execute();
  const rows = participants.map(({ userId }) => ({ userId, leagueId }));
  await insertRows(transaction, 'leagueParticipants', rows);
}

async function copyBarredUsers({ transaction, source, leagueId }: SeasonCopy): Promise<void> {
  const barredUsers = await transaction
    .selectFrom('barredUsers')
    .select(['userId', 'reason', 'barredAt'])
    .where('leagueId', '=', source.id)
    .orderBy('sequence')
    .execute();
  const rows = barredUsers.map((barredUser) => ({ ...barredUser, leagueId }));
  await insertRows(transaction, 'barredUsers', rows);
}

async function copyVenues({ transaction, source, leagueId }: SeasonCopy): Promise<void> {
  const venues = await transaction
    .selectFrom('venues')
    .select(['name', 'normalizedName', 'address'])
    .where('leagueId', '=', source.id)
    .execute();
  const rows = venues.map((venue) => ({ ...venue, leagueId }));
  await insertRows(transaction, 'venues', rows);
}

/** The entry fee starts at 0, so that no team is charged before the organizer sets the new one. */
async function copyPrices({ transaction, source, leagueId }: SeasonCopy): Promise<void> {
  const prices = await findPrices(transaction, source.id);
  await transaction
    .insertInto('leaguePrices')
    .values({ ...prices, leagueId, entryFeeMinorUnits: 0 })
    .execute();
}

export async function startNextSeason(
  context: Context,
  userId: string,
  sourceLeagueId: string,
  season: string,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, sourceLeagueId);
  return runWithImageCopies(context, (copyImage) =>
    runLeagueTransaction(context.database, sourceLeagueId, async (transaction, source) => {
      const leagueId = await copyLeague(transaction, source, season);
      const copy = { transaction, source, leagueId, now: context.clock.now(), copyImage };
      await copyStaff(copy);
      await copyParticipants(copy);
      await copyBarredUsers(copy);
      await copyVenues(copy);
      await copyPrices(copy);
      const teamIds = await copyTeams(copy);
      await copyRosters(copy, teamIds);
      await copyFollows(copy, teamIds);
      await insertAuditEntry(transaction, {
        leagueId: source.id,
        userId,
        action: 'season_started',
      });
      return { id: leagueId };
    }),
  );
}
