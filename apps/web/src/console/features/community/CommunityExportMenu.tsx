import {
  listBarredUsersEndpoint,
  listModeratedPostsEndpoint,
  MODERATION_FILTERS,
  requestAllPages,
  type ModerationFilter,
} from '@league/api';
import { useApi } from '@league/api/react';
import { formatAuthorName, formatReportReasons, getCalendarDate } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';

export function CommunityExportMenu(): ReactNode {
  const { t, i18n } = useTranslation(['consoleCommunity', 'common']);
  const api = useApi();
  const { id, timeZone } = useLeague();

  async function loadPosts(filter: ModerationFilter): Promise<ExportTable> {
    const request = { params: { id }, query: { filter } };
    const posts = await requestAllPages(api, listModeratedPostsEndpoint, request);
    return {
      header: [t('date'), t('person'), t('text'), t('reports')],
      rows: posts.map((post) => [
        getCalendarDate(post.createdAt, timeZone),
        formatAuthorName(i18n, post.author),
        post.body,
        formatReportReasons(i18n, post.reportReasons).join('; '),
      ]),
    };
  }

  async function loadBarredUsers(): Promise<ExportTable> {
    const users = await requestAllPages(api, listBarredUsersEndpoint, { params: { id } });
    return {
      header: [t('person'), t('common:reason'), t('since')],
      rows: users.map((user) => [
        formatAuthorName(i18n, user),
        user.reason,
        getCalendarDate(user.barredAt, timeZone),
      ]),
    };
  }

  const postSources = MODERATION_FILTERS.map((filter) => ({
    title: t(`tabs.${filter}`),
    loadTable: () => loadPosts(filter),
  }));
  return (
    <ExportMenu
      sources={[...postSources, { title: t('tabs.barred'), loadTable: loadBarredUsers }]}
    />
  );
}
