import { getThumbnailUrl, moderatePostEndpoint, type ModeratedPost } from '@league/api';
import { useApiMutation, useNow } from '@league/api/react';
import { MINUTE_MS } from '@league/domain';
import { formatAuthorName, formatPostDetails, formatReportReasons } from '@league/locales';
import {
  Anchor,
  Avatar,
  Badge,
  Box,
  Button,
  Group,
  Image,
  Paper,
  Stack,
  Text,
} from '@mantine/core';
import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/use-toast';
import { AuthorMenu } from './AuthorMenu';

interface ModerationButtonProps {
  postId: string;
  action: 'hide' | 'keep' | 'restore';
  isMain?: boolean;
}

function ModerationButton({ postId, action, isMain }: ModerationButtonProps): ReactNode {
  const { t } = useTranslation('community');
  const { showToast, showErrorToast } = useToast();
  const isHidden = action === 'hide';
  const moderatePost = useApiMutation(moderatePostEndpoint, {
    onSuccess: () => showToast(t(isHidden ? 'moderation.hidden' : 'moderation.visible')),
    onError: showErrorToast,
  });
  return (
    <Button
      size="xs"
      variant={isMain ? 'filled' : 'default'}
      loading={moderatePost.isPending}
      onClick={() => moderatePost.mutate({ params: { id: postId }, body: { isHidden } })}
    >
      {t(`moderation.${action}`)}
    </Button>
  );
}

function PostAuthor({ post, name }: { post: ModeratedPost; name: string }): ReactNode {
  const { t, i18n } = useTranslation('consoleCommunity');
  const nowMs = useNow(MINUTE_MS);
  const { photoUrl } = post.author;
  return (
    <Group gap="sm" wrap="nowrap" flex={1}>
      <Avatar aria-hidden name={name} color="green" src={photoUrl && getThumbnailUrl(photoUrl)} />
      <Box>
        <Group gap="2px 8px">
          <Text fw={600}>{name}</Text>
          {post.isAuthorBarred && <Badge color="gray">{t('barredBadge')}</Badge>}
          {post.isHidden && <Badge color="yellow">{t('hiddenBadge')}</Badge>}
        </Group>
        <Text size="sm" c="dimmed">
          {formatPostDetails(i18n, post, nowMs)}
        </Text>
      </Box>
    </Group>
  );
}

function PostContent({ post, name }: { post: ModeratedPost; name: string }): ReactNode {
  const { t, i18n } = useTranslation(['consoleCommunity', 'community']);
  return (
    <Stack gap="sm" flex="1 1 320px">
      {post.parentBody && (
        <Text size="sm" c="dimmed" lineClamp={1}>
          {t('commentOn', { body: post.parentBody })}
        </Text>
      )}
      <Text style={{ whiteSpace: 'pre-wrap' }}>{post.body}</Text>
      {post.imageUrl && (
        <Anchor href={post.imageUrl} target="_blank" w={240}>
          <Image
            src={getThumbnailUrl(post.imageUrl)}
            alt={t('community:photoBy', { name })}
            h={180}
            radius="md"
            loading="lazy"
          />
        </Anchor>
      )}
      {post.reportReasons.length > 0 && (
        <Group gap="xs">
          {formatReportReasons(i18n, post.reportReasons).map((label) => (
            <Badge key={label} color="red" leftSection={<Flag size={13} />}>
              {label}
            </Badge>
          ))}
        </Group>
      )}
    </Stack>
  );
}

export function ModeratedPostCard({ post }: { post: ModeratedPost }): ReactNode {
  const { i18n } = useTranslation();
  const name = formatAuthorName(i18n, post.author);
  const isReported = post.reportReasons.length > 0;
  return (
    <Paper component="article" aria-label={name} p="md" style={{ overflowWrap: 'anywhere' }}>
      <Group gap="sm" wrap="nowrap" align="flex-start" mb="sm">
        <PostAuthor post={post} name={name} />
        <AuthorMenu post={post} />
      </Group>
      <Group gap="sm" align="flex-end">
        <PostContent post={post} name={name} />
        <Group gap="xs" wrap="nowrap" ml="auto">
          {isReported && <ModerationButton postId={post.id} action="keep" />}
          <ModerationButton
            postId={post.id}
            action={post.isHidden ? 'restore' : 'hide'}
            isMain={isReported}
          />
        </Group>
      </Group>
    </Paper>
  );
}
