import { getNextMatchStatus, type AuditAction, type MatchAction } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { insertAuditEntry, type AuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { lockMatch, type LockedMatch } from '../matches/locked-match';
import { saveMatch } from '../matches/save-match';

/** One organizer action on a match: what the audit log calls it, and what it does. */
export interface OrganizerChange {
  action: AuditAction;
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

/** Saves and audits `change`. The caller has checked access and holds the league lock. */
export async function saveOrganizerChange(
  context: Context,
  transaction: Transaction,
  { userId, matchId }: { userId: string; matchId: string },
  change: OrganizerChange,
): Promise<LockedMatch> {
  const previous = await lockMatch(transaction, matchId);
  const next = await change.getNextMatch(previous, {
    transaction,
    userId,
    now: context.clock.now(),
  });
  const saved = await saveMatch(context, transaction, {
    previous,
    next,
    actor: { userId, role: 'organizer' },
  });
  await insertAuditEntry(transaction, {
    leagueId: saved.leagueId,
    userId,
    matchId,
    action: change.action,
    reason: change.reason,
    ...change.subject,
    details: { status: saved.status, homeScore: saved.homeScore, awayScore: saved.awayScore },
  });
  return saved;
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
