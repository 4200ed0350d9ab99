import { HOUR_MS } from '@league/domain';
import { expect, it } from 'vitest';
import {
  buildEvent,
  buildPlayerEvent,
  enterAndConfirmResult,
  scheduleMatch,
} from '../support/match-fixtures';
import { createPhoneFixture } from '../support/phone/outbox-fixtures';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();

function recordCard(phone, match, type) {
  const card = buildPlayerEvent(type, match.home, 4, { playerId: match.home.playerIds[4] });
  return phone.recordEvents(match, [buildEvent('kickoff'), card]);
}

function listSuspendedNumbers(phone, match) {
  const roster = phone.getLocalMatch(match).rosters.home;
  return roster.filter((player) => player.isSuspended).map((player) => player.shirtNumber);
}

it.each([
  { type: 'red', yellowsForSuspension: 2, expectedNumbers: [4] },
  { type: 'yellow', yellowsForSuspension: 1, expectedNumbers: [4] },
  { type: 'yellow', yellowsForSuspension: 2, expectedNumbers: [] },
])(
  'suspends $expectedNumbers after a $type when yellowsForSuspension is $yellowsForSuspension',
  async ({ type, yellowsForSuspension, expectedNumbers }) => {
    const { match, nextMatch, phone } = await createPhoneFixture(app, { yellowsForSuspension });
    phone.disconnect();

    await recordCard(phone, match, type);

    expect(listSuspendedNumbers(phone, nextMatch)).toEqual(expectedNumbers);
  },
);

async function createThreeMatchFixture(yellowsForSuspension) {
  const { match, nextMatch, phone } = await createPhoneFixture(app, { yellowsForSuspension });
  const thirdMatch = await scheduleMatch(match.league, match.home, match.away, {
    round: 3,
    kickoffAt: new Date(Date.now() + 4 * HOUR_MS).toISOString(),
  });
  await phone.outbox.loadAgenda();
  return { match, nextMatch, thirdMatch, phone };
}

it('adds an unsent yellow to that of a match whose end was sent', async () => {
  const { match, nextMatch, thirdMatch, phone } = await createThreeMatchFixture(2);
  await recordCard(phone, match, 'yellow');
  await phone.recordEvents(match, [buildEvent('fulltime')]);
  await phone.outbox.sendAllItems();
  phone.disconnect();

  await recordCard(phone, nextMatch, 'yellow');

  expect(listSuspendedNumbers(phone, thirdMatch)).toEqual([4]);
});

it('counts a yellow once when an organizer ended its match', async () => {
  const { match, nextMatch, thirdMatch, phone } = await createThreeMatchFixture(3);
  await recordCard(phone, match, 'yellow');
  await phone.outbox.sendAllItems();
  await enterAndConfirmResult(match, 1, 0);
  await phone.outbox.loadAgenda();

  await recordCard(phone, nextMatch, 'yellow');

  expect(listSuspendedNumbers(phone, thirdMatch)).toEqual([]);
});

it('adds up the yellows of two unsent matches', async () => {
  const { match, nextMatch, thirdMatch, phone } = await createThreeMatchFixture(2);
  phone.disconnect();

  await recordCard(phone, match, 'yellow');
  await recordCard(phone, nextMatch, 'yellow');

  expect(listSuspendedNumbers(phone, thirdMatch)).toEqual([4]);
});
