import { ApiContext, createQueryClient } from '@league/api/react';
import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { subscribeToForeground } from './app-state';
import { createQueryPersistence } from './query-persistence';
import { useDevice, useServices, useSession } from './services-context';

/** The splash screen stays until the first screen can show its cached data. */
function RestoredContent({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isRestoring) device.hideSplashScreen();
  }, [device, isRestoring]);
  return isRestoring ? null : children;
}

/** One user's cached server data. Mount it with the user's id as its key. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { device, storage } = useServices();
  const { user, api } = useSession();
  const [queryClient] = useState(() => createQueryClient(Infinity));
  const [persistence] = useState(() => createQueryPersistence(storage, user?.id));

  useEffect(() => persistence.enableWrites(), [persistence]);
  useEffect(
    () =>
      device.network.subscribeToConnectivity((isConnected) => onlineManager.setOnline(isConnected)),
    [device],
  );
  useEffect(
    () => subscribeToForeground((isInForeground) => focusManager.setFocused(isInForeground)),
    [],
  );

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
        <RestoredContent>{children}</RestoredContent>
      </PersistQueryClientProvider>
    </ApiContext>
  );
}
