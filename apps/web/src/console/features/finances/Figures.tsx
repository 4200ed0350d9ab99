import { Paper, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './finances.module.css';
import { useMoney } from './use-money';

interface FigureProps {
  label: string;
  amountMinorUnits: number;
  detail?: string;
}

export function Figure({ label, amountMinorUnits, detail }: FigureProps): ReactNode {
  const { formatAmount } = useMoney();
  return (
    <Paper role="group" aria-label={label} p="md">
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text
        className={`numeral ${classes.figureAmount}`}
        c={amountMinorUnits < 0 ? 'red' : undefined}
      >
        {formatAmount(amountMinorUnits)}
      </Text>
      {detail && (
        <Text size="xs" c="dimmed">
          {detail}
        </Text>
      )}
    </Paper>
  );
}

/** Three Figures side by side. On a phone the first one takes a row of its own. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.figureRow}>{children}</div>;
}

export function FigureRowSkeleton(): ReactNode {
  return (
    <FigureRow>
      <Skeleton height={112} radius="lg" />
      <Skeleton height={112} radius="lg" />
      <Skeleton height={112} radius="lg" />
    </FigureRow>
  );
}
