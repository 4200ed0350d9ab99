import {
  listLedgerEntriesEndpoint,
  MAX_ENTRY_PAGE_SIZE,
  requestAllPages,
  type FinanceSummary,
} from '@league/api';
import { useApi } from '@league/api/react';
import { LEDGER_ENTRY_TYPES, type LedgerEntryType } from '@league/domain';
import type { ExportTable } from '@league/spreadsheet';
import { Group, NativeSelect, Stack, Tabs } from '@mantine/core';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { listAccounts, type Account } from './accounts';
import { AccountsTable } from './AccountsTable';
import { FINANCE_TABS, financesSearchSchema } from './finances-search';
import { LedgerTable } from './LedgerTable';
import { useExportTables } from './use-export-tables';

interface FinanceTabsProps {
  summary: FinanceSummary;
  onPay(account: Account): void;
}

export function FinanceTabs({ summary, onPay }: FinanceTabsProps): ReactNode {
  const { t } = useTranslation(['consoleFinances', 'finances']);
  const api = useApi();
  const league = useLeague();
  const { buildAccountsTable, buildLedgerTable } = useExportTables();
  const { tab = 'teams' } = useSearch({ from: '/leagues/$leagueId/finances' });
  const navigate = useNavigate();
  const [type, setType] = useState<LedgerEntryType>();
  const accountKind = tab === 'referees' ? 'referee' : 'team';
  const accounts = listAccounts(summary, accountKind);

  function selectTab(value: string | null): void {
    const search = financesSearchSchema.parse({ tab: value });
    void navigate({ to: '.', search, replace: true, resetScroll: false });
  }

  async function loadExportTable(): Promise<ExportTable> {
    if (tab !== 'ledger') return buildAccountsTable(accountKind, accounts);
    const entries = await requestAllPages(api, listLedgerEntriesEndpoint, {
      params: { id: league.id },
      query: { type, pageSize: MAX_ENTRY_PAGE_SIZE },
    });
    return buildLedgerTable(entries.reverse(), summary);
  }

  return (
    <Tabs value={tab} onChange={selectTab}>
      <Group gap="xs" mt="xs" mb="sm" className="actions">
        <Tabs.List mr="auto">
          {FINANCE_TABS.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {tab === 'ledger' && (
          <NativeSelect
            aria-label={t('entry.type')}
            data={[
              { value: '', label: t('ledger.allTypes') },
              ...LEDGER_ENTRY_TYPES.map((value) => ({
                value,
                label: t(`finances:types.${value}`),
              })),
            ]}
            value={type ?? ''}
            onChange={({ currentTarget }) =>
              setType(LEDGER_ENTRY_TYPES.find((value) => value === currentTarget.value))
            }
          />
        )}
        <ExportMenu sources={[{ title: t(`exportTitles.${tab}`), loadTable: loadExportTable }]} />
      </Group>
      <Tabs.Panel value={tab}>
        <Stack>
          {tab === 'ledger' ? (
            <LedgerTable summary={summary} type={type} />
          ) : (
            <AccountsTable kind={accountKind} accounts={accounts} onPay={onPay} />
          )}
        </Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
