import { Text, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLeague } from '../../shell/league-context';

/** A text field, because a number field accepts only the decimal separator of the browser. */
export function AmountInput(props: TextInputProps): ReactNode {
  const { currency } = useLeague();
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      placeholder="0"
      maxLength={24}
      rightSectionWidth={48}
      rightSectionPointerEvents="none"
      rightSection={
        <Text size="xs" c="dimmed">
          {currency}
        </Text>
      }
      {...props}
      onFocus={(event) => event.currentTarget.select()}
    />
  );
}
