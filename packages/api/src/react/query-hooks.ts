import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../client/api-client';
import type { ApiError } from '../client/api-error';
import { requestAllPages, type PagedEndpoint, type PageItem } from '../client/request-all-pages';
import type { Endpoint, EndpointRequest, EndpointResponse } from '../endpoint';
import type { Page } from '../schemas/page';
import { useApi } from './api-context';
import { refreshQueries } from './refresh-queries';

type ApiQueryOptions<E extends Endpoint> = UseQueryOptions<EndpointResponse<E>, ApiError>;

export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
): QueryKey {
  return [endpoint.path, request];
}

export function getQueryOptions<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  request: EndpointRequest<E>,
): ApiQueryOptions<E> {
  return {
    queryKey: getQueryKey(endpoint, request),
    queryFn: () => api.request(endpoint, request),
  };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: Omit<ApiQueryOptions<E>, 'queryKey' | 'queryFn'>,
): UseQueryResult<EndpointResponse<E>, ApiError> {
  return useQuery({ ...getQueryOptions(useApi(), endpoint, request), ...options });
}

/** Follows `nextCursor`. `data` holds the items of every loaded page. */
export function useApiPagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  request: EndpointRequest<E> & { query?: object },
  options?: { enabled?: boolean; gcTime?: number; placeholderData?: typeof keepPreviousData },
): UseInfiniteQueryResult<PageItem<E>[], ApiError> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, request), 'paged'],
    queryFn: ({ pageParam }): Promise<Page<PageItem<E>>> =>
      api.request(endpoint, {
        ...request,
        query: { ...request.query, cursor: pageParam ?? undefined },
      }),
    // Not undefined, which the phone's stored cache would restore as null.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    ...options,
  });
}

/** `data` holds the items of every page, for a short list that is only useful whole. */
export function useApiAllPagesQuery<E extends PagedEndpoint>(
  endpoint: E,
  request: EndpointRequest<E> & { query?: object },
  options?: { refetchInterval: number | false },
): UseQueryResult<PageItem<E>[], ApiError> {
  const api = useApi();
  return useQuery({
    queryKey: [...getQueryKey(endpoint, request), 'all'],
    queryFn: () => requestAllPages(api, endpoint, request),
    ...options,
  });
}

/** A successful mutation marks every query stale, so each list shows the change. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: Omit<
    UseMutationOptions<EndpointResponse<E>, ApiError, EndpointRequest<E>>,
    'mutationFn'
  >,
): UseMutationResult<EndpointResponse<E>, ApiError, EndpointRequest<E>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request) => {
      const response = await api.request(endpoint, request);
      void refreshQueries(queryClient);
      return response;
    },
    ...options,
  });
}
