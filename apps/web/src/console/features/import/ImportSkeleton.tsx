import { Paper } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '../../ui/QueryView';
import { ImportProgress } from './ImportProgress';

/** Stands in for the preview, and says which step it waits for. */
export function ImportSkeleton(props: ComponentProps<typeof ImportProgress>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Paper p="md">
        <ImportProgress {...props} />
      </Paper>
      <div role="progressbar" aria-label={t('loading')}>
        <SkeletonRows />
      </div>
    </>
  );
}
