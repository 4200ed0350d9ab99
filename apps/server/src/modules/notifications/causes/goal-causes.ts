import {
  countGoals,
  getScoringSide,
  getTeamIds,
  hasMatchEnded,
  isGoalEvent,
  isMatchCalledOff,
} from '@league/domain';
import dayjs from 'dayjs';
import type { Transaction } from '../../../database/database';
import type { LockedMatch, MatchChange, StoredEvent } from '../../matches/locked-match';
import { createMatchCause, type NotificationCause } from '../notification-cause';

const GOAL_PUSH_MINUTES = 5;
/** Of a longer backlog, only the latest goals are announced. */
const MAX_GOALS_PER_CHANGE = 25;

function getScoringTeamId(match: LockedMatch, goal: StoredEvent): string {
  return getScoringSide(goal, match.homeTeamId) === 'home' ? match.homeTeamId : match.awayTeamId;
}

function createGoalCause(
  type: 'goal' | 'goal_removed',
  match: LockedMatch,
  event: StoredEvent,
  countedEvents: readonly StoredEvent[],
): NotificationCause {
  const { minute, addedMinute, shirtNumber } = event;
  const { homeScore, awayScore } = match.hasScoreOverride
    ? match
    : countGoals(countedEvents, match.homeTeamId);
  const details = {
    score: { homeScore, awayScore },
    goal: { minute, addedMinute, shirtNumber, isOwnGoal: event.type === 'own_goal' },
  };
  return {
    ...createMatchCause(type, match, { teamIds: getTeamIds(match) }, details),
    causeKey: event.id,
    teamId: getScoringTeamId(match, event),
    playerId: event.playerId,
  };
}

/** Its score is the one that the timeline shows beside `goal`. */
function createScoredCause(match: LockedMatch, goal: StoredEvent): NotificationCause {
  const eventsSoFar = match.events.slice(0, match.events.findIndex(({ id }) => id === goal.id) + 1);
  return {
    ...createGoalCause('goal', match, goal, eventsSoFar),
    pushExpiresAt: dayjs(goal.occurredAt).add(GOAL_PUSH_MINUTES, 'minute').toISOString(),
  };
}

async function filterAnnouncedGoals(
  transaction: Transaction,
  goals: StoredEvent[],
): Promise<StoredEvent[]> {
  if (goals.length === 0) return [];
  const goalIds = goals.map((goal) => goal.id);
  const causes = await transaction
    .selectFrom('notificationCauses')
    .select('causeKey')
    .where('type', '=', 'goal')
    .where('causeKey', 'in', goalIds)
    .execute();
  return goals.filter((goal) => causes.some(({ causeKey }) => causeKey === goal.id));
}

async function replaceAnnouncedGoal(
  transaction: Transaction,
  goalId: string,
  { causeKey, playerId, details }: NotificationCause,
): Promise<void> {
  await transaction
    .updateTable('notificationCauses')
    .set({ causeKey, playerId, details })
    .where((eb) => eb.and({ type: 'goal', causeKey: goalId }))
    .execute();
}

/**
 * Returns the causes of new goals and of deleted ones. An edit arrives as a deleted goal plus a new
 * one for the same team; it changes no score, so it only rewrites the stored announcement.
 */
export async function reconcileGoalCauses(
  transaction: Transaction,
  { previous, current, addedEvents, removedEvents }: MatchChange,
): Promise<NotificationCause[]> {
  const newGoals = new Set(addedEvents.filter(isGoalEvent));
  const corrections: NotificationCause[] = [];
  for (const removed of await filterAnnouncedGoals(
    transaction,
    removedEvents.filter(isGoalEvent),
  )) {
    const replacement = [...newGoals].find(
      (goal) => getScoringTeamId(current, goal) === getScoringTeamId(current, removed),
    );
    if (replacement) {
      newGoals.delete(replacement);
      await replaceAnnouncedGoal(transaction, removed.id, createScoredCause(current, replacement));
    } else {
      corrections.push(createGoalCause('goal_removed', current, removed, current.events));
    }
  }
  // After the end, the corrected result, postponement or cancellation is the one notice.
  const isClosed = hasMatchEnded(current.status) || isMatchCalledOff(current.status);
  if (hasMatchEnded(previous.status) && isClosed) return [];
  const liveGoals = current.events
    .filter((goal) => newGoals.has(goal) && !goal.isRetroactive)
    .slice(-MAX_GOALS_PER_CHANGE);
  return [...liveGoals.map((goal) => createScoredCause(current, goal)), ...corrections];
}
