import { Linking, Platform } from 'react-native';
import type { Links } from '../device';

export function createNativeLinks(): Links {
  const directionsUrl =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: (url) => Linking.openURL(url),
    openDirections: (destination) =>
      Linking.openURL(directionsUrl + encodeURIComponent(destination)),
    openSystemSettings: () => Linking.openSettings(),
  };
}
