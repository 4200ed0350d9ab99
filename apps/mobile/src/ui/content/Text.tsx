import type { ColorName } from '@league/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FONT_FAMILIES } from '../theme/themes';

type Weight = keyof typeof FONT_FAMILIES;
type Alignment = 'auto' | 'center' | 'right';

/** `maxScale` caps the system's text size where the text is large already or its box is fixed. */
const VARIANTS = {
  display: { size: 34, weight: 'condensed', maxScale: 1.3 },
  title: { size: 26, weight: 'condensed', maxScale: 1.3 },
  numeral: { size: 20, weight: 'condensed', maxScale: 1.3 },
  heading: { size: 17, weight: 'semibold', maxScale: 1.8 },
  body: { size: 15, weight: 'regular', maxScale: 2 },
  caption: { size: 13, weight: 'regular', maxScale: 2 },
  micro: { size: 11, weight: 'medium', maxScale: 1.2 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: Weight;
  /** Replaces the variant's size, for scores, clocks and shirt numbers. */
  size?: number;
  align?: Alignment;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  size,
  align = 'auto',
  style,
  ...props
}: TextProps): ReactNode {
  const defaults = VARIANTS[variant];
  const isCondensed = (weight ?? defaults.weight) === 'condensed';
  const lineHeightRatio = isCondensed ? 1.2 : 1.35;
  // Inter's tabular figures also widen hyphens, so words go without them.
  const isTabular = isCondensed || !/[a-z]/i.test(String(props.children));
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      {...props}
      style={[
        styles[weight ?? defaults.weight],
        styles.text(size ?? defaults.size, lineHeightRatio, color, align),
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  regular: { fontFamily: theme.isHighContrast ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular },
  medium: { fontFamily: theme.isHighContrast ? FONT_FAMILIES.semibold : FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  condensed: { fontFamily: FONT_FAMILIES.condensed },
  tabular: { fontVariant: ['tabular-nums'] },
  text: (size: number, lineHeightRatio: number, color: ColorName, align: Alignment) => ({
    flexShrink: 1,
    color: theme.colors[color],
    fontSize: Math.round(size * theme.textScale),
    lineHeight: Math.round(size * theme.textScale * lineHeightRatio),
    textAlign: align,
  }),
}));
