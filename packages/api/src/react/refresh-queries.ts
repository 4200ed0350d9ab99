import type { QueryClient } from '@tanstack/react-query';

/**
 * Reloads every query after a write. An invalidation joins a first load that is in progress, whose
 * response can predate the write, so those queries are invalidated again once they have loaded.
 */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
