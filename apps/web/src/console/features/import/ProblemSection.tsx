import type { ImportRejection } from '@league/domain';
import type { ExportTable } from '@league/spreadsheet';
import { Group, Text } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../ui/DataTable';
import { ExportMenu } from '../../ui/ExportMenu';
import { SectionHeader } from '../../ui/PageHeader';
import type { RowErrorCode } from './error-kinds';
import { FileRowTable, formatRowLocation, type FileRow } from './FileRowTable';

interface Problem extends FileRow {
  code: RowErrorCode | ImportRejection;
  value: string | null;
}

interface ProblemSectionProps {
  problems: Problem[];
  hasSeveralSheets: boolean;
}

function compareLocations(a: FileRow, b: FileRow): number {
  const sheetOrder = (a.sheetName ?? '').localeCompare(b.sheetName ?? '');
  return sheetOrder || (a.rowNumber ?? 0) - (b.rowNumber ?? 0);
}

export function ProblemSection({ problems, hasSeveralSheets }: ProblemSectionProps): ReactNode {
  const { t } = useTranslation(['imports', 'importProblems']);
  if (problems.length === 0) return null;

  const title = t('problems.title', { count: problems.length });
  const rows = problems.toSorted(compareLocations);
  const formatProblem = ({ code, value }: Problem): string =>
    t(`importProblems:${code}`, { value });
  const buildExport = (): ExportTable => ({
    header: [t('preview.row'), t('problems.problem')],
    rows: rows.map((row) => [formatRowLocation(row, hasSeveralSheets), formatProblem(row)]),
  });
  const problemColumn: Column<Problem> = {
    header: t('problems.problem'),
    renderCell: (problem) => (
      <Group gap={8} wrap="nowrap">
        <CircleAlert size={18} color="var(--color-danger)" style={{ flex: 'none' }} />
        <Text size="sm">{formatProblem(problem)}</Text>
      </Group>
    ),
  };
  return (
    <>
      <SectionHeader title={title} subtitle={t('problems.hint')}>
        <ExportMenu sources={[{ title: t('problems.exportTitle'), loadTable: buildExport }]} />
      </SectionHeader>
      <FileRowTable
        label={title}
        columns={[problemColumn]}
        rows={rows}
        pageSize={5}
        hasSeveralSheets={hasSeveralSheets}
      />
    </>
  );
}
