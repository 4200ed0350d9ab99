import { useEffect, type ReactNode } from 'react';
import { subscribeToForeground } from './app-state';
import { useServices } from './services-context';

/** Completes a sign-out or an account deletion that got no reply, on foreground and reconnect. */
export function SessionController(): ReactNode {
  const { device, session, accountDeletion } = useServices();

  useEffect(() => {
    function retryRequests(isReady: boolean): void {
      if (!isReady) return;
      void session.sendPendingSignOuts();
      void accountDeletion.checkPendingDeletion();
    }
    const unsubscribeFunctions = [
      device.network.subscribeToConnectivity(retryRequests),
      subscribeToForeground(retryRequests),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [accountDeletion, device, session]);

  return null;
}
