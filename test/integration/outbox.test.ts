import { randomUUID } from 'node:crypto';
import { deleteLeagueEndpoint, postponeMatchEndpoint, resolveConflictEndpoint } from '@league/api';
import { HOUR_MS } from '@league/domain';
import { ItemNotAllowedError, retryFailedItems } from '@league/mobile/src/sync/outbox-changes';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildEvent, buildPlayerEvent, changeMatch, getMatch } from '../support/match-fixtures';
import { createPhoneFixture } from '../support/phone/outbox-fixtures';
import { createErrorResponse } from '../support/phone/outbox-phone';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();

afterEach(() => vi.useRealTimers());

function buildOpeningGoal(match) {
  return [buildEvent('kickoff'), buildPlayerEvent('goal', match.home, 9)];
}

function listStatuses(phone, match) {
  return phone.listItems(match).map((item) => item.status);
}

describe('recording', () => {
  it('is one SQLite transaction and waits for no request', async () => {
    const { match, phone } = await createPhoneFixture(app);
    phone.fetch = () => new Promise(() => undefined);
    const runTransaction = vi.spyOn(phone.device.database, 'runTransaction');

    await phone.recordEvents(match, [buildEvent('kickoff')]);

    expect(runTransaction).toHaveBeenCalledOnce();
    expect(phone.getLocalMatch(match).status).toBe('live');
  });

  it('shows nothing as recorded when the write fails', async () => {
    const { match, phone } = await createPhoneFixture(app);
    vi.spyOn(phone.device.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await expect(phone.recordEvents(match, [buildEvent('kickoff')])).rejects.toThrow('disk full');

    expect(phone.getLocalMatch(match).events).toEqual([]);
  });

  it('refuses the second of two simultaneous kickoffs', async () => {
    const { match, phone } = await createPhoneFixture(app);

    void phone.recordEvents(match, [buildEvent('kickoff')]);

    await expect(phone.recordEvents(match, [buildEvent('kickoff')])).rejects.toThrow(
      ItemNotAllowedError,
    );
  });

  it("runs the stopwatch on the phone's clock when the server's is an hour ahead", async () => {
    const { match, phone } = await createPhoneFixture(app);
    app.clock.advanceMinutes(60);
    const kickoff = buildEvent('kickoff');

    await phone.recordEvents(match, [kickoff]);
    await phone.outbox.sendAllItems();

    const serverStartMs = Date.parse((await getMatch(match)).periodStartedAt);
    expect(serverStartMs - Date.parse(kickoff.createdAt)).toBeGreaterThanOrEqual(HOUR_MS);
    expect(phone.getLocalMatch(match).periodStartedAt).toBe(kickoff.createdAt);
  });
});

describe('sending', () => {
  it('sends two matches recorded offline after a restart, each report behind its events', async () => {
    const { match, nextMatch, phone } = await createPhoneFixture(app);
    phone.disconnect();
    for (const playedMatch of [match, nextMatch]) {
      await phone.recordEvents(playedMatch, [...buildOpeningGoal(match), buildEvent('fulltime')]);
      await phone.submitReport(playedMatch);
    }

    await phone.restartApp();
    await phone.reconnect();

    expect(await getMatch(match)).toMatchObject({ status: 'reported', homeScore: 1 });
    expect(await getMatch(nextMatch)).toMatchObject({ status: 'reported', homeScore: 1 });
  });

  it('splits a backlog that exceeds one batch', async () => {
    const { match, phone } = await createPhoneFixture(app);
    const goals = Array.from({ length: 200 }, () => buildPlayerEvent('goal', match.home, 9));

    await phone.recordEvents(match, [buildEvent('kickoff'), ...goals]);
    await phone.outbox.sendAllItems();

    expect((await getMatch(match)).homeScore).toBe(200);
  });

  it('sends one match while the request of another hangs', async () => {
    const { match, nextMatch, phone } = await createPhoneFixture(app);
    phone.fetch = (url, init) =>
      init.body?.includes(match.id) ? new Promise(() => undefined) : fetch(url, init);

    await phone.recordEvents(match, [buildEvent('kickoff')]);
    await phone.recordEvents(nextMatch, [buildEvent('kickoff')]);

    await expect.poll(() => getMatch(nextMatch)).toMatchObject({ status: 'live' });
  });

  it('retries after 2, 4, 8 … 60 seconds while the connectivity flag says offline', async () => {
    const { match, phone } = await createPhoneFixture(app);
    phone.device.setAirplaneMode(true);
    vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    const attemptSeconds = [];
    phone.fetch = () => {
      attemptSeconds.push(Date.now() / 1000);
      return Promise.reject(new TypeError('no signal'));
    };

    await phone.recordEvents(match, [buildEvent('kickoff')]);
    await vi.advanceTimersByTimeAsync(200_000);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('repeats a request that hangs', async () => {
    const { match, phone } = await createPhoneFixture(app);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    phone.fetch = vi.fn(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

    await phone.recordEvents(match, [buildEvent('kickoff')]);
    await vi.advanceTimersByTimeAsync(18_000);

    expect(phone.fetch).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['a captive portal page', () => new Response('<html>Sign in to this Wi-Fi</html>')],
    ['a 403 from a proxy', () => new Response('Forbidden', { status: 403 })],
    ['a reply without its result', () => Response.json({ results: [], version: 1 })],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a revoked session', () => createErrorResponse(401, 'unauthenticated')],
  ])('keeps an item pending after %s', async (_title, createResponse) => {
    const { match, phone } = await createPhoneFixture(app);
    const { outbox } = phone;
    phone.fetch = async () => createResponse();

    await phone.recordEvents(match, [buildEvent('kickoff')]);
    await outbox.sendAllItems();

    expect(outbox.matches.getState()[match.id].items).toMatchObject([{ status: 'pending' }]);
  });

  it('shares one token refresh between two matches', async () => {
    const { match, nextMatch, phone } = await createPhoneFixture(app);
    app.clock.advanceMinutes(120);
    phone.fetch = vi.fn(fetch);

    await Promise.all([match, nextMatch].map(({ id }) => phone.outbox.sendHeartbeat(id)));

    expect(phone.fetch.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  it('keeps items for their owner while another user is signed in', async () => {
    const { match, phone } = await createPhoneFixture(app);
    const { session } = phone.services;
    const { organizer, referee } = match.league;
    phone.disconnect();
    await phone.recordEvents(match, buildOpeningGoal(match));
    await phone.outbox.sendAllItems();
    await session.signOut();

    await session.signIn({ ...organizer.tokens, user: { id: organizer.id } });
    await phone.restartApp();
    await phone.reconnect();
    expect((await getMatch(match)).homeScore).toBe(0);

    await phone.services.session.signIn({ ...referee.tokens, user: { id: referee.id } });
    await phone.outbox.sendAllItems();
    expect((await getMatch(match)).homeScore).toBe(1);
  });

  it("learns of an organizer's change from the heartbeat", async () => {
    const { match, phone } = await createPhoneFixture(app);
    await changeMatch(match, postponeMatchEndpoint);

    await phone.outbox.sendHeartbeat(match.id);

    expect(phone.getLocalMatch(match).status).toBe('postponed');
  });
});

describe('results', () => {
  it('keeps showing an accepted goal until the stored match includes it', async () => {
    const { match, phone } = await createPhoneFixture(app);
    phone.fetch = async (url, init) =>
      init.method === 'GET' ? createErrorResponse(500, 'internal_error') : fetch(url, init);

    await phone.recordEvents(match, buildOpeningGoal(match));
    await phone.outbox.sendAllItems();

    expect(phone.getLocalMatch(match)).toMatchObject({ homeScore: 1, unsettledItems: [] });
  });

  it('keeps a rejected item with its reason, and stores the others', async () => {
    const { match, phone } = await createPhoneFixture(app);
    const invalidCard = buildPlayerEvent('yellow', match.home, 4, { playerId: randomUUID() });

    await phone.recordEvents(match, [...buildOpeningGoal(match), invalidCard]);
    await phone.outbox.sendAllItems();

    expect((await getMatch(match)).homeScore).toBe(1);
    expect(phone.listItems(match)).toMatchObject([
      { status: 'failed', errorCode: 'player_not_in_league' },
    ]);
  });

  it('sends items that failed with a 403 again only on Retry', async () => {
    const { match, phone } = await createPhoneFixture(app);
    phone.fetch = async () => createErrorResponse(403, 'forbidden');
    await phone.recordEvents(match, buildOpeningGoal(match));
    await phone.outbox.sendAllItems();
    await phone.reconnect();
    expect(listStatuses(phone, match)).toEqual(['failed', 'failed']);

    await phone.outbox.commitChange(match.id, retryFailedItems);

    await expect.poll(() => getMatch(match)).toMatchObject({ homeScore: 1 });
  });

  it('keeps the items of a deleted league as failed, with the reason', async () => {
    const { match, phone } = await createPhoneFixture(app);
    const { id, organizer } = match.league;
    await organizer.api.request(deleteLeagueEndpoint, { params: { id } });
    await phone.recordEvents(match, buildOpeningGoal(match));

    await phone.outbox.sendAllItems();
    await phone.outbox.loadAgenda();

    const expectedItem = { status: 'failed', errorCode: 'not_found' };
    expect(phone.listItems(match)).toMatchObject([expectedItem, expectedItem]);
  });

  async function createConflictFixture() {
    const { match, phone } = await createPhoneFixture(app);
    await changeMatch(match, postponeMatchEndpoint);
    await phone.recordEvents(match, buildOpeningGoal(match));
    await phone.outbox.sendAllItems();
    return { match, phone };
  }

  it("keeps the referee's version in play while its items are in review", async () => {
    const { match, phone } = await createConflictFixture();

    expect(listStatuses(phone, match)).toEqual(['pending_review', 'pending_review']);
    expect(phone.getLocalMatch(match)).toMatchObject({ status: 'live', homeScore: 1 });
  });

  it('removes items in review once an organizer has resolved the conflict', async () => {
    const { match, phone } = await createConflictFixture();
    await changeMatch(match, resolveConflictEndpoint, {
      expectedVersion: (await getMatch(match)).version,
      countedEventIds: [],
      shouldKeepScoreOverride: false,
      shouldAcceptReport: false,
    });

    await phone.outbox.loadMatch(match.id);

    expect(phone.listItems(match)).toEqual([]);
  });
});
