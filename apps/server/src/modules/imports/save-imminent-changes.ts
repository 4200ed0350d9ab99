import type { AuditAction, MatchStatus, PlannedMatchRow, StoredImportMatch } from '@league/domain';
import type { Context } from '../../context';
import { saveOrganizerChange, type OrganizerChange } from '../match-results/organizer-change';
import { upsertVenue } from '../venues/upsert-venues';
import type { ImportScope } from './write-planned-matches';

const NOTIFICATION_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

const AUDIT_ACTIONS_BY_STATUS: Partial<Record<MatchStatus, AuditAction>> = {
  postponed: 'match_postponed',
  cancelled: 'match_cancelled',
};

function isImminent({ kickoffAt }: StoredImportMatch, now: Date): boolean {
  const leadTimeMs = Date.parse(kickoffAt) - now.getTime();
  return leadTimeMs >= 0 && leadTimeMs <= NOTIFICATION_PERIOD_MS;
}

function createScheduleChange(
  { round, kickoffAt, venue, status }: StoredImportMatch,
  reason: string,
): OrganizerChange {
  return {
    action: AUDIT_ACTIONS_BY_STATUS[status] ?? 'match_rescheduled',
    reason,
    async getNextMatch(match, { transaction }) {
      const venueId = await upsertVenue(transaction, match.leagueId, venue);
      return { ...match, round, kickoffAt, venueId, status };
    },
  };
}

/**
 * Saves the schedule changes of the next two weeks one by one, so that teams and referees are
 * notified of them. Returns the other rows, which are written in bulk under one summary notice.
 */
export async function saveImminentChanges(
  context: Context,
  { transaction, userId, now, reason }: ImportScope,
  rows: PlannedMatchRow[],
): Promise<PlannedMatchRow[]> {
  const imminentRows = rows
    .filter((row) => row.action === 'update')
    .filter(({ match }) => match.status !== 'confirmed')
    .filter(({ match, previous }) => isImminent(match, now) || isImminent(previous, now));
  for (const { match } of imminentRows) {
    const change = createScheduleChange(match, reason);
    await saveOrganizerChange(context, transaction, { userId, matchId: match.id }, change);
  }
  const savedRows = new Set<PlannedMatchRow>(imminentRows);
  return rows.filter((row) => !savedRows.has(row));
}
