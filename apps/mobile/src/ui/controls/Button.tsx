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
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { text: 'onPrimary', background: 'primary' },
  subtle: { text: 'primary', background: 'primarySubtle' },
  outline: { text: 'text', background: 'surface', border: 'border' },
  danger: { text: 'danger', background: 'dangerSubtle' },
  link: { text: 'primary' },
  primaryOnKit: { text: 'onWhite', background: 'onKit', border: 'onKit' },
  outlineOnKit: { text: 'onKit', border: 'onKit' },
} satisfies Record<string, Appearance>;

/** `small` is a pill inside a row or card, and `large` is for the Match Console. */
type ButtonSize = 'small' | 'medium' | 'large';

const ICON_SIZES: Record<ButtonSize, number> = { small: 16, medium: 18, large: 22 };

function Spinner({ color }: { color: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useUnistyles().theme.colors[color]} />;
}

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
  const disabledAppearance: Appearance =
    variant === 'link'
      ? { text: 'textMuted' }
      : { text: 'textMuted', background: 'surfaceMuted', border: 'border' };
  const appearance: Appearance = disabled ? disabledAppearance : APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={size === 'small' ? 4 : undefined}
      {...props}
      style={[
        styles.button,
        styles.appearance(appearance, size),
        size === 'small' && styles.small,
        grow && styles.grow,
        disabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={appearance.text} />}
      {!isLoading && icon && <Icon icon={icon} size={ICON_SIZES[size]} color={appearance.text} />}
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
    borderRadius: theme.radii.card,
  },
  appearance: ({ background, border }: Appearance, size: ButtonSize) => ({
    minHeight: {
      small: theme.touchTarget - 8,
      medium: theme.touchTarget + 4,
      large: theme.consoleTouchTarget,
    }[size],
    paddingHorizontal: background || border ? 16 : 4,
    backgroundColor: background ? theme.colors[background] : 'transparent',
    borderWidth: background || border ? Math.max(border ? 1 : 0, theme.outlineWidth) : 0,
    borderColor: theme.colors[border ?? 'border'],
  }),
  small: { gap: 4, borderRadius: theme.radii.sheet },
  grow: { flex: 1 },
  // Sun mode has no muted colours.
  disabled: {
    borderStyle: theme.isHighContrast ? 'dashed' : 'solid',
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
  },
}));
