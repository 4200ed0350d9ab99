import type { assignShirtNumberEndpoint, editMatchEventsEndpoint, EndpointBody } from '@league/api';
import { hasMatchStarted, isPlayerEventType, LIMITS } from '@league/domain';
import { RequestError } from '../../http/request-error';
import { listMatchMemberships, resolvePlayerFields } from '../matches/build-events';
import { lockMatch, type LockedMatch } from '../matches/locked-match';
import { applyMatchAction, type OrganizerChange } from './organizer-change';
import { appendOrganizerEvent } from './organizer-events';
import { requireMatchVersion, revokeConfirmation } from './status-changes';

type EventEditInput = EndpointBody<typeof editMatchEventsEndpoint>;
type AssignmentInput = EndpointBody<typeof assignShirtNumberEndpoint>;

function deletePlayerEvents(match: LockedMatch, eventIds: string[]): LockedMatch {
  const playerEvents = match.events.filter((event) => isPlayerEventType(event.type));
  const unknownId = eventIds.find((id) => !playerEvents.some((event) => event.id === id));
  if (unknownId) {
    const message = `deletedEventIds holds ${unknownId}, which is not a player event of this match`;
    throw new RequestError('invalid_input', message);
  }
  return { ...match, events: match.events.filter((event) => !eventIds.includes(event.id)) };
}

/** Applies a paper sheet. A match that was never started, or was confirmed, becomes reported. */
export function createEventEditChange(input: EventEditInput): OrganizerChange {
  return {
    action: 'events_edited',
    reason: input.reason,
    async getNextMatch(match, scope) {
      requireMatchVersion(match, input.expectedVersion);
      if (input.addedEvents.length > Math.max(0, LIMITS.eventsPerMatch - match.eventCount)) {
        const message = `addedEvents exceeds the limit of ${LIMITS.eventsPerMatch} events in a match`;
        throw new RequestError('too_many_events', message);
      }
      const editable = hasMatchStarted(match.status)
        ? revokeConfirmation(match)
        : applyMatchAction(match, 'enter_result');
      const memberships = await listMatchMemberships(scope.transaction, match);
      let next = deletePlayerEvents(editable, input.deletedEventIds);
      for (const event of input.addedEvents) {
        const playerFields = resolvePlayerFields(match, memberships, event);
        next = appendOrganizerEvent(next, scope, { ...event, ...playerFields });
      }
      return next;
    },
  };
}

/** Ties every event of an unknown number to a player. The events keep their ids. */
export function createAssignmentChange(input: AssignmentInput): OrganizerChange {
  const { teamId, shirtNumber, playerId } = input;
  return {
    action: 'events_edited',
    subject: { teamId, playerId },
    async getNextMatch(match, { transaction }) {
      const memberships = await listMatchMemberships(transaction, match);
      if (!memberships.some((row) => row.teamId === teamId && row.playerId === playerId)) {
        const message = `playerId ${playerId} was never in teamId ${teamId} of this match`;
        throw new RequestError('player_not_in_league', message);
      }
      const teamEvents = transaction
        .updateTable('matchEvents')
        .where((eb) => eb.and({ matchId: match.id, teamId, isDeleted: false }));
      const playerUpdate = await teamEvents
        .set({ playerId })
        .where('shirtNumber', '=', shirtNumber)
        .where('playerId', 'is', null)
        .executeTakeFirstOrThrow();
      const incomingUpdate = await teamEvents
        .set({ incomingPlayerId: playerId })
        .where('shirtNumberIn', '=', shirtNumber)
        .where('incomingPlayerId', 'is', null)
        .executeTakeFirstOrThrow();
      if (playerUpdate.numUpdatedRows + incomingUpdate.numUpdatedRows === 0n) {
        throw new RequestError(
          'match_changed',
          `shirtNumber ${shirtNumber} has no unassigned event`,
        );
      }
      return revokeConfirmation(await lockMatch(transaction, match.id));
    },
  };
}
