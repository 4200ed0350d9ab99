import type { Logger } from 'pino';
import { createApnsPushSender } from './apns-push-sender';
import { createFcmPushSender } from './fcm-push-sender';
import type { PushSenders } from './push-sender';
import { readApnsSettings, readFcmSettings } from './push-settings';

/** A sender for each gateway whose credentials are set, and a warning for each other one. */
export function createPushSenders(environment: NodeJS.ProcessEnv, logger: Logger): PushSenders {
  const apnsSettings = readApnsSettings(environment);
  const fcmSettings = readFcmSettings(environment);
  const senders: PushSenders = {};
  if (apnsSettings) senders.ios = createApnsPushSender(apnsSettings);
  else logger.warn('APNS_KEY_FILE is not set: iOS gets the in-app list but no pushes');
  if (fcmSettings) senders.android = createFcmPushSender(fcmSettings);
  else
    logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set: Android gets the in-app list but no pushes');
  return senders;
}
