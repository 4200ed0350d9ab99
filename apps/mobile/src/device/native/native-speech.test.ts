import { EventEmitter } from 'node:events';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createNativeSpeech } from './native-speech';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

afterEach(() => jest.restoreAllMocks());

function createSpeech({
  system = 'android',
  version = 34,
  phoneLocale = 'es-MX',
  installedLocales = [],
  hasOnDeviceSupport = true,
} = {}) {
  const emitter = new EventEmitter();
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  getLocales.mockReturnValue([{ languageTag: phoneLocale }]);
  Object.assign(recognizer, {
    start: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    supportsOnDeviceRecognition: () => hasOnDeviceSupport,
    getSupportedLocales: jest.fn(async () => ({ locales: ['en-US', 'es-US'], installedLocales })),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(name, listener) {
      emitter.on(`speech ${name}`, listener);
      return { remove: () => emitter.off(`speech ${name}`, listener) };
    },
    emit: (name, event) => emitter.emit(`speech ${name}`, event),
  });
  return createNativeSpeech();
}

/** Starts listening, and returns the list that receives the adapter's events. */
function collectEvents() {
  const events = [];
  const options = { locale: 'es-US', contextualStrings: ['gol local'] };
  createSpeech().startListening(options, (event) => events.push(event));
  return events;
}

function emitResult(isFinal, ...transcripts) {
  recognizer.emit('result', {
    isFinal,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

describe('findOfflineLocale', () => {
  const iPhone = { system: 'ios', installedLocales: ['en-GB', 'es-ES', 'es-MX'] };

  test.each([
    ["the iPhone's own locale", iPhone, 'es-MX'],
    ['null for another language than the iPhone has', { ...iPhone, phoneLocale: 'en-GB' }, null],
    ['null for another region than the iPhone has', { ...iPhone, phoneLocale: 'es-DE' }, null],
    ['null on an iPhone without on-device support', { ...iPhone, hasOnDeviceSupport: false }, null],
    [
      'any pack of the language on Android 13',
      { version: 33, installedLocales: ['es-US'] },
      'es-US',
    ],
    ['null on Android with packs of other languages only', { installedLocales: ['en-US'] }, null],
    ['null on Android 12, whatever it reports', { version: 32, installedLocales: ['es-US'] }, null],
  ])('returns %s', async (_title, phone, expectedLocale) => {
    expect(await createSpeech(phone).findOfflineLocale('es')).toBe(expectedLocale);
  });

  test('returns null when Android rejects the locale query', async () => {
    const speech = createSpeech();
    recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await speech.findOfflineLocale('es')).toBeNull();
  });
});

test.each([
  ['opened_dialog', 'started'],
  ['download_scheduled', 'started'],
  ['download_success', 'installed'],
])('downloadVoicePack maps %s for a supported pack to %s', async (status, expectedStatus) => {
  const speech = createSpeech();
  recognizer.androidTriggerOfflineModelDownload = jest.fn(async () => ({ status }));

  expect(await speech.downloadVoicePack('es')).toBe(expectedStatus);
  expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'es-US' });
});

test('requestMicrophone needs only the microphone permission', async () => {
  expect(await createSpeech().requestMicrophone()).toBe(true);
});

describe('startListening', () => {
  test('requires on-device recognition of one short phrase', () => {
    collectEvents();

    expect(recognizer.start.mock.calls[0][0]).toMatchObject({
      lang: 'es-US',
      contextualStrings: ['gol local'],
      requiresOnDeviceRecognition: true,
      continuous: false,
    });
  });

  test.each([
    ['language-not-supported', 'missing_pack'],
    ['service-not-allowed', 'missing_pack'],
    ['not-allowed', 'denied'],
    ['speech-timeout', 'not_understood'],
    ['interrupted', 'interrupted'],
    ['audio-capture', 'interrupted'],
    ['busy', 'unavailable'],
    ['client', 'unavailable'],
    ['too-many-requests', 'unavailable'],
    ['network', 'unavailable'],
    ['unknown', 'unavailable'],
  ])('reports the error %s as %s without waiting for end', (error, failure) => {
    const events = collectEvents();

    recognizer.emit('error', { error });

    expect(events).toEqual([{ type: 'failure', failure }]);
  });

  test("reports Android's nomatch, no-speech and end as one failure", () => {
    const events = collectEvents();

    recognizer.emit('start');
    recognizer.emit('nomatch');
    recognizer.emit('error', { error: 'no-speech' });
    recognizer.emit('end');

    expect(events).toEqual([{ type: 'failure', failure: 'not_understood' }]);
  });

  test("reports the first of iOS 18's final results that has a transcript", () => {
    const events = collectEvents();

    emitResult(true);
    emitResult(true, 'gol del 9', 'col del 9');
    emitResult(true, 'gol del 9');

    expect(events).toEqual([{ type: 'result', alternatives: ['gol del 9', 'col del 9'] }]);
  });

  test('never takes a partial transcript for the result', () => {
    const events = collectEvents();

    recognizer.emit('start');
    emitResult(false, 'gol del veinte');
    recognizer.emit('end');

    expect(events.map((event) => event.type)).toEqual(['partial', 'failure']);
  });

  test('ignores the aborted error and the end of the previous session', () => {
    const events = collectEvents();

    recognizer.emit('error', { error: 'aborted' });
    recognizer.emit('end');

    expect(events).toEqual([]);
  });
});

describe('the audio session of iOS', () => {
  const OPTIONS = { locale: 'es-MX', contextualStrings: [] };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is deactivated when listening ends', () => {
    createSpeech({ system: 'ios' }).startListening(OPTIONS, jest.fn());
    recognizer.emit('start');

    recognizer.emit('end');
    jest.runAllTimers();

    expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  test('stays active when the previous recognition ends during the next', () => {
    const speech = createSpeech({ system: 'ios' });
    const stopListening = speech.startListening(OPTIONS, jest.fn());
    stopListening();
    speech.startListening(OPTIONS, jest.fn());

    recognizer.emit('end');
    jest.runAllTimers();

    expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });
});
