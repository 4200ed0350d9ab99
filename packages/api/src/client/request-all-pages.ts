import type * as z from 'zod';
import type { Endpoint, EndpointRequest, EndpointResponse } from '../endpoint';
import type { Page } from '../schemas/page';
import type { ApiClient } from './api-client';

export type PagedEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
export type PageItem<E extends PagedEndpoint> = EndpointResponse<E>['items'][number];

/** Follows `nextCursor` to the end, for a total, an export or a printed page. */
export async function requestAllPages<E extends PagedEndpoint>(
  api: ApiClient,
  endpoint: E,
  request: EndpointRequest<E> & { query?: object },
): Promise<PageItem<E>[]> {
  const items: PageItem<E>[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...request.query, cursor };
    const page: Page<PageItem<E>> = await api.request(endpoint, { ...request, query });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
