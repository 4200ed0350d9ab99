import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormModalProps } from './FormModal';
import { NavigationGuard } from './NavigationGuard';
import { StickyBar } from './StickyBar';

interface SaveBarProps {
  mutation: FormModalProps['mutation'];
  onDiscard(): void;
}

/** Mount it in a form while that has unsaved changes. Leaving the page then asks first. */
export function SaveBar({ mutation, onDiscard }: SaveBarProps): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <StickyBar error={mutation.error}>
      <Text size="sm" fw={600} mr="auto" visibleFrom="xs">
        {t('unsaved.status')}
      </Text>
      <Button variant="default" disabled={mutation.isPending} onClick={onDiscard}>
        {t('unsaved.discard')}
      </Button>
      <Button type="submit" loading={mutation.isPending}>
        {t('unsaved.save')}
      </Button>
      <NavigationGuard />
    </StickyBar>
  );
}
