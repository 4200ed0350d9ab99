import type { ApiError } from '@league/api';
import { LIMITS, type ImportAction, type ImportRejection } from '@league/domain';
import type { ParsedFile } from '@league/spreadsheet';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { Banner, ErrorBanner } from '../../ui/Banner';
import type { Column } from '../../ui/DataTable';
import { QueryView } from '../../ui/QueryView';
import { ApplyBar } from './ApplyBar';
import { isRowError } from './error-kinds';
import type { FileRow } from './FileRowTable';
import { ImportSkeleton } from './ImportSkeleton';
import { NameListCard, NewTeamsCard } from './NewNames';
import { PreviewSection, type AcceptedAction } from './PreviewSection';
import { ProblemSection } from './ProblemSection';
import type { TeamAliases } from './use-team-aliases';

interface PlannedRow extends FileRow {
  action: ImportAction;
  rejection?: ImportRejection;
}

interface Preview<Row> {
  /** Each row of the file, joined with the server's plan for it. */
  rows: Row[];
  newTeamNames: string[];
  newVenueNames?: string[];
}

interface ImportReviewProps<Row> {
  parsed: ParsedFile<string, unknown>;
  query: UseQueryResult<Preview<Row>, ApiError>;
  aliases: TeamAliases;
  columns: Column<Row>[];
  hint?: string;
  /** Names a row in a rejection's message and in the export. */
  describeRow(row: Row): string;
  mutation: { isPending: boolean; error: Error | null };
  onApply(rows: Row[]): void;
}

function isAccepted<Row extends PlannedRow>(row: Row): row is Row & { action: AcceptedAction } {
  return row.action !== 'reject';
}

function ReviewSections<Row extends PlannedRow>({
  preview: { rows, newTeamNames, newVenueNames = [] },
  parsed,
  query,
  aliases,
  columns,
  hint,
  describeRow,
  mutation,
  onApply,
}: ImportReviewProps<Row> & { preview: Preview<Row> }): ReactNode {
  const { t } = useTranslation(['imports', 'errors']);
  const hasTooManyTeams = useLeague().teams.length + newTeamNames.length > LIMITS.teamsPerLeague;
  const hasSeveralSheets = (parsed.layout?.sheetNames.length ?? 0) > 1;
  const acceptedRows = rows.filter(isAccepted);
  const changedRows = rows.filter(({ action }) => action === 'create' || action === 'update');
  const rejections = rows.flatMap((row) =>
    row.rejection ? { ...row, code: row.rejection, value: describeRow(row) } : [],
  );
  const problems = [...parsed.errors.filter(isRowError), ...rejections];

  return (
    <>
      {hasTooManyTeams && (
        <Banner color="red" icon={CircleAlert}>
          {t('errors:too_many_teams')}
        </Banner>
      )}
      <NewTeamsCard newTeamNames={newTeamNames} aliases={aliases} />
      <NameListCard
        title={t('newNames.venues', { count: newVenueNames.length })}
        names={newVenueNames}
      />
      <ProblemSection problems={problems} hasSeveralSheets={hasSeveralSheets} />
      {acceptedRows.length > 0 && (
        <PreviewSection<Row & { action: AcceptedAction }>
          rows={acceptedRows}
          columns={columns}
          hint={hint}
          describeRow={describeRow}
          hasSeveralSheets={hasSeveralSheets}
        />
      )}
      <ApplyBar
        changeCount={changedRows.length}
        problemCount={problems.length}
        isDisabled={hasTooManyTeams || query.isPlaceholderData}
        mutation={mutation}
        onApply={() => onApply(acceptedRows)}
      />
    </>
  );
}

/** What the import would do, and the button that does it. */
export function ImportReview<Row extends PlannedRow>(props: ImportReviewProps<Row>): ReactNode {
  const { query, parsed } = props;
  if (query.isPending) return <ImportSkeleton step="checking" rowCount={parsed.rows.length} />;
  if (query.error && !query.error.isRetryable) return <ErrorBanner error={query.error} />;
  return (
    <QueryView query={query}>
      {(preview) => <ReviewSections {...props} preview={preview} />}
    </QueryView>
  );
}
