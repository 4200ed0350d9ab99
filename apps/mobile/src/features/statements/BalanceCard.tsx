import type { AccountKind, Balance } from '@league/domain';
import { formatBalanceStatus, formatMoney } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Column, Row, Skeleton, SkeletonRows, SkeletonSection, Text } from '../../ui';

function getPaidPercentage({ accruedMinorUnits, paidMinorUnits }: Balance): number {
  if (paidMinorUnits >= accruedMinorUnits) return 100;
  return paidMinorUnits <= 0 ? 0 : (100 * paidMinorUnits) / accruedMinorUnits;
}

interface BalanceCardProps {
  kind: AccountKind;
  balance: Balance;
  currency: string;
  /** Says whose balance this is. */
  children?: ReactNode;
}

export function BalanceCard({ kind, balance, currency, children }: BalanceCardProps): ReactNode {
  const { t, i18n } = useTranslation('finances');
  const locale = { language: i18n.language, currency };
  const { amountDueMinorUnits } = balance;
  return (
    <Card>
      {children}
      <Column accessible>
        <Text color="textMuted">{formatBalanceStatus(i18n, kind, amountDueMinorUnits)}</Text>
        <Text
          variant="display"
          size={44}
          color={amountDueMinorUnits > 0 ? 'text' : 'primary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(Math.abs(amountDueMinorUnits), locale)}
        </Text>
      </Column>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${getPaidPercentage(balance)}%` }]} />
      </View>
      <Row gap={12} justify="space-between" wrap>
        <Column accessible>
          <Text variant="caption" color="textMuted">
            {t('paid')}
          </Text>
          <Text weight="semibold">{formatMoney(balance.paidMinorUnits, locale)}</Text>
        </Column>
        <Column accessible align="flex-end">
          <Text variant="caption" color="textMuted">
            {t(`${kind}.accrued`)}
          </Text>
          <Text weight="semibold">{formatMoney(balance.accruedMinorUnits, locale)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

/** A BalanceCard above a list. `hasTitle` leaves room for the card's `children`. */
export function BalanceSkeleton({ hasTitle }: { hasTitle?: boolean }): ReactNode {
  return (
    <>
      <Card>
        {hasTitle && <Skeleton width="55%" height={38} />}
        <Skeleton width={88} height={16} />
        <Skeleton width={140} height={45} />
        <View style={styles.track} />
        <Row justify="space-between">
          <Skeleton width={64} height={38} />
          <Skeleton width={64} height={38} />
        </Row>
      </Card>
      <SkeletonSection>
        <SkeletonRows
          rowCount={4}
          rowHeight={58}
          leading={hasTitle ? undefined : null}
          trailing={<Skeleton width={64} height={14} />}
        />
      </SkeletonSection>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: theme.isHighContrast ? 14 : 8,
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    borderWidth: theme.isHighContrast ? 2 : 0,
    borderColor: theme.colors.border,
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
  },
  fill: { height: '100%', backgroundColor: theme.colors.primary },
}));
