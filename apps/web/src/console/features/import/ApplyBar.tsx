import { Box, Button, Checkbox, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickyBar } from '../../ui/StickyBar';
import { ImportProgress } from './ImportProgress';

interface ApplyBarProps {
  changeCount: number;
  problemCount: number;
  isDisabled: boolean;
  mutation: { isPending: boolean; error: Error | null };
  onApply(): void;
}

export function ApplyBar({
  changeCount,
  problemCount,
  isDisabled,
  mutation,
  onApply,
}: ApplyBarProps): ReactNode {
  const { t } = useTranslation('imports');
  // A count, so that the organizer must agree again when the number of problems changes.
  const [skippedCount, setSkippedCount] = useState(0);
  const isSkipping = skippedCount === problemCount;

  function renderStatus(): ReactNode {
    if (mutation.isPending) return <ImportProgress step="saving" rowCount={changeCount} />;
    if (problemCount > 0 && changeCount > 0) {
      return (
        <Checkbox
          label={t('problems.skip', { count: problemCount })}
          checked={isSkipping}
          onChange={() => setSkippedCount(isSkipping ? 0 : problemCount)}
        />
      );
    }
    return (
      <Text size="sm" c="dimmed">
        {t(changeCount > 0 ? 'apply.hint' : 'apply.nothingNew')}
      </Text>
    );
  }

  return (
    <StickyBar error={mutation.error}>
      <Box flex="1 1 220px">{renderStatus()}</Box>
      {changeCount > 0 && (
        <Button
          disabled={isDisabled || (problemCount > 0 && !isSkipping)}
          loading={mutation.isPending}
          onClick={onApply}
        >
          {t('apply.submit', { count: changeCount })}
        </Button>
      )}
    </StickyBar>
  );
}
