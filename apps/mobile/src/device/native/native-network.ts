import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device';

export function createNativeNetwork(): Network {
  // On iOS, NetInfo would poll a Google server for `isInternetReachable`, which nothing reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, init) => fetch(url, init),
    openSocket: (url) => new WebSocket(url),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
