import type { EndpointBody, postponeMatchEndpoint } from '@league/api';
import { convertInstantToLocalTime } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { requireOrganizedLeagueId } from '../access/league-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { lockMatches, type LockedMatch } from '../matches/locked-match';
import { lockScheduleMatches } from '../schedule/schedule-matches';
import { createCallOffChange } from './call-off-changes';
import { saveOrganizerChange, saveOrganizerChanges } from './organizer-change';

/** The league's scheduled matches whose date in `timeZone` equals that of `match`. */
async function lockSameDayMatches(
  transaction: Transaction,
  match: LockedMatch,
  timeZone: string,
): Promise<LockedMatch[]> {
  const { date } = convertInstantToLocalTime(match.kickoffAt, timeZone);
  const matches = await lockScheduleMatches(transaction, match.leagueId, ['scheduled']);
  const sameDayMatches = matches.filter(
    ({ kickoffAt }) => convertInstantToLocalTime(kickoffAt, timeZone).date === date,
  );
  return lockMatches(transaction, sameDayMatches);
}

export async function postponeMatch(
  context: Context,
  userId: string,
  matchId: string,
  { includesSameDay, ...input }: EndpointBody<typeof postponeMatchEndpoint>,
): Promise<{ version: number }> {
  const leagueId = await requireOrganizedLeagueId(context.database, userId, 'matches', matchId);
  const change = createCallOffChange('postpone', input);
  return runLeagueTransaction(context.database, leagueId, async (transaction, { timeZone }) => {
    const match = await saveOrganizerChange(context, transaction, { userId, matchId }, change);
    if (includesSameDay) {
      const otherMatches = await lockSameDayMatches(transaction, match, timeZone);
      const items = otherMatches.map((otherMatch) => ({ match: otherMatch, change }));
      await saveOrganizerChanges(context, transaction, { userId, leagueId }, items);
    }
    return { version: match.version };
  });
}
