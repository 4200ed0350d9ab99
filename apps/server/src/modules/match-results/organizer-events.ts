import { randomUUID } from 'node:crypto';
import { NO_PLAYER_FIELDS } from '../matches/build-events';
import type { LockedMatch, StoredEvent } from '../matches/locked-match';
import type { ChangeScope } from './organizer-change';

type OrganizerEvent = Pick<StoredEvent, 'type' | 'period' | 'minute'> & Partial<StoredEvent>;

/** The match with one more event, recorded by the organizer. */
export function appendOrganizerEvent(
  match: LockedMatch,
  scope: ChangeScope,
  fields: OrganizerEvent,
): LockedMatch {
  const event: StoredEvent = {
    ...NO_PLAYER_FIELDS,
    addedMinute: 0,
    homeScore: null,
    awayScore: null,
    reason: null,
    ...fields,
    id: randomUUID(),
    matchId: match.id,
    sequence: match.eventCount + 1,
    source: 'organizer',
    isRetroactive: true,
    isDeleted: false,
    recordedByUserId: scope.userId,
    deviceId: '',
    createdAt: scope.now.toISOString(),
    occurredAt: scope.now.toISOString(),
  };
  return { ...match, eventCount: event.sequence, events: [...match.events, event] };
}
