import { listBlockedUsersEndpoint, unblockUserEndpoint, type BlockedUser } from '@league/api';
import { useApiMutation, useApiPagedQuery } from '@league/api/react';
import { formatAuthorName } from '@league/locales';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BackHeader,
  Button,
  CardSegment,
  EmptyState,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SkeletonRows,
  Text,
  useToast,
} from '../../ui';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t, i18n } = useTranslation('community');
  const { showErrorToast } = useToast();
  const unblockUser = useApiMutation(unblockUserEndpoint, { onError: showErrorToast });
  const name = formatAuthorName(i18n, user);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={
        <Button
          variant="subtle"
          size="small"
          label={t('blockedUsers.unblock')}
          aria-label={t('blockedUsers.unblockName', { name })}
          isLoading={unblockUser.isPending}
          onPress={() => unblockUser.mutate({ params: { id: user.id } })}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('community');
  const query = useApiPagedQuery(listBlockedUsersEndpoint, {});
  const introduction = <Text color="textMuted">{t('blockedUsers.message')}</Text>;
  return (
    <Screen>
      <BackHeader title={t('blockedUsers.title')} />
      <QueryView
        query={query}
        skeleton={
          <>
            {introduction}
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {(users) => (
          <PagedList
            query={query}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === users.length - 1}>
                <BlockedUserRow key={item.id} user={item} />
              </CardSegment>
            )}
            ListHeaderComponent={users.length > 0 ? introduction : null}
            ListHeaderComponentStyle={{ paddingBottom: 12 }}
            ListEmptyComponent={
              <EmptyState
                icon={Ban}
                title={t('blockedUsers.emptyTitle')}
                message={t('blockedUsers.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
