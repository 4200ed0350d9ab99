import type { ApiError } from '@league/api';
import { CircleAlert, CloudOff, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import classes from './ui.module.css';

/** Options for a query whose scores or tables can change while the page is open. */
export const POLLING_OPTIONS = { refetchInterval: 15_000 };

export function UnavailableState({ message }: { message: string }): ReactNode {
  const { t } = useTranslation(['common', 'publicPages']);
  return (
    <EmptyState icon={Lock} title={t('unavailable')} message={message}>
      <a className="button primary" href="/">
        {t('publicPages:findLeague')}
      </a>
    </EmptyState>
  );
}

function LoadFailure({ error, onRetry }: { error: ApiError; onRetry(): void }): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  if (!error.isRetryable) return <UnavailableState message={t('errors:not_found')} />;
  return (
    <EmptyState
      icon={error.isTransportFailure ? CloudOff : CircleAlert}
      title={t(error.isTransportFailure ? 'offline' : 'loadFailed')}
      message={t(`errors:${error.code}`)}
    >
      <button className="button primary" onClick={onRetry}>
        {t('retry')}
      </button>
    </EmptyState>
  );
}

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('loading')} className="card">
      {['55%', '40%', '62%', '48%', '35%'].map((width) => (
        <div key={width} className="row">
          <div className={classes.skeleton} style={{ width }} />
        </div>
      ))}
    </div>
  );
}

export function PageSkeleton(): ReactNode {
  return (
    <>
      <div className={classes.headerSkeleton} />
      <div className="container page">
        <ListSkeleton />
      </div>
    </>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch(): Promise<unknown> };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The first-load, error and denied states around loaded content. */
export function QueryView<Data>({
  query: { data, error, refetch },
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (data !== undefined && (!error || error.isRetryable)) return children(data);
  return error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : skeleton;
}
