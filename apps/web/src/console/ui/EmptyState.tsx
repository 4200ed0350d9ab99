import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { PitchDrawing } from '../../shared/PitchDrawing';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What will appear here, or what went wrong. */
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Paper px="md" py={48}>
      <Stack align="center" ta="center" gap={6} maw={420} mx="auto">
        <PitchDrawing icon={icon} />
        <Title order={2} className="numeral" fz={26} mt="sm">
          {title}
        </Title>
        <Text c="dimmed" style={{ textWrap: 'balance' }}>
          {message}
        </Text>
        {children && (
          <Group justify="center" gap="xs" mt="sm">
            {children}
          </Group>
        )}
      </Stack>
    </Paper>
  );
}

/** The empty state of a secondary section, without the drawing. */
export function EmptySection({ message }: { message: string }): ReactNode {
  return (
    <Paper p="lg" c="dimmed" fz="sm" ta="center">
      {message}
    </Paper>
  );
}
