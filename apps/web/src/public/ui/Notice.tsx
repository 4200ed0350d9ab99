import { formatDate } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './ui.module.css';

export function Notice({ children }: { children: string }): ReactNode {
  return (
    <p role="status" className={classes.notice}>
      {children}
    </p>
  );
}

/** Says how old the content is. Renders nothing unless its last refetch failed. */
export function OfflineNotice({
  query,
}: {
  query: { error: Error | null; dataUpdatedAt: number };
}): ReactNode {
  const { t, i18n } = useTranslation();
  if (!query.error) return null;
  const time = formatDate(query.dataUpdatedAt, 'time', { language: i18n.language });
  return <Notice>{t('lastUpdated', { time })}</Notice>;
}
