import { createHash } from 'node:crypto';
import type { Endpoint, EndpointInput, EndpointResponse } from '@league/api';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { getRouteInput, getRouteOptions, type RouteInput } from './register-route';
import { createSharedReader } from './shared-reads';

const RESPONSES_PER_ROUTE = 1000;
const BYTES_PER_ROUTE = 16 * 1024 * 1024;

interface CachedRoute<E extends Endpoint> {
  /** Checks access, and reads a value from the database that changes with the response. */
  getVersion(input: RouteInput<E>): Promise<string | number>;
  /** Receives no `userId`, because every permitted caller shares the response. */
  loadResponse(input: EndpointInput<E>): Promise<EndpointResponse<E>>;
}

interface SerializedResponse {
  body: Buffer;
  etag: string;
}

interface CacheEntry {
  version: string | number;
  /** A promise, so that concurrent requests share one load. */
  response: Promise<SerializedResponse>;
}

/** A GET route with ETags that reuses its response until the version changes. It is never stale. */
export function registerCachedRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  route: CachedRoute<E>,
): void {
  const cache = new LRUCache<string, CacheEntry>({
    max: RESPONSES_PER_ROUTE,
    maxSize: BYTES_PER_ROUTE,
  });
  const readVersion = createSharedReader<string | number>();

  async function serializeResponse(input: RouteInput<E>): Promise<SerializedResponse> {
    const response = endpoint.response.parse(await route.loadResponse(input));
    const body = Buffer.from(JSON.stringify(response));
    return { body, etag: `"${createHash('sha1').update(body).digest('base64url')}"` };
  }

  async function getResponse(input: RouteInput<E>): Promise<SerializedResponse> {
    const key = JSON.stringify([input.params, endpoint.query && input.query]);
    const version = await readVersion(`${input.userId} ${key}`, () => route.getVersion(input));
    const entry = cache.get(key);
    if (entry?.version === version) return entry.response;
    const response = serializeResponse(input);
    // The entry is stored again once its size is known, unless a newer one has replaced it.
    cache.set(key, { version, response }, { size: 1 });
    response.then(
      ({ body }) => {
        if (cache.peek(key)?.response !== response) return;
        cache.set(key, { version, response }, { size: body.length });
      },
      () => cache.delete(key),
    );
    return response;
  }

  app.route({
    ...getRouteOptions(endpoint),
    // Many viewers behind one address make these requests together, and they are cheap.
    config: { authentication: endpoint.authentication, rateLimit: false },
    async handler(request, reply) {
      const { body, etag } = await getResponse(getRouteInput(request, reply));
      reply.header('etag', etag).header('cache-control', 'private, no-cache');
      if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return reply.type('application/json; charset=utf-8').send(body);
    },
  });
}
