import type { ReactNode } from 'react';
import { Text, type TextProps } from '../content/Text';

/** Small text on a KitGradient. */
export function KitCaption(props: TextProps): ReactNode {
  return (
    <Text variant="caption" weight="medium" color="onKit" maxFontSizeMultiplier={1.3} {...props} />
  );
}
