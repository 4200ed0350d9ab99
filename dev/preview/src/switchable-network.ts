import type { Network } from '@league/mobile/src/device/device';
import type { StoreApi } from 'zustand';

/** A real connection that airplane mode cuts: requests fail, and open sockets close. */
export function createSwitchableNetwork(
  switches: Pick<StoreApi<{ isAirplaneMode: boolean }>, 'getState' | 'subscribe'>,
  connection: Pick<Network, 'fetch' | 'openSocket'>,
): Network {
  const sockets = new Set<WebSocket>();
  switches.subscribe(({ isAirplaneMode }) => {
    if (isAirplaneMode) sockets.forEach((socket) => socket.close());
  });

  return {
    async fetch(url, init) {
      if (switches.getState().isAirplaneMode) throw new TypeError('isAirplaneMode is true');
      return connection.fetch(url, init);
    },
    openSocket(url) {
      const socket = connection.openSocket(url);
      // Closing a socket before it opens makes the browser log a warning.
      socket.addEventListener('open', () => {
        sockets.add(socket);
        if (!switches.getState().isAirplaneMode) return;
        socket.onopen = null;
        socket.onmessage = null;
        socket.close();
      });
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
    subscribeToConnectivity(listener) {
      listener(!switches.getState().isAirplaneMode);
      return switches.subscribe(({ isAirplaneMode }, previous) => {
        if (isAirplaneMode !== previous.isAirplaneMode) listener(!isAirplaneMode);
      });
    },
  };
}
