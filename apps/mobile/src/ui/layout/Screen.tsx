import { useRef, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { MIN_FOOTER_PADDING } from './KeyboardAvoidingContent';
import { useBottomInset, useRefreshControl, useScrollToTopOnTabPress } from './scroll-hooks';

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
  /** Continues a `header` in kit colours upward, into the gap that a pull opens on iOS. */
  backdrop?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
}

/** Scrolls, keeps the focused field above the keyboard, and stays clear of the home bar. */
export function ScrollContent({
  children,
  header,
  backdrop,
  onRefresh,
  onScroll,
}: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, backdrop ? 'onKit' : 'textMuted');
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTopOnTabPress(() => scrollView.current?.scrollTo({ y: 0 }));
  return (
    <View style={styles.viewport}>
      {backdrop}
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {header}
        <View style={styles.content(bottomInset)}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** Keeps a screen's main action in view under its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer(useBottomInset())}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  viewport: { flex: 1 },
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: bottomInset + 24,
    backgroundColor: theme.colors.background,
  }),
  footer: (bottomInset: number) => ({
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, MIN_FOOTER_PADDING),
    backgroundColor: theme.colors.surface,
    borderTopWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  }),
}));
