import { isDeepStrictEqual } from 'node:util';
import { getTeamIds, hasMatchEnded } from '@league/domain';
import type { Transaction } from '../../../database/database';
import type { LockedMatch, MatchChange } from '../../matches/locked-match';
import {
  createMatchCause,
  listRefereeIds,
  type NotificationCause,
  type NotificationDetails,
} from '../notification-cause';

function getResult(match: LockedMatch): NotificationDetails {
  const { homeScore, awayScore, outcome, homeShootoutScore: home, awayShootoutScore: away } = match;
  const shootout = home === null || away === null ? null : { home, away };
  return { score: { homeScore, awayScore }, outcome, shootout };
}

/** The latest announced result, unless a cancellation has voided it since. */
async function findAnnouncedResult(
  transaction: Transaction,
  matchId: string,
): Promise<NotificationDetails | undefined> {
  const cause = await transaction
    .selectFrom('notificationCauses')
    .select(['type', 'details'])
    .where('matchId', '=', matchId)
    .where('type', 'in', ['result', 'result_corrected', 'match_cancelled'])
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return cause?.type === 'match_cancelled' ? undefined : cause?.details;
}

export async function listResultCauses(
  transaction: Transaction,
  { previous, current }: MatchChange,
): Promise<NotificationCause[]> {
  if (!hasMatchEnded(current.status)) return [];
  const result = getResult(current);
  if (hasMatchEnded(previous.status) && isDeepStrictEqual(getResult(previous), result)) return [];
  const announced = await findAnnouncedResult(transaction, current.id);
  if (isDeepStrictEqual(announced, result)) return [];
  // A shoot-out arrives with the report, and completes the announced draw without correcting it.
  const isCorrection = announced && !isDeepStrictEqual(announced, { ...result, shootout: null });
  const type = isCorrection ? 'result_corrected' : 'result';
  return [createMatchCause(type, current, { teamIds: getTeamIds(current) }, result)];
}

/** What the referee and the organizers need to know about each other's changes to a report. */
export function listReportCauses({ previous, current, actor }: MatchChange): NotificationCause[] {
  const causes: NotificationCause[] = [];
  const excludedUserId = actor.userId;
  const wasReported = previous.status === 'reported' || previous.status === 'confirmed';
  if (actor.role === 'referee' && !wasReported && current.status === 'reported') {
    const audience = { isForOrganizers: true, excludedUserId };
    causes.push(createMatchCause('report_submitted', current, audience, getResult(current)));
  }
  if (wasReported && current.status === 'finished') {
    const audience = { userIds: listRefereeIds(current), excludedUserId };
    causes.push(createMatchCause('report_reopened', current, audience, getResult(current)));
  }
  if (current.hasConflict && !previous.hasConflict) {
    causes.push(createMatchCause('conflict', current, { isForOrganizers: true }));
  }
  return causes;
}

export function createReminderCause(match: LockedMatch, remindedAt: string): NotificationCause {
  const audience = { userIds: listRefereeIds(match) };
  return {
    ...createMatchCause('report_reminder', match, audience, { kickoffAt: match.kickoffAt }),
    causeKey: `${match.id} ${remindedAt}`,
  };
}
