import type { ImportRejection } from '@league/domain';
import { Group, Text } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../ui/DataTable';
import { SectionHeader } from '../../ui/PageHeader';
import type { RowErrorCode } from './error-kinds';
import { FileRowTable, type FileRow } from './FileRowTable';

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
  const problemColumn: Column<Problem> = {
    header: t('problems.problem'),
    renderCell: ({ code, value }) => (
      <Group gap={8} wrap="nowrap">
        <CircleAlert size={18} color="var(--color-danger)" style={{ flex: 'none' }} />
        <Text size="sm">{t(`importProblems:${code}`, { value })}</Text>
      </Group>
    ),
  };
  return (
    <>
      <SectionHeader title={title} subtitle={t('problems.hint')} />
      <FileRowTable
        label={title}
        columns={[problemColumn]}
        rows={[...problems].sort(compareLocations)}
        pageSize={5}
        hasSeveralSheets={hasSeveralSheets}
      />
    </>
  );
}
