import { StyleSheet } from 'react-native-unistyles';
import { THEMES, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
    highContrast: Theme;
  }
}

// This must run before any StyleSheet.create. Themes hold sizes, which CSS variables cannot carry.
StyleSheet.configure({ themes: THEMES, settings: { initialTheme: 'light', CSSVars: false } });
