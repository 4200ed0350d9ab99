import type { ReportContent, ReportInput } from '@league/api';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';

interface StoredReport {
  content: ReportInput;
  submittedAt: string;
}

/** The report that counts, by match id. A match without one has no entry. */
export async function listLatestReports(
  database: Database,
  matchIds: string[],
): Promise<Map<string, StoredReport>> {
  const rows = await database
    .selectFrom('matchReports')
    .distinctOn('matchId')
    .select(['matchId', 'content', 'submittedAt'])
    .where('matchId', '=', anyOfIds(matchIds))
    .where('isDiscarded', '=', false)
    .orderBy('matchId')
    .orderBy('matchVersion', 'desc')
    .execute();
  return new Map(rows.map((row) => [row.matchId, row]));
}

export function getReportContent(report: ReportInput | undefined): ReportContent {
  return {
    notes: report?.notes ?? '',
    outcome: report?.outcome ?? 'played',
    homeShootoutScore: report?.homeShootoutScore ?? null,
    awayShootoutScore: report?.awayShootoutScore ?? null,
  };
}
