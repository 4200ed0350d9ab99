import { randomUUID } from 'node:crypto';
import { sendEventBatchEndpoint, type EventInput } from '@league/api';
import type { Demo } from './demo-types';

/** A goal that reaches the server after its match was confirmed, so the organizer must review it. */
export async function seedConflict({ sevenASide, users }: Demo): Promise<void> {
  const round = sevenASide.featuredMatch.round - 1;
  const match = sevenASide.matches.find(
    (item) => item.round === round && item.referee !== users.referee,
  );
  if (!match) throw new Error(`round ${round} has no match of another referee`);
  const sentAt = new Date().toISOString();
  const goal: EventInput = {
    id: randomUUID(),
    type: 'goal',
    teamId: match.away.id,
    shirtNumber: 9,
    period: 2,
    minute: 48,
    source: 'tap',
    createdAt: sentAt,
  };
  await match.referee.api.request(sendEventBatchEndpoint, {
    body: { matchId: match.id, sentAt, events: [goal] },
  });
}
