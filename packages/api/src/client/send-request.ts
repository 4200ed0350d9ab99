import type { Endpoint, EndpointResponse } from '../endpoint';
import { errorBodySchema } from '../schemas/fields';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const LARGE_REQUEST_TIMEOUT_MS = 90_000;

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Blob;
}

export interface Transport {
  /** The server's origin, without `/api`. */
  baseUrl: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.append(name, String(value));
  }
  const queryString = search.toString();
  return queryString ? `/api${path}?${queryString}` : `/api${path}`;
}

function buildInit(
  endpoint: Endpoint,
  parts: RequestParts,
  accessToken: string | null,
): RequestInit {
  const { method } = endpoint;
  const headers: Record<string, string> = {};
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (parts.file) {
    const body = new FormData();
    body.append('file', parts.file);
    return { method, headers, body };
  }
  if (!endpoint.body) return { method, headers };
  headers['content-type'] = 'application/json';
  return { method, headers, body: JSON.stringify(parts.body ?? {}) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseReply<E extends Endpoint>(
  endpoint: E,
  status: number,
  text: string,
): EndpointResponse<E> {
  const json = parseJson(text);
  if (status < 300) {
    const response = endpoint.response.safeParse(json);
    if (response.success) return response.data as EndpointResponse<E>;
  } else {
    const error = errorBodySchema.safeParse(json);
    if (error.success) throw new ApiError(error.data.code, status, error.data.message);
  }
  // A captive portal or a proxy answered, so the status says nothing about this request.
  const message = `${endpoint.method} ${endpoint.path} answered ${status} with an unexpected body`;
  throw new ApiError('invalid_response', null, message);
}

/** One attempt, with a timeout that also covers reading the body. */
export async function sendRequest<E extends Endpoint>(
  transport: Transport,
  endpoint: E,
  parts: RequestParts,
  accessToken: string | null,
): Promise<EndpointResponse<E>> {
  const { baseUrl, fetch: fetchResponse = fetch } = transport;
  const isLarge = endpoint.isUpload ?? endpoint.bodyLimitBytes !== undefined;
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    isLarge ? LARGE_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  try {
    const init = { ...buildInit(endpoint, parts, accessToken), signal: controller.signal };
    const response = await fetchResponse(baseUrl + buildPath(endpoint, parts), init);
    return parseReply(endpoint, response.status, await response.text());
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError(code, null, `${endpoint.method} ${endpoint.path} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
