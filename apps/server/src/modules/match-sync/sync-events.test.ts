import { randomUUID } from 'node:crypto';
import { updatePlayerEndpoint } from '@league/api';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildEvent,
  buildPlayerEvent,
  createMatchFixture,
  finishMatch,
  getMatch,
  sendEvents,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

const listStatuses = (results) => results.map((result) => result.status);

describe('access', () => {
  test('returns 403 when the caller is not the assigned referee', async () => {
    const match = await createMatchFixture(app);

    const request = sendEvents(match, [buildEvent('kickoff')], { user: match.league.organizer });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test('returns 404 to an outsider when the league is private', async () => {
    const match = await createMatchFixture(app, { isPublic: false });

    const request = sendEvents(match, [], { user: await createUserFixture(app) });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('accepted items', () => {
  test('raise the score and increment the version once per batch', async () => {
    const match = await createMatchFixture(app);

    await startMatch(match, [
      buildPlayerEvent('goal', match.home, 9),
      buildPlayerEvent('goal', match.home, null),
    ]);

    expect(await getMatch(match)).toMatchObject({
      status: 'live',
      homeScore: 2,
      awayScore: 0,
      version: 1,
    });
  });

  test('are tied to the holder of the shirt number', async () => {
    const match = await createMatchFixture(app);

    await startMatch(match, [buildPlayerEvent('goal', match.away, 4)]);

    expect((await getMatch(match)).events[1]).toMatchObject({
      playerId: match.away.playerIds[4],
      playerName: 'Raúl Ortega',
    });
  });

  test('are tied to the playerId that the phone showed rather than the number', async () => {
    const match = await createMatchFixture(app);
    const playerId = match.home.playerIds[7];

    await startMatch(match, [buildPlayerEvent('goal', match.home, 9, { playerId })]);

    expect((await getMatch(match)).events[1].playerId).toBe(playerId);
  });

  test('keep a number outside the roster without a player', async () => {
    const match = await createMatchFixture(app);

    await startMatch(match, [buildPlayerEvent('yellow', match.home, 88)]);

    expect((await getMatch(match)).events[1]).toMatchObject({ shirtNumber: 88, playerId: null });
  });

  test('are corrected for a phone clock that is an hour ahead', async () => {
    const match = await createMatchFixture(app);
    const phoneNowMs = Date.now() + 3_600_000;
    const kickoff = buildEvent('kickoff', {
      createdAt: new Date(phoneNowMs - 600_000).toISOString(),
    });

    await sendEvents(match, [kickoff], { sentAt: new Date(phoneNowMs).toISOString() });

    const elapsedMinutes =
      (Date.now() - Date.parse((await getMatch(match)).periodStartedAt)) / 60_000;
    expect(Math.round(elapsedMinutes)).toBe(10);
  });
});

describe('repeated items', () => {
  test('are stored once when they arrive concurrently', async () => {
    const match = await createMatchFixture(app);
    const events = [buildEvent('kickoff'), buildPlayerEvent('goal', match.home, 9)];

    await Promise.all(Array.from({ length: 5 }, () => sendEvents(match, events)));

    expect(await getMatch(match)).toMatchObject({ homeScore: 1, version: 1 });
  });

  test('succeed when a lost reply is resent after the report', async () => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await finishMatch(match, [goal]);
    await submitReport(match);

    const results = await sendEvents(match, [goal]);

    expect(listStatuses(results)).toEqual(['accepted']);
    expect(await getMatch(match)).toMatchObject({ homeScore: 1, hasConflict: false });
  });

  test('succeed without a shirtNumber after their player changed number', async () => {
    const match = await createMatchFixture(app);
    const playerId = match.home.playerIds[9];
    const goal = buildPlayerEvent('goal', match.home, null, { playerId });
    await startMatch(match, [goal]);
    await match.league.organizer.api.request(updatePlayerEndpoint, {
      params: { id: playerId },
      body: { shirtNumber: 20 },
    });

    const results = await sendEvents(match, [goal]);

    expect(listStatuses(results)).toEqual(['accepted']);
  });

  test('stay deleted when they arrive after their tombstone', async () => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await startMatch(match, [{ ...goal, deleted: true }]);

    await sendEvents(match, [goal]);

    expect(await getMatch(match)).toMatchObject({ homeScore: 0, version: 1 });
  });

  test('stay deleted when event and tombstone shared a batch', async () => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await startMatch(match, [goal, { ...goal, deleted: true }]);

    await sendEvents(match, [goal]);

    expect((await getMatch(match)).homeScore).toBe(0);
  });
});

describe('rejected items', () => {
  test('name the invalid field and leave the other items stored', async () => {
    const match = await createMatchFixture(app);

    const results = await startMatch(match, [
      buildPlayerEvent('goal', match.home, 120),
      buildPlayerEvent('goal', match.away, 10),
    ]);

    expect(listStatuses(results)).toEqual(['accepted', 'rejected', 'accepted']);
    expect(results[1].message).toContain('shirtNumber');
  });

  test('include an id reused with other content', async () => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await startMatch(match, [goal]);

    const [result] = await sendEvents(match, [{ ...goal, minute: 11 }]);

    expect(result).toMatchObject({ status: 'rejected', code: 'id_reused' });
  });

  test('include a goal before kickoff', async () => {
    const match = await createMatchFixture(app);

    const [result] = await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

    expect(result).toMatchObject({ status: 'rejected', code: 'invalid_match_status' });
  });

  test('include a team that does not play', async () => {
    const match = await createMatchFixture(app);
    const otherTeam = await createTeamFixture(match.league, 'El Faro');

    const [, result] = await startMatch(match, [buildPlayerEvent('goal', otherTeam, 9)]);

    expect(result).toMatchObject({ status: 'rejected', code: 'team_not_in_match' });
  });

  test('include a playerId from outside the team', async () => {
    const match = await createMatchFixture(app);

    const [, result] = await startMatch(match, [
      buildPlayerEvent('goal', match.home, 9, { playerId: randomUUID() }),
    ]);

    expect(result).toMatchObject({ status: 'rejected', code: 'player_not_in_league' });
  });

  test('include event 1,001 of a match', async () => {
    const match = await createMatchFixture(app);
    const buildGoals = () =>
      Array.from({ length: 200 }, () => buildPlayerEvent('goal', match.home, 9));
    await startMatch(match);
    for (let batchIndex = 0; batchIndex < 4; batchIndex++) await sendEvents(match, buildGoals());

    const results = await sendEvents(match, buildGoals());

    expect(results.slice(-2)).toMatchObject([{ status: 'accepted' }, { code: 'too_many_events' }]);
  });
});

test('an empty batch records contact without a new version', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const before = await getMatch(match);
  app.clock.advanceMinutes(1);

  await sendEvents(match, []);

  const after = await getMatch(match);
  expect(after.version).toBe(before.version);
  expect(Date.parse(after.lastRefereeContactAt)).toBeGreaterThan(
    Date.parse(before.lastRefereeContactAt),
  );
});
