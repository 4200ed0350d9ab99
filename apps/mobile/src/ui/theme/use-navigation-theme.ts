import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useUnistyles().theme;
  return useMemo(() => {
    const { primary, background, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary,
        background,
        text,
        border,
        card: colors.surface,
        notification: colors.danger,
      },
    };
  }, [colors, isDark]);
}
