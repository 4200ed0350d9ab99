import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../device/device';
import { useDevice } from '../../services/services-context';

/** Asks in the system's dialog, and resolves with true when the user confirms. */
export function useConfirm(): (options: Omit<ConfirmOptions, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const device = useDevice();
  return (options) => device.showConfirmDialog({ ...options, cancelLabel: t('cancel') });
}

/** Asks before unsaved input is lost. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({ title: t('discardTitle'), confirmLabel: t('discard'), isDestructive: true });
}
