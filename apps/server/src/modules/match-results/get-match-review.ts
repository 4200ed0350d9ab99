import type { MatchReview } from '@league/api';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { listOrganizerMatches } from './organizer-matches';
import { listPendingItems } from './pending-items';
import { getReportContent } from './report-queries';

export async function getMatchReview(
  context: Context,
  userId: string,
  matchId: string,
): Promise<MatchReview> {
  await requireOrganizedLeagueId(context.database, userId, 'matches', matchId);
  const [match] = await listOrganizerMatches(context, [matchId]);
  if (!match) throw createNotFoundError();
  // Read after the match, so that `version` never covers an item that the response lacks.
  const { eventItems, deletedEventIds, latestReport } = await listPendingItems(
    context.database,
    matchId,
  );
  return {
    ...match,
    pendingItems: {
      events: eventItems.map(({ event, ...names }) => ({ ...event, ...names })),
      deletedEventIds,
      report: latestReport ? getReportContent(latestReport) : null,
    },
  };
}
