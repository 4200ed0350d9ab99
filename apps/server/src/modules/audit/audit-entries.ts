import type { AuditAction } from '@league/domain';
import type { Database } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { AuditDetails } from '../../database/json-types';
import { addLeagueParticipant } from '../leagues/league-participants';

export interface AuditEntry {
  leagueId: string;
  userId: string;
  action: AuditAction;
  matchId?: string;
  teamId?: string;
  playerId?: string;
  reason?: string;
  details?: AuditDetails;
}

/** Records who changed results, sanctions or balances, when and why. */
export async function insertAuditEntries(
  database: Database,
  { leagueId, userId }: Pick<AuditEntry, 'leagueId' | 'userId'>,
  entries: Omit<AuditEntry, 'leagueId' | 'userId'>[],
): Promise<void> {
  const rows = entries.map(({ action, matchId, teamId, playerId, reason, details = {} }) => ({
    leagueId,
    userId,
    action,
    matchId,
    teamId,
    playerId,
    reason,
    details,
  }));
  await insertRows(database, 'auditEntries', rows);
  await addLeagueParticipant(database, userId, leagueId);
}

export function insertAuditEntry(database: Database, entry: AuditEntry): Promise<void> {
  return insertAuditEntries(database, entry, [entry]);
}
