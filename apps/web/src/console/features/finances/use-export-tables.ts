import type { FinanceSummary, LedgerEntry, StatementEntry } from '@league/api';
import type { AccountKind } from '@league/domain';
import { formatEntryDetails, formatEntryTitle, formatStatementDetails } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import { useTranslation } from 'react-i18next';
import type { Account } from './accounts';
import { AMOUNT_COLUMNS, formatAccountNames, splitAmount } from './ledger-columns';
import { useMoney } from './use-money';

interface ExportTables {
  buildAccountsTable(kind: AccountKind, accounts: Account[]): ExportTable;
  buildLedgerTable(entries: LedgerEntry[], summary: FinanceSummary): ExportTable;
  buildStatementTable(kind: AccountKind, entries: StatementEntry[]): ExportTable;
}

/** Amounts are exported as numbers in major units, so that a spreadsheet can sum them. */
export function useExportTables(): ExportTables {
  const { t, i18n } = useTranslation(['consoleFinances', 'finances']);
  const { getExportValue } = useMoney();
  const entryHeader = [t('columns.date'), t('columns.entry'), t('columns.details')];
  return {
    buildAccountsTable: (kind, accounts) => ({
      header: [
        t(`columns.${kind}`),
        t(`finances:${kind}.accrued`),
        t('finances:paid'),
        t('columns.due'),
      ],
      rows: accounts.map((account) => [
        account.name,
        getExportValue(account.accruedMinorUnits),
        getExportValue(account.paidMinorUnits),
        getExportValue(account.amountDueMinorUnits),
      ]),
    }),
    buildLedgerTable: (entries, summary) => ({
      header: [
        ...entryHeader,
        t('columns.account'),
        ...AMOUNT_COLUMNS.map((name) => t(`columns.${name}`)),
      ],
      rows: entries.map((entry) => [
        entry.date,
        formatEntryTitle(i18n, entry),
        formatEntryDetails(i18n, entry),
        formatAccountNames(i18n, entry, summary),
        ...AMOUNT_COLUMNS.map((name) => getExportValue(splitAmount(entry)[name]) || null),
      ]),
    }),
    buildStatementTable: (kind, entries) => ({
      header: [...entryHeader, t('columns.amount'), t('columns.balance')],
      rows: entries.map((entry) => [
        entry.date,
        formatEntryTitle(i18n, entry),
        formatStatementDetails(i18n, entry, kind),
        getExportValue(entry.balanceChangeMinorUnits),
        getExportValue(entry.balanceMinorUnits),
      ]),
    }),
  };
}
