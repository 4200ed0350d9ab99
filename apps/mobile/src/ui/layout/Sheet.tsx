import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Appear } from '../feedback/Appear';
import { useConfirmDiscard } from '../feedback/use-confirm';
import { Row } from './Flex';
import { KeyboardAvoidingContent, MIN_FOOTER_PADDING } from './KeyboardAvoidingContent';
import { SheetScrollView } from './SheetScrollView';
import { useDragToClose } from './use-drag-to-close';

// Android ignores the keyboard request of an `autoFocus` field until the Modal's window has focus.
function showKeyboardForFocusedField(): void {
  if (Platform.OS === 'android' && TextInput.State.currentlyFocusedInput()) {
    KeyboardController.setFocusTo('current');
  }
}

interface SheetProps {
  title: string;
  /** Replaces the title row. `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** Stays in view, above the keyboard too, while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  /** Called for the backdrop, a drag down, the close button and Android's back button. */
  onClose(): void;
}

/**
 * A bottom sheet, open while mounted. iOS presents one modal at a time, so a flow of several steps
 * changes the content of one Sheet, and a system picker is awaited before the Sheet closes.
 */
export function Sheet({
  title,
  header,
  footer,
  children,
  hasUnsavedInput,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A Modal would otherwise cover the screen that a link or a push opens.
  const isScreenFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const { dragHandlers, dragStyle } = useDragToClose(requestClose);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={showKeyboardForFocusedField}
      onRequestClose={requestClose}
    >
      <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={requestClose} />
      <KeyboardAvoidingContent>
        <Animated.View style={[{ flexShrink: 1, marginTop: insets.top + 16 }, dragStyle]}>
          <Appear offsetY={48} style={{ flexShrink: 1 }}>
            <View style={styles.sheet(insets.bottom)} onAccessibilityEscape={requestClose}>
              <View {...dragHandlers} style={styles.header}>
                <View style={styles.handle} />
                {header ?? (
                  <Row justify="space-between" gap={8}>
                    <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
                      {title}
                    </Text>
                    <IconButton
                      icon={X}
                      label={t('close')}
                      color="textMuted"
                      style={styles.closeButton}
                      onPress={requestClose}
                    />
                  </Row>
                )}
              </View>
              <SheetScrollView>{children}</SheetScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </Appear>
        </Animated.View>
      </KeyboardAvoidingContent>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
  sheet: (bottomInset: number) => ({
    flexShrink: 1,
    paddingBottom: Math.max(bottomInset, MIN_FOOTER_PADDING),
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  }),
  header: { paddingHorizontal: 16, paddingBottom: 4 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 8,
    borderRadius: 3,
    backgroundColor: theme.colors.border,
  },
  closeButton: { marginRight: -12 },
  footer: {
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 8,
    borderTopWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
}));
