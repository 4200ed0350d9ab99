import type { EndpointBody, shiftRoundEndpoint } from '@league/api';
import { groupBy, isMatchUpcoming, shiftRounds, UPCOMING_STATUSES } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { listPlannedLegs, savePlannedKickoffs, type PlannedLeg } from '../knockout/planned-legs';
import { runLeagueTransaction } from '../leagues/league-transaction';
import {
  lockScheduleMatches,
  saveScheduleUpdates,
  type ScheduleMatch,
  type ScheduleUpdate,
} from './schedule-matches';
import { findSchedulePlan } from './schedule-plans';

type MatchOrLeg = ScheduleMatch | PlannedLeg;

/** A knockout match is cancelled only until its tie has both teams again. */
function isAwaitingTeams(match: ScheduleMatch): boolean {
  return match.status === 'cancelled' && match.knockoutTieId !== null;
}

async function saveMoves(
  context: Context,
  transaction: Transaction,
  userId: string,
  moves: { match: MatchOrLeg; kickoffAt: string }[],
): Promise<void> {
  const updates: ScheduleUpdate[] = [];
  const legs: PlannedLeg[] = [];
  for (const { match: item, kickoffAt } of moves) {
    if ('tieId' in item) legs.push({ ...item, kickoffAt });
    else if (isAwaitingTeams(item)) updates.push({ match: item, fields: { kickoffAt } });
    else updates.push({ match: item, fields: { kickoffAt, status: 'scheduled' } });
  }
  await saveScheduleUpdates(context, transaction, userId, updates);
  await savePlannedKickoffs(transaction, legs);
}

/** Knockout matches that lack a team move with their round, and `matchCount` leaves them out. */
export async function shiftRound(
  context: Context,
  userId: string,
  { id: leagueId, round }: { id: string; round: number },
  { dayCount, includesLaterRounds, reason }: EndpointBody<typeof shiftRoundEndpoint>,
): Promise<{ matchCount: number }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction, { timeZone }) => {
    const statuses = [...UPCOMING_STATUSES, 'cancelled'] as const;
    const matches = await lockScheduleMatches(transaction, leagueId, statuses);
    const roundMatches = matches.filter(
      (match) => match.round === round && isMatchUpcoming(match.status),
    );
    if (roundMatches.length === 0) {
      throw new RequestError('nothing_to_schedule', `round ${round} has no unplayed match`);
    }
    const isLater = (item: MatchOrLeg): boolean => includesLaterRounds && item.round > round;
    const laterMatches = matches.filter((match) => isLater(match) && match.status === 'scheduled');
    const unpairedItems = [
      ...matches.filter(isAwaitingTeams),
      ...(await listPlannedLegs(transaction, leagueId)),
    ].filter((item) => item.round === round || isLater(item));
    const items = [...roundMatches, ...laterMatches, ...unpairedItems].sort(
      (first, second) => first.round - second.round,
    );
    const plan = await findSchedulePlan(transaction, leagueId);
    const [roundMoves = [], ...laterMoves] = shiftRounds(
      [...groupBy(items, (item) => item.round).values()],
      { dayCount, timeZone, blackoutDates: plan?.blackoutDates ?? [] },
    );
    // Saved apart, so that the round itself reaches the change handlers however many follow it.
    await saveMoves(context, transaction, userId, roundMoves);
    await saveMoves(context, transaction, userId, laterMoves.flat());
    const matchCount = roundMatches.length + laterMatches.length;
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'round_shifted',
      reason,
      details: { round, dayCount, matchCount },
    });
    return { matchCount };
  });
}
