import { randomUUID } from 'node:crypto';
import * as retryDelay from '@league/mobile/src/sync/retry-delay';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import {
  buildEvent,
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  scheduleMatch,
} from '../support/match-fixtures';
import { createErrorResponse, OutboxPhone } from '../support/phone/outbox-phone';
import { createTestApp } from '../support/test-app';

const SCHEDULE_COUNT = Number(process.env.OUTBOX_SCHEDULE_COUNT ?? 30);
const SCHEDULES_PER_LEAGUE = 30;
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 1000;

const app = await createTestApp();

/** What can happen to one request. `send` delivers it to the server. */
const FAULTS = {
  none: (send) => send(),
  droppedRequest: () => Promise.reject(new TypeError('the request was dropped')),
  lostReply: (send) => send().then(() => Promise.reject(new TypeError('the reply was lost'))),
  duplicateRequest: async (send) => (await Promise.all([send(), send()]))[0],
  expiredToken: async () => createErrorResponse(401, 'unauthenticated'),
  serverError: async () => createErrorResponse(503, 'service_unavailable'),
  htmlReply: async () => new Response('<html>Sign in to this Wi-Fi</html>'),
};
const ACTIONS = ['goal', 'yellow', 'invalidCard', 'deletion', 'restart', 'waitForRequests'];

const scheduleArbitrary = fc.record({
  actions: fc.array(fc.constantFrom(...ACTIONS), { maxLength: 10 }),
  faultNames: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 10 }),
});

let fixture;

/** A new match. League and phone are shared by several schedules, which makes each one cheap. */
async function prepareSchedule() {
  if (!fixture || fixture.matchCount === SCHEDULES_PER_LEAGUE) {
    await fixture?.phone.close();
    const { league, home, away } = await createMatchFixture(app);
    const phone = await OutboxPhone.create(app, league.referee);
    fixture = { league, home, away, phone, matchCount: 0 };
  }
  fixture.matchCount += 1;
  const { league, home, away, phone } = fixture;
  const match = await scheduleMatch(league, home, away);
  phone.fetch = fetch;
  await phone.outbox.loadMatch(match.id);
  return { match, phone };
}

/** Applies one fault to each of the phone's next requests, and returns the list of requests. */
function injectFaults(phone, faultNames) {
  const requests = [];
  phone.fetch = (url, init) => {
    const faultName = faultNames[requests.length] ?? 'none';
    // A 401 for the refresh token is a sign-out, after which the referee does have to act.
    const isSignOut = faultName === 'expiredToken' && url.endsWith('/auth/refresh');
    const request = FAULTS[isSignOut ? 'none' : faultName](() => fetch(url, init));
    requests.push(request);
    return request;
  };
  return requests;
}

/** Plays a match from Start to the report, and returns the events that were not deleted. */
async function playMatch(phone, match, actions, requests) {
  const validEvents = [];
  const invalidEvents = [];
  function recordEvent(events, event) {
    events.push(event);
    return phone.recordEvents(match, [event]);
  }
  const steps = {
    goal: () => recordEvent(validEvents, buildPlayerEvent('goal', match.home, 9)),
    yellow: () => recordEvent(validEvents, buildPlayerEvent('yellow', match.away, 4)),
    invalidCard: () =>
      recordEvent(
        invalidEvents,
        buildPlayerEvent('red', match.home, 4, { playerId: randomUUID() }),
      ),
    deletion: () => validEvents.length > 1 && phone.deleteEvents(match, [validEvents.pop()]),
    restart: () => phone.restartApp(),
    waitForRequests: () => Promise.allSettled(requests),
  };

  await recordEvent(validEvents, buildEvent('kickoff'));
  for (const action of actions) {
    await steps[action]();
    const shownEvents = phone.getLocalMatch(match).events;
    expect(listSortedIds(shownEvents)).toEqual(listSortedIds([...validEvents, ...invalidEvents]));
  }
  await recordEvent(validEvents, buildEvent('fulltime'));
  await phone.submitReport(match);
  return { validEvents, invalidEvents };
}

function listSortedIds(events) {
  return events.map((event) => event.id).sort();
}

it(
  'stores every event once or shows it as failed, with no further tap',
  { timeout: TIMEOUT_MS },
  async () => {
    vi.spyOn(retryDelay, 'getRetryDelayMs').mockReturnValue(0);
    const property = fc.asyncProperty(scheduleArbitrary, async ({ actions, faultNames }) => {
      const { match, phone } = await prepareSchedule();
      const requests = injectFaults(phone, faultNames);

      const { validEvents, invalidEvents } = await playMatch(phone, match, actions, requests);
      await vi.waitUntil(() => phone.listItems(match).every((item) => item.status === 'failed'), {
        timeout: 90_000,
        interval: 2,
      });

      const serverMatch = await getMatch(match);
      const failedEvents = phone.listItems(match).map((item) => item.payload);
      expect(serverMatch).toMatchObject({ status: 'reported', hasConflict: false });
      expect(listSortedIds(serverMatch.events)).toEqual(listSortedIds(validEvents));
      expect(listSortedIds(failedEvents)).toEqual(listSortedIds(invalidEvents));
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT }).finally(() => fixture.phone.close());
  },
);
