import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { AlertText } from '../feedback/AlertText';
import { Column } from '../layout/Flex';
import { FONT_FAMILIES } from '../theme/themes';

const MAX_FONT_SCALE = 2;

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  hint?: string;
  error?: string | null;
  /** Large, spaced characters, for a code or a number. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isCode,
  style,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={6}>
      <Text variant="caption" weight="semibold" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.placeholder}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={isCode ? 1.3 : MAX_FONT_SCALE}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          props.multiline && styles.multiline(Math.min(fontScale, MAX_FONT_SCALE)),
          isCode && styles.code,
          style,
        ]}
      />
      {error ? <AlertText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: theme.touchTarget + 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: theme.radii.control,
    borderWidth: Math.max(1, theme.outlineWidth),
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surface,
    color: theme.colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: Math.round(17 * theme.textScale),
  },
  focused: {
    borderColor: theme.colors.primary,
    outlineColor: theme.colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
  multiline: (fontScale: number) => ({ minHeight: 108 * fontScale, textAlignVertical: 'top' }),
  code: {
    fontFamily: FONT_FAMILIES.condensed,
    fontSize: 34,
    letterSpacing: 3,
    textAlign: 'center',
  },
}));
