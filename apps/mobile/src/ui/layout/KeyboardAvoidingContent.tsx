import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space under a footer's content, where the home bar or the keyboard needs no more. */
export const MIN_FOOTER_PADDING = 12;

/** Shrinks when the keyboard opens, so that its footer stays in view. Its parent fills the window. */
export function KeyboardAvoidingContent({ children }: { children: ReactNode }): ReactNode {
  const homeBarPadding = Math.max(useSafeAreaInsets().bottom - MIN_FOOTER_PADDING, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBarPadding}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end' }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
