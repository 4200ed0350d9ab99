import type { Post } from '@league/api';
import { useNow } from '@league/api/react';
import { MINUTE_MS } from '@league/domain';
import { formatAuthorName, formatPostDetails } from '@league/locales';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar, Badge, Column, Icon, IconButton, Row, Text } from '../../ui';

export interface PostProps {
  post: Post;
  onOpenMenu?(post: Post): void;
}

/** The author, time and menu of a post or comment, and whether it is hidden. */
export function PostHeader({ post, onOpenMenu }: PostProps): ReactNode {
  const { t, i18n } = useTranslation('community');
  const nowMs = useNow(MINUTE_MS);
  const name = formatAuthorName(i18n, post.author);
  return (
    <>
      <Row gap={12}>
        <Avatar name={name} photoUrl={post.author.photoUrl} size={post.parentId ? 32 : 40} />
        <Column grow>
          <Row gap={4}>
            <Text weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            {post.author.role === 'organizer' && (
              <Icon icon={BadgeCheck} size={16} color="primary" />
            )}
          </Row>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatPostDetails(i18n, post, nowMs)}
          </Text>
        </Column>
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            label={t('menu.open', { name })}
            color="textMuted"
            style={styles.menuButton}
            onPress={() => onOpenMenu(post)}
          />
        )}
      </Row>
      {post.isHidden && (
        <Row>
          <Badge tone="warning" icon={EyeOff} label={t('hidden')} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ menuButton: { margin: -10 } });
