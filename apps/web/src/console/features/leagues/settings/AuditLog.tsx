import { listAuditEntriesEndpoint, type AuditLogEntry } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import { formatDate } from '@league/locales';
import { Text } from '@mantine/core';
import { History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../../shell/league-context';
import { DataTable, type Column } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { ShowMoreButton } from '../../../ui/ShowMoreButton';
import { formatAuditSubject } from './audit-text';

const COLLAPSED_ROW_COUNT = 6;

function AuditTable({ entries }: { entries: AuditLogEntry[] }): ReactNode {
  const { t, i18n } = useTranslation('audit');
  const league = useLeague();
  const locale = useLeagueLocale();
  const columns: Column<AuditLogEntry>[] = [
    {
      header: t('columns.user'),
      width: '31%',
      renderCell: ({ userName, createdAt }) => (
        <>
          <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
            {userName ?? t('deletedUser')}
          </Text>
          <Text size="xs" c="dimmed">
            {formatDate(createdAt, 'dayMonthYear', locale)}, {formatDate(createdAt, 'time', locale)}
          </Text>
        </>
      ),
    },
    {
      header: t('columns.action'),
      renderCell: (entry) => (
        <div style={{ overflowWrap: 'anywhere' }}>
          <Text size="sm" fw={600}>
            {t(`actions.${entry.action}`)}
          </Text>
          <Text size="xs" c="dimmed">
            {formatAuditSubject(i18n, league, entry)}
          </Text>
          {entry.reason && <Text size="xs">{t('quotedReason', { reason: entry.reason })}</Text>}
        </div>
      ),
    },
  ];
  return (
    <DataTable
      label={t('title')}
      columns={columns}
      rows={entries}
      getRowKey={({ id }) => String(id)}
    />
  );
}

export function AuditLog(): ReactNode {
  const { t } = useTranslation('audit');
  const league = useLeague();
  const [isExpanded, setIsExpanded] = useState(false);
  const request = { params: { id: league.id }, query: {} };
  const query = useApiPagedQuery(listAuditEntriesEndpoint, request, { gcTime: 0 });
  const entries = query.data ?? [];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);

  function showMoreEntries(): void {
    if (isExpanded) void query.fetchNextPage();
    else setIsExpanded(true);
  }

  return (
    <>
      <SectionHeader title={t('title')} subtitle={t('hint')} />
      <QueryView query={query}>
        {() =>
          entries.length > 0 ? (
            <AuditTable entries={visibleEntries} />
          ) : (
            <EmptyState icon={History} title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
      </QueryView>
      {(query.hasNextPage || visibleEntries.length < entries.length) && (
        <ShowMoreButton
          label={t('showMore')}
          isLoading={query.isFetchingNextPage}
          onClick={showMoreEntries}
        />
      )}
    </>
  );
}
