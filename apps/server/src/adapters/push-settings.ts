import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { parseEnvironment } from '../settings';
import type { ApnsSettings } from './apns-push-sender';
import type { FcmSettings } from './fcm-push-sender';

function requirePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  const type = createPrivateKey(pem).asymmetricKeyType;
  if (type !== expectedType) throw new Error(`key type must be ${expectedType}, received ${type}`);
  return pem;
}

/** A path, transformed to the parsed contents of its file. */
function createFileSchema<Content>(
  description: string,
  parseContent: (text: string) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => requirePrivateKey(pem, 'rsa')),
  token_uri: z.url(),
});

const apnsEnvironmentSchema = z.object({
  APNS_KEY_FILE: createFileSchema('.p8 signing key', (pem) => requirePrivateKey(pem, 'ec')),
  APNS_KEY_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APP_ID: z.string(),
  APNS_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .default('https://api.push.apple.com'),
});

const fcmEnvironmentSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: createFileSchema('service account key in JSON', (json) =>
    serviceAccountSchema.parse(JSON.parse(json)),
  ),
  FCM_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .default('https://fcm.googleapis.com'),
});

/** Null without credentials. Throws a StartupError when they are incomplete or unreadable. */
export function readApnsSettings(environment: NodeJS.ProcessEnv): ApnsSettings | null {
  if (!environment.APNS_KEY_FILE && !environment.APNS_KEY_ID) return null;
  const values = parseEnvironment(apnsEnvironmentSchema, environment);
  return {
    url: values.APNS_URL,
    key: values.APNS_KEY_FILE,
    keyId: values.APNS_KEY_ID,
    teamId: values.APPLE_TEAM_ID,
    bundleId: values.APP_ID,
  };
}

/** Null without credentials. Throws a StartupError when they are unreadable. */
export function readFcmSettings(environment: NodeJS.ProcessEnv): FcmSettings | null {
  if (!environment.FCM_SERVICE_ACCOUNT_FILE) return null;
  const values = parseEnvironment(fcmEnvironmentSchema, environment);
  const account = values.FCM_SERVICE_ACCOUNT_FILE;
  return {
    url: values.FCM_URL,
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    tokenUrl: account.token_uri,
  };
}
