import { randomUUID } from 'node:crypto';
import { getTeamIds, type NotificationType } from '@league/domain';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../../database/database';
import type { Matches } from '../../../database/generated-types';
import type { MatchChange } from '../../matches/locked-match';
import { enqueueNotifications } from '../enqueue-notification';
import { createMatchCause, listRefereeIds, type NotificationCause } from '../notification-cause';

type Schedule = Pick<
  Selectable<Matches>,
  'leagueId' | 'homeTeamId' | 'awayTeamId' | 'kickoffAt' | 'venueId' | 'refereeId' | 'status'
>;

function hasNewKickoff(previous: Schedule, current: Schedule): boolean {
  return Date.parse(current.kickoffAt) !== Date.parse(previous.kickoffAt);
}

function classifyScheduleChange(previous: Schedule, current: Schedule): NotificationType | null {
  if (current.status !== previous.status) {
    if (current.status === 'postponed') return 'match_postponed';
    if (current.status === 'cancelled') return 'match_cancelled';
  }
  if (current.status !== 'scheduled') return null;
  const hasNewTeam = getTeamIds(current).some((id) => !getTeamIds(previous).includes(id));
  if (hasNewTeam) return 'opponent_changed';
  const isMoved =
    previous.status === 'postponed' ||
    previous.status === 'cancelled' ||
    hasNewKickoff(previous, current) ||
    current.venueId !== previous.venueId;
  return isMoved ? 'match_moved' : null;
}

/** Notices for the referee of `match` and the one before, unless they made the change. */
export function listAssignmentCauses(
  match: Selectable<Matches>,
  previousRefereeId: string | null,
  excludedUserId: string,
): NotificationCause[] {
  const { refereeId, kickoffAt } = match;
  if (refereeId === previousRefereeId) return [];
  const createCauses = (type: NotificationType, userId: string | null): NotificationCause[] =>
    userId
      ? [createMatchCause(type, match, { userIds: [userId], excludedUserId }, { kickoffAt })]
      : [];
  return [
    ...createCauses('referee_unassigned', previousRefereeId),
    ...createCauses('referee_assigned', refereeId),
  ];
}

/** Tells the teams and any referee of a knockout match that it has its pairing. */
export function createKnockoutCause(
  match: Pick<
    Selectable<Matches>,
    'id' | 'version' | 'leagueId' | 'kickoffAt' | 'homeTeamId' | 'awayTeamId'
  > & { refereeId?: string | null },
): NotificationCause {
  const audience = { teamIds: getTeamIds(match), userIds: listRefereeIds(match) };
  return createMatchCause('knockout_match_set', match, audience, { kickoffAt: match.kickoffAt });
}

export function listScheduleCauses({ previous, current, actor }: MatchChange): NotificationCause[] {
  const type = classifyScheduleChange(previous, current);
  if (!type) return [];
  // A knockout match is cancelled only until a reopened result is confirmed again.
  if (current.knockoutTieId !== null) {
    if (type === 'match_cancelled') return [];
    if (type === 'match_postponed' && previous.status === 'cancelled') return [];
    if (type === 'match_moved' && previous.status === 'cancelled')
      return [createKnockoutCause(current)];
  }
  // A new referee gets the assignment, which has the same date and venue.
  const userIds = current.refereeId === previous.refereeId ? listRefereeIds(current) : [];
  const audience = { teamIds: getTeamIds(current), userIds, excludedUserId: actor.userId };
  const previousKickoffAt = hasNewKickoff(previous, current) ? previous.kickoffAt : undefined;
  return [
    createMatchCause(type, current, audience, { kickoffAt: current.kickoffAt, previousKickoffAt }),
  ];
}

async function enqueueSummary(
  transaction: Transaction,
  type: 'schedule_changed' | 'assignments_changed',
  leagueId: string,
  { teamIds = [], userIds }: { teamIds?: string[]; userIds: string[] },
): Promise<void> {
  if (teamIds.length + userIds.length === 0) return;
  const audience = { teamIds: [...new Set(teamIds)], userIds: [...new Set(userIds)] };
  await enqueueNotifications(transaction, [{ type, causeKey: randomUUID(), leagueId, audience }]);
}

/** One notice for the teams and referees of matches that were written without `saveMatch`. */
export function enqueueScheduleSummary(
  transaction: Transaction,
  leagueId: string,
  matches: { homeTeamId: string; awayTeamId: string; refereeId?: string | null }[],
): Promise<void> {
  return enqueueSummary(transaction, 'schedule_changed', leagueId, {
    teamIds: matches.flatMap(getTeamIds),
    userIds: matches.flatMap(listRefereeIds),
  });
}

/** The summaries of one league's bulk update, which can change schedules, referees or both. */
export async function enqueueUpdateSummaries(
  transaction: Transaction,
  changes: { previous: Schedule; current: Schedule }[],
): Promise<void> {
  const leagueId = changes[0]?.current.leagueId;
  if (!leagueId) return;
  const rescheduledMatches = changes
    .filter(({ previous, current }) => classifyScheduleChange(previous, current))
    .map(({ current }) => current);
  await enqueueScheduleSummary(transaction, leagueId, rescheduledMatches);
  const userIds = changes
    .filter(({ previous, current }) => previous.refereeId !== current.refereeId)
    .flatMap(({ previous, current }) => [previous, current].flatMap(listRefereeIds));
  await enqueueSummary(transaction, 'assignments_changed', leagueId, { userIds });
}
