import { formatDate } from '@league/locales';
import { CloudOff, Info, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './ui.module.css';

interface NoticeProps {
  icon?: LucideIcon;
  children: string;
}

export function Notice({ icon: Icon = Info, children }: NoticeProps): ReactNode {
  return (
    <p role="status" className={classes.notice}>
      <Icon aria-hidden size={18} />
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
  return <Notice icon={CloudOff}>{t('lastUpdated', { time })}</Notice>;
}
