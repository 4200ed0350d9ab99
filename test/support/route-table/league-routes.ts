import { randomUUID } from 'node:crypto';
import * as api from '@league/api';
import { addLeagueRole } from '../league-fixtures';
import { createEmail } from '../user-fixtures';
import { ANY_USER, ANYONE, ORGANIZER, READERS } from './audiences';
import { defineRoute, targetLeague } from './define-route';

function buildLeagueFields({ name, isPublic }) {
  return {
    name,
    isPublic,
    city: 'Sevilla',
    season: '2026/27',
    timeZone: 'Europe/Madrid',
    currency: 'EUR',
    pointsWin: 3,
    pointsDraw: 1,
    pointsLoss: 0,
    pointsShootoutWin: 0,
    tieBreakers: ['head_to_head_points', 'goal_difference', 'fair_play'],
    halfLengthMinutes: 45,
    yellowsForSuspension: 5,
    walkoverWinnerScore: 3,
    walkoverLoserScore: 0,
  };
}

function buildAdjustmentRequest({ id, home }) {
  return { params: { id }, body: { teamId: home.id, points: -1, reason: 'Late team sheet' } };
}

function buildVenueRequest({ id }) {
  return { params: { id }, body: { name: `Campo ${randomUUID()}`, address: 'Calle Real 1' } };
}

function createVenue(league) {
  return league.organizer.api.request(api.createVenueEndpoint, buildVenueRequest(league));
}

export const LEAGUE_ROUTES = [
  defineRoute(api.searchLeaguesEndpoint, ANYONE, () => ({ query: { search: 'liga sev' } })),
  defineRoute(api.createLeagueEndpoint, ANY_USER, (league) => ({
    body: buildLeagueFields(league),
  })),
  defineRoute(api.getLeagueEndpoint, READERS, targetLeague()),
  defineRoute(api.updateLeagueEndpoint, ORGANIZER, (league) => ({
    params: { id: league.id },
    body: buildLeagueFields(league),
  })),
  defineRoute(api.deleteLeagueEndpoint, ORGANIZER, targetLeague(), { consumesLeague: true }),
  defineRoute(api.getLeagueProgressEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.listAuditEntriesEndpoint, ORGANIZER, targetLeague()),

  defineRoute(api.listStaffEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.addLeagueRoleEndpoint, ORGANIZER, ({ id }) => ({
    params: { id },
    body: { email: createEmail(), role: 'organizer', displayName: 'Eva Pons' },
  })),
  defineRoute(api.removeLeagueRoleEndpoint, ORGANIZER, async (league) => {
    const { userId } = await addLeagueRole(league, { email: createEmail() }, 'referee');
    return { params: { id: league.id, role: 'referee', userId } };
  }),

  defineRoute(api.getStandingsEndpoint, READERS, targetLeague()),
  defineRoute(api.listScorersEndpoint, READERS, targetLeague()),
  defineRoute(api.listSuspensionsEndpoint, READERS, targetLeague()),
  defineRoute(api.getDisciplineEndpoint, ORGANIZER, targetLeague()),
  defineRoute(api.addPointAdjustmentEndpoint, ORGANIZER, buildAdjustmentRequest),
  defineRoute(api.removePointAdjustmentEndpoint, ORGANIZER, async (league) => {
    const adjustment = buildAdjustmentRequest(league);
    const { id } = await league.organizer.api.request(api.addPointAdjustmentEndpoint, adjustment);
    return { params: { id: league.id, adjustmentId: id }, body: { reason: 'Appeal upheld' } };
  }),

  defineRoute(api.listVenuesEndpoint, READERS, targetLeague()),
  defineRoute(api.createVenueEndpoint, ORGANIZER, buildVenueRequest),
  defineRoute(api.updateVenueEndpoint, ORGANIZER, async (league) =>
    buildVenueRequest(await createVenue(league)),
  ),
  defineRoute(api.deleteVenueEndpoint, ORGANIZER, async (league) => ({
    params: await createVenue(league),
  })),
];
