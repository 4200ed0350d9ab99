import { getNextMatchStatus, type AuditAction, type MatchAction } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { insertAuditEntries, type AuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { lockMatch, type LockedMatch, type MatchUpdate } from '../matches/locked-match';
import { saveMatches } from '../matches/save-match';

/** One organizer action on a match: what the audit log calls it, and what it does. */
export interface OrganizerChange {
  action: AuditAction;
  /** A second audit entry, for a change that does two things. */
  followingAction?: AuditAction;
  reason?: string;
  subject?: Pick<AuditEntry, 'teamId' | 'playerId'>;
  getNextMatch(match: LockedMatch, scope: ChangeScope): LockedMatch | Promise<LockedMatch>;
}

export interface ChangeScope {
  transaction: Transaction;
  userId: string;
  now: Date;
}

/** The match after `action`. Throws 409 when the state machine does not allow it. */
export function applyMatchAction(match: LockedMatch, action: MatchAction): LockedMatch {
  const status = getNextMatchStatus(match.status, action);
  if (!status) {
    throw new RequestError(
      'invalid_match_status',
      `${action} is not allowed while status is ${match.status}`,
    );
  }
  return { ...match, status };
}

/**
 * Saves and audits one change for each of several matches of one league. The caller has checked
 * access and holds the league lock.
 */
export async function saveOrganizerChanges(
  context: Context,
  transaction: Transaction,
  { userId, leagueId }: { userId: string; leagueId: string },
  items: { match: LockedMatch; change: OrganizerChange }[],
): Promise<LockedMatch[]> {
  const scope = { transaction, userId, now: context.clock.now() };
  const updates: MatchUpdate[] = [];
  for (const { match, change } of items) {
    const next = await change.getNextMatch(match, scope);
    updates.push({ previous: match, next, actor: { userId, role: 'organizer' } });
  }
  const savedMatches = await saveMatches(context, transaction, updates);
  const entries = items.flatMap(
    ({ change: { action, followingAction, reason, subject } }, index) => {
      const { id, status, homeScore, awayScore } = savedMatches[index] as LockedMatch;
      const entry = { matchId: id, details: { status, homeScore, awayScore }, ...subject };
      const followingEntries = followingAction ? [{ ...entry, action: followingAction }] : [];
      return [{ ...entry, action, reason }, ...followingEntries];
    },
  );
  await insertAuditEntries(transaction, { leagueId, userId }, entries);
  return savedMatches;
}

export async function saveOrganizerChange(
  context: Context,
  transaction: Transaction,
  { userId, matchId }: { userId: string; matchId: string },
  change: OrganizerChange,
): Promise<LockedMatch> {
  const match = await lockMatch(transaction, matchId);
  const organizer = { userId, leagueId: match.leagueId };
  const [saved] = await saveOrganizerChanges(context, transaction, organizer, [{ match, change }]);
  return saved as LockedMatch;
}

export async function changeMatchAsOrganizer(
  context: Context,
  userId: string,
  matchId: string,
  change: OrganizerChange,
): Promise<{ version: number }> {
  const leagueId = await requireOrganizedLeagueId(context.database, userId, 'matches', matchId);
  const { version } = await runLeagueTransaction(context.database, leagueId, (transaction) =>
    saveOrganizerChange(context, transaction, { userId, matchId }, change),
  );
  return { version };
}
