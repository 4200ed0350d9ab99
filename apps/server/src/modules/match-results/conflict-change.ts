import type { EndpointBody, resolveConflictEndpoint } from '@league/api';
import { PERIOD_EVENT_TYPES, resolveConflict } from '@league/domain';
import { RequestError } from '../../http/request-error';
import { insertReport } from '../match-sync/insert-report';
import { requireTeamInMatch } from '../matches/build-events';
import type { StoredEvent } from '../matches/locked-match';
import type { OrganizerChange } from './organizer-change';
import { listPendingItems } from './pending-items';
import { getReportContent, listLatestReports } from './report-queries';
import { requireMatchVersion } from './status-changes';

type ResolutionInput = EndpointBody<typeof resolveConflictEndpoint>;

function requireValidSelection(countedEventIds: string[], candidates: StoredEvent[]): void {
  const typeById = new Map(candidates.map((event) => [event.id, event.type]));
  const unknownId = countedEventIds.find((id) => !typeById.has(id));
  if (unknownId) {
    const message = `countedEventIds holds ${unknownId}, which is neither counted nor in review`;
    throw new RequestError('invalid_input', message);
  }
  for (const type of PERIOD_EVENT_TYPES) {
    if (countedEventIds.filter((id) => typeById.get(id) === type).length > 1) {
      throw new RequestError('invalid_input', `countedEventIds holds more than one ${type} event`);
    }
  }
}

/** Discarded events stay stored: as deleted events, or as resolved items in review. */
export function createResolutionChange(input: ResolutionInput): OrganizerChange {
  return {
    action: 'conflict_resolved',
    reason: input.reason,
    async getNextMatch(match, { transaction, now }) {
      requireMatchVersion(match, input.expectedVersion);
      if (!match.hasConflict) {
        throw new RequestError('match_changed', `match ${match.id} has no conflict`);
      }
      const { eventItems, deletedEventIds, latestReport } = await listPendingItems(
        transaction,
        match.id,
      );
      const pendingEvents = eventItems.map((item) => item.event);
      requireValidSelection(input.countedEventIds, [...match.events, ...pendingEvents]);

      const storedReports = await listLatestReports(transaction, [match.id]);
      const conflict = {
        ...match,
        report: getReportContent(storedReports.get(match.id)?.content),
        pendingItems: {
          events: pendingEvents,
          deletedEventIds,
          report: latestReport ? getReportContent(latestReport) : null,
        },
      };
      const resolved = resolveConflict(conflict, input);
      // The teams of a knockout match can change while a referee's events await review.
      for (const { teamId } of resolved.events) {
        if (teamId) requireTeamInMatch(match, teamId);
      }
      if (latestReport && input.shouldAcceptReport) {
        await insertReport(transaction, match, latestReport, now);
      }
      await transaction
        .updateTable('pendingSyncItems')
        .set({ resolvedAt: now.toISOString() })
        .where('matchId', '=', match.id)
        .where('resolvedAt', 'is', null)
        .execute();
      const reopenReason = resolved.status === 'finished' ? match.reopenReason : null;
      return { ...match, ...resolved, reopenReason, hasConflict: false };
    },
  };
}
