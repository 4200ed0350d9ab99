import type { ApiClient } from '@league/api';
import { MINUTE_MS } from '@league/domain';
import type { Device, KeyValueStorage } from '../device/device';
import type { SessionState } from '../services/session';
import { createMatchStore, type MatchStore } from './match-store';
import { deleteObsoleteMatches, selectStoredMatches } from './match-tables';
import { createOutbox, type Outbox } from './outbox';

const DEVICE_ID_STORAGE_KEY = 'deviceId';
const MATCH_RETENTION_MS = 7 * 24 * 60 * MINUTE_MS;
/** Owns no match, so the outbox of a signed-out session is always empty. */
const SIGNED_OUT_USER_ID = '';

/** Returns the same outbox for as long as one sign-in lasts. */
export type GetOutbox = (session: SessionState) => Outbox;

async function loadDeviceId(device: Device, storage: KeyValueStorage): Promise<string> {
  const savedId = await storage.getItem(DEVICE_ID_STORAGE_KEY);
  if (savedId) return savedId;
  const deviceId = device.createUuid();
  await storage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
  return deviceId;
}

/** Reads every user's stored matches, so that no screen waits for SQLite after a sign-in. */
export async function loadOutboxes(device: Device, storage: KeyValueStorage): Promise<GetOutbox> {
  const deviceId = await loadDeviceId(device, storage);
  const matchesByUserId = await device.database.runTransaction(async (execute) => {
    await deleteObsoleteMatches(execute, new Date(Date.now() - MATCH_RETENTION_MS).toISOString());
    return selectStoredMatches(execute);
  });
  const storeByUserId = new Map<string, MatchStore>();
  const outboxByClient = new WeakMap<ApiClient, Outbox>();

  return ({ user, api }) => {
    const userId = user?.id ?? SIGNED_OUT_USER_ID;
    const store =
      storeByUserId.get(userId) ??
      createMatchStore(device.database, userId, matchesByUserId.get(userId) ?? {});
    storeByUserId.set(userId, store);
    const outbox =
      outboxByClient.get(api) ??
      createOutbox({ api, store, deviceId, analytics: device.analytics });
    outboxByClient.set(api, outbox);
    return outbox;
  };
}
