import { listPostsEndpoint, type Community, type Post } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import { Banner, Column, EmptyState, PagedList, QueryView, SkeletonRows } from '../../ui';
import { PostComposer } from './composer/PostComposer';
import { PostMenuSheet } from './menu/PostMenuSheet';
import { CardSeparator, FeedCard, PostSkeletons } from './PostCard';

function FeedHeader({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation(['community', 'errors']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  const { id: leagueId, reportedCount, isBarred } = community;
  return (
    <Column gap={12}>
      {reportedCount > 0 && (
        <Banner
          tone="warning"
          icon={Flag}
          message={t('moderation.reportedCount', { count: reportedCount })}
          action={{
            label: t('moderation.review'),
            onPress: () => navigate('ReportedPosts', { leagueId }),
          }}
        />
      )}
      {isBarred && <Banner tone="warning" icon={Ban} message={t('errors:posting_barred')} />}
      {user && !isBarred && <PostComposer user={user} leagueId={leagueId} />}
    </Column>
  );
}

export function Feed({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation('community');
  const query = useApiPagedQuery(listPostsEndpoint, { params: { id: community.id } });
  const [menuPost, setMenuPost] = useState<Post>();
  return (
    <>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonRows rowCount={1} />
            <PostSkeletons />
          </>
        }
      >
        {() => (
          <PagedList
            query={query}
            getItemType={(post) => (post.imageUrl ? 'image' : 'text')}
            renderItem={({ item }) => <FeedCard post={item} onOpenMenu={setMenuPost} />}
            ItemSeparatorComponent={CardSeparator}
            ListHeaderComponent={<FeedHeader community={community} />}
            ListHeaderComponentStyle={{ paddingBottom: 12 }}
            ListEmptyComponent={
              <EmptyState
                icon={MessagesSquare}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {menuPost && <PostMenuSheet post={menuPost} onClose={() => setMenuPost(undefined)} />}
    </>
  );
}
