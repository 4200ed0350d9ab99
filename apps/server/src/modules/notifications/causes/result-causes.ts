import { isDeepStrictEqual } from 'node:util';
import { getTeamIds, hasMatchEnded } from '@league/domain';
import { anyOfIds } from '../../../database/any-of-ids';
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

function hasNewResult({ previous, current }: MatchChange): boolean {
  if (!hasMatchEnded(current.status)) return false;
  return (
    !hasMatchEnded(previous.status) || !isDeepStrictEqual(getResult(previous), getResult(current))
  );
}

/**
 * The latest announced result of each match that has a new one, by match id, unless the match
 * was called off since.
 */
export async function findAnnouncedResults(
  transaction: Transaction,
  changes: MatchChange[],
): Promise<Map<string | null, NotificationDetails>> {
  const matchIds = changes.filter(hasNewResult).map((change) => change.current.id);
  if (matchIds.length === 0) return new Map();
  const latestCauses = await transaction
    .selectFrom('notificationCauses')
    .distinctOn('matchId')
    .select(['matchId', 'type', 'details'])
    .where('matchId', '=', anyOfIds(matchIds))
    .where('type', 'in', ['result', 'result_corrected', 'match_cancelled', 'match_postponed'])
    .orderBy('matchId')
    .orderBy('id', 'desc')
    .execute();
  const resultCauses = latestCauses.filter(
    ({ type }) => type === 'result' || type === 'result_corrected',
  );
  return new Map(resultCauses.map((cause) => [cause.matchId, cause.details]));
}

export function listResultCauses(
  change: MatchChange,
  announced: NotificationDetails | undefined,
): NotificationCause[] {
  if (!hasNewResult(change)) return [];
  const { current } = change;
  const result = getResult(current);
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
