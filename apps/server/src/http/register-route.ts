import type { Endpoint, EndpointInput, EndpointResponse } from '@league/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    authentication?: Endpoint['authentication'];
  }
  interface FastifyRequest {
    caller: { userId: string; sessionId: string } | null;
  }
}

// Enough for 100 people who sign in behind one address.
const UNAUTHENTICATED_WRITES_PER_MINUTE = 2000;

export type RouteInput<E extends Endpoint> = EndpointInput<E> & {
  userId: E['authentication'] extends 'required' ? string : string | null;
  sessionId: E['authentication'] extends 'required' ? string : string | null;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A handler whose response has no fields returns nothing. */
type RouteHandler<E extends Endpoint> = (
  input: RouteInput<E>,
) => EndpointResponse<E> extends Record<string, never>
  ? Promise<void>
  : Promise<EndpointResponse<E>>;

export function getRouteOptions(endpoint: Endpoint): Omit<RouteOptions, 'handler'> {
  const { method, authentication, params, query, body } = endpoint;
  const isUnauthenticatedWrite = authentication === 'none' && method !== 'GET';
  return {
    method,
    url: `/api${endpoint.path}`,
    bodyLimit: endpoint.bodyLimitBytes,
    config: {
      authentication,
      ...(isUnauthenticatedWrite && { rateLimit: { max: UNAUTHENTICATED_WRITES_PER_MINUTE } }),
    },
    schema: {
      summary: endpoint.summary,
      security: { required: [{ bearer: [] }], optional: [{}, { bearer: [] }], none: [] }[
        authentication
      ] as Record<string, string[]>[],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(endpoint.isUpload && { consumes: ['multipart/form-data'] }),
      response: { 200: endpoint.response },
    },
  };
}

/** Fastify has validated the request against `E` before a handler runs. */
export function getRouteInput<E extends Endpoint>(
  request: FastifyRequest,
  reply: FastifyReply,
): RouteInput<E> {
  const { params, query, body, caller } = request;
  const { userId = null, sessionId = null } = caller ?? {};
  return { userId, sessionId, params, query, body, request, reply } as RouteInput<E>;
}

export function registerRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: RouteHandler<E>,
): void {
  app.route({
    ...getRouteOptions(endpoint),
    handler: async (request, reply) => (await handle(getRouteInput(request, reply))) ?? {},
  });
}
