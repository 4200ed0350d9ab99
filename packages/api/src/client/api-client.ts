import type { Endpoint, EndpointRequest, EndpointResponse } from '../endpoint';
import { getErrorCode } from './api-error';
import { sendRequest, type RequestParts, type Transport } from './send-request';

export interface Credentials {
  getAccessToken(): string | null;
  /** Stores a new access token, or rejects with the ApiError of the refresh request. */
  refreshAccessToken(): Promise<void>;
}

export interface ApiClientOptions extends Transport {
  /** Left out for an anonymous client. */
  credentials?: Credentials;
  openSocket?(url: string): WebSocket;
}

export interface ApiClient {
  readonly baseUrl: string;
  request<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>>;
  getAccessToken(): string | null;
  openSocket(url: string): WebSocket;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { credentials, openSocket = (url) => new WebSocket(url), ...transport } = options;
  let pendingRefresh: Promise<void> | undefined;

  function getAccessToken(): string | null {
    return credentials?.getAccessToken() ?? null;
  }

  /** Concurrent requests that were refused with the same token share one refresh. */
  async function replaceAccessToken(refusedToken: string | null): Promise<void> {
    if (getAccessToken() !== refusedToken) return;
    pendingRefresh ??= credentials?.refreshAccessToken().finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
  }

  async function request<E extends Endpoint>(
    endpoint: E,
    endpointRequest: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>> {
    const parts = endpointRequest as RequestParts;
    if (!credentials || endpoint.authentication === 'none') {
      return sendRequest(transport, endpoint, parts, null);
    }
    const accessToken = getAccessToken();
    try {
      return await sendRequest(transport, endpoint, parts, accessToken);
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      await replaceAccessToken(accessToken);
      return sendRequest(transport, endpoint, parts, getAccessToken());
    }
  }

  return { baseUrl: transport.baseUrl, request, getAccessToken, openSocket };
}
