import { ApiError } from '@league/api';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../device/device';

/** Increment when a response changes in a way that older cached data does not satisfy. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
/** Each launch parses the whole cache, and each response rewrites it. */
export const CACHE_MAX_CHARACTER_COUNT = 1_000_000;

type StoredQuery = DehydratedState['queries'][number];

// By default a query whose last refetch failed is dropped, which would empty the cache offline.
function shouldPersistQuery({ state, options }: Query): boolean {
  const isRefused = state.error instanceof ApiError && !state.error.isRetryable;
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && options.gcTime !== 0 && isRecent && !isRefused;
}

/** A restored list refetches each of its pages, one after another. */
function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

// An ApiError does not survive JSON, so a query is stored as of its last success.
function prepareQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = keepFirstPage(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** The most recently loaded queries that fit in CACHE_MAX_CHARACTER_COUNT. */
function selectNewestQueries(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectedQueries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > CACHE_MAX_CHARACTER_COUNT) break;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

function serializeCache(cache: PersistedClient): string {
  const queries = selectNewestQueries(cache.clientState.queries.map(prepareQuery));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

interface QueryPersistence {
  options: PersistQueryClientProviderProps['persistOptions'];
  /**
   * Allows writes until the returned function is called. Writes are throttled, and one that ran
   * after a sign-out would store that user's data again.
   */
  enableWrites(): () => void;
}

export function createQueryPersistence(
  storage: KeyValueStorage,
  userId: string | undefined,
): QueryPersistence {
  let isWritable = false;
  const guardedStorage: KeyValueStorage = {
    ...storage,
    async setItem(key, value) {
      if (isWritable) await storage.setItem(key, value);
    },
  };
  return {
    options: {
      persister: createAsyncStoragePersister({
        storage: guardedStorage,
        key: 'queries',
        serialize: serializeCache,
      }),
      // A different buster discards the stored cache, so nobody sees the previous user's data.
      buster: `${CACHE_FORMAT_VERSION} ${userId}`,
      maxAge: CACHE_MAX_AGE_MS,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    },
    enableWrites() {
      isWritable = true;
      return () => {
        isWritable = false;
      };
    },
  };
}
