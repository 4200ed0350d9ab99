import { READ_ROUTES } from '../../support/route-table/index';
import { sendRouteRequest } from '../../support/route-table/send-route-request';

/** Calls every GET route on `league` as `user`. */
export async function readAllRoutes(league, user) {
  const responses = [];
  for (const { name, endpoint, buildRequest } of READ_ROUTES) {
    const { text } = await sendRouteRequest(league.app, endpoint, await buildRequest(league), user);
    responses.push({ name, text });
  }
  return responses;
}

export function listRoutesContaining(responses, searchText) {
  return responses.filter(({ text }) => text.includes(searchText)).map(({ name }) => name);
}
