import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Renders nothing without a value. */
export function LabelledValue({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (!value) return null;
  return (
    <div>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text component="div" size="sm" style={{ whiteSpace: 'pre-wrap' }}>
        {value}
      </Text>
    </div>
  );
}
