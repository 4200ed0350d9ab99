import type { AuditAction } from '@league/domain';
import type { Database } from '../../database/database';
import type { AuditDetails } from '../../database/json-types';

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

/** Records who changed a result, sanction or balance, when and why. */
export async function insertAuditEntry(database: Database, entry: AuditEntry): Promise<void> {
  await database.insertInto('auditEntries').values(entry).execute();
}
