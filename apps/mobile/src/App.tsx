import './polyfills';
import { SessionController } from './services/SessionController';
import './ui/theme/configure-themes';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device';
import { LanguageController } from './features/settings/LanguageController';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { StartupFailureScreen } from './navigation/StartupFailureScreen';
import { createServices, type Services } from './services/create-services';
import { OutboxController } from './services/OutboxController';
import { ServicesContext } from './services/services-context';
import { ToastProvider } from './ui/feedback/Toast';
import { FONT_FILES } from './ui/theme/font-files';
import { applyTheme, ThemeController } from './ui/theme/ThemeController';

interface AppProps {
  device: Device;
  /** Passed by an entry whose background task needs the same services. */
  loadServices?(): Promise<Services>;
}

export function App({ device, loadServices }: AppProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    if (hasFailed) return;
    (loadServices?.() ?? createServices(device)).then(
      (loadedServices) => {
        applyTheme(loadedServices);
        setServices(loadedServices);
      },
      () => setHasFailed(true),
    );
  }, [device, hasFailed, loadServices]);

  if (!areFontsLoaded && !fontError) return null;
  if (hasFailed)
    return <StartupFailureScreen device={device} onRetry={() => setHasFailed(false)} />;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeController />
            <LanguageController />
            <OutboxController />
            <SessionController />
            <ToastProvider>
              <ErrorBoundary device={device}>
                <AppNavigation />
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
