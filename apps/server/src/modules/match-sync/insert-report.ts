import type { ReportInput } from '@league/api';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { LockedMatch } from '../matches/locked-match';

/** Stores `report` as the one that counts. Its list of present players replaces the earlier one. */
export async function insertReport(
  transaction: Transaction,
  match: LockedMatch,
  report: ReportInput,
  submittedAt: Date,
): Promise<void> {
  const matchId = match.id;
  await transaction
    .insertInto('matchReports')
    .values({
      id: report.id,
      matchId,
      matchVersion: match.version,
      content: report,
      submittedAt: submittedAt.toISOString(),
    })
    .execute();
  if (!report.presentPlayerIds) return;
  await transaction.deleteFrom('matchAppearances').where('matchId', '=', matchId).execute();
  const appearances = [...new Set(report.presentPlayerIds)].map((playerId) => ({
    matchId,
    playerId,
  }));
  await insertRows(transaction, 'matchAppearances', appearances);
}
