import { afterEach, describe, expect, test, vi } from 'vitest';
import { listFollowsEndpoint } from '../endpoints/follows';
import { createApiClient } from './api-client';
import { ApiError } from './api-error';
import { requestAllPages } from './request-all-pages';

const EMPTY_PAGE = { items: [], nextCursor: null };

afterEach(() => {
  vi.useRealTimers();
});

function createClient(fetch, credentials) {
  return createApiClient({ baseUrl: 'http://league.test', fetch, credentials });
}

function listFollows(client) {
  return client.request(listFollowsEndpoint, {});
}

function buildErrorResponse(status, code) {
  return Response.json({ code, message: 'refused' }, { status });
}

/** A client whose token the server refuses until it is refreshed. */
function createExpiredClient() {
  let accessToken = 'expired';
  const refreshAccessToken = vi.fn(async () => {
    await new Promise(setImmediate);
    accessToken = 'valid';
  });
  const fetch = async (_url, { headers }) =>
    headers.authorization === 'Bearer valid'
      ? Response.json(EMPTY_PAGE)
      : buildErrorResponse(401, 'unauthenticated');
  const client = createClient(fetch, { getAccessToken: () => accessToken, refreshAccessToken });
  return { client, refreshAccessToken };
}

describe('after a 401', () => {
  test('repeats the request with the refreshed token', async () => {
    const { client } = createExpiredClient();

    expect(await listFollows(client)).toEqual(EMPTY_PAGE);
  });

  test('concurrent requests share one refresh', async () => {
    const { client, refreshAccessToken } = createExpiredClient();

    await Promise.all([listFollows(client), listFollows(client)]);

    expect(refreshAccessToken).toHaveBeenCalledOnce();
  });

  test('a lost refresh reply is a network error and not a sign-out', async () => {
    const { client, refreshAccessToken } = createExpiredClient();
    refreshAccessToken.mockRejectedValueOnce(new ApiError('network_error', null, 'lost'));

    await expect(listFollows(client)).rejects.toMatchObject({ code: 'network_error' });
  });

  test('the request after a failed refresh refreshes again', async () => {
    const { client, refreshAccessToken } = createExpiredClient();
    refreshAccessToken.mockRejectedValueOnce(new ApiError('network_error', null, 'lost'));
    await listFollows(client).catch(() => undefined);

    expect(await listFollows(client)).toEqual(EMPTY_PAGE);
  });

  test('a second 401 rejects the request', async () => {
    const { client, refreshAccessToken } = createExpiredClient();
    refreshAccessToken.mockResolvedValueOnce();

    await expect(listFollows(client)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

test('a request without a reply times out after 15 seconds', async () => {
  vi.useFakeTimers();
  const client = createClient(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const failure = listFollows(client).catch((error) => error);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ code: 'timeout', isRetryable: true });
});

test.each([200, 401, 403])('an HTML reply with status %i is retryable', async (status) => {
  const client = createClient(async () => new Response('<html>Wi-Fi login</html>', { status }));

  await expect(listFollows(client)).rejects.toMatchObject({
    code: 'invalid_response',
    isRetryable: true,
  });
});

test.each([
  [403, 'forbidden', false],
  [429, 'rate_limited', true],
  [503, 'service_unavailable', true],
])('status %i with code %s has isRetryable %s', async (status, code, isRetryable) => {
  const client = createClient(async () => buildErrorResponse(status, code));

  await expect(listFollows(client)).rejects.toMatchObject({ code, isRetryable });
});

test('requestAllPages follows nextCursor to the last page', async () => {
  const client = createClient(async (url) => {
    const cursor = new URL(url).searchParams.get('cursor');
    const items = [{ targetType: cursor ? 'team' : 'league', targetId: crypto.randomUUID() }];
    return Response.json({ items, nextCursor: cursor ? null : 'second' });
  });

  const items = await requestAllPages(client, listFollowsEndpoint, {});

  expect(items).toMatchObject([{ targetType: 'league' }, { targetType: 'team' }]);
});
