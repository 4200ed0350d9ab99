import type { EndpointBody, postponeMatchEndpoint } from '@league/api';
import { convertInstantToLocalTime } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { requireOrganizedLeagueId } from '../access/league-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import type { LockedMatch } from '../matches/locked-match';
import { lockScheduleMatches, type ScheduleMatch } from '../schedule/schedule-matches';
import { saveOrganizerChange } from './organizer-change';
import { createPostponeChange } from './status-changes';

/** The league's scheduled matches whose date in `timeZone` equals that of `match`. */
async function lockSameDayMatches(
  transaction: Transaction,
  match: LockedMatch,
  timeZone: string,
): Promise<ScheduleMatch[]> {
  const { date } = convertInstantToLocalTime(match.kickoffAt, timeZone);
  const matches = await lockScheduleMatches(transaction, match.leagueId);
  return matches.filter(
    ({ status, kickoffAt }) =>
      status === 'scheduled' && convertInstantToLocalTime(kickoffAt, timeZone).date === date,
  );
}

export async function postponeMatch(
  context: Context,
  userId: string,
  matchId: string,
  { reason, includesSameDay }: EndpointBody<typeof postponeMatchEndpoint>,
): Promise<{ version: number }> {
  const leagueId = await requireOrganizedLeagueId(context.database, userId, 'matches', matchId);
  const change = createPostponeChange(reason);
  return runLeagueTransaction(context.database, leagueId, async (transaction, { timeZone }) => {
    const match = await saveOrganizerChange(context, transaction, { userId, matchId }, change);
    if (includesSameDay) {
      for (const { id } of await lockSameDayMatches(transaction, match, timeZone)) {
        await saveOrganizerChange(context, transaction, { userId, matchId: id }, change);
      }
    }
    return { version: match.version };
  });
}
