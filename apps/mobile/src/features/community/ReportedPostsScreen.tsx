import { listModeratedPostsEndpoint, moderatePostEndpoint, type ModeratedPost } from '@league/api';
import { useApiMutation, useApiPagedQuery } from '@league/api/react';
import { formatReportReasons } from '@league/locales';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  Badge,
  Button,
  EmptyState,
  PagedList,
  QueryView,
  Row,
  Screen,
  useToast,
} from '../../ui';
import { CardSeparator, PostCard, PostSkeletons } from './PostCard';

function ReportedPostCard({ post }: { post: ModeratedPost }): ReactNode {
  const { t, i18n } = useTranslation('community');
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending, variables } = useApiMutation(moderatePostEndpoint, {
    onSuccess: (_, { body }) =>
      showToast(t(body.isHidden ? 'moderation.hidden' : 'moderation.visible')),
    onError: showErrorToast,
  });
  return (
    <PostCard post={post}>
      <Row gap={8} wrap>
        {formatReportReasons(i18n, post.reportReasons).map((label) => (
          <Badge key={label} tone="danger" icon={Flag} label={label} />
        ))}
      </Row>
      <Row gap={8}>
        {[false, true].map((isHidden) => (
          <Button
            key={String(isHidden)}
            grow
            variant={isHidden ? 'primary' : 'outline'}
            label={t(isHidden ? 'moderation.hide' : 'moderation.keep')}
            isLoading={isPending && variables.body.isHidden === isHidden}
            onPress={() => mutate({ params: { id: post.id }, body: { isHidden } })}
          />
        ))}
      </Row>
    </PostCard>
  );
}

export function ReportedPostsScreen({ route }: ScreenProps<'ReportedPosts'>): ReactNode {
  const { t } = useTranslation('community');
  const query = useApiPagedQuery(listModeratedPostsEndpoint, {
    params: { id: route.params.leagueId },
    query: { filter: 'reported' },
  });
  return (
    <Screen>
      <BackHeader title={t('moderation.title')} />
      <QueryView query={query} skeleton={<PostSkeletons count={2} />}>
        {() => (
          <PagedList
            query={query}
            renderItem={({ item }) => <ReportedPostCard key={item.id} post={item} />}
            ItemSeparatorComponent={CardSeparator}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title={t('moderation.emptyTitle')}
                message={t('moderation.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
