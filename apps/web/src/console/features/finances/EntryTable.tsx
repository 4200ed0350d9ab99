import type { LedgerEntry } from '@league/api';
import { formatEntryDate } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../ui/DataTable';
import { ActionsCell } from './EntryCells';

interface EntryTableProps<Entry> {
  label: string;
  /** The columns between each entry's date and its menu. */
  columns: Column<Entry>[];
  entries: Entry[];
}

export function EntryTable<Entry extends LedgerEntry>({
  label,
  columns,
  entries,
}: EntryTableProps<Entry>): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  const dateColumn: Column<Entry> = {
    header: t('columns.date'),
    width: 128,
    visibleFrom: 'xs',
    renderCell: (entry) => formatEntryDate(i18n, entry.date, 'dayMonthYear'),
  };
  const actionsColumn: Column<Entry> = {
    header: t('columns.actions'),
    isHeaderHidden: true,
    width: 1,
    renderCell: (entry) => <ActionsCell entry={entry} />,
  };
  return (
    <DataTable
      label={label}
      columns={[dateColumn, ...columns, actionsColumn]}
      rows={entries}
      getRowKey={({ id }) => id}
    />
  );
}
