import { getErrorCode } from '@league/api';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Appear } from './Appear';

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 72;

const ToastContext = createContext<(toast: { message: string }) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={styles.position(insets.bottom)}>
          <Appear key={toast.message}>
            <View style={styles.toast}>
              <Text weight="medium" color="background">
                {toast.message}
              </Text>
            </View>
          </Appear>
        </View>
      )}
    </ToastContext>
  );
}

interface Toaster {
  showToast(message: string): void;
  /** Fits a mutation's `onError`. A Sheet covers toasts, so it shows an ErrorBanner instead. */
  showErrorToast(error: unknown): void;
}

export function useToast(): Toaster {
  const { t } = useTranslation('errors');
  const setToast = useContext(ToastContext);
  return {
    showToast: (message) => setToast({ message }),
    showErrorToast: (error) => setToast({ message: t(getErrorCode(error)) }),
  };
}

const styles = StyleSheet.create((theme) => ({
  position: (bottomInset: number) => ({
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: bottomInset + TAB_BAR_CLEARANCE,
    pointerEvents: 'none',
  }),
  toast: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.text,
  },
}));
