import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A padded surface. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.surface(true, true), styles.padded, style]} />;
}

/** A surface whose children are rows, with a divider between them. */
export function RowCard({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.surface(true, true), style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a RowCard, for a VirtualList, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View style={styles.surface(isFirst, isLast)}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: (hasTop: boolean, hasBottom: boolean) => ({
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderLeftWidth: theme.outlineWidth,
    borderRightWidth: theme.outlineWidth,
    borderTopWidth: hasTop ? theme.outlineWidth : 0,
    borderBottomWidth: hasBottom ? theme.outlineWidth : 0,
    borderTopLeftRadius: hasTop ? theme.radii.card : 0,
    borderTopRightRadius: hasTop ? theme.radii.card : 0,
    borderBottomLeftRadius: hasBottom ? theme.radii.card : 0,
    borderBottomRightRadius: hasBottom ? theme.radii.card : 0,
  }),
  padded: { padding: 16, gap: 12 },
  divider: { height: theme.dividerWidth, backgroundColor: theme.colors.border },
}));
