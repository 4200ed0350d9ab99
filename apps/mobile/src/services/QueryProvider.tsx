import { ApiError } from '@league/api';
import { ApiContext, createQueryClient } from '@league/api/react';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, useIsRestoring, type Query } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices, useSession } from './services-context';

/** Increment when a response changes in a way that older cached data does not satisfy. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

// By default a query whose last refetch failed is dropped, which would empty the cache offline.
function shouldPersistQuery({ state }: Query): boolean {
  const isRefused = state.error instanceof ApiError && !state.error.isRetryable;
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && isRecent && !isRefused;
}

// An ApiError does not survive JSON, so queries are stored as of their last success.
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function RestoredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

/** One user's cached server data. Mount it with the user's id as its key. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { device, storage } = useServices();
  const { user, api } = useSession();
  const [queryClient] = useState(() => createQueryClient(Infinity));
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    // A different buster discards the stored cache, so nobody sees the previous user's data.
    buster: `${CACHE_FORMAT_VERSION} ${user?.id}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  }));

  useEffect(
    () =>
      device.network.subscribeToConnectivity((isConnected) => onlineManager.setOnline(isConnected)),
    [device],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RestoredContent>{children}</RestoredContent>
      </PersistQueryClientProvider>
    </ApiContext>
  );
}
