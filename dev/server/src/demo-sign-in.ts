import {
  createApiClient,
  requestSignInCodeEndpoint,
  signInEndpoint,
  type EndpointResponse,
} from '@league/api';
import type { RunningServer } from '@league/server';
import type { MailInbox } from './mail-inbox';

export interface DevelopmentApi extends RunningServer {
  inbox: MailInbox;
}

/** Requests a code through the real route, without the hourly limit, and reads it from the inbox. */
export async function requestDemoCode(server: DevelopmentApi, email: string): Promise<string> {
  await server.context.database.deleteFrom('signInCodes').where('email', '=', email).execute();
  await createApiClient({ baseUrl: server.url }).request(requestSignInCodeEndpoint, {
    body: { email },
  });
  return server.inbox.getLatestCode(email);
}

export async function signInDemoUser(
  server: DevelopmentApi,
  email: string,
): Promise<EndpointResponse<typeof signInEndpoint>> {
  const code = await requestDemoCode(server, email);
  return createApiClient({ baseUrl: server.url }).request(signInEndpoint, {
    body: { email, code },
  });
}
