import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import forge from 'node-forge';
import { createGatewayState } from './gateway-state';

const IDENTITY = {
  APNS_KEY_ID: 'KEY1234567',
  APPLE_TEAM_ID: 'TEAM123456',
  APP_ID: 'test.league.app',
};
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

function createLocalhostCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + 24 * 60 * 60_000);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

async function findProviderTokenError(authorization, publicKey) {
  if (!authorization) return { status: 403, reason: 'MissingProviderToken' };
  try {
    const options = { algorithms: ['ES256'], issuer: IDENTITY.APPLE_TEAM_ID, maxTokenAge: '1h' };
    const token = authorization.replace(/^bearer /, '');
    const { protectedHeader } = await jwtVerify(token, publicKey, options);
    if (protectedHeader.kid === IDENTITY.APNS_KEY_ID) return undefined;
  } catch (error) {
    if (error.code === 'ERR_JWT_EXPIRED') return { status: 403, reason: 'ExpiredProviderToken' };
  }
  return { status: 403, reason: 'InvalidProviderToken' };
}

function findRequestError({ method, url, headers }, body) {
  const collapseIdBytes = Buffer.byteLength(headers['apns-collapse-id'] ?? '');
  const rules = [
    [method === 'POST', 405, 'MethodNotAllowed'],
    [url.startsWith('/3/device/'), 404, 'BadPath'],
    [/\/[0-9a-f]{64}$/.test(url), 400, 'BadDeviceToken'],
    [headers['apns-topic'] === IDENTITY.APP_ID, 400, 'DeviceTokenNotForTopic'],
    [headers['apns-push-type'] === 'alert', 400, 'InvalidPushType'],
    [/^(1|5|10)$/.test(headers['apns-priority'] ?? '10'), 400, 'BadPriority'],
    [/^\d{1,10}$/.test(headers['apns-expiration'] ?? '0'), 400, 'BadExpirationDate'],
    [collapseIdBytes <= MAX_COLLAPSE_ID_BYTES, 400, 'BadCollapseId'],
    [body !== '', 400, 'PayloadEmpty'],
    [Buffer.byteLength(body) <= MAX_PAYLOAD_BYTES, 413, 'PayloadTooLarge'],
  ];
  const [, status, reason] = rules.find(([isMet]) => !isMet) ?? [];
  return status && { status, reason };
}

/** APNs' HTTP/2 contract on loopback. An entry of `errors` is `{ status, reason, timestamp? }`. */
export async function startApnsGateway() {
  const gateway = createGatewayState();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { key, cert } = createLocalhostCertificate();
  const providerTokens = new WeakMap();

  // No test lasts the 20 minutes after which a connection may change its provider token.
  function findAuthorizationError({ stream: { session }, headers: { authorization } }) {
    if (!providerTokens.has(session)) {
      const error = findProviderTokenError(authorization, publicKey);
      providerTokens.set(session, { authorization, error });
    }
    const first = providerTokens.get(session);
    if (first.authorization === authorization) return first.error;
    return { status: 429, reason: 'TooManyProviderTokenUpdates' };
  }

  async function handleRequest(request, response) {
    if (gateway.isStalled) return gateway.stalledCount++;
    const authorizationError = findAuthorizationError(request);
    const body = await text(request);
    const token = request.url.split('/').at(-1);
    const contractError = (await authorizationError) ?? findRequestError(request, body);
    if (!contractError) gateway.pushes.push({ token, payload: JSON.parse(body) });
    const { status = 200, ...error } = contractError ?? gateway.errors.get(token) ?? {};
    return response.writeHead(status).end(status === 200 ? '' : JSON.stringify(error));
  }

  const settings = { maxConcurrentStreams: 1000 };
  const server = createSecureServer({ key, cert, settings }, handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(gateway, {
    environment: { ...IDENTITY, APNS_URL: `https://localhost:${server.address().port}` },
    files: {
      APNS_KEY_FILE: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      NODE_EXTRA_CA_CERTS: cert,
    },
    close: () => server.close(),
  });
}
