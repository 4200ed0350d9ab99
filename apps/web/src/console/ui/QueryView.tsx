import type { ApiError } from '@league/api';
import { formatDate, joinDetails } from '@league/locales';
import { Button, Group, Paper, Skeleton, Stack } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import { CircleAlert, CloudOff, Lock } from 'lucide-react';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/** True inside a QueryView that shows "Last updated", so that its sections do not repeat it. */
const OfflineBannerContext = createContext(false);

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Paper px="md" py={4}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} h={52} wrap="nowrap">
          <Skeleton circle height={24} />
          <Skeleton height={12} width={index % 2 === 0 ? '40%' : '28%'} />
          <Skeleton height={12} width="14%" ml="auto" />
        </Group>
      ))}
    </Paper>
  );
}

/** For content that includes its PageHeader. */
export function PageSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={64} width="40%" />
      <SkeletonRows />
    </>
  );
}

export function NotFound(): ReactNode {
  const { t } = useTranslation(['common', 'consoleShell']);
  return (
    <EmptyState icon={Lock} title={t('unavailable')} message={t('consoleShell:notFound')}>
      <Button component={Link} to="/">
        {t('consoleShell:allLeagues')}
      </Button>
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: ApiError | null;
    dataUpdatedAt: number;
    refetch(): Promise<unknown>;
  };
  /** Placeholders in the shape of the content; a table by default. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The first-load, error, denied and offline states of a page or section. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t, i18n } = useTranslation(['common', 'errors']);
  const hasOuterBanner = useContext(OfflineBannerContext);
  const { data, error } = query;
  if (error && !error.isRetryable) return <NotFound />;
  if (data !== undefined) {
    const time = formatDate(query.dataUpdatedAt, 'time', { language: i18n.language });
    return (
      <OfflineBannerContext value={hasOuterBanner || error !== null}>
        {error && !hasOuterBanner && (
          <Banner color="yellow" icon={CloudOff}>
            {joinDetails(t('lastUpdated', { time }), error.isTransportFailure && t('offline'))}
          </Banner>
        )}
        {children(data)}
      </OfflineBannerContext>
    );
  }
  if (!error)
    return (
      <Stack role="progressbar" aria-label={t('loading')}>
        {skeleton}
      </Stack>
    );
  const isOffline = error.isTransportFailure;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'offline' : 'loadFailed')}
      message={t(`errors:${error.code}`)}
    >
      <Button onClick={() => void query.refetch()}>{t('retry')}</Button>
    </EmptyState>
  );
}
