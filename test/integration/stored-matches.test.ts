import { postponeMatchEndpoint, removeLeagueRoleEndpoint } from '@league/api';
import { DAY_MS } from '@league/domain';
import { findMatchInPlay } from '@league/mobile/src/features/referee/agenda/agenda-sections';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  buildEvent,
  changeMatch,
  finishMatch,
  startMatch,
  submitReport,
} from '../support/match-fixtures';
import { createPhoneFixture } from '../support/phone/outbox-fixtures';
import { requestAsOrganizer } from '../support/schedule-fixtures';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();

test.each([
  ['in play', startMatch],
  ['finished', finishMatch],
])('removes the draft of a discarded match that it last saw %s', async (_state, playMatch) => {
  const { match, phone } = await createPhoneFixture(app);
  await phone.outbox.saveDraft(match.id, { notes: 'Waterlogged pitch' });
  await playMatch(match);
  await phone.outbox.loadMatch(match.id);
  await submitReport(match, { outcome: 'abandoned' });
  await changeMatch(match, postponeMatchEndpoint, { shouldDiscardResult: true });

  await phone.outbox.loadMatch(match.id);

  expect(phone.getLocalMatch(match).report.notes).toBe('');
});

describe('for a referee who was removed from a private league', () => {
  /** The phone has a kickoff to send, and no connection. */
  async function startMatchAfterRemoval() {
    const { match, phone } = await createPhoneFixture(app, { isPublic: false });
    const params = { role: 'referee', userId: match.league.referee.id };
    await requestAsOrganizer(match.league, removeLeagueRoleEndpoint, { params });
    await phone.outbox.loadAgenda();
    phone.disconnect();
    await phone.recordEvents(match, [buildEvent('kickoff')]);
    return { match, phone };
  }

  function restartAfterEightDays(phone) {
    vi.setSystemTime(Date.now() + 8 * DAY_MS);
    onTestFinished(() => vi.useRealTimers());
    return phone.restartApp();
  }

  test('findMatchInPlay ignores the match', async () => {
    const { phone } = await startMatchAfterRemoval();

    expect(findMatchInPlay(phone.outbox.matches.getState())).toBeUndefined();
  });

  test('a match whose items are in review is removed after 7 days', async () => {
    const { phone } = await startMatchAfterRemoval();
    await phone.reconnect();

    await restartAfterEightDays(phone);

    expect(phone.outbox.matches.getState()).toEqual({});
  });

  test('a match with an unsent item is kept', async () => {
    const { match, phone } = await startMatchAfterRemoval();

    await restartAfterEightDays(phone);

    expect(phone.listItems(match)).toMatchObject([{ status: 'pending' }]);
  });
});
