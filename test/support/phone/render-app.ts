import { App } from '@league/mobile/src/App';
import { SESSION_STORAGE_KEY } from '@league/mobile/src/services/session';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { createRemoteApp } from '../remote-app';
import { createFakeDevice } from './fake-device';

const { baseUrl, inboxUrl } = JSON.parse(process.env.TEST_SERVER_ADDRESSES);

/** The real server, as the first parameter of the fixture functions. */
export const app = createRemoteApp(baseUrl, inboxUrl);

/** A new phone, signed in as `user` if given. */
export async function createDevice({ user, languageTag } = {}) {
  const connection = new globalThis.sqlJs.Database();
  const device = createFakeDevice({ serverUrl: baseUrl, connection, languageTag });
  if (user) {
    const session = {
      ...user.tokens,
      user: { id: user.id, email: user.email, displayName: 'Test User' },
    };
    await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  return device;
}

/** Starts the whole app at the link `path`, and returns its Device. */
export async function renderApp({ device, path = null, ...deviceOptions } = {}) {
  device ??= await createDevice(deviceOptions);
  device.answers.initialUrl = path;
  render(createElement(App, { device }));
  return device;
}

/** Kills the app and starts it again on the same storage. */
export function restartApp(device, path) {
  screen.unmount();
  return renderApp({ device, path });
}

// The element can remount while `findBy` resolves, and fireEvent ignores an unmounted one.
export async function pressButton(name, role = 'button') {
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export async function fillField(label, text) {
  await waitFor(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
