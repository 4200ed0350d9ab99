import type { AccountBalance, ApiError, StatementEntry, TeamSummary } from '@league/api';
import type { AccountKind } from '@league/domain';
import { formatEntryDate, formatMoney } from '@league/locales';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  BackHeader,
  CardSegment,
  Column,
  Crest,
  EmptyState,
  PagedList,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../ui';
import { BalanceCard, BalanceSkeleton } from './BalanceCard';
import { StatementRow } from './StatementRow';

function AccountTitle({
  league,
  team,
}: {
  league: AccountBalance['league'];
  team: TeamSummary | null;
}): ReactNode {
  return (
    <Row gap={10}>
      {team && <Crest team={team} size={32} />}
      <Column grow>
        <Text weight="semibold">{team?.name ?? league.name}</Text>
        <Text variant="caption" color="textMuted">
          {team ? `${league.name} · ${league.season}` : league.season}
        </Text>
      </Column>
    </Row>
  );
}

/** `entry` is the last one of its day. */
function DayHeader({ entry, currency }: { entry: StatementEntry; currency: string }): ReactNode {
  const { t, i18n } = useTranslation('finances');
  const amount = formatMoney(entry.balanceMinorUnits, { language: i18n.language, currency });
  return (
    <Row gap={8} justify="space-between" wrap style={styles.dayHeader}>
      <Text role="heading" weight="semibold">
        {formatEntryDate(i18n, entry.date, 'dayMonthYear')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('balanceAfter', { amount })}
      </Text>
    </Row>
  );
}

interface StatementViewProps {
  kind: AccountKind;
  balanceQuery: UseQueryResult<AccountBalance, ApiError>;
  entriesQuery: UseInfiniteQueryResult<StatementEntry[], ApiError>;
}

export function StatementView({ kind, balanceQuery, entriesQuery }: StatementViewProps): ReactNode {
  const { t } = useTranslation('finances');
  const query = {
    ...balanceQuery,
    data: balanceQuery.data &&
      entriesQuery.data && { balance: balanceQuery.data, entries: entriesQuery.data },
    error: balanceQuery.error ?? entriesQuery.error,
    refetch: () => Promise.all([balanceQuery.refetch(), entriesQuery.refetch()]),
  };

  return (
    <Screen>
      <BackHeader title={t(`${kind}Statement.title`)} />
      <QueryView query={query} skeleton={<BalanceSkeleton hasTitle />}>
        {({ balance: { league, ...balance }, entries }) => (
          <PagedList
            query={entriesQuery}
            renderItem={({ item: entry, index }) => {
              const startsDay = entries[index - 1]?.date !== entry.date;
              return (
                <>
                  {startsDay && <DayHeader entry={entry} currency={league.currency} />}
                  <CardSegment isFirst={startsDay} isLast={entries[index + 1]?.date !== entry.date}>
                    <StatementRow kind={kind} entry={entry} currency={league.currency} />
                  </CardSegment>
                </>
              );
            }}
            ListHeaderComponent={
              entries[0] && (
                <BalanceCard kind={kind} balance={balance} currency={league.currency}>
                  <AccountTitle league={league} team={kind === 'team' ? entries[0].team : null} />
                </BalanceCard>
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon={Wallet}
                title={t('emptyStatement')}
                message={t(`${kind}Statement.empty`)}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingHorizontal: 2, paddingTop: 20, paddingBottom: 8 },
});
