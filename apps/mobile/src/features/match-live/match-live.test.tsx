import { ApiError } from '@league/api';
import { ApiContext, createQueryClient, useLiveMatch } from '@league/api/react';
import { FakeLiveApi } from '@league/test-support/fake-live-api';
import {
  buildPlayerEvent,
  createMatchFixture,
  sendEvents,
  startMatch,
} from '@league/test-support/match-fixtures';
import { app, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

async function renderLiveMatch() {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const device = await renderApp({ path: `/matches/${match.id}` });
  await screen.findByText('0–0');
  return { match, device };
}

test('announces a goal to screen readers', async () => {
  const { match } = await renderLiveMatch();

  await act(() => sendEvents(match, [buildPlayerEvent('goal', match.away, 10)]));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Goal for Unión Norte. Atlético Ribera 0–1 Unión Norte',
    ),
  );
});

test("names an event's team to screen readers", async () => {
  const { match } = await renderLiveMatch();

  await act(() => sendEvents(match, [buildPlayerEvent('yellow', match.away, 4)]));

  expect(
    await screen.findByLabelText(/Raúl Ortega · Yellow card · Unión Norte$/),
  ).toBeOnTheScreen();
});

test('shows the time of the last update while offline', async () => {
  const { device } = await renderLiveMatch();

  act(() => device.setAirplaneMode(true));

  expect(await screen.findByText(/last updated \d\d:\d\d/i)).toBeOnTheScreen();
});

test('shows a goal from the offline period after reconnecting', async () => {
  const { match, device } = await renderLiveMatch();
  act(() => device.setAirplaneMode(true));
  await act(() => sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]));

  act(() => device.setAirplaneMode(false));

  expect(await screen.findByLabelText('Scorers for Atlético Ribera: Salas 10′')).toBeOnTheScreen();
});

test("shares the score with the match's public link", async () => {
  const { match, device } = await renderLiveMatch();

  await pressButton('Share');

  expect(device.calls.sharedTexts).toEqual([
    `Atlético Ribera 0–0 Unión Norte\n${app.baseUrl}/matches/${match.id}`,
  ]);
});

async function renderScrolledMatch() {
  await renderLiveMatch();
  fireEvent.scroll(screen.getByText('0–0'), { nativeEvent: { contentOffset: { y: 400 } } });
}

test('shows the score in the title after a scroll', async () => {
  await renderScrolledMatch();

  expect(
    screen.getByRole('heading', { name: 'Atlético Ribera 0–0 Unión Norte' }),
  ).toBeOnTheScreen();
});

test('offers each tab once to screen readers after a scroll', async () => {
  await renderScrolledMatch();

  expect(screen.getAllByRole('tab', { name: 'Squads' })).toHaveLength(1);
});

test.each([
  ['Diego Salas', 'Off at 10′'],
  ['Hugo Nieto', 'On at 10′'],
])('marks %s of a substitution as "%s" in the squad', async (name, expectedLabel) => {
  const { match } = await renderLiveMatch();
  await act(() =>
    sendEvents(match, [buildPlayerEvent('sub', match.home, 9, { shirtNumberIn: 7 })]),
  );

  await pressButton('Squads', 'tab');

  const row = await screen.findByRole('button', { name });
  expect(await within(row).findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('useLiveMatch', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function advanceSeconds(seconds) {
    return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  }

  async function renderConnectedHook() {
    const api = new FakeLiveApi();
    const queryClient = createQueryClient(Infinity);
    const wrapper = ({ children }) => (
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    );
    renderHook(() => useLiveMatch('match-1'), { wrapper });
    await advanceSeconds(0);
    act(() => api.latestSocket.receiveSnapshot(1));
    api.requestCount = 0;
    return api;
  }

  test.each([
    [14, 1],
    [15, 2],
    [30, 3],
  ])('has polled, %i seconds after a disconnect, %i times', async (seconds, expectedCount) => {
    const api = await renderConnectedHook();

    act(() => api.latestSocket.dropConnection());
    await advanceSeconds(seconds);

    expect(api.requestCount).toBe(expectedCount);
  });

  test('stops polling when a new socket delivers a snapshot', async () => {
    const api = await renderConnectedHook();
    act(() => api.latestSocket.dropConnection());
    await advanceSeconds(1);

    act(() => api.latestSocket.receiveSnapshot(2));
    await advanceSeconds(25);

    expect(api.requestCount).toBe(1);
  });

  test('stops polling and reconnecting after a 404', async () => {
    const api = await renderConnectedHook();
    api.request = jest.fn().mockRejectedValue(new ApiError('not_found', 404, 'not found'));

    act(() => api.latestSocket.dropConnection());
    await advanceSeconds(0.1);
    await advanceSeconds(60);

    expect(api.request).toHaveBeenCalledTimes(1);
    expect(api.sockets).toHaveLength(1);
  });

  test('opens a new socket on a return to the foreground', async () => {
    const api = await renderConnectedHook();
    focusManager.setFocused(false);

    focusManager.setFocused(true);

    expect(api.sockets).toHaveLength(2);
  });
});
