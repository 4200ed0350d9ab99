import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createGatewayState } from './gateway-state';

const PROJECT_ID = 'league-test';
const CLIENT_EMAIL = 'push@league-test.example.com';
// Claims that an assertion must hold. Neither address is contacted.
const EXPECTED_AUDIENCE = 'https://oauth2.googleapis.com/token';
const EXPECTED_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_MESSAGE_BYTES = 4096;
const RESERVED_DATA_KEY = /^(from$|message_type$|google\.|gcm\.)/;

function isMessageValid(message) {
  const { token, data = {}, android = {} } = message;
  return (
    typeof token === 'string' &&
    Buffer.byteLength(JSON.stringify(message)) <= MAX_MESSAGE_BYTES &&
    Object.values(data).every((value) => typeof value === 'string') &&
    !Object.keys(data).some((key) => RESERVED_DATA_KEY.test(key)) &&
    /^(normal|high)$/i.test(android.priority ?? 'normal') &&
    /^\d+(\.\d{1,9})?s$/.test(android.ttl ?? '0s')
  );
}

function buildErrorResponse({ status, errorCode, headers }) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, ...(errorCode && { details }) } } };
}

/** FCM v1 and its OAuth exchange on loopback. An entry of `errors` is `{ status, errorCode, headers? }`. */
export async function startFcmGateway() {
  const gateway = createGatewayState();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();

  async function exchangeAssertion(form) {
    const options = { algorithms: ['RS256'], issuer: CLIENT_EMAIL, audience: EXPECTED_AUDIENCE };
    const verified = await jwtVerify(form.get('assertion'), publicKey, options).catch(() => null);
    const isGranted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      verified?.payload.scope === EXPECTED_SCOPE;
    if (!isGranted) return { status: 400, body: { error: 'invalid_grant' } };
    return { body: { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' } };
  }

  function acceptMessage({ method, url, headers }, body) {
    if (method !== 'POST' || url !== `/v1/projects/${PROJECT_ID}/messages:send`) {
      return buildErrorResponse({ status: 404 });
    }
    if (headers.authorization !== `Bearer ${accessToken}`)
      return buildErrorResponse({ status: 401 });
    const { message = {} } = JSON.parse(body);
    if (!isMessageValid(message)) {
      return buildErrorResponse({ status: 400, errorCode: 'INVALID_ARGUMENT' });
    }
    gateway.pushes.push({ token: message.token, payload: message });
    const error = gateway.errors.get(message.token);
    if (error) return buildErrorResponse(error);
    return { body: { name: `projects/${PROJECT_ID}/messages/${gateway.pushes.length}` } };
  }

  async function handleRequest(request, response) {
    if (gateway.isStalled) return gateway.stalledCount++;
    const requestBody = await text(request);
    const answer =
      request.url === '/token'
        ? await exchangeAssertion(new URLSearchParams(requestBody))
        : acceptMessage(request, requestBody);
    response.writeHead(answer.status ?? 200, {
      'content-type': 'application/json',
      ...answer.headers,
    });
    return response.end(JSON.stringify(answer.body));
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const serviceAccount = {
    type: 'service_account',
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return Object.assign(gateway, {
    environment: { FCM_URL: url },
    files: { FCM_SERVICE_ACCOUNT_FILE: JSON.stringify(serviceAccount) },
    close: () => server.close(),
  });
}
