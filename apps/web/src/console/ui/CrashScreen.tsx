import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Replaces a page that threw while rendering, or whose code failed to load. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={t('crashTitle')} message={t('crashMessage')}>
      <Button onClick={() => location.reload()}>{t('retry')}</Button>
    </EmptyState>
  );
}
