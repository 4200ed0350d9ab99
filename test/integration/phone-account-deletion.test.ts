import { signOutEndpoint } from '@league/api';
import { expect, test } from 'vitest';
import { buildEvent } from '../support/match-fixtures';
import { createPhoneFixture } from '../support/phone/outbox-fixtures';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();

async function countStoredMatches(phone) {
  const rows = await phone.device.database.runTransaction((execute) =>
    execute('select match_id from stored_matches'),
  );
  return rows.length;
}

test("deletes the user's matches after a restart when the deletion's reply was lost", async () => {
  const { phone } = await createPhoneFixture(app);
  phone.fetch = async (url, init) => {
    if (init.method === 'DELETE') await fetch(url, init);
    throw new TypeError('no signal');
  };
  await expect(phone.services.accountDeletion.deleteAccount()).rejects.toThrow();
  await phone.restartApp();
  await phone.reconnect();

  await phone.services.accountDeletion.checkPendingDeletion();

  await expect.poll(() => countStoredMatches(phone)).toBe(0);
});

test('keeps the matches when a session ends after a deletion that never arrived', async () => {
  const { match, phone } = await createPhoneFixture(app);
  const { accountDeletion, session } = phone.services;
  const { api, tokens } = match.league.referee;
  phone.disconnect();
  await expect(accountDeletion.deleteAccount()).rejects.toThrow();
  await phone.reconnect();
  await accountDeletion.checkPendingDeletion();

  await api.request(signOutEndpoint, { body: tokens });
  await phone.recordEvents(match, [buildEvent('kickoff')]);
  await expect.poll(() => session.store.getState().hasExpired).toBe(true);

  expect(await countStoredMatches(phone)).toBe(2);
});

test('stores no agenda that arrives after the deletion', async () => {
  const { phone } = await createPhoneFixture(app);
  phone.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/agenda')) await phone.services.accountDeletion.deleteAccount();
    return response;
  };

  await expect(phone.outbox.loadAgenda()).rejects.toThrow('are deleted');

  expect(await countStoredMatches(phone)).toBe(0);
});
