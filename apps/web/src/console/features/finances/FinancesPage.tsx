import { getFinanceSummaryEndpoint, type FinanceSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Button, Skeleton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { HandCoins, ReceiptText, Tags, Wallet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { createDraft, createPaymentDraft, type EntryDraft } from './accounts';
import { CashFlowChart } from './CashFlowChart';
import { EntryModal } from './EntryModal';
import { FigureRowSkeleton } from './Figures';
import { FinanceTabs } from './FinanceTabs';
import { PricesModal } from './PricesModal';
import { SummaryFigures } from './SummaryFigures';
import { UnsettledSeasonBanner } from './UnsettledSeasonBanner';

function hasFinances({ hasEntries, prices }: FinanceSummary): boolean {
  return hasEntries || Object.values(prices).some((price) => price > 0);
}

function FinancesSkeleton(): ReactNode {
  return (
    <>
      <FigureRowSkeleton />
      <Skeleton height={272} radius="lg" />
      <SkeletonRows />
    </>
  );
}

export function FinancesPage(): ReactNode {
  const { t } = useTranslation('consoleFinances');
  const { id, season, currency } = useLeague();
  const query = useApiQuery(getFinanceSummaryEndpoint, { params: { id } });
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const [isEditingPrices, pricesModal] = useDisclosure();
  const isUnloaded = query.data === undefined;

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle', { season, currency })}>
        <Button
          variant="default"
          leftSection={<Tags size={16} />}
          disabled={isUnloaded}
          onClick={pricesModal.open}
        >
          {t('prices.title')}
        </Button>
        <Button
          variant="default"
          leftSection={<ReceiptText size={16} />}
          disabled={isUnloaded}
          onClick={() => setDraft(createDraft('expense'))}
        >
          {t('addExpense')}
        </Button>
        <Button
          leftSection={<HandCoins size={16} />}
          disabled={isUnloaded}
          onClick={() => setDraft(createDraft('team_payment'))}
        >
          {t('recordPayment')}
        </Button>
      </PageHeader>
      <QueryView query={query} skeleton={<FinancesSkeleton />}>
        {(summary) => (
          <>
            {summary.unsettledSeason && <UnsettledSeasonBanner {...summary.unsettledSeason} />}
            {hasFinances(summary) ? (
              <>
                <SummaryFigures summary={summary} />
                <CashFlowChart months={summary.months} />
                <FinanceTabs
                  summary={summary}
                  onPay={(account) => setDraft(createPaymentDraft(account))}
                />
              </>
            ) : (
              <EmptyState icon={Wallet} title={t('empty.title')} message={t('empty.message')}>
                <Button onClick={pricesModal.open}>{t('prices.set')}</Button>
              </EmptyState>
            )}
            {draft && <EntryModal summary={summary} draft={draft} onClose={() => setDraft(null)} />}
            {isEditingPrices && <PricesModal summary={summary} onClose={pricesModal.close} />}
          </>
        )}
      </QueryView>
    </>
  );
}
