import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROUTES, toTestCases } from '../../support/route-table/index';
import { createRouteFixture } from '../../support/route-table/route-fixture';
import { isRefusal, sendRouteRequest } from '../../support/route-table/send-route-request';
import { createTestApp } from '../../support/test-app';
import { listEdgeValues, MALFORMED_SEGMENTS, malformedValueArbitrary } from './malformed-values';
import { listParameters, replaceParameter } from './request-parameters';

const RANDOM_RUN_COUNT = Number(process.env.MALFORMED_RUN_COUNT ?? 2);
const PARAMETER_ROUTES = ROUTES.filter(
  ({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body,
);
const UPLOAD_ROUTES = ROUTES.filter(({ endpoint }) => endpoint.isUpload);

const app = await createTestApp();
const sharedLeague = await createRouteFixture(app);

/** A path or a query string carries only text. */
function serializeValue([part], value) {
  return part === 'body' || typeof value === 'string' ? value : JSON.stringify(value);
}

test.each(toTestCases(PARAMETER_ROUTES))(
  '%s never fails on a malformed value',
  async (_, route) => {
    const { endpoint, buildRequest } = route;
    const league = route.consumesLeague ? await createRouteFixture(app) : sharedLeague;
    const caller = league[route.typicalCallerName];
    let validRequest = await buildRequest(league);

    for (const [index, parameter] of listParameters(endpoint, validRequest).entries()) {
      const { path } = parameter;
      const property = fc.asyncProperty(malformedValueArbitrary, async (value) => {
        const request = replaceParameter(validRequest, path, serializeValue(path, value));
        const response = await sendRouteRequest(app, endpoint, request, caller);

        expect(response.status, path.join('.')).toBeLessThan(500);
        // An accepted write has used up its request.
        if (endpoint.method !== 'GET' && !isRefusal(response))
          validRequest = await buildRequest(league);
      });
      const examples = listEdgeValues(parameter).map((value) => [value]);
      await fc.assert(property, {
        examples,
        numRuns: examples.length + RANDOM_RUN_COUNT,
        seed: fc.readConfigureGlobal().seed + 100 * ROUTES.indexOf(route) + index,
        // Shrinking a long text takes minutes of requests.
        endOnFailure: true,
      });
    }
  },
);

test.each(toTestCases(UPLOAD_ROUTES))('%s never fails on a corrupted image', async (_, route) => {
  const request = await route.buildRequest(sharedLeague);
  const offsetArbitrary = fc.nat(request.file.size);

  const property = fc.asyncProperty(offsetArbitrary, fc.uint8Array(), async (offset, bytes) => {
    const file = new Blob([request.file.slice(0, offset), bytes, request.file.slice(offset + 8)]);
    const { status } = await sendRouteRequest(
      app,
      route.endpoint,
      { ...request, file },
      sharedLeague.organizer,
    );

    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, { numRuns: 10 * RANDOM_RUN_COUNT, endOnFailure: true });
});

test.each([
  '/api/invites/*',
  '/api/matches/*/live',
  '/calendars/private/*.ics',
  '/calendars/teams/*.ics',
  '/join/*',
  '/leagues/*',
  '/matches/*',
  '/media/*',
  '/teams/*',
])('GET %s refuses a malformed path segment', async (pathPattern) => {
  for (const segment of MALFORMED_SEGMENTS) {
    const response = await fetch(app.baseUrl + pathPattern.replace('*', segment));

    expect({ status: response.status, text: await response.text() }, segment).toSatisfy(isRefusal);
  }
});

test.each([
  ['accept-language', 'GET', '/'],
  ['authorization', 'GET', '/api/me'],
  ['content-type', 'POST', '/api/auth/code'],
  ['cookie', 'POST', '/api/auth/cookie/refresh'],
  ['if-none-match', 'GET', `/api/leagues/${sharedLeague.id}`],
])('a malformed %s header fails no request', async (name, method, path) => {
  for (const segment of MALFORMED_SEGMENTS) {
    const headers = { [name]: `refresh_token=${segment}` };

    expect((await fetch(app.baseUrl + path, { method, headers })).status).toBeLessThan(500);
  }
});
