import apn from '@parse/node-apn';
import {
  PUSH_TIMEOUT_MS,
  type PushFailureKind,
  type PushMessage,
  type PushSender,
} from './push-sender';

export interface ApnsSettings {
  url: string;
  /** The contents of the .p8 file. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

const RETRY_DELAYS_MS = { connection: 10_000, throttled: 60_000, serverError: 15 * 60_000 };

function createProvider({ url, key, keyId, teamId }: ApnsSettings): apn.Provider {
  const { hostname, port } = new URL(url);
  return new apn.Provider({
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    requestTimeout: PUSH_TIMEOUT_MS,
    // Otherwise the library repeats a 429 or 5xx three times without a delay.
    connectionRetryLimit: 0,
  });
}

function buildNotification(message: PushMessage, bundleId: string): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    priority: 10,
    collapseId: message.collapseId,
    threadId: message.threadId,
    expiry: Math.floor(message.expiresAt.getTime() / 1000),
    alert: { title: message.title, body: message.text },
    sound: 'default',
    // expo-notifications takes `content.data` from the top-level `body` object only.
    payload: { body: message.data },
  });
}

function hasResponse({ status }: apn.ResponseFailure): boolean {
  return typeof status === 'number';
}

function classifyFailure(failure: apn.ResponseFailure): PushFailureKind {
  const { status = 0, response, error } = failure;
  // The library has already replaced an expired provider token.
  if (!hasResponse(failure) || error?.message === 'ExpiredProviderToken') {
    return { kind: 'temporary', retryDelayMs: RETRY_DELAYS_MS.connection };
  }
  if (status === 410) {
    const unregisteredAt = new Date(Number(response?.timestamp ?? Date.now()));
    return { kind: 'unregistered', unregisteredAt };
  }
  if (status === 429) return { kind: 'temporary', retryDelayMs: RETRY_DELAYS_MS.throttled };
  if (status >= 500) return { kind: 'temporary', retryDelayMs: RETRY_DELAYS_MS.serverError };
  return { kind: 'permanent' };
}

export function createApnsPushSender(settings: ApnsSettings): PushSender {
  let currentProvider = createProvider(settings);
  return {
    async sendPush(message, tokens) {
      const provider = currentProvider;
      const { failed } = await provider.send(buildNotification(message, settings.bundleId), tokens);
      // The library keeps using a connection that has stopped answering.
      const isUnresponsive = failed.length === tokens.length && !failed.some(hasResponse);
      if (isUnresponsive && provider === currentProvider) {
        currentProvider = createProvider(settings);
        void provider.shutdown();
      }
      return failed.map((failure) => ({
        ...classifyFailure(failure),
        token: failure.device,
        reason: failure.response?.reason ?? String(failure.error),
      }));
    },
    close: () => void currentProvider.shutdown(),
  };
}
