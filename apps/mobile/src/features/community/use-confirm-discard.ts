import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('community');
  const confirm = useConfirm();
  return () =>
    confirm({ title: t('discardTitle'), confirmLabel: t('discard'), isDestructive: true });
}
