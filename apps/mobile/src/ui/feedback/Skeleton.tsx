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

interface SkeletonRowsProps {
  rowCount: number;
  rowHeight?: number;
}

/** A RowCard of placeholder rows. */
export function SkeletonRows({ rowCount, rowHeight = 56 }: SkeletonRowsProps): ReactNode {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12} style={{ height: rowHeight, paddingHorizontal: 16 }}>
          <Skeleton width={24} height={24} radius={12} />
          <Column grow gap={10}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={12} />
            {rowHeight > 56 && <Skeleton width="36%" height={12} />}
          </Column>
          <Skeleton width={36} height={12} />
        </Row>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: {
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
    borderWidth: theme.isHighContrast ? 1 : 0,
    borderColor: theme.colors.border,
  },
}));
