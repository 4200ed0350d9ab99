import { getErrorCode } from '@league/api';
import { notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';

interface Toaster {
  showToast(message: string): void;
  /** Fits a mutation's `onError`. A form shows an ErrorBanner instead. */
  showErrorToast(error: unknown): void;
}

export function useToast(): Toaster {
  const { t } = useTranslation('errors');
  const appearance = { withBorder: true, withCloseButton: false };
  return {
    // Mantine ignores an id that is still on screen, so repeated actions do not stack toasts.
    showToast(message) {
      // Otherwise a series of quick actions covers the page with toasts.
      notifications.clean();
      notifications.show({ ...appearance, id: message, message });
    },
    showErrorToast: (error) =>
      notifications.show({ ...appearance, color: 'red', message: t(getErrorCode(error)) }),
  };
}
