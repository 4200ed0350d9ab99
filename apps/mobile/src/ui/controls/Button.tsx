import type { ColorName } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Appearance {
  text: ColorName;
  background: ColorName | null;
  borderWidth?: number;
}

const APPEARANCES = {
  primary: { text: 'onPrimary', background: 'primary' },
  subtle: { text: 'primary', background: 'primarySubtle' },
  outline: { text: 'text', background: 'surface', borderWidth: 1 },
  danger: { text: 'danger', background: 'dangerSubtle' },
  link: { text: 'primary', background: null },
} satisfies Record<string, Appearance>;

/** `small` is a pill inside a row or card, and `large` is for the Match Console. */
type ButtonSize = 'small' | 'medium' | 'large';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof APPEARANCES;
  size?: ButtonSize;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Shares the width of a Row equally with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { theme } = useUnistyles();
  const disabledAppearance: Appearance =
    variant === 'link'
      ? { text: 'textMuted', background: null }
      : { text: 'textMuted', background: 'surfaceMuted', borderWidth: 1 };
  const appearance: Appearance = disabled ? disabledAppearance : APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={size === 'small' ? 4 : undefined}
      {...props}
      style={[styles.button, styles.appearance(appearance, size), grow && styles.grow, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[appearance.text]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={size === 'large' ? 22 : 18} color={appearance.text} />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        color={appearance.text}
        align="center"
        // Buttons that share a row have no room for a word at the largest text sizes.
        maxFontSizeMultiplier={size === 'medium' && !grow ? 2 : 1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 6,
    borderColor: theme.colors.border,
  },
  appearance: ({ background, borderWidth = 0 }: Appearance, size: ButtonSize) => ({
    minHeight: {
      small: theme.touchTarget - 8,
      medium: theme.touchTarget + 4,
      large: theme.consoleTouchTarget,
    }[size],
    paddingHorizontal: background ? 16 : 4,
    borderRadius: size === 'small' ? theme.radii.sheet : theme.radii.card,
    backgroundColor: background ? theme.colors[background] : 'transparent',
    borderWidth: background ? Math.max(borderWidth, theme.outlineWidth) : 0,
  }),
  grow: { flex: 1 },
}));
