import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { PUSH_CHANNEL_ID } from '@league/domain';
import { JWT } from 'google-auth-library';
import * as z from 'zod';
import {
  PUSH_TIMEOUT_MS,
  type PushFailure,
  type PushMessage,
  type PushSender,
} from './push-sender';

export interface FcmSettings {
  url: string;
  projectId: string;
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

interface FcmResponse {
  status: number;
  retryAfterMs: number | undefined;
  body: string;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_CONNECTION_COUNT = 128;
const MIN_RETRY_DELAY_MS = 10_000;
const THROTTLED_RETRY_DELAY_MS = 60_000;

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function createAuthClient({ clientEmail, privateKey, tokenUrl }: FcmSettings): JWT {
  return new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [OAUTH_SCOPE],
    transporterOptions: {
      timeout: PUSH_TIMEOUT_MS,
      // The job retries. The library's own retries would multiply the timeout.
      retryConfig: { retry: 0 },
      // The library ignores the service account's token_uri.
      fetchImplementation: (_url, init) => fetch(tokenUrl, init),
    },
  });
}

function buildRequestBody(message: PushMessage, token: string): string {
  const ttlSeconds = Math.max(0, Math.floor((message.expiresAt.getTime() - Date.now()) / 1000));
  return JSON.stringify({
    message: {
      token,
      notification: { title: message.title, body: message.text },
      data: message.data,
      android: {
        priority: 'high',
        ttl: `${ttlSeconds}s`,
        notification: { channel_id: PUSH_CHANNEL_ID, tag: message.collapseId },
      },
    },
  });
}

function findErrorCode(body: string): string | undefined {
  try {
    const { details } = errorBodySchema.parse(JSON.parse(body)).error;
    return details.find((detail) => detail.errorCode)?.errorCode;
  } catch {
    return undefined;
  }
}

function classifyResponse(token: string, { status, retryAfterMs, body }: FcmResponse): PushFailure {
  const failure = { token, reason: findErrorCode(body) ?? `HTTP ${status}` };
  if (failure.reason === 'UNREGISTERED') {
    return { ...failure, kind: 'unregistered', unregisteredAt: new Date() };
  }
  if (status !== 429 && status < 500) return { ...failure, kind: 'permanent' };
  const delayMs = retryAfterMs ?? (status === 429 ? THROTTLED_RETRY_DELAY_MS : 0);
  return { ...failure, kind: 'temporary', retryDelayMs: Math.max(delayMs, MIN_RETRY_DELAY_MS) };
}

export function createFcmPushSender(settings: FcmSettings): PushSender {
  const url = new URL(`/v1/projects/${settings.projectId}/messages:send`, settings.url);
  // FCM takes one request per token. Unlike fetch, an Agent bounds the number of connections.
  const transport = url.protocol === 'https:' ? https : http;
  const agent = new transport.Agent({ keepAlive: true, maxSockets: MAX_CONNECTION_COUNT });
  let authClient = createAuthClient(settings);

  async function postMessage(body: string, authorization: string): Promise<FcmResponse> {
    const headers = { authorization, 'content-type': 'application/json' };
    const options = {
      method: 'POST',
      agent,
      headers,
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    };
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      transport.request(url, options, resolve).on('error', reject).end(body);
    });
    return {
      status: response.statusCode ?? 500,
      retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined,
      body: await text(response),
    };
  }

  async function sendToToken(
    message: PushMessage,
    token: string,
    authorization: Promise<string>,
  ): Promise<PushFailure | null> {
    try {
      const response = await postMessage(buildRequestBody(message, token), await authorization);
      // A new client discards the cached access token that FCM refused.
      if (response.status === 401) authClient = createAuthClient(settings);
      return response.status === 200 ? null : classifyResponse(token, response);
    } catch (error) {
      return { token, reason: String(error), kind: 'temporary', retryDelayMs: MIN_RETRY_DELAY_MS };
    }
  }

  return {
    async sendPush(message, tokens) {
      const authorization = authClient.getAccessToken().then(({ token }) => `Bearer ${token}`);
      const results = await Promise.all(
        tokens.map((token) => sendToToken(message, token, authorization)),
      );
      return results.filter((result) => result !== null);
    },
    close: () => agent.destroy(),
  };
}
