import { registerDeviceTokenEndpoint, type ApiClient, type DeviceToken } from '@league/api';
import type { Language } from '@league/domain';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/unsubscribe';
import { subscribeToForeground } from '../../services/app-state';

/** Keeps the server's token current. A failure is repeated at the next reconnection or foreground. */
export function startTokenRegistration(
  { push, network }: Device,
  api: ApiClient,
  language: Language,
): Unsubscribe {
  let sentToken: string | null = null;

  async function sendToken({ platform, token }: DeviceToken): Promise<void> {
    if (token === sentToken) return;
    sentToken = token;
    try {
      await api.request(registerDeviceTokenEndpoint, { body: { platform, token, language } });
    } catch {
      sentToken = null;
    }
  }

  function sendCurrentToken(): void {
    push.getToken().then(sendToken, () => undefined);
  }

  sendCurrentToken();
  const unsubscribeFromTokens = push.subscribeToTokens(sendToken);
  const unsubscribeFromConnectivity = network.subscribeToConnectivity(sendCurrentToken);
  const unsubscribeFromForeground = subscribeToForeground((isInForeground) => {
    if (isInForeground) sendCurrentToken();
  });
  return () => {
    unsubscribeFromTokens();
    unsubscribeFromConnectivity();
    unsubscribeFromForeground();
  };
}
