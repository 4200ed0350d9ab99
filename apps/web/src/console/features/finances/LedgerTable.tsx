import { listLedgerEntriesEndpoint, type FinanceSummary, type LedgerEntry } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import type { LedgerEntryType } from '@league/domain';
import { formatEntryDetails } from '@league/locales';
import { Group, ThemeIcon } from '@mantine/core';
import { ArrowDownLeft, ArrowRightLeft, ArrowUpRight, ReceiptText, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import type { Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { NextPageButton } from '../../ui/ShowMoreButton';
import { AmountCell, DescriptionCell } from './EntryCells';
import { EntryTable } from './EntryTable';
import { formatAccountNames, splitAmount } from './ledger-columns';

function DirectionIcon({ entry }: { entry: LedgerEntry }): ReactNode {
  const { income, expenses } = splitAmount(entry);
  if (entry.reversedEntryId !== null) return <Undo2 size={16} />;
  if (income > 0 && expenses > 0) return <ArrowRightLeft size={16} />;
  if (income > 0) return <ArrowDownLeft size={16} />;
  return expenses > 0 ? <ArrowUpRight size={16} /> : <ReceiptText size={16} />;
}

/** Money that leaves the league is negative. */
function getSignedAmount(entry: LedgerEntry): number {
  const { income, expenses } = splitAmount(entry);
  return income === 0 && expenses !== 0 ? -expenses : entry.amountMinorUnits;
}

interface LedgerTableProps {
  summary: FinanceSummary;
  type: LedgerEntryType | undefined;
}

export function LedgerTable({ summary, type }: LedgerTableProps): ReactNode {
  const { t, i18n } = useTranslation(['consoleFinances', 'finances']);
  const { id } = useLeague();
  const query = useApiPagedQuery(listLedgerEntriesEndpoint, { params: { id }, query: { type } });
  const isIncome = (entry: LedgerEntry): boolean => splitAmount(entry).income > 0;
  const columns: Column<LedgerEntry>[] = [
    {
      header: t('columns.entry'),
      renderCell: (entry) => (
        <Group gap="sm" wrap="nowrap">
          <ThemeIcon
            variant="light"
            radius="xl"
            size={32}
            color={isIncome(entry) ? 'green' : 'gray'}
            visibleFrom="sm"
          >
            <DirectionIcon entry={entry} />
          </ThemeIcon>
          <div>
            <DescriptionCell
              entry={entry}
              details={formatEntryDetails(i18n, entry)}
              accountName={formatAccountNames(i18n, entry, summary)}
            />
          </div>
        </Group>
      ),
    },
    {
      header: t('columns.account'),
      visibleFrom: 'xs',
      renderCell: (entry) => formatAccountNames(i18n, entry, summary),
    },
    {
      header: t('columns.amount'),
      align: 'right',
      renderCell: (entry) => (
        <AmountCell
          entry={entry}
          amountMinorUnits={getSignedAmount(entry)}
          isHighlighted={isIncome(entry)}
        />
      ),
    },
  ];

  return (
    <QueryView query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon={ReceiptText}
            title={t('finances:emptyStatement')}
            message={t('ledger.empty')}
          />
        ) : (
          <>
            <EntryTable label={t('tabs.ledger')} columns={columns} entries={entries} />
            <NextPageButton label={t('finances:showOlder')} query={query} />
          </>
        )
      }
    </QueryView>
  );
}
