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

type Fixture = ScheduleMatch | PlannedLeg;

/** A knockout match is cancelled only until its tie has both teams again. */
function isAwaitingTeams(match: ScheduleMatch): boolean {
  return match.status === 'cancelled' && match.knockoutTieId !== null;
}

async function saveMoves(
  context: Context,
  transaction: Transaction,
  userId: string,
  moves: { match: Fixture; kickoffAt: string }[],
): Promise<void> {
  const updates: ScheduleUpdate[] = [];
  const legs: PlannedLeg[] = [];
  for (const { match, kickoffAt } of moves) {
    if ('tieId' in match) legs.push({ ...match, kickoffAt });
    else if (isAwaitingTeams(match)) updates.push({ match, fields: { kickoffAt } });
    else updates.push({ match, fields: { kickoffAt, status: 'scheduled' } });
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
    const isLater = (fixture: Fixture): boolean => includesLaterRounds && fixture.round > round;
    const laterMatches = matches.filter((match) => isLater(match) && match.status === 'scheduled');
    const unpairedFixtures = [
      ...matches.filter(isAwaitingTeams),
      ...(await listPlannedLegs(transaction, leagueId)),
    ].filter((fixture) => fixture.round === round || isLater(fixture));
    const fixtures = [...roundMatches, ...laterMatches, ...unpairedFixtures].sort(
      (first, second) => first.round - second.round,
    );
    const plan = await findSchedulePlan(transaction, leagueId);
    const [roundMoves = [], ...laterMoves] = shiftRounds(
      [...groupBy(fixtures, (fixture) => fixture.round).values()],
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
