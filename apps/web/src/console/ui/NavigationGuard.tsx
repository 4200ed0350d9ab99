import { useBlocker } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal } from './FormModal';

const BLOCKER_OPTIONS = { shouldBlockFn: () => true, withResolver: true } as const;

/** While mounted, it asks before a navigation or a reload discards unsaved input. */
export function NavigationGuard(): ReactNode {
  const { t } = useTranslation('consoleShell');
  const blocker = useBlocker(BLOCKER_OPTIONS);
  if (blocker.status !== 'blocked') return null;
  return (
    <FormModal
      title={t('unsaved.title')}
      description={t('unsaved.message')}
      submitLabel={t('unsaved.leave')}
      isDestructive
      mutation={{ isPending: false, error: null }}
      onSubmit={blocker.proceed}
      onClose={blocker.reset}
    />
  );
}
