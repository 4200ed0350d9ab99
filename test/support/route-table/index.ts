import { ACCOUNT_ROUTES } from './account-routes';
import { COMMUNITY_ROUTES } from './community-routes';
import { FINANCE_ROUTES } from './finance-routes';
import { LEAGUE_ROUTES } from './league-routes';
import { MATCH_ROUTES } from './match-routes';
import { PLAYER_ROUTES } from './player-routes';
import { PLAYOFF_ROUTES } from './playoff-routes';
import { SCHEDULE_ROUTES } from './schedule-routes';
import { TEAM_ROUTES } from './team-routes';

/** Every HTTP route of the API, with a valid request and the callers who may send it. */
export const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...COMMUNITY_ROUTES,
  ...FINANCE_ROUTES,
  ...LEAGUE_ROUTES,
  ...MATCH_ROUTES,
  ...PLAYER_ROUTES,
  ...PLAYOFF_ROUTES,
  ...SCHEDULE_ROUTES,
  ...TEAM_ROUTES,
];

export const READ_ROUTES = ROUTES.filter((route) => route.endpoint.method === 'GET');

/** Rows for `test.each` with `%s`, because Vitest truncates a long `$name` in a title. */
export function toTestCases(routes) {
  return routes.map((route) => [route.name, route]);
}
