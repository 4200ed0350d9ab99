import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const STEPS = ['reading', 'checking', 'saving'] as const;

interface ImportProgressProps {
  step: (typeof STEPS)[number];
  /** Unknown while the file is being read. */
  rowCount?: number;
}

/** One segment for each step. A step is one call or transaction, so it has no percentage. */
export function ImportProgress({ step, rowCount = 0 }: ImportProgressProps): ReactNode {
  const { t } = useTranslation('imports');
  const stepIndex = STEPS.indexOf(step);
  return (
    <>
      <Group role="status" justify="space-between" gap="0 12px" mb={6}>
        <Text size="sm" fw={600}>
          {t(`progress.${step}`, { count: rowCount })}
        </Text>
        <Text size="sm" c="dimmed">
          {t('progress.step', { number: stepIndex + 1, total: STEPS.length })}
        </Text>
      </Group>
      <Group aria-hidden gap={4} grow>
        {STEPS.map((name, index) => (
          <Progress key={name} value={index <= stepIndex ? 100 : 0} animated={name === step} />
        ))}
      </Group>
    </>
  );
}
