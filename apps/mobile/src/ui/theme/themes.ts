import { COLORS, RADII, type Colors, type ThemeName } from '@league/theme';

export interface Theme {
  colors: Colors;
  radii: typeof RADII;
  isDark: boolean;
  isHighContrast: boolean;
  textScale: number;
  /** The border around cards and controls; 0 outside Sun mode. */
  outlineWidth: number;
  dividerWidth: number;
  touchTarget: number;
  consoleTouchTarget: number;
}

function createTheme(name: ThemeName): Theme {
  const isHighContrast = name === 'highContrast';
  const sizes = isHighContrast
    ? { textScale: 1.12, outlineWidth: 3, dividerWidth: 2, touchTarget: 56, consoleTouchTarget: 80 }
    : { textScale: 1, outlineWidth: 0, dividerWidth: 1, touchTarget: 48, consoleTouchTarget: 64 };
  return { colors: COLORS[name], radii: RADII, isDark: name === 'dark', isHighContrast, ...sizes };
}

export const THEMES = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  highContrast: createTheme('highContrast'),
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  condensed: 'BarlowCondensed_700Bold',
} as const;
