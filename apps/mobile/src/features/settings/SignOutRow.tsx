import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { ListRow, useConfirm } from '../../ui';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { session } = useServices();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOutTitle'),
      confirmLabel: t('common:signOut'),
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <ListRow icon={LogOut} title={t('common:signOut')} trailing={null} onPress={confirmSignOut} />
  );
}
