import { Group, Paper, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorBanner } from './Banner';

interface StickyBarProps {
  /** Why the last submission failed. */
  error: Error | null;
  /** A status or an option, then the buttons. */
  children: ReactNode;
}

/** Keeps the submit button of a long page in view. */
export function StickyBar({ error, children }: StickyBarProps): ReactNode {
  return (
    <Paper
      pos="sticky"
      bottom={12}
      px="md"
      py="sm"
      bd="1px solid var(--color-border-strong)"
      style={{ zIndex: 3 }}
    >
      <Stack gap="xs">
        <ErrorBanner error={error} />
        <Group justify="flex-end" gap="xs" className="actions">
          {children}
        </Group>
      </Stack>
    </Paper>
  );
}
