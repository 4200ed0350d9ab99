import { assignShirtNumberEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { editMatchEvents, getMatchReview } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

describe('paper sheet', () => {
  const buildSheetEvent = (type, team, shirtNumber) => ({
    type,
    teamId: team.id,
    shirtNumber,
    period: 1,
    minute: 12,
  });

  test('reports a scheduled match with the score of the added goals', async () => {
    const match = await createMatchFixture(app);

    await editMatchEvents(match, { addedEvents: [buildSheetEvent('goal', match.home, 9)] });

    expect(await getMatch(match)).toMatchObject({
      status: 'reported',
      homeScore: 1,
      events: [{ playerName: 'Diego Salas', source: 'organizer' }],
    });
  });

  test('returns a confirmed match to reported when a goal is deleted', async () => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await playAndConfirmMatch(match, [goal]);

    await editMatchEvents(match, { deletedEventIds: [goal.id] });

    expect(await getMatch(match)).toMatchObject({ status: 'reported', homeScore: 0 });
  });

  test('removes the shoot-out when an added goal decides the match', async () => {
    const match = await createMatchFixture(app, { pointsShootoutWin: 1 });
    await playAndConfirmMatch(match, [], { homeShootoutScore: 3, awayShootoutScore: 4 });

    await editMatchEvents(match, { addedEvents: [buildSheetEvent('goal', match.home, 9)] });

    expect(await getMatch(match)).toMatchObject({ homeScore: 1, awayShootoutScore: null });
  });

  test('returns 409 when the same sheet is sent twice', async () => {
    const match = await createMatchFixture(app);
    const sheet = { expectedVersion: 0, addedEvents: [buildSheetEvent('goal', match.home, 9)] };
    await editMatchEvents(match, sheet);

    await expect(editMatchEvents(match, sheet)).rejects.toMatchObject({ code: 'match_changed' });
  });

  test('refuses to delete a period event', async () => {
    const match = await createMatchFixture(app);
    const [kickoff] = await finishMatch(match);

    await expect(editMatchEvents(match, { deletedEventIds: [kickoff.id] })).rejects.toThrow(
      /deletedEventIds/,
    );
  });

  test('refuses a card without a shirt number', async () => {
    const match = await createMatchFixture(app);

    const request = editMatchEvents(match, { addedEvents: [buildSheetEvent('red', match.home)] });

    await expect(request).rejects.toThrow(/shirtNumber/);
  });

  test('refuses events past the limit of a match', async () => {
    const match = await createMatchFixture(app);
    await app.database
      .updateTable('matches')
      .set({ eventCount: 999 })
      .where('id', '=', match.id)
      .execute();
    const goal = buildSheetEvent('goal', match.home, 9);

    await expect(editMatchEvents(match, { addedEvents: [goal, goal] })).rejects.toMatchObject({
      code: 'too_many_events',
    });
  });
});

describe('number assignment', () => {
  const assignHomeNumber = (match, shirtNumber, playerId) =>
    changeMatch(match, assignShirtNumberEndpoint, { teamId: match.home.id, shirtNumber, playerId });

  test("ties the number's events to the player and clears the flag", async () => {
    const match = await createMatchFixture(app);
    await finishMatch(match, [
      buildPlayerEvent('sub', match.home, 9, { shirtNumberIn: 23 }),
      buildPlayerEvent('goal', match.home, 23),
    ]);

    await assignHomeNumber(match, 23, match.home.playerIds[14]);

    const { events, flags } = await getMatchReview(match);
    expect(events.slice(1, 3)).toMatchObject([
      { incomingPlayerName: 'Iván Soto' },
      { playerName: 'Iván Soto' },
    ]);
    expect(flags).toEqual([]);
  });

  test('refuses a player of the other team', async () => {
    const match = await createMatchFixture(app);
    await finishMatch(match, [buildPlayerEvent('goal', match.home, 23)]);

    await expect(assignHomeNumber(match, 23, match.away.playerIds[10])).rejects.toThrow(/playerId/);
  });

  test('refuses a number that is already tied to a player', async () => {
    const match = await createMatchFixture(app);
    await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

    await expect(assignHomeNumber(match, 9, match.home.playerIds[14])).rejects.toMatchObject({
      status: 409,
    });
  });
});
