import { listOwnRefereeBalancesEndpoint, type AccountBalance } from '@league/api';
import { useApiAllPagesQuery } from '@league/api/react';
import { groupBy, sumBalances } from '@league/domain';
import { formatBalanceStatus, formatMoney } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import {
  BackHeader,
  EmptyState,
  Icon,
  ListRow,
  QueryView,
  Row,
  RowCard,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../ui';
import { BalanceCard, BalanceSkeleton } from './BalanceCard';

function LeagueBalanceRow({
  balance,
  refereeId,
}: {
  balance: AccountBalance;
  refereeId: string;
}): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { league, amountDueMinorUnits } = balance;
  return (
    <ListRow
      title={league.name}
      subtitle={`${league.season} · ${formatBalanceStatus(i18n, 'referee', amountDueMinorUnits)}`}
      trailing={
        <Row gap={4}>
          <Text variant="numeral" color={amountDueMinorUnits > 0 ? 'text' : 'primary'}>
            {formatMoney(amountDueMinorUnits, {
              language: i18n.language,
              currency: league.currency,
            })}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      }
      onPress={() => navigation.navigate('RefereeStatement', { leagueId: league.id, refereeId })}
    />
  );
}

export function RefereePayScreen(): ReactNode {
  const { t } = useTranslation('finances');
  const { user } = useSession();
  const query = useApiAllPagesQuery(listOwnRefereeBalancesEndpoint, {});
  return (
    <Screen>
      <BackHeader title={t('refereeStatement.title')} />
      <QueryView query={query} skeleton={<BalanceSkeleton />}>
        {(balances) => (
          <ScrollContent onRefresh={query.refetch}>
            {[...groupBy(balances, ({ league }) => league.currency)].map(([currency, group]) => (
              <BalanceCard
                key={currency}
                kind="referee"
                balance={sumBalances(group)}
                currency={currency}
              />
            ))}
            {user && balances.length > 0 ? (
              <Section title={t('leagues')}>
                <RowCard>
                  {balances.map((balance) => (
                    <LeagueBalanceRow
                      key={balance.league.id}
                      balance={balance}
                      refereeId={user.id}
                    />
                  ))}
                </RowCard>
              </Section>
            ) : (
              <EmptyState
                icon={Wallet}
                title={t('emptyStatement')}
                message={t('refereeStatement.empty')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
