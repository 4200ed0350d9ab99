import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../client/api-error';

const STALE_TIME_MS = 5000;
const MUTATION_GC_TIME_MS = 200;

/** `gcTimeMs` is how long unused data stays cached; a persisted cache needs its maximum age. */
export function createQueryClient(gcTimeMs?: number): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always': the connectivity flag can be wrong, so it never forbids a request.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: gcTimeMs,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.isRetryable,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
