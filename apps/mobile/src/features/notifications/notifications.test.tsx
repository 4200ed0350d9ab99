import { getNotificationSettingsEndpoint, getProfileEndpoint } from '@league/api';
import { createMatchFixture } from '@league/test-support/match-fixtures';
import {
  createFollowedMatchFixture,
  listNotifications,
  scoreOpeningGoal,
} from '@league/test-support/notification-fixtures';
import { app, createDevice, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function waitForNotification(user, expectedFields = {}) {
  return waitFor(async () => {
    const [notification] = await listNotifications(app, user);
    expect(notification).toMatchObject(expectedFields);
    return notification;
  });
}

async function createNotifiedFollower() {
  const { match, follower } = await createFollowedMatchFixture(app);
  await scoreOpeningGoal(match);
  const { id, path } = await waitForNotification(follower);
  return { user: follower, pushData: { path, notificationId: String(id) } };
}

async function renderWithSwitches(switches, { user, path }) {
  const device = await createDevice({ user });
  device.switches.setState(switches);
  return renderApp({ device, path });
}

describe('the list', () => {
  test('opens from the bell without push permission', async () => {
    const { user } = await createNotifiedFollower();
    await renderWithSwitches({ isPushAllowed: false }, { user });

    await pressButton('Notifications, 1 unread');

    expect(await screen.findByText('Goal for Atlético Ribera')).toBeOnTheScreen();
  });

  test('clears the count when the user leaves it', async () => {
    const { user } = await createNotifiedFollower();
    await renderApp({ user, path: '/notifications' });
    await screen.findByText('Goal for Atlético Ribera');

    await pressButton('Back');

    await waitForNotification(user, { isRead: true });
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test("opens a referee's Agenda from an assignment", async () => {
    const { referee } = (await createMatchFixture(app)).league;
    await waitForNotification(referee);
    await renderApp({ user: referee, path: '/notifications' });

    await pressButton(/New match to referee/);

    expect(await screen.findByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  test('a tap opens the match in a running app', async () => {
    const { user, pushData } = await createNotifiedFollower();
    const device = await renderApp({ user });
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });

    act(() => device.push.tapPush(pushData));

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test("a tap with Android's added keys opens the match in a killed app", async () => {
    const { user, pushData } = await createNotifiedFollower();
    const device = await createDevice({ user });

    device.push.tapPush({ ...pushData, 'google.sent_time': 1, collapse_key: 'app' });
    await renderApp({ device });

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test('a tap that Android reports again after a restart opens nothing', async () => {
    const { user, pushData } = await createNotifiedFollower();
    const device = await createDevice({ user });
    device.push.tapPush(pushData);
    await renderApp({ device });
    await screen.findByRole('tab', { name: 'Timeline' });
    screen.unmount();

    device.push.tapPush(pushData);
    await renderApp({ device });

    expect(await screen.findByRole('button', { name: /^Notifications/ })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Timeline' })).toBeNull();
  });

  test("a sign-out removes the user's delivered pushes", async () => {
    const device = await renderApp({ user: await createUserFixture(app), path: '/settings' });
    const clearNotifications = jest.spyOn(device.push, 'clearNotifications');

    await pressButton('Sign out');

    await screen.findByLabelText('Email');
    expect(clearNotifications).toHaveBeenCalledTimes(1);
  });

  test('a push in the foreground updates the bell', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const device = await renderApp({ user: follower });
    await screen.findAllByText('Atlético Ribera');
    await scoreOpeningGoal(match);
    await waitForNotification(follower);

    act(() => device.push.receivePush());

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested at the first follow, not before', async () => {
    const { home } = await createMatchFixture(app);
    const options = { user: await createUserFixture(app), path: `/teams/${home.id}` };
    const { push } = await renderWithSwitches({ isPushPromptAnswered: false }, options);
    await screen.findByLabelText('Follow Atlético Ribera');
    expect(await push.getPermission()).toBe('requestable');

    await pressButton('Follow Atlético Ribera');

    await waitFor(async () => expect(await push.getPermission()).toBe('granted'));
  });

  test('is offered to a referee on the Agenda', async () => {
    const options = { user: (await createMatchFixture(app)).league.referee, path: '/agenda' };
    const { push } = await renderWithSwitches({ isPushPromptAnswered: false }, options);
    await screen.findAllByText('Atlético Ribera');

    await pressButton('Turn on');

    await waitFor(async () => expect(await push.getPermission()).toBe('granted'));
  });

  test('once denied, links to system settings', async () => {
    const options = { user: await createUserFixture(app), path: '/notifications/settings' };
    const device = await renderWithSwitches({ isPushAllowed: false }, options);

    await pressButton('Settings');

    expect(device.calls.systemSettingsCount).toBe(1);
  });
});

test('saves a toggle', async () => {
  const user = await createUserFixture(app);
  await renderApp({ user, path: '/notifications/settings' });

  fireEvent(await screen.findByLabelText('Goals'), 'valueChange', false);

  await waitFor(async () =>
    expect(await user.api.request(getNotificationSettingsEndpoint, {})).toMatchObject({
      goals: false,
    }),
  );
});

describe('the device token', () => {
  async function renderAndRecordTokens(switches = {}) {
    const device = await createDevice({ user: await createUserFixture(app) });
    device.switches.setState(switches);
    const registeredTokens = [];
    const sendRequest = device.network.fetch;
    device.network.fetch = async (url, init) => {
      const response = await sendRequest(url, init);
      if (url.endsWith('/device-token')) registeredTokens.push(JSON.parse(init.body).token);
      return response;
    };
    await renderApp({ device });
    await screen.findByLabelText('Notifications');
    return { device, registeredTokens };
  }

  test('is registered once the phone is online', async () => {
    const { device, registeredTokens } = await renderAndRecordTokens({ isAirplaneMode: true });

    act(() => device.setAirplaneMode(false));

    await waitFor(() => expect(registeredTokens).toHaveLength(1));
  });

  test('is registered again after a rotation', async () => {
    const { device, registeredTokens } = await renderAndRecordTokens();

    device.push.rotateToken('rotated-token');

    await waitFor(() => expect(registeredTokens).toContain('rotated-token'));
  });

  test('loses its session once the phone is online after an offline sign-out', async () => {
    const user = await createUserFixture(app);
    const device = await renderWithSwitches({ isAirplaneMode: true }, { user, path: '/settings' });
    const signOutButton = await screen.findByRole('button', { name: 'Sign out' });
    await act(async () => fireEvent.press(signOutButton));
    await screen.findByLabelText('Email');

    act(() => device.setAirplaneMode(false));

    await waitFor(() =>
      expect(user.api.request(getProfileEndpoint, {})).rejects.toMatchObject({
        code: 'unauthenticated',
      }),
    );
  });
});
