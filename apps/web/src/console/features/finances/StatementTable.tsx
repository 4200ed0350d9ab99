import type { StatementEntry } from '@league/api';
import type { AccountKind } from '@league/domain';
import { formatEntryDate, formatStatementDetails } from '@league/locales';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { ActionsCell, AmountCell, DescriptionCell } from './EntryCells';
import classes from './finances.module.css';
import { useMoney } from './use-money';

interface StatementTableProps {
  kind: AccountKind;
  entries: StatementEntry[];
}

export function StatementTable({ kind, entries }: StatementTableProps): ReactNode {
  const { t, i18n } = useTranslation(['consoleFinances', 'finances']);
  const { formatAmount } = useMoney();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('finances:emptyStatement')}
        message={t('statement.empty')}
      />
    );
  }

  const columns: Column<StatementEntry>[] = [
    {
      header: t('columns.date'),
      width: 128,
      visibleFrom: 'xs',
      renderCell: (entry) => formatEntryDate(i18n, entry.date, 'dayMonthYear'),
    },
    {
      header: t('columns.entry'),
      renderCell: (entry) => (
        <DescriptionCell entry={entry} details={formatStatementDetails(i18n, entry, kind)} />
      ),
    },
    {
      header: t('columns.amount'),
      align: 'right',
      renderCell: (entry) => (
        <AmountCell
          entry={entry}
          amountMinorUnits={entry.balanceChangeMinorUnits}
          isHighlighted={entry.balanceChangeMinorUnits < 0}
        />
      ),
    },
    {
      header: t('columns.balance'),
      align: 'right',
      visibleFrom: 'xs',
      renderCell: (entry) => (
        <span className={classes.amount}>{formatAmount(entry.balanceMinorUnits)}</span>
      ),
    },
    {
      header: t('columns.actions'),
      isHeaderHidden: true,
      width: 1,
      renderCell: (entry) => <ActionsCell entry={entry} />,
    },
  ];
  return (
    <DataTable
      label={t('statement.title')}
      columns={columns}
      rows={entries}
      getRowKey={({ id }) => id}
    />
  );
}
