import { Box, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './form-card.module.css';

interface FormCardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormCard({ title, hint, children }: FormCardProps): ReactNode {
  return (
    <Paper p="md" className={classes.formCard}>
      <Box>
        <Title order={2}>{title}</Title>
        {hint && (
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        )}
      </Box>
      {children}
    </Paper>
  );
}
