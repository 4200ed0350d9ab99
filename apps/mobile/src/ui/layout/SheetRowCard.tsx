import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { RowCard } from './Card';

/** A RowCard inside a Sheet, whose own background is the card's usual one. */
export function SheetRowCard({ children }: { children: ReactNode }): ReactNode {
  return <RowCard style={styles.card}>{children}</RowCard>;
}

const styles = StyleSheet.create((theme) => ({
  card: { backgroundColor: theme.colors.surfaceMuted },
}));
