import type { ColorName } from '@league/theme';
import type { ReactNode } from 'react';
import { getSingleWordProps } from '../content/single-word-props';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  /** For a long list of names: the title keeps to two lines and the subtitle to one. */
  isTruncated?: boolean;
}

/** The title and subtitle of a row. They take the width that the row's other parts leave. */
export function RowText({
  title,
  subtitle,
  isTruncated,
  titleColor,
}: RowTextProps & { titleColor?: ColorName }): ReactNode {
  return (
    <Column grow>
      <Text
        weight="medium"
        color={titleColor}
        numberOfLines={isTruncated ? 2 : undefined}
        {...getSingleWordProps(title)}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={isTruncated ? 1 : undefined}
          {...getSingleWordProps(subtitle)}
        >
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
