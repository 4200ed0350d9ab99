import { acceptTermsEndpoint } from '@league/api';
import { createPost, createPostFixture } from '@league/test-support/community-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createMatchFixture } from '@league/test-support/match-fixtures';
import { PICKED_IMAGE } from '@league/test-support/phone/fake-device';
import { openLiveConsole } from '@league/test-support/phone/match-console';
import {
  app,
  createDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '@league/test-support/phone/render-app';
import { createEmail, createUserFixture } from '@league/test-support/user-fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { createServicesLoader } from './services/create-services';
import { createKeyValueStorage } from './sync/local-database';

async function createDeviceWithOneFailedRead() {
  const device = await createDevice();
  jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));
  return device;
}

describe('startup', () => {
  test('offers Retry when the storage cannot be read', async () => {
    await renderApp({ device: await createDeviceWithOneFailedRead() });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('builds the services again after a failed attempt', async () => {
    const loadServices = createServicesLoader(await createDeviceWithOneFailedRead());
    await expect(loadServices()).rejects.toThrow('keychain locked');

    expect(await loadServices()).toHaveProperty('session');
  });

  test('shares the services between the app and the background task', async () => {
    const loadServices = createServicesLoader(await createDevice());

    expect(await loadServices()).toBe(await loadServices());
  });

  test('refreshes a list that the last launch stored', async () => {
    const { league, author, post } = await createPostFixture(app);
    const device = await renderApp({ user: author, path: '/community' });
    const storage = createKeyValueStorage(device.database);
    await waitFor(async () => expect(await storage.getItem('queries')).toContain(post.id));
    await act(() => createPost(author, league, { body: 'Training is on Friday' }));

    await restartApp(device, '/community');

    expect(await screen.findByText('Training is on Friday')).toBeOnTheScreen();
  });

  test.each(['/agenda', '/round'])('asks a signed-out user at %s to sign in', async (path) => {
    await renderApp({ path });

    expect(await screen.findByText('Sign in to continue.')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  test('stays in a match in play unless the referee confirms', async () => {
    const { device } = await openLiveConsole();
    device.answers.isConfirmed = false;

    await pressButton('Back');

    expect(device.calls.dialogs).toMatchObject([{ title: 'Leave the match in play?' }]);
    expect(screen.getByText('Half-time')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('returns from the code to the email on the back button', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp();
      await fillField('Email', createEmail());
      await pressButton('Send code');
      await screen.findByText('Check your email');

      const [, handleBackPress] = addBackListener.mock.lastCall;
      act(() => void handleBackPress());

      expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    });
  }
});

describe('a sheet', () => {
  async function openNameSheet() {
    const device = await renderApp({ user: await createUserFixture(app), path: '/settings' });
    await pressButton(/Test User/);
    await screen.findByLabelText('Your name');
    return device;
  }

  test('closes when its header is dragged down', async () => {
    await openNameSheet();
    const title = screen.getByRole('heading', { name: /name/i });

    fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 500 } });
    fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 600 } });

    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('does not cover the screen that a link opens', async () => {
    const device = await openNameSheet();

    act(() => device.openLink('/join'));

    await waitFor(() =>
      expect(screen.queryAllByLabelText('Your name', { includeHiddenElements: true }).length).toBe(
        0,
      ),
    );
  });
});

test("has the screen reader say a field's error", async () => {
  await renderApp();

  await pressButton('Send code');

  const { children: message } = (await screen.findByRole('alert')).props;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

describe('a photo taken while the system destroyed the app', () => {
  async function restartWithInterruptedImage(device) {
    device.answers.interruptedImageUri = PICKED_IMAGE.uri;
    await waitFor(() => expect(device.calls.imageSources).toEqual(['camera']));
    await restartApp(device);
  }

  test("becomes the player's photo", async () => {
    const { league, home } = await createMatchFixture(app);
    const user = await createMemberFixture(app, league, home, { shirtNumber: 21 });
    const device = await renderApp({ user, path: `/players/${user.playerId}` });
    await pressButton('Add your photo');
    await pressButton('Take a photo');

    await restartWithInterruptedImage(device);

    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  test("joins the post's draft", async () => {
    const { author } = await createPostFixture(app);
    await author.api.request(acceptTermsEndpoint, {});
    const device = await renderApp({ user: author, path: '/community' });
    await pressButton('Write a post');
    await pressButton('Camera');

    await restartWithInterruptedImage(device);

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });
});
