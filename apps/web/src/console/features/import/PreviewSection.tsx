import type { ImportAction } from '@league/domain';
import type { ExportTable } from '@league/spreadsheet';
import { Badge, Chip, Text } from '@mantine/core';
import { Info } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import type { Column } from '../../ui/DataTable';
import { ExportMenu } from '../../ui/ExportMenu';
import { SectionHeader } from '../../ui/PageHeader';
import { FileRowTable, formatRowLocation, type FileRow } from './FileRowTable';

export type AcceptedAction = Exclude<ImportAction, 'reject'>;

const ACTIONS: AcceptedAction[] = ['create', 'update', 'keep', 'unchanged'];
const ACTION_COLORS = { create: 'green', update: 'yellow', keep: 'red', unchanged: 'gray' };

interface PreviewSectionProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  hint?: string;
  hasSeveralSheets: boolean;
  describeRow(row: Row): string;
}

/** Renders nothing unless the import changes the value. */
export function PreviousValue({
  value,
  current,
}: Record<'value' | 'current', ReactNode>): ReactNode {
  const { t } = useTranslation('imports');
  if (!value || value === current) return null;
  return (
    <Text size="xs" c="dimmed">
      {t('preview.previousValue', { value })}
    </Text>
  );
}

export function PreviewSection<Row extends FileRow & { action: AcceptedAction }>({
  rows,
  columns,
  hint,
  hasSeveralSheets,
  describeRow,
}: PreviewSectionProps<Row>): ReactNode {
  const { t } = useTranslation('imports');
  const [selectedName, setSelectedName] = useState('all');
  const allRowsFilter = { name: 'all' as const, rows };
  const actionFilters = ACTIONS.map((name) => ({
    name,
    rows: rows.filter((row) => row.action === name),
  })).filter((filter) => filter.rows.length > 0);
  const activeFilter = actionFilters.find(({ name }) => name === selectedName) ?? allRowsFilter;
  const actionColumn: Column<Row> = {
    header: t('preview.change'),
    align: 'right',
    renderCell: ({ action }) => (
      <Badge color={ACTION_COLORS[action]}>{t(`action.${action}`)}</Badge>
    ),
  };
  const buildExport = (): ExportTable => ({
    header: [t('preview.row'), t('preview.content'), t('preview.change')],
    rows: rows.map((row) => [
      formatRowLocation(row, hasSeveralSheets),
      describeRow(row),
      t(`action.${row.action}`),
    ]),
  });

  return (
    <>
      <SectionHeader title={t('preview.title')} subtitle={hint}>
        {actionFilters.length > 1 &&
          [allRowsFilter, ...actionFilters].map((filter) => (
            <Chip
              key={filter.name}
              type="radio"
              name="previewFilter"
              variant="outline"
              checked={filter === activeFilter}
              onChange={() => setSelectedName(filter.name)}
            >
              {t(`actionCount.${filter.name}`, { total: filter.rows.length })}
            </Chip>
          ))}
        <ExportMenu sources={[{ title: t('preview.title'), loadTable: buildExport }]} />
      </SectionHeader>
      {actionFilters.some(({ name }) => name === 'keep') && (
        <Banner color="yellow" icon={Info}>
          {t('preview.keptHint')}
        </Banner>
      )}
      <FileRowTable
        key={activeFilter.name}
        label={t('preview.title')}
        columns={[...columns, actionColumn]}
        rows={activeFilter.rows}
        pageSize={20}
        hasSeveralSheets={hasSeveralSheets}
        rowNumberVisibleFrom="md"
      />
    </>
  );
}
