import { CLOSE_CODE_NOT_FOUND, idSchema } from '@league/api';
import { describe, expect, test } from 'vitest';
import { connectViewer } from '../../support/live-viewer';
import { CALLER_NAMES, getExpectedStatus, READERS } from '../../support/route-table/audiences';
import { ROUTES, toTestCases } from '../../support/route-table/index';
import { createRouteFixture } from '../../support/route-table/route-fixture';
import { isRefusal, sendRouteRequest } from '../../support/route-table/send-route-request';
import { createTestApp } from '../../support/test-app';
import { listParameters, replaceParameter } from './request-parameters';

const app = await createTestApp();

test('the route table has a row for every route of the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${app.baseUrl}/api/openapi.json`)).json();

  const servedNames = Object.entries(paths).flatMap(([path, operations]) => {
    const endpointPath = path.replace('/api', '').replace(/\{(\w+)\}/g, ':$1');
    return Object.keys(operations).map((method) => `${method.toUpperCase()} ${endpointPath}`);
  });

  expect(ROUTES.map((route) => route.name).sort()).toEqual(servedNames.sort());
});

describe.each(['public', 'private'])('in a %s league', async (visibility) => {
  const isPublic = visibility === 'public';
  const sharedLeague = await createRouteFixture(app, { isPublic });

  test.each(toTestCases(ROUTES))('%s admits only its audience', async (_, route) => {
    const league = route.consumesLeague
      ? await createRouteFixture(app, { isPublic })
      : sharedLeague;

    let request;
    for (const callerName of CALLER_NAMES) {
      request ??= await route.buildRequest(league);
      const { status, text } = await sendRouteRequest(
        app,
        route.endpoint,
        request,
        league[callerName],
      );
      // A refusal must change nothing, so the next caller sends the same request.
      if (status === 200) request = undefined;

      const expectedStatus = getExpectedStatus(route.audience, callerName, isPublic);
      expect.soft(status, `${callerName} received ${text.slice(0, 200)}`).toBe(expectedStatus);
    }
  });

  test.each(CALLER_NAMES)('the live socket admits %s only as a reader', async (callerName) => {
    const accessToken = sharedLeague[callerName]?.tokens.accessToken ?? '';

    const viewer = await connectViewer(app, sharedLeague.confirmedMatch.id, accessToken);

    const isReader = getExpectedStatus(READERS, callerName, isPublic) === 200;
    await expect
      .poll(() => viewer.messages[0]?.type ?? viewer.closeCode)
      .toBe(isReader ? 'snapshot' : CLOSE_CODE_NOT_FOUND);
  });
});

/** The first id selects the league, and a body's `id` is new; the others refer into that league. */
function listReferences(endpoint, request) {
  return listParameters(endpoint, request)
    .filter(({ path, value }) => path[0] !== 'query' && idSchema.safeParse(value).success)
    .slice(1)
    .filter(({ path }) => path.at(-1) !== 'id');
}

describe('for an organizer of two leagues', async () => {
  const league = await createRouteFixture(app);
  const otherLeague = await createRouteFixture(app, { organizer: league.organizer });
  const routes = ROUTES.filter(({ endpoint }) => endpoint.body || /:.*:/.test(endpoint.path));

  test.each(toTestCases(routes))('%s refuses ids from the other league', async (_, route) => {
    const { endpoint, buildRequest } = route;

    for (const { path, value } of listReferences(endpoint, await buildRequest(otherLeague))) {
      const request = replaceParameter(await buildRequest(league), path, value);
      const response = await sendRouteRequest(
        app,
        endpoint,
        request,
        league[route.typicalCallerName],
      );

      expect.soft(response, path.join('.')).toSatisfy(isRefusal);
    }
  });
});
