import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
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

/** The margins of a screen's scrolling content, which keep it clear of the home bar. */
export function ContentColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content(useBottomInset())}>{children}</View>;
}

/** ScrollContent's layout without the scrolling, for a skeleton. */
export function ClippedContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.viewport}>
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** Scrolls, and keeps the focused field above the keyboard. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTopOnTabPress(() => scrollView.current?.scrollTo({ y: 0 }));
  return (
    <View style={styles.viewport}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <ContentColumn>{children}</ContentColumn>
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
  viewport: { flex: 1, overflow: 'hidden' },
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
