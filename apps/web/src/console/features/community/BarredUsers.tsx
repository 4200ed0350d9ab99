import { listBarredUsersEndpoint, unbarUserEndpoint, type BarredUser } from '@league/api';
import { useApiMutation, useApiPagedQuery } from '@league/api/react';
import { formatAuthorName, formatDate } from '@league/locales';
import { Button, Text } from '@mantine/core';
import { Ban } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { NextPageButton } from '../../ui/ShowMoreButton';
import { useToast } from '../../ui/use-toast';

function UnbarButton({ user }: { user: BarredUser }): ReactNode {
  const { t, i18n } = useTranslation('consoleCommunity');
  const { showToast, showErrorToast } = useToast();
  const params = { id: useLeague().id, userId: user.id };
  const unbarUser = useApiMutation(unbarUserEndpoint, {
    onSuccess: () => showToast(t('unbarred', { name: formatAuthorName(i18n, user) })),
    onError: showErrorToast,
  });
  return (
    <Button
      size="xs"
      variant="default"
      loading={unbarUser.isPending}
      onClick={() => unbarUser.mutate({ params })}
    >
      {t('unbar')}
    </Button>
  );
}

export function BarredUsers(): ReactNode {
  const { t, i18n } = useTranslation('consoleCommunity');
  const { id, timeZone } = useLeague();
  const query = useApiPagedQuery(listBarredUsersEndpoint, { params: { id } });
  const columns: Column<BarredUser>[] = [
    {
      header: t('person'),
      renderCell: (user) => (
        <>
          <Text fw={600}>{formatAuthorName(i18n, user)}</Text>
          <Text size="sm" c="dimmed">
            {user.reason}
          </Text>
        </>
      ),
    },
    {
      header: t('since'),
      visibleFrom: 'xs',
      renderCell: ({ barredAt }) =>
        formatDate(barredAt, 'dayMonthYear', { language: i18n.language, timeZone }),
    },
    {
      header: t('unbar'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: (user) => <UnbarButton user={user} />,
    },
  ];
  return (
    <>
      <QueryView query={query}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState
              icon={Ban}
              title={t('emptyTitles.barred')}
              message={t('emptyMessages.barred')}
            />
          ) : (
            <DataTable
              label={t('tabs.barred')}
              columns={columns}
              rows={users}
              getRowKey={(user) => user.id}
            />
          )
        }
      </QueryView>
      <NextPageButton label={t('showMore')} query={query} />
    </>
  );
}
