import type { ReactNode } from 'react';
import { Text, type TextProps } from '../content/Text';
import { useAnnouncement } from './use-announcement';

interface AlertTextProps extends Pick<TextProps, 'align' | 'color'> {
  message: string;
}

/** Why an input or an action was refused, beside it. */
export function AlertText({ message, color = 'danger', align }: AlertTextProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" weight="medium" color={color} align={align}>
      {message}
    </Text>
  );
}
