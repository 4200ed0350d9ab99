import { sortTimeline } from '@league/domain';
import type { MatchDetail, MatchEvent, MatchSummary } from '../schemas/match';

export const HEARTBEAT_INTERVAL_MS = 20_000;

/** The match does not exist, or the viewer may not see it. */
export const CLOSE_CODE_NOT_FOUND = 4404;

type SnapshotMessage = MatchDetail & { type: 'snapshot' };

/** Carries the status, the score and whichever other fields changed since `previousVersion`. */
export type ChangeMessage = Pick<MatchSummary, 'version' | 'status' | 'homeScore' | 'awayScore'> &
  Partial<MatchSummary> & {
    type: 'change';
    previousVersion: number;
    /** New events, and events whose player was renamed. */
    events: MatchEvent[];
    removedEventIds: string[];
  };

interface HeartbeatMessage {
  type: 'heartbeat';
  lastRefereeContactAt: string | null;
}

export type LiveMessage = SnapshotMessage | ChangeMessage | HeartbeatMessage;

/** Null when nothing but `lastRefereeContactAt` differs; heartbeats carry that. */
export function createChangeMessage(
  previous: MatchDetail,
  current: MatchDetail,
): ChangeMessage | null {
  const { events: currentEvents, lastRefereeContactAt, ...fields } = current;
  const changedFields = Object.entries(fields).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(previous[key as keyof MatchSummary]),
  );
  const previousEvents = new Set(previous.events.map((event) => JSON.stringify(event)));
  const events = currentEvents.filter((event) => !previousEvents.has(JSON.stringify(event)));
  const currentIds = new Set(currentEvents.map((event) => event.id));
  const removedEventIds = previous.events
    .map((event) => event.id)
    .filter((id) => !currentIds.has(id));
  if (changedFields.length + events.length + removedEventIds.length === 0) return null;

  const { version, status, homeScore, awayScore } = current;
  return {
    ...Object.fromEntries(changedFields),
    type: 'change',
    previousVersion: previous.version,
    version,
    status,
    homeScore,
    awayScore,
    lastRefereeContactAt,
    events,
    removedEventIds,
  };
}

/** The match after `message`, or null when a message was missed and the viewer must reload. */
export function applyLiveMessage(
  match: MatchDetail | null,
  message: LiveMessage,
): MatchDetail | null {
  if (message.type === 'snapshot') {
    const { type: _type, ...snapshot } = message;
    return snapshot;
  }
  if (!match) return null;
  if (message.type === 'heartbeat')
    return { ...match, lastRefereeContactAt: message.lastRefereeContactAt };

  const { type: _type, previousVersion, events, removedEventIds, ...fields } = message;
  if (previousVersion !== match.version) return null;
  const replacedIds = new Set([...removedEventIds, ...events.map((event) => event.id)]);
  const keptEvents = match.events.filter((event) => !replacedIds.has(event.id));
  return { ...match, ...fields, events: sortTimeline([...keptEvents, ...events]) };
}
