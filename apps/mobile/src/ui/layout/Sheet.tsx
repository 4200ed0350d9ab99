import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PanResponder, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Appear } from '../feedback/Appear';
import { Row } from './Flex';

const CLOSE_DRAG_DISTANCE = 40;

interface SheetProps {
  title: string;
  /** Replaces the title row. `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** Stays in view, above the keyboard too, while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
  /** Called for the backdrop, a drag down, the close button and Android's back button. */
  onClose(): void;
}

/**
 * A bottom sheet, open while mounted. iOS presents one modal at a time, so a flow of several steps
 * changes the content of one Sheet, and a system picker is awaited before the Sheet closes.
 */
export function Sheet({ title, header, footer, children, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, gesture) => gesture.dy > CLOSE_DRAG_DISTANCE,
        onPanResponderGrant: onClose,
      }),
    [onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 16 }}
      >
        <Appear offsetY={48} style={{ flexShrink: 1 }}>
          <View style={styles.sheet(insets.bottom)} onAccessibilityEscape={onClose}>
            <View {...dragResponder.panHandlers} style={styles.header}>
              <View style={styles.handle} />
              {header ?? (
                <Row justify="space-between" gap={8}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    label={t('close')}
                    color="textMuted"
                    style={styles.closeButton}
                    onPress={onClose}
                  />
                </Row>
              )}
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </Appear>
      </KeyboardAvoidingView>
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
    paddingBottom: Math.max(bottomInset, 12),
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
  content: { gap: 16, paddingHorizontal: 16, paddingVertical: 8 },
  footer: { gap: 8, paddingHorizontal: 16, paddingTop: 8 },
}));
