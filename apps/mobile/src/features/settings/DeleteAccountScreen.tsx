import { getErrorCode } from '@league/api';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Shirt from 'lucide-react-native/icons/shirt';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useServices, useSession } from '../../services/services-context';
import { countUnsentItems } from '../../sync/stored-match';
import {
  BackHeader,
  Button,
  ErrorBanner,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  Section,
  Text,
  useConfirm,
  useToast,
} from '../../ui';
import { formatEmail } from '../sign-in/format-email';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['accountDeletion', 'common']);
  const { device, accountDeletion } = useServices();
  const { links, serverUrl } = device;
  const { user } = useSession();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const { showToast } = useToast();
  // useApiMutation would refetch every query with the revoked token and report an expired session.
  const deleteAccount = useMutation({
    mutationFn: accountDeletion.deleteAccount,
    onSuccess: () => showToast(t('doneTitle')),
  });

  async function confirmDeletion(): Promise<void> {
    const count = countUnsentItems(outbox.matches.getState());
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: count > 0 ? t('unsentWarning', { count }) : t('confirmMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScrollContent>
        <Text>{t('introduction', { email: user && formatEmail(user.email) })}</Text>
        <Section title={t('deletedTitle')}>
          <RowCard>
            <ListRow icon={User} title={t('deleted.account')} />
            <ListRow icon={Shirt} title={t('deleted.player')} />
            <ListRow icon={MessagesSquare} title={t('deleted.community')} />
            <ListRow icon={Bell} title={t('deleted.follows')} />
          </RowCard>
        </Section>
        <Section title={t('keptTitle')}>
          <RowCard>
            <ListRow icon={Trophy} title={t('kept')} />
          </RowCard>
        </Section>
        <ErrorBanner error={deleteAccount.error} />
        {getErrorCode(deleteAccount.error) === 'last_organizer' && (
          <Button
            variant="outline"
            label={t('openConsole')}
            onPress={() => links.openUrl(`${serverUrl}/console`)}
          />
        )}
        <Button
          variant="danger"
          label={t('submit')}
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      </ScrollContent>
    </Screen>
  );
}
