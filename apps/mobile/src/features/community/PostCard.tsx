import { getThumbnailUrl, type Post } from '@league/api';
import { formatAuthorName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Column, Icon, Row, ServerImage, Skeleton, Text, Touchable } from '../../ui';
import { PostHeader, type PostProps } from './PostHeader';

const PREVIEW_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 9 / 16;
const PREVIEW_LINE_COUNT = 8;

/** A preview is cropped to a fixed shape, so that the feed never shifts while images load. */
function PostImage({ post, isPreview }: { post: Post; isPreview?: boolean }): ReactNode {
  const { t, i18n } = useTranslation('community');
  const [aspectRatio, setAspectRatio] = useState(PREVIEW_ASPECT_RATIO);
  if (!post.imageUrl) return null;
  return (
    <View style={styles.imageFrame}>
      <ServerImage
        path={isPreview ? getThumbnailUrl(post.imageUrl) : post.imageUrl}
        accessible={!isPreview}
        accessibilityLabel={t('photoBy', { name: formatAuthorName(i18n, post.author) })}
        contentFit={isPreview ? 'cover' : 'contain'}
        style={{ aspectRatio: isPreview ? PREVIEW_ASPECT_RATIO : aspectRatio }}
        onLoad={({ source }) =>
          setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
        }
      />
    </View>
  );
}

/** A post in full, followed by `children`. */
export function PostCard({
  post,
  onOpenMenu,
  children,
}: PostProps & { children?: ReactNode }): ReactNode {
  return (
    <Card>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <Text selectable>{post.body}</Text>
      <PostImage post={post} />
      {children}
    </Card>
  );
}

/** The preview of a post, which opens it with its comments. */
export function FeedCard({ post, onOpenMenu }: PostProps): ReactNode {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  const count = post.commentCount;
  return (
    <Card>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <Touchable hitSlop={{ bottom: 16 }} onPress={() => navigate('Post', { postId: post.id })}>
        <Column gap={12}>
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.body}</Text>
          <PostImage post={post} isPreview />
          <Row gap={6}>
            <Icon icon={MessageCircle} size={18} color="primary" />
            <Text variant="caption" weight="semibold" color="primary">
              {count > 0 ? t('commentCount', { count }) : t('addComment')}
            </Text>
          </Row>
        </Column>
      </Touchable>
    </Card>
  );
}

export function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function PostSkeletons({ count = 3 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Row gap={12}>
        <Skeleton width={40} height={40} radius={20} />
        <Column grow gap={8}>
          <Skeleton width="45%" height={12} />
          <Skeleton width="30%" height={10} />
        </Column>
      </Row>
      <Skeleton height={12} />
      <Skeleton width="70%" height={12} />
      <Skeleton width="28%" height={12} />
    </Card>
  ));
}

const styles = StyleSheet.create((theme) => ({
  imageFrame: {
    overflow: 'hidden',
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.surfaceMuted,
  },
  separator: { height: 12 },
}));
