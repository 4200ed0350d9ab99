import { barUserEndpoint, type ModeratedPost } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatAuthorName } from '@league/locales';
import { Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonModal } from '../../ui/ReasonModal';
import { RowMenu } from '../../ui/RowMenu';
import { useToast } from '../../ui/use-toast';

function BarAuthorModal({ post, onClose }: { post: ModeratedPost; onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation('consoleCommunity');
  const { showToast } = useToast();
  const name = formatAuthorName(i18n, post.author);
  const params = { id: post.leagueId, userId: post.author.id };
  const barUser = useApiMutation(barUserEndpoint, {
    onSuccess() {
      showToast(t('barred', { name }));
      onClose();
    },
  });
  return (
    <ReasonModal
      title={t('barTitle', { name })}
      description={t('barMessage')}
      submitLabel={t('bar')}
      isDestructive
      mutation={barUser}
      onSubmit={(reason) => barUser.mutate({ params, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function AuthorMenu({ post }: { post: ModeratedPost }): ReactNode {
  const { t, i18n } = useTranslation('consoleCommunity');
  const [isBarring, barDialog] = useDisclosure();
  const canBar = !post.isAuthorBarred && post.author.role !== 'organizer';
  return (
    <>
      <RowMenu name={formatAuthorName(i18n, post.author)}>
        <Menu.Item color="red" disabled={!canBar} onClick={barDialog.open}>
          {t('bar')}
        </Menu.Item>
      </RowMenu>
      {isBarring && <BarAuthorModal post={post} onClose={barDialog.close} />}
    </>
  );
}
