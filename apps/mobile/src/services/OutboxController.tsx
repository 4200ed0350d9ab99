import { useEffect, type ReactNode } from 'react';
import { subscribeToForeground } from './app-state';
import { useDevice, useOutbox } from './services-context';

/** Sends the signed-in user's outbox on launch, sign-in, foreground, reconnect and timer. */
export function OutboxController(): ReactNode {
  const { network } = useDevice();
  const outbox = useOutbox();

  useEffect(() => outbox.startSending(), [outbox]);
  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) => {
        if (isConnected) void outbox.sendAllItems();
      }),
    [network, outbox],
  );
  useEffect(() => {
    return subscribeToForeground((isInForeground) => {
      if (isInForeground) void outbox.sendAllItems();
    });
  }, [outbox]);

  return null;
}
