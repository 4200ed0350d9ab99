import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useServices } from '../../services/services-context';
import { countUnsentItems } from '../../sync/stored-match';
import { ListRow, useConfirm } from '../../ui';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'outbox']);
  const { session } = useServices();
  const outbox = useOutbox();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const count = countUnsentItems(outbox.matches.getState());
    const isConfirmed = await confirm({
      title: t('signOutTitle'),
      message: count > 0 ? t('outbox:signOutWarning', { count }) : undefined,
      isDestructive: count > 0,
      confirmLabel: t('common:signOut'),
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <ListRow icon={LogOut} title={t('common:signOut')} trailing={null} onPress={confirmSignOut} />
  );
}
