import type { StatementEntry } from '@league/api';
import type { AccountKind } from '@league/domain';
import { formatStatementDetails } from '@league/locales';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { AmountCell, DescriptionCell } from './EntryCells';
import { EntryTable } from './EntryTable';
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
  ];
  return <EntryTable label={t('statement.title')} columns={columns} entries={entries} />;
}
