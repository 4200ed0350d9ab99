import * as api from '@league/api';
import { buildKnockoutPlan, getBracket } from '../knockout-fixtures';
import { requestAsOrganizer } from '../schedule-fixtures';
import { ORGANIZER, READERS } from './audiences';
import { defineRoute, targetLeague } from './define-route';

async function buildKnockoutRequest(league) {
  if (await getBracket(league)) await requestAsOrganizer(league, api.removeKnockoutEndpoint);
  return { params: { id: league.id }, body: buildKnockoutPlan([league.home, league.away]) };
}

export const PLAYOFF_ROUTES = [
  defineRoute(api.getPlayoffsEndpoint, READERS, targetLeague()),
  defineRoute(
    api.setQualifierCountEndpoint,
    ORGANIZER,
    targetLeague({ body: { qualifierCount: 2 } }),
  ),
  defineRoute(api.previewKnockoutEndpoint, ORGANIZER, buildKnockoutRequest),
  defineRoute(api.createKnockoutEndpoint, ORGANIZER, buildKnockoutRequest, {
    consumesLeague: true,
  }),
  defineRoute(
    api.removeKnockoutEndpoint,
    ORGANIZER,
    async (league) => {
      await requestAsOrganizer(
        league,
        api.createKnockoutEndpoint,
        await buildKnockoutRequest(league),
      );
      return { params: { id: league.id } };
    },
    { consumesLeague: true },
  ),
  defineRoute(
    api.setGroupsEndpoint,
    ORGANIZER,
    ({ id, home, away }) => ({
      params: { id },
      body: { groups: [{ name: 'A', teamIds: [home.id, away.id] }] },
    }),
    { consumesLeague: true },
  ),
  defineRoute(
    api.startNextSeasonEndpoint,
    ORGANIZER,
    targetLeague({ body: { season: '2027/28' } }),
    {
      consumesLeague: true,
    },
  ),
];
