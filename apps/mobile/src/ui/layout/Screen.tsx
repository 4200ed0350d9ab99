import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { useBottomInset, useRefreshControl } from './scroll-hooks';

// Leaves room for a field's error and the button under it.
const KEYBOARD_CLEARANCE = 120;

/** The root of every screen: a header, then a ScrollContent or a VirtualList, then any footer. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.screen}>{children}</View>;
}

interface ScrollContentProps {
  children: ReactNode;
  /** Shown edge to edge above `children`, and scrolls with them. */
  header?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
}

/** Scrolls, keeps the focused field above the keyboard, and stays clear of the home bar. */
export function ScrollContent({
  children,
  header,
  onRefresh,
  onScroll,
}: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {header}
      <View style={styles.content(bottomInset)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Keeps a screen's main action in view under its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer(useBottomInset())}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: bottomInset + 24,
  }),
  footer: (bottomInset: number) => ({
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, 12),
    backgroundColor: theme.colors.surface,
    borderTopWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  }),
}));
