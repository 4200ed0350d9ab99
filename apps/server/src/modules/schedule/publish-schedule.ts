import type { SchedulePlan } from '@league/api';
import { normalizeText } from '@league/domain';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import type { Transaction } from '../../database/database';
import type { Matches } from '../../database/generated-types';
import { insertRows } from '../../database/insert-rows';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { getRoundRobinStageId } from '../leagues/get-league';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { enqueueScheduleSummary } from '../notifications/causes/schedule-causes';
import { listReplacementIds, listTeams } from '../teams/team-queries';
import { upsertVenues } from '../venues/upsert-venues';
import { computeSchedule } from './compute-schedule';
import {
  lockScheduleMatches,
  saveScheduleUpdates,
  type ScheduleMatch,
  type ScheduleUpdate,
} from './schedule-matches';
import { replaceSchedulePlan } from './schedule-plans';

/** Returns the matches that remain: a referee's phone may still hold events for them. */
async function deleteMatchesWithoutReferees(
  transaction: Transaction,
  matches: ScheduleMatch[],
): Promise<ScheduleMatch[]> {
  const matchIds = matches.map((match) => match.id);
  const deletedRows = await transaction
    .deleteFrom('matches')
    .where('id', '=', anyOfIds(matchIds))
    .where('refereeId', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('formerReferees').select('userId').whereRef('matchId', '=', 'matches.id'),
        ),
      ),
    )
    .returning('id')
    .execute();
  const deletedIds = new Set(deletedRows.map((row) => row.id));
  return matches.filter((match) => !deletedIds.has(match.id));
}

function requirePublishable({
  matches,
  missingSlotCount,
}: ReturnType<typeof computeSchedule>): void {
  if (missingSlotCount > 0) {
    const message = `slots needs ${missingSlotCount} more entries to hold one round`;
    throw new RequestError('not_enough_slots', message);
  }
  if (matches.length === 0) {
    throw new RequestError('nothing_to_schedule', 'no pairing of active teams is left to play');
  }
}

export async function publishSchedule(
  context: Context,
  userId: string,
  leagueId: string,
  plan: SchedulePlan,
): Promise<{ matchCount: number }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction, league) => {
    const teams = await listTeams(transaction, leagueId);
    const replacementIds = await listReplacementIds(transaction, leagueId);
    const leagueMatches = await lockScheduleMatches(transaction, leagueId);
    const schedule = computeSchedule({ ...league, teams, replacementIds }, leagueMatches, plan);
    requirePublishable(schedule);

    const venueNames = plan.slots.map((slot) => slot.venue);
    const venueIds = await upsertVenues(transaction, leagueId, venueNames);
    const getVenueId = (name: string): string => venueIds.get(normalizeText(name)) as string;
    await replaceSchedulePlan(transaction, leagueId, plan, getVenueId);

    const stageId = await getRoundRobinStageId(transaction, leagueId);
    const groupIds = new Map(teams.map((team) => [team.id, team.groupId]));
    const newRows: Insertable<Matches>[] = [];
    const updates: ScheduleUpdate[] = [];
    for (const { existingMatch, slot, ...pairing } of schedule.matches) {
      const fields = {
        ...pairing,
        groupId: groupIds.get(pairing.homeTeamId) ?? null,
        kickoffAt: slot.kickoffAt,
        venueId: getVenueId(slot.venue),
        status: 'scheduled' as const,
      };
      if (existingMatch) updates.push({ match: existingMatch, fields });
      else newRows.push({ ...fields, leagueId, stageId });
    }
    for (const match of await deleteMatchesWithoutReferees(transaction, schedule.droppedMatches)) {
      updates.push({ match, fields: { status: 'cancelled' } });
    }
    await insertRows(transaction, 'matches', newRows);
    await enqueueScheduleSummary(transaction, leagueId, newRows);
    await saveScheduleUpdates(context, transaction, userId, updates);

    const details = { matchCount: schedule.matches.length };
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'schedule_published',
      details,
    });
    return details;
  });
}
