import { postponeMatchEndpoint } from '@league/api';
import {
  changeMatch,
  createMatchFixture,
  getMatch,
  scheduleMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** A match on 2 March 2047 in Europe/Madrid, and another at `kickoffAt`. */
async function createMatchPair(kickoffAt = '2047-03-02T17:00:00Z') {
  const match = await createMatchFixture(app, {}, { kickoffAt: '2047-03-02T09:00:00Z' });
  const { league, home, away } = match;
  return { match, otherMatch: await scheduleMatch(league, away, home, { round: 2, kickoffAt }) };
}

test('postpones one match by default', async () => {
  const { match, otherMatch } = await createMatchPair();

  await changeMatch(match, postponeMatchEndpoint);

  expect((await getMatch(otherMatch)).status).toBe('scheduled');
});

test("includesSameDay postpones the date's other matches", async () => {
  const { match, otherMatch } = await createMatchPair();

  await changeMatch(match, postponeMatchEndpoint, { includesSameDay: true });

  expect((await getMatch(otherMatch)).status).toBe('postponed');
});

test("includesSameDay skips a match after midnight in the league's time zone", async () => {
  const { match, otherMatch } = await createMatchPair('2047-03-02T23:30:00Z');

  await changeMatch(match, postponeMatchEndpoint, { includesSameDay: true });

  expect((await getMatch(otherMatch)).status).toBe('scheduled');
});

test('includesSameDay skips a started match', async () => {
  const { match, otherMatch } = await createMatchPair();
  await startMatch(otherMatch);

  await changeMatch(match, postponeMatchEndpoint, { includesSameDay: true });

  expect((await getMatch(otherMatch)).status).toBe('live');
});
