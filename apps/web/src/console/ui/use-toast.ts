import { getErrorCode } from '@league/api';
import { notifications, notificationsStore } from '@mantine/notifications';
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
    showToast(message) {
      // Only errors stay, or a series of quick actions would cover the page with toasts.
      notifications.updateState(notificationsStore, (toasts) =>
        toasts.filter(({ color }) => color === 'red'),
      );
      notifications.show({ ...appearance, id: message, message });
    },
    showErrorToast: (error) =>
      notifications.show({ ...appearance, color: 'red', message: t(getErrorCode(error)) }),
  };
}
