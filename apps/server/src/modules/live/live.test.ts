import { randomUUID } from 'node:crypto';
import { createApiClient, subscribeToMatch } from '@league/api';
import { connectViewer } from '@league/test-support/live-viewer';
import {
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  sendEvents,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

const app = await createTestApp();

test('sends the match on connect', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  const viewer = await connectViewer(app, match.id);

  await expect
    .poll(() => viewer.messages)
    .toEqual([{ type: 'snapshot', ...(await getMatch(match)) }]);
});

test('sends only the new event with the version, status and score', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const viewer = await connectViewer(app, match.id);
  await expect.poll(() => viewer.messages).toHaveLength(1);

  await sendEvents(match, [buildPlayerEvent('goal', match.away, 10)]);

  await expect
    .poll(() => viewer.messages[1])
    .toMatchObject({
      version: 2,
      status: 'live',
      homeScore: 0,
      awayScore: 1,
      events: [{ type: 'goal' }],
    });
});

test('admits staff of a private league with their token', async () => {
  const match = await createMatchFixture(app, { isPublic: false });

  const viewer = await connectViewer(app, match.id, match.league.referee.tokens.accessToken);

  await expect.poll(() => viewer.messages).toMatchObject([{ type: 'snapshot' }]);
});

test('closes on an outsider to a private league without a message', async () => {
  const match = await createMatchFixture(app, { isPublic: false });
  const outsider = await createUserFixture(app);

  const viewer = await connectViewer(app, match.id, outsider.tokens.accessToken);

  await expect.poll(() => viewer.closeCode).toBe(4404);
  expect(viewer.messages).toEqual([]);
});

test('closes on an unknown match as on a private one', async () => {
  const viewer = await connectViewer(app, randomUUID(), '');

  await expect.poll(() => viewer.closeCode).toBe(4404);
});

test('leaves a subscriber with the stored match after an event and a tombstone', async () => {
  const match = await createMatchFixture(app);
  const api = createApiClient({ baseUrl: app.baseUrl, openSocket: (url) => new WebSocket(url) });
  const received = [];
  const subscription = subscribeToMatch(api, match.id, {
    onMatch: (liveMatch) => received.push(liveMatch),
    onDisconnect: () => received.push('disconnected'),
  });
  onTestFinished(() => subscription.close());
  await expect.poll(() => received).not.toHaveLength(0);
  const goal = buildPlayerEvent('goal', match.home, 9);

  await startMatch(match, [goal, buildPlayerEvent('yellow', match.away, 4)]);
  await sendEvents(match, [{ ...goal, deleted: true }]);

  await expect.poll(() => received.at(-1)).toEqual(await getMatch(match));
  expect(received).not.toContain('disconnected');
});
