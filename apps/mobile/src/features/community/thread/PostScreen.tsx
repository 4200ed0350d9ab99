import { getPostEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import {
  BackHeader,
  Button,
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  SkeletonRows,
} from '../../../ui';
import { PostSkeletons } from '../PostCard';
import { Thread } from './Thread';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation('community');
  const query = useApiQuery(getPostEndpoint, { params: { id: route.params.postId } });
  const openFeed = (): void => navigation.popTo('Tabs', { screen: 'Community' });
  return (
    <Screen>
      <BackHeader title={t('post')} />
      {query.error?.code === 'not_found' ? (
        <ScrollContent>
          <EmptyState icon={MessageCircleOff} title={t('goneTitle')} message={t('goneMessage')}>
            <Button label={t('backToFeed')} onPress={openFeed} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <QueryView
          query={query}
          skeleton={
            <>
              <PostSkeletons count={1} />
              <Section title={t('comments')}>
                <SkeletonRows rowCount={2} rowHeight={88} />
              </Section>
            </>
          }
        >
          {(post) => <Thread post={post} onRefreshPost={query.refetch} onPostRemoved={openFeed} />}
        </QueryView>
      )}
    </Screen>
  );
}
