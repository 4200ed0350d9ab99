import type { Language } from '@league/domain';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { ListeningOptions, Speech, SpeechEvent, SpeechFailure } from '../speech';
import { createAudioSession, type AudioSession } from './native-audio-session';

/** Before Android 13, `requiresOnDeviceRecognition` is only a hint. */
const ANDROID_13_API_LEVEL = 33;
const DEFAULT_PACK_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-ES' };

const FAILURES_BY_ERROR_CODE: Partial<Record<string, SpeechFailure>> = {
  'language-not-supported': 'missing_pack',
  'service-not-allowed': 'missing_pack',
  'not-allowed': 'denied',
  'no-speech': 'not_understood',
  'speech-timeout': 'not_understood',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
};

function getVoicePackSource(): Speech['voicePackSource'] {
  if (Platform.OS !== 'android') return 'dictation_settings';
  return Platform.Version >= ANDROID_13_API_LEVEL ? 'download' : 'system_update';
}

/** The phone's own locale if it is among `locales` and of `language`, else any of `language`. */
function selectLocale(locales: string[], language: Language): string | null {
  const candidates = locales.filter((locale) => locale.startsWith(`${language}-`));
  const phoneLocale = getLocales()[0].languageTag;
  return candidates.find((locale) => locale === phoneLocale) ?? candidates[0] ?? null;
}

function listRecognizerLocales(): Promise<{ locales: string[]; installedLocales: string[] }> {
  return recognizer.getSupportedLocales({}).catch(() => ({ locales: [], installedLocales: [] }));
}

async function findOfflineLocale(language: Language): Promise<string | null> {
  if (getVoicePackSource() === 'system_update') return null;
  if (!recognizer.supportsOnDeviceRecognition()) return null;
  const { installedLocales } = await listRecognizerLocales();
  const locale = selectLocale(installedLocales, language);
  // iOS lists network-only locales as installed, and reports on-device support for its own alone.
  const isOnDevice = Platform.OS === 'android' || locale === getLocales()[0].languageTag;
  return isOnDevice ? locale : null;
}

async function downloadVoicePack(language: Language): Promise<'installed' | 'started'> {
  const { locales } = await listRecognizerLocales();
  const locale = selectLocale(locales, language) ?? DEFAULT_PACK_LOCALES[language];
  const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success' ? 'installed' : 'started';
}

function startListening(
  audioSession: AudioSession,
  { locale, contextualStrings }: ListeningOptions,
  listener: (event: SpeechEvent) => void,
): () => void {
  let hasStarted = false;
  const subscriptions = [
    audioSession.acquireLease(),
    recognizer.addListener('start', () => (hasStarted = true)),
    recognizer.addListener('result', ({ isFinal, results }) => {
      const alternatives = results.map((result) => result.transcript.trim()).filter(Boolean);
      // iOS 18 emits final results without a transcript.
      if (alternatives[0] === undefined) return;
      if (isFinal) emitLastEvent({ type: 'result', alternatives });
      else listener({ type: 'partial', transcript: alternatives[0] });
    }),
    // The `aborted` error and the `end` of the previous session can arrive during this one.
    recognizer.addListener('error', ({ error }) => {
      if (error === 'aborted') return;
      emitLastEvent({ type: 'failure', failure: FAILURES_BY_ERROR_CODE[error] ?? 'unavailable' });
    }),
    recognizer.addListener('end', () => {
      if (hasStarted) emitLastEvent({ type: 'failure', failure: 'not_understood' });
    }),
  ];

  function removeSubscriptions(): void {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function emitLastEvent(event: SpeechEvent): void {
    removeSubscriptions();
    listener(event);
  }

  recognizer.start({
    lang: locale,
    contextualStrings,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    // In continuous mode, stop() can lose the final result on Android.
    continuous: false,
    iosTaskHint: 'confirmation',
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  });
  return () => {
    removeSubscriptions();
    recognizer.abort();
  };
}

export function createNativeSpeech(): Speech {
  const audioSession = createAudioSession();
  return {
    voicePackSource: getVoicePackSource(),
    isMicrophoneDenied: async () =>
      (await recognizer.getMicrophonePermissionsAsync()).status === 'denied',
    // The speech recognition permission of iOS concerns Apple's servers, so it is never requested.
    requestMicrophone: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,
    findOfflineLocale,
    downloadVoicePack,
    startListening: (options, listener) => startListening(audioSession, options, listener),
    finishListening: () => recognizer.stop(),
  };
}
