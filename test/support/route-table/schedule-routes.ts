import * as api from '@league/api';
import { buildSchedulePlan } from '../schedule-fixtures';
import { ORGANIZER } from './audiences';
import { defineRoute, targetLeague, targetMatch } from './define-route';
import { createScheduledMatch, targetNewMatch } from './match-states';

const reason = 'Pitch flooded';
const SLOT = { round: 2, kickoffAt: '2047-03-10T10:00:00Z', venue: 'Campo Municipal 2' };
const PLAN = buildSchedulePlan({ legCount: 2, slotCount: 1, blackoutDates: ['2047-03-10'] });

const MATCH_IMPORT = {
  rows: [
    {
      round: 90,
      date: '2046-05-06',
      time: '10:00',
      utcOffset: '+02:00',
      venue: 'Campo Municipal 1',
      homeTeamName: 'Racing Sur',
      awayTeamName: 'Sporting Este',
      status: 'confirmed',
      homeScore: 2,
      awayScore: 0,
    },
  ],
  defaults: { roundRule: 'team_repeat', firstDate: '2046-05-06', time: '10:00' },
};
const ROSTER_IMPORT = {
  rows: [{ teamName: 'Racing Sur', displayName: 'Ana Gil', shirtNumber: 5 }],
};

export const SCHEDULE_ROUTES = [
  defineRoute(api.getSchedulePlanEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.previewScheduleEndpoint, ORGANIZER, targetLeague({ body: PLAN })),
  defineRoute(api.publishScheduleEndpoint, ORGANIZER, targetLeague({ body: PLAN }), {
    consumesLeague: true,
  }),
  defineRoute(api.listClashesEndpoint, ORGANIZER, targetLeague()),

  defineRoute(api.createMatchEndpoint, ORGANIZER, ({ id, home, away, referee }) => ({
    params: { id },
    body: { ...SLOT, homeTeamId: home.id, awayTeamId: away.id, refereeId: referee.id },
  })),
  defineRoute(
    api.rescheduleMatchEndpoint,
    ORGANIZER,
    targetNewMatch(createScheduledMatch, { ...SLOT, reason }),
  ),
  defineRoute(api.swapMatchSidesEndpoint, ORGANIZER, targetNewMatch(createScheduledMatch)),
  defineRoute(api.swapMatchSlotsEndpoint, ORGANIZER, async (league) => {
    const match = await createScheduledMatch(league);
    const otherMatch = await createScheduledMatch(league, SLOT);
    return { params: { id: match.id }, body: { otherMatchId: otherMatch.id } };
  }),
  defineRoute(api.shiftRoundEndpoint, ORGANIZER, async (league) => {
    await createScheduledMatch(league, SLOT);
    const body = { dayCount: 7, includesLaterRounds: false, reason };
    return { params: { id: league.id, round: SLOT.round }, body };
  }),

  defineRoute(api.listRefereeOptionsEndpoint, ORGANIZER, targetMatch()),
  defineRoute(api.listRefereeAssignmentsEndpoint, ORGANIZER, ({ id, referee }) => ({
    params: { id },
    query: { refereeId: referee.id },
  })),
  defineRoute(api.assignRefereesEndpoint, ORGANIZER, async (league) => {
    await createScheduledMatch(league, { ...SLOT, refereeId: null });
    return { params: { id: league.id }, body: { round: SLOT.round, replacesExisting: false } };
  }),
  defineRoute(api.setMatchRefereeEndpoint, ORGANIZER, async (league) => {
    const { id } = await createScheduledMatch(league, { refereeId: null });
    return { params: { id }, body: { refereeId: league.referee.id } };
  }),

  defineRoute(api.previewMatchImportEndpoint, ORGANIZER, targetLeague({ body: MATCH_IMPORT })),
  defineRoute(
    api.importMatchesEndpoint,
    ORGANIZER,
    targetLeague({ body: { ...MATCH_IMPORT, reason } }),
  ),
  defineRoute(api.previewRosterImportEndpoint, ORGANIZER, targetLeague({ body: ROSTER_IMPORT })),
  defineRoute(
    api.importRosterEndpoint,
    ORGANIZER,
    targetLeague({ body: { ...ROSTER_IMPORT, reason } }),
  ),
];
