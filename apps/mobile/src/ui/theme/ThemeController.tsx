import { COLORS } from '@league/theme';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';
import type { Services } from '../../services/create-services';
import { useServices } from '../../services/services-context';

/** Light and dark follow the system, and Sun mode overrides both. */
export function applyTheme({ preferences }: Services): void {
  const systemThemeName = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preferences.getState().isSunMode ? 'highContrast' : systemThemeName;
  UnistylesRuntime.setTheme(themeName);
  UnistylesRuntime.setRootViewBackgroundColor(COLORS[themeName].background);
}

export function ThemeController(): ReactNode {
  const services = useServices();
  const { theme } = useUnistyles();

  useEffect(() => services.preferences.subscribe(() => applyTheme(services)), [services]);
  useEffect(() => {
    const subscription = Appearance.addChangeListener(() => applyTheme(services));
    return () => subscription.remove();
  }, [services]);

  return <StatusBar style={theme.isDark ? 'light' : 'dark'} />;
}
