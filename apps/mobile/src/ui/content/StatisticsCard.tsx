import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Skeleton } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { Row } from '../layout/Flex';
import { Text } from './Text';

interface StatisticsCardProps {
  statistics: { label: string; value: string | number; icon?: ReactNode }[];
  style?: ViewProps['style'];
}

/** A few large numbers side by side. */
export function StatisticsCard({ statistics, style }: StatisticsCardProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      {statistics.map(({ label, value, icon }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.statistic, index > 0 && styles.divided]}
        >
          <Text variant="display" size={38}>
            {value}
          </Text>
          <Row gap={4} justify="center">
            {icon}
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Row>
        </View>
      ))}
    </Card>
  );
}

export function StatisticsCardSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={[styles.statistic, styles.skeleton, index > 0 && styles.divided]}>
          <Skeleton width={32} height={32} />
          <Skeleton width={56} height={12} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 12 },
  statistic: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  skeleton: { gap: 10, paddingVertical: 5 },
  divided: { borderLeftWidth: theme.dividerWidth, borderColor: theme.colors.border },
}));
