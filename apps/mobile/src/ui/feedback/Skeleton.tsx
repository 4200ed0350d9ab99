import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RowCard } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A placeholder in the shape of content that is loading. */
export function Skeleton({ width = '100%', height, radius = 6 }: SkeletonProps): ReactNode {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

interface RowShape {
  /** Replaces the small circle at the start of a row. Null leaves it out. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** `index` varies the length of the title from row to row. */
export function SkeletonRow({
  index,
  height,
  leading = <Skeleton width={24} height={24} radius={12} />,
  trailing,
}: RowShape & { index: number; height: number }): ReactNode {
  return (
    <Row gap={12} style={{ height, paddingHorizontal: 16 }}>
      {leading}
      <Column grow gap={10}>
        <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={12} />
        {height > 56 && <Skeleton width="36%" height={12} />}
      </Column>
      {trailing}
    </Row>
  );
}

interface SkeletonRowsProps extends RowShape {
  rowCount: number;
  rowHeight?: number;
}

/** A RowCard of placeholder rows. */
export function SkeletonRows({ rowCount, rowHeight = 56, ...shape }: SkeletonRowsProps): ReactNode {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} index={index} height={rowHeight} {...shape} />
      ))}
    </RowCard>
  );
}

/** A Section whose title is a placeholder. */
export function SkeletonSection({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={12} style={styles.section}>
      <Skeleton width={120} height={16} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: 7 },
  block: {
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
    borderWidth: theme.isHighContrast ? 1 : 0,
    borderColor: theme.colors.border,
  },
}));
