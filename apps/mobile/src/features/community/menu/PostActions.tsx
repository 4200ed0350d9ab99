import {
  blockUserEndpoint,
  deletePostEndpoint,
  moderatePostEndpoint,
  type Post,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatAuthorName } from '@league/locales';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/services-context';
import { Button, Column, ErrorBanner, Text, useConfirm, useToast } from '../../../ui';
import { useCommunity } from '../use-communities';

interface ActionProps {
  post: Post;
  onSelectStep(step: 'edit' | 'report'): void;
  onRemoved(message: string): void;
  onClose(): void;
}

function AuthorActions({ post, onSelectStep, onRemoved }: ActionProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const confirm = useConfirm();
  const deletePost = useApiMutation(deletePostEndpoint, {
    onSuccess: () => onRemoved(t('menu.deleted')),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(post.parentId ? 'menu.deleteCommentTitle' : 'menu.deletePostTitle'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePost.mutate({ params: { id: post.id } });
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => onSelectStep('edit')}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('common:delete')}
        isLoading={deletePost.isPending}
        onPress={confirmDeletion}
      />
      <ErrorBanner error={deletePost.error} />
    </>
  );
}

function BlockAction({ post, onRemoved }: ActionProps): ReactNode {
  const { t, i18n } = useTranslation('community');
  const confirm = useConfirm();
  const name = formatAuthorName(i18n, post.author);
  const blockUser = useApiMutation(blockUserEndpoint, {
    onSuccess: () => onRemoved(t('menu.blocked')),
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.blockTitle', { name }),
      message: t('menu.blockMessage'),
      confirmLabel: t('menu.confirmBlock'),
      isDestructive: true,
    });
    if (isConfirmed) blockUser.mutate({ params: { id: post.author.id } });
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Ban}
        label={t('menu.block', { name })}
        isLoading={blockUser.isPending}
        onPress={confirmBlock}
      />
      <ErrorBanner error={blockUser.error} />
    </>
  );
}

function HideAction({ post, onClose }: ActionProps): ReactNode {
  const { t } = useTranslation('community');
  const { showToast } = useToast();
  const moderatePost = useApiMutation(moderatePostEndpoint, {
    onSuccess() {
      showToast(t(post.isHidden ? 'moderation.visible' : 'moderation.hidden'));
      onClose();
    },
  });
  return (
    <>
      <Button
        variant="outline"
        icon={post.isHidden ? Eye : EyeOff}
        label={t(post.isHidden ? 'moderation.restore' : 'moderation.hide')}
        isLoading={moderatePost.isPending}
        onPress={() =>
          moderatePost.mutate({ params: { id: post.id }, body: { isHidden: !post.isHidden } })
        }
      />
      <ErrorBanner error={moderatePost.error} />
    </>
  );
}

export function PostActions(props: ActionProps): ReactNode {
  const { post, onSelectStep } = props;
  const { t } = useTranslation('community');
  const isAuthor = useSession().user?.id === post.author.id;
  const isOrganizer = useCommunity(post.leagueId)?.isOrganizer;
  return (
    <>
      <Text color="textMuted" numberOfLines={2}>
        {post.body}
      </Text>
      <Column gap={8}>
        {isOrganizer && <HideAction {...props} />}
        {!isOrganizer && !isAuthor && (
          <Button
            variant="outline"
            icon={Flag}
            label={t('menu.report')}
            onPress={() => onSelectStep('report')}
          />
        )}
        {isAuthor ? <AuthorActions {...props} /> : <BlockAction {...props} />}
      </Column>
    </>
  );
}
