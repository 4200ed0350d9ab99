import './polyfills';
import './ui/theme/configure-themes';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { createServices, type Services } from './services/create-services';
import { OutboxController } from './services/OutboxController';
import { ServicesContext } from './services/services-context';
import { ToastProvider } from './ui/feedback/Toast';
import { FONT_FILES } from './ui/theme/font-files';
import { applyTheme, ThemeController } from './ui/theme/ThemeController';

interface AppProps {
  device: Device;
  /** Passed by an entry whose background task needs the same services. */
  sharedServices?: Promise<Services>;
}

export function App({ device, sharedServices }: AppProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void (sharedServices ?? createServices(device)).then((createdServices) => {
      applyTheme(createdServices);
      setServices(createdServices);
    });
  }, [device, sharedServices]);
  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeController />
            <OutboxController />
            <ToastProvider>
              <ErrorBoundary analytics={device.analytics}>
                <AppNavigation />
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
