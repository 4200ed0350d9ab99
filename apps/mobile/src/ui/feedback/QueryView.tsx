import type { ApiError } from '@league/api';
import { formatDate, getCalendarDate } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';
import { ClippedContent, ScrollContent } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { NoticeBar } from './NoticeBar';

export interface QueryState<Data> {
  data: Data | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** Says how old cached content is. Renders nothing unless its last refetch failed. */
export function OfflineNotice({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t, i18n } = useTranslation();
  if (!query.error) return null;
  const locale = { language: i18n.language };
  const clockTime = formatDate(query.dataUpdatedAt, 'time', locale);
  const isToday = getCalendarDate(query.dataUpdatedAt) === getCalendarDate(query.errorUpdatedAt);
  const time = isToday
    ? clockTime
    : `${formatDate(query.dataUpdatedAt, 'dayMonth', locale)} ${clockTime}`;
  return <NoticeBar icon={CloudOff} message={t('lastUpdated', { time })} />;
}

function LoadFailure({ error, onRetry }: { error: ApiError; onRetry(): void }): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const navigation = useNavigation();
  const { user } = useSession();
  const message = t(`errors:${error.code}`);
  if (!error.isRetryable) {
    return (
      <EmptyState icon={Lock} title={t('unavailable')} message={message}>
        {!user && <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}
        <Button
          variant="outline"
          label={t('goHome')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </EmptyState>
    );
  }
  const isOffline = error.isTransportFailure;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'offline' : 'loadFailed')}
      message={message}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (query.error) return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Column gap={16} accessible role="progressbar" aria-label={t('loading')}>
      {skeleton}
    </Column>
  );
}

/** Cached data outlasts a failed refetch, but not a refusal. */
function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return !error || error.isRetryable ? data : undefined;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Placeholders in the shape of the content. They get ScrollContent's margins. */
  skeleton: ReactNode;
  /** For content that draws its own header: shown until there is data. The content then places OfflineNotice. */
  fallbackHeader?: ReactNode;
  /** Returns a ScrollContent or a VirtualList. */
  children(data: Data): ReactNode;
}

/** The first-load, error, denied and offline states of a screen. Place it directly in a Screen. */
export function QueryView<Data>({
  query,
  skeleton,
  fallbackHeader,
  children,
}: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return (
      <>
        {!fallbackHeader && <OfflineNotice query={query} />}
        {children(data)}
      </>
    );
  }
  const Content = query.error ? ScrollContent : ClippedContent;
  return (
    <>
      {fallbackHeader}
      <Content>
        <QueryFallback query={query} skeleton={skeleton} />
      </Content>
    </>
  );
}

/** QueryView's states for one part of a ScrollContent, such as a tab under a scrolling header. */
export function QuerySection<Data>({
  query,
  skeleton,
  children,
}: Omit<QueryViewProps<Data>, 'fallbackHeader'>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
