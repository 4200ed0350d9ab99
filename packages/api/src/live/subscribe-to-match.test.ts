import { FakeLiveApi } from '@league/test-support/fake-live-api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from './live-messages';
import { subscribeToMatch } from './subscribe-to-match';

beforeEach(() => {
  vi.useFakeTimers();
  // Removes the jitter, so that each delay is at its maximum.
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createSubscription() {
  const api = new FakeLiveApi();
  const listener = { onMatch: vi.fn(), onDisconnect: vi.fn() };
  const subscription = subscribeToMatch(api, 'match-1', listener);
  api.latestSocket.receiveSnapshot(1);
  return { api, listener, subscription };
}

function measureReconnectDelay(api) {
  const startMs = Date.now();
  api.latestSocket.dropConnection();
  vi.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('sends the access token as the first message', () => {
  const { api } = createSubscription();

  api.latestSocket.onopen();

  expect(api.latestSocket.sentMessages).toEqual(['access-token']);
});

test('doubles the reconnect delay up to 15 seconds', () => {
  const { api } = createSubscription();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelay(api));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the reconnect delay after a snapshot', () => {
  const { api } = createSubscription();
  measureReconnectDelay(api);

  api.latestSocket.receiveSnapshot(2);

  expect(measureReconnectDelay(api)).toBe(500);
});

test('reconnects instead of applying a change after a version gap', () => {
  const { api, listener } = createSubscription();

  api.latestSocket.receiveMessage({ type: 'change', previousVersion: 2, version: 3 });
  vi.advanceTimersByTime(500);

  expect(listener.onMatch).toHaveBeenCalledOnce();
  expect(api.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('reports a disconnect after a missed heartbeat', () => {
  const { listener } = createSubscription();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS * 2);

  expect(listener.onDisconnect).toHaveBeenCalledOnce();
});

test('keeps one socket while heartbeats arrive', () => {
  const { api } = createSubscription();

  for (let count = 0; count < 5; count++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    api.latestSocket.receiveMessage({ type: 'heartbeat', lastRefereeContactAt: null });
  }

  expect(api.sockets).toHaveLength(1);
});

test('cancels a pending reconnect when the subscription closes', () => {
  const { api, subscription } = createSubscription();
  api.latestSocket.dropConnection();

  subscription.close();

  expect(vi.getTimerCount()).toBe(0);
});
