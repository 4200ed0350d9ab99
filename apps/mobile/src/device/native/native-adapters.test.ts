import { open } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { PostHog } from 'posthog-react-native';
import { createNativeAnalytics } from './native-analytics';
import { createNativeDatabase } from './native-database';
import { createNativeImages } from './native-images';
import { createNativeKeepAwake } from './native-keep-awake';
import { createNativeNetwork } from './native-network';
import { createNativeSecureStorage } from './native-secure-storage';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('posthog-react-native', () => ({
  PostHog: jest.fn(() => ({ optIn: jest.fn(), optOut: jest.fn(), capture: jest.fn() })),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: { uri: 'cache/' },
    document: 'documents',
    basename: (uri) => uri.split('/').at(-1),
  },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: jest.fn(), delete: jest.fn() })),
}));

beforeEach(() => jest.clearAllMocks());

describe('database', () => {
  function mockConnection(commit) {
    const connection = { executeSync: jest.fn(), transaction: (work) => work({ commit }) };
    open.mockReturnValue(connection);
    return connection;
  }

  test('syncs every commit to disk', () => {
    const connection = mockConnection();

    createNativeDatabase();

    expect(connection.executeSync).toHaveBeenCalledWith('pragma synchronous = FULL');
  });

  test('rejects when the commit fails', async () => {
    mockConnection(() => Promise.reject(new Error('disk full')));

    await expect(createNativeDatabase().runTransaction(async () => 1)).rejects.toThrow('disk full');
  });
});

test('secure storage stays readable while the phone is locked', async () => {
  await createNativeSecureStorage().setItem('session', '{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test("turns off NetInfo's requests to a third party", () => {
  createNativeNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('releases the keep-awake tag of a destroyed activity before it takes the next', async () => {
  const heldTags = new Set();
  const heldCountsAtActivation = [];
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    heldCountsAtActivation.push(heldTags.size);
    heldTags.add(tag);
  });
  deactivateKeepAwake
    .mockImplementation(async (tag) => heldTags.delete(tag))
    .mockRejectedValueOnce(new Error('The current activity is no longer available'));
  const keepScreenAwake = createNativeKeepAwake();
  const releaseScreen = keepScreenAwake();
  releaseScreen();
  await new Promise(setImmediate);

  keepScreenAwake();

  expect(heldCountsAtActivation).toEqual([0, 0]);
});

describe('images', () => {
  async function pickFromGallery(asset) {
    const saveAsync = jest.fn(async () => ({ uri: 'cache/result.jpg' }));
    const resize = jest.fn();
    ImageManipulator.manipulate.mockReturnValue({
      resize,
      renderAsync: async () => ({ saveAsync }),
    });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    const result = await createNativeImages().pickImage('gallery', { isSquare: false });
    return { result, resize, saveAsync };
  }

  test('a large HEIC becomes a JPEG of at most 1,600 pixels', async () => {
    const { resize, saveAsync } = await pickFromGallery({
      uri: 'photo.heic',
      width: 6048,
      height: 8064,
    });

    expect(resize).toHaveBeenCalledWith({ height: 1600 });
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('a picked image leaves the cache directory', async () => {
    const { result } = await pickFromGallery({ uri: 'photo.png', width: 800, height: 600 });

    expect(result.uri).toMatch(/^documents\//);
  });

  test.each([
    ['cache/ImagePicker/photo.png', ['cache/ImagePicker/photo.png']],
    ['gallery/photo.png', []],
  ])('picking %s deletes %j', async (uri, expectedUris) => {
    await pickFromGallery({ uri, width: 800, height: 600 });

    const files = File.mock.results.map(({ value }) => value);
    const deletedFiles = files.filter((file) => file.delete.mock.calls.length > 0);
    expect(deletedFiles.map((file) => file.uri)).toEqual(expectedUris);
  });

  test('a stored image is found after the document directory has moved', () => {
    expect(createNativeImages().getCurrentUri('previous/photo.jpg')).toBe('documents/photo.jpg');
  });

  test('an interrupted pick that failed gives no image', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_CROP', message: 'failed' });

    expect(await createNativeImages().takeInterruptedImage()).toBeNull();
  });

  test('a refused camera permission is reported', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNativeImages().pickImage('camera', { isSquare: true })).toEqual({
      status: 'denied',
    });
  });
});

describe('analytics', () => {
  test.each([
    { condition: 'without a key', apiKey: undefined, isEnabled: true },
    { condition: 'for a user who opted out', apiKey: 'phc_key', isEnabled: false },
  ])('creates no client $condition', ({ apiKey, isEnabled }) => {
    const analytics = createNativeAnalytics(apiKey);

    analytics.setEnabled(isEnabled);
    analytics.trackEvent({ name: 'signed_in' });

    expect(PostHog).not.toHaveBeenCalled();
  });

  test("removes an error's message from a crash report", () => {
    createNativeAnalytics('phc_key').setEnabled(true);
    const [, options] = PostHog.mock.lastCall;

    const event = options.before_send({
      properties: { $exception_list: [{ type: 'TypeError', value: 'ana@example.com' }] },
    });

    expect(event.properties.$exception_list).toEqual([{ type: 'TypeError', value: '' }]);
  });
});
