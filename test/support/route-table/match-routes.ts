import { randomUUID } from 'node:crypto';
import * as api from '@league/api';
import { buildEvent, buildPlayerEvent, getMatch, sendEvents, startMatch } from '../match-fixtures';
import { ORGANIZER, READERS, REFEREE } from './audiences';
import { defineRoute, targetLeague, targetMatch } from './define-route';
import {
  createFinishedMatch,
  createOverriddenMatch,
  createReportedMatch,
  createScheduledMatch,
  targetNewMatch,
} from './match-states';

const reason = 'Committee decision';
const SCORE = { homeScore: 2, awayScore: 1, reason };

function buildSubstitution(team) {
  return {
    type: 'sub',
    period: 1,
    minute: 30,
    addedMinute: 0,
    teamId: team.id,
    shirtNumber: 7,
    shirtNumberIn: 14,
    playerId: team.playerIds[7],
    incomingPlayerId: team.playerIds[14],
  };
}

export const MATCH_ROUTES = [
  defineRoute(api.listLeagueMatchesEndpoint, READERS, targetLeague()),
  defineRoute(api.listLeagueRoundsEndpoint, READERS, targetLeague()),
  defineRoute(api.getMatchEndpoint, READERS, targetMatch()),
  defineRoute(api.getMatchPreviewEndpoint, READERS, targetMatch()),
  defineRoute(api.getMatchRostersEndpoint, READERS, targetMatch()),

  defineRoute(api.getRefereeMatchEndpoint, REFEREE, targetMatch()),
  defineRoute(api.sendEventBatchEndpoint, REFEREE, async (league) => {
    const match = await createScheduledMatch(league);
    await startMatch(match);
    const events = [buildEvent('sub', { ...buildSubstitution(league.home), baseVersion: 1 })];
    return { body: { matchId: match.id, sentAt: new Date().toISOString(), events } };
  }),
  defineRoute(api.submitReportEndpoint, REFEREE, async (league) => {
    const { id } = await createFinishedMatch(league);
    const presentPlayerIds = [league.player.playerId];
    return { params: { id }, body: { id: randomUUID(), notes: 'Fair game.', presentPlayerIds } };
  }),

  defineRoute(api.getRoundOverviewEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.getMatchReviewEndpoint, ORGANIZER, targetMatch()),
  defineRoute(api.remindRefereeEndpoint, ORGANIZER, targetNewMatch(createFinishedMatch)),
  defineRoute(api.confirmMatchEndpoint, ORGANIZER, async (league) => {
    const { id, version } = await createReportedMatch(league);
    return { params: { id }, body: { expectedVersion: version } };
  }),
  defineRoute(api.reopenMatchEndpoint, ORGANIZER, targetNewMatch(createReportedMatch, { reason })),
  defineRoute(
    api.postponeMatchEndpoint,
    ORGANIZER,
    targetNewMatch(createScheduledMatch, { reason }),
  ),
  defineRoute(api.cancelMatchEndpoint, ORGANIZER, targetNewMatch(createScheduledMatch, { reason })),
  defineRoute(api.enterResultEndpoint, ORGANIZER, targetNewMatch(createScheduledMatch, SCORE)),
  defineRoute(api.overrideScoreEndpoint, ORGANIZER, targetNewMatch(createFinishedMatch, SCORE)),
  defineRoute(
    api.removeScoreOverrideEndpoint,
    ORGANIZER,
    targetNewMatch(createOverriddenMatch, { reason }),
  ),
  defineRoute(api.editMatchEventsEndpoint, ORGANIZER, async (league) => {
    const { id, version, goal } = await createReportedMatch(league);
    const body = {
      reason,
      expectedVersion: version,
      addedEvents: [buildSubstitution(league.home)],
      deletedEventIds: [goal.id],
    };
    return { params: { id }, body };
  }),
  defineRoute(api.assignShirtNumberEndpoint, ORGANIZER, async (league) => {
    const { id, goal } = await createFinishedMatch(league);
    const { teamId, shirtNumber } = goal;
    return { params: { id }, body: { teamId, shirtNumber, playerId: league.player.playerId } };
  }),
  defineRoute(api.resolveConflictEndpoint, ORGANIZER, async (league) => {
    const match = await createOverriddenMatch(league);
    const lateGoal = buildPlayerEvent('goal', league.home, 9);
    await sendEvents(match, [lateGoal]);
    const body = {
      reason,
      expectedVersion: (await getMatch(match)).version,
      countedEventIds: [lateGoal.id],
      shouldKeepScoreOverride: true,
      shouldAcceptReport: false,
    };
    return { params: { id: match.id }, body };
  }),
];
