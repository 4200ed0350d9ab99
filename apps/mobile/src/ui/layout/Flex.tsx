import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  padding?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  grow,
  wrap,
  style,
  ...props
}: FlexProps): ReactNode {
  const layout: FlexStyle = {
    gap,
    padding,
    alignItems: align,
    justifyContent: justify,
    ...(grow && { flex: 1 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}
