import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Alert, Share } from 'react-native';
import type { ConfirmOptions, Device, HapticKind } from '../device';
import { createNativeAnalytics } from './native-analytics';
import { createNativeDatabase } from './native-database';
import { createNativeImages } from './native-images';
import { createNativeKeepAwake } from './native-keep-awake';
import { createNativeLinks } from './native-links';
import { createNativeNetwork } from './native-network';
import { createNativePush } from './native-push';
import { createNativeSecureStorage } from './native-secure-storage';
import { createNativeSpeech } from './native-speech';
import { NativeDateTimePicker } from './NativeDateTimePicker';

function showConfirmDialog(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const confirmStyle = options.isDestructive ? 'destructive' : 'default';
    Alert.alert(
      options.title,
      options.message,
      [
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: options.confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function playHaptic(kind: HapticKind): void {
  const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;
  if (kind === 'selection') void Haptics.selectionAsync();
  else void Haptics.notificationAsync({ success: Success, warning: Warning, error: Failure }[kind]);
}

export function createNativeDevice(): Device {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');
  void SplashScreen.preventAutoHideAsync();
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    database: createNativeDatabase(),
    secureStorage: createNativeSecureStorage(),
    network: createNativeNetwork(),
    links: createNativeLinks(),
    sharing: {
      shareText: async (message) => void (await Share.share({ message })),
      copyText: async (text) => void (await Clipboard.setStringAsync(text)),
      readClipboard: () => Clipboard.getStringAsync(),
    },
    images: createNativeImages(),
    speech: createNativeSpeech(),
    push: createNativePush(),
    analytics: createNativeAnalytics(
      process.env.EXPO_PUBLIC_POSTHOG_KEY,
      process.env.EXPO_PUBLIC_POSTHOG_HOST,
    ),
    DateTimePicker: NativeDateTimePicker,
    showConfirmDialog,
    playHaptic,
    keepScreenAwake: createNativeKeepAwake(),
    hideSplashScreen: () => SplashScreen.hide(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    createUuid: randomUUID,
  };
}
