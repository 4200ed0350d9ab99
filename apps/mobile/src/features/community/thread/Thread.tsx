import { listCommentsEndpoint, type Post } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Card,
  CardSegment,
  Column,
  KeyboardAvoidingContent,
  PagedList,
  QuerySection,
  Section,
  SkeletonRows,
  Text,
} from '../../../ui';
import { PostMenuSheet } from '../menu/PostMenuSheet';
import { PostCard } from '../PostCard';
import { PostHeader, type PostProps } from '../PostHeader';
import { ThreadFooter } from './ThreadFooter';

interface ThreadProps {
  post: Post;
  onRefreshPost(): Promise<unknown>;
  onPostRemoved(): void;
}

function CommentRow({ post, onOpenMenu }: PostProps): ReactNode {
  return (
    <Column gap={6} style={styles.comment}>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <Text selectable style={styles.commentBody}>
        {post.body}
      </Text>
    </Column>
  );
}

export function Thread({ post, onRefreshPost, onPostRemoved }: ThreadProps): ReactNode {
  const { t } = useTranslation('community');
  const query = useApiPagedQuery(listCommentsEndpoint, { params: { id: post.id } });
  const listRef = useRef<FlashListRef<Post>>(null);
  const [menuPost, setMenuPost] = useState<Post>();
  const [sentComment, setSentComment] = useState<Post>();
  const lastCommentId = query.data?.at(-1)?.id;

  useEffect(() => {
    if (sentComment) listRef.current?.scrollToEnd();
  }, [sentComment, lastCommentId]);

  return (
    <KeyboardAvoidingContent>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={item.id === lastCommentId}>
            <CommentRow post={item} onOpenMenu={setMenuPost} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column gap={16}>
            <PostCard post={post} onOpenMenu={setMenuPost} />
            <Section title={t('comments')} />
          </Column>
        }
        ListHeaderComponentStyle={{ paddingBottom: 8 }}
        ListEmptyComponent={
          <QuerySection query={query} skeleton={<SkeletonRows rowCount={2} rowHeight={88} />}>
            {() => (
              <Card>
                <Text color="textMuted">{t('noComments')}</Text>
              </Card>
            )}
          </QuerySection>
        }
        onRefresh={() => Promise.all([onRefreshPost(), query.refetch()])}
      />
      <ThreadFooter post={post} onSent={setSentComment} />
      {menuPost && (
        <PostMenuSheet
          post={menuPost}
          onClose={() => setMenuPost(undefined)}
          onRemoved={menuPost.id === post.id ? onPostRemoved : undefined}
        />
      )}
    </KeyboardAvoidingContent>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: 16, paddingVertical: 12 },
  // Aligns with the author's name, to the right of the avatar.
  commentBody: { marginLeft: 44 },
});
