import type { EndpointBody, shiftRoundEndpoint } from '@league/api';
import { groupBy, shiftRounds, UPCOMING_STATUSES } from '@league/domain';
import type { Context } from '../../context';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { lockScheduleMatches, saveScheduleUpdates } from './schedule-matches';
import { findSchedulePlan } from './schedule-plans';

export async function shiftRound(
  context: Context,
  userId: string,
  { id: leagueId, round }: { id: string; round: number },
  { dayCount, includesLaterRounds, reason }: EndpointBody<typeof shiftRoundEndpoint>,
): Promise<{ matchCount: number }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction, { timeZone }) => {
    const matches = await lockScheduleMatches(transaction, leagueId, UPCOMING_STATUSES);
    const roundMatches = matches.filter((match) => match.round === round);
    if (roundMatches.length === 0) {
      throw new RequestError('nothing_to_schedule', `round ${round} has no unplayed match`);
    }
    const laterMatches = matches.filter(
      (match) => includesLaterRounds && match.round > round && match.status === 'scheduled',
    );
    const plan = await findSchedulePlan(transaction, leagueId);
    const [roundMoves = [], ...laterMoves] = shiftRounds(
      [roundMatches, ...groupBy(laterMatches, (match) => match.round).values()],
      { dayCount, timeZone, blackoutDates: plan?.blackoutDates ?? [] },
    );
    // Saved apart, so that the round itself reaches the change handlers however many follow it.
    for (const moves of [roundMoves, laterMoves.flat()]) {
      await saveScheduleUpdates(
        context,
        transaction,
        userId,
        moves.map(({ match, kickoffAt }) => ({
          match,
          fields: { kickoffAt, status: 'scheduled' },
        })),
      );
    }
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
