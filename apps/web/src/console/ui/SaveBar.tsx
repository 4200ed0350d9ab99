import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './Banner';
import type { FormModalProps } from './FormModal';
import { NavigationGuard } from './NavigationGuard';

interface SaveBarProps {
  mutation: FormModalProps['mutation'];
  onDiscard(): void;
}

/** Mount it in a form while that has unsaved changes. Leaving the page then asks first. */
export function SaveBar({ mutation, onDiscard }: SaveBarProps): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <Paper
      pos="sticky"
      bottom={12}
      p="sm"
      bd="1px solid var(--color-border-strong)"
      style={{ zIndex: 3 }}
    >
      <Stack gap="xs">
        <ErrorBanner error={mutation.error} />
        <Group justify="flex-end" gap="xs">
          <Text size="sm" fw={600} mr="auto" pl={4} visibleFrom="xs">
            {t('unsaved.status')}
          </Text>
          <Button variant="default" disabled={mutation.isPending} onClick={onDiscard}>
            {t('unsaved.discard')}
          </Button>
          <Button type="submit" loading={mutation.isPending}>
            {t('unsaved.save')}
          </Button>
        </Group>
      </Stack>
      <NavigationGuard />
    </Paper>
  );
}
