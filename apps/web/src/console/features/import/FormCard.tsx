import { Box, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface FormCardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormCard({ title, hint, children }: FormCardProps): ReactNode {
  return (
    <Paper p="md">
      <Title order={2}>{title}</Title>
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
      <Box mt="xs">{children}</Box>
    </Paper>
  );
}
