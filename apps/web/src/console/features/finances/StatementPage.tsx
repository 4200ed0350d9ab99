import { getFinanceSummaryEndpoint, type FinanceSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { computeBalance } from '@league/domain';
import { formatBalanceStatus, formatDate } from '@league/locales';
import { Button, Skeleton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useParams } from '@tanstack/react-router';
import { HandCoins, Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { BackLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { NotFound, QueryView, SkeletonRows } from '../../ui/QueryView';
import { createPaymentDraft, findAccount, type Account } from './accounts';
import { EntryModal } from './EntryModal';
import { Figure, FigureRow, FigureRowSkeleton } from './Figures';
import { StatementTable } from './StatementTable';
import { useExportTables } from './use-export-tables';
import { useStatementQuery } from './use-statement-query';

function StatementSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={64} width="50%" />
      <FigureRowSkeleton />
      <SkeletonRows />
    </>
  );
}

function Statement({ summary, account }: { summary: FinanceSummary; account: Account }): ReactNode {
  const { t, i18n } = useTranslation(['consoleFinances', 'finances']);
  const league = useLeague();
  const locale = useLeagueLocale();
  const { buildStatementTable } = useExportTables();
  const query = useStatementQuery(account);
  const [isPaying, paymentModal] = useDisclosure();
  const { kind, name } = account;
  const date = formatDate(query.dataUpdatedAt, 'dayMonthYear', locale);

  return (
    <QueryView query={query} skeleton={<StatementSkeleton />}>
      {(entries) => {
        const balance = computeBalance(entries, kind);
        return (
          <>
            <PageHeader
              title={name}
              subtitle={t('statement.subtitle', {
                date,
                league: league.name,
                season: league.season,
              })}
            >
              <Button
                variant="default"
                leftSection={<Printer size={16} />}
                onClick={() => window.print()}
              >
                {t('statement.print')}
              </Button>
              <ExportMenu
                fileNamePrefix={name}
                sources={[
                  {
                    title: t('statement.title'),
                    loadTable: () => buildStatementTable(kind, entries.toReversed()),
                  },
                ]}
              />
              <Button leftSection={<HandCoins size={16} />} onClick={paymentModal.open}>
                {t('recordPayment')}
              </Button>
            </PageHeader>
            <FigureRow>
              <Figure
                label={formatBalanceStatus(i18n, kind, balance.amountDueMinorUnits)}
                amountMinorUnits={Math.abs(balance.amountDueMinorUnits)}
              />
              <Figure
                label={t(`finances:${kind}.accrued`)}
                amountMinorUnits={balance.accruedMinorUnits}
              />
              <Figure label={t('finances:paid')} amountMinorUnits={balance.paidMinorUnits} />
            </FigureRow>
            <StatementTable kind={kind} entries={entries} />
            {isPaying && (
              <EntryModal
                summary={summary}
                draft={createPaymentDraft(account)}
                onClose={paymentModal.close}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}

export function StatementPage(): ReactNode {
  const { t } = useTranslation('consoleFinances');
  const { leagueId, accountId } = useParams({ from: '/leagues/$leagueId/finances/$accountId' });
  const query = useApiQuery(getFinanceSummaryEndpoint, { params: { id: leagueId } });
  const account = query.data && findAccount(query.data, accountId);
  return (
    <>
      <BackLink
        to="/leagues/$leagueId/finances"
        params={{ leagueId }}
        search={{ tab: account && `${account.kind}s` }}
      >
        {t('title')}
      </BackLink>
      <QueryView query={query} skeleton={<StatementSkeleton />}>
        {(summary) => (account ? <Statement summary={summary} account={account} /> : <NotFound />)}
      </QueryView>
    </>
  );
}
