import { selectLanguage } from '@league/domain';
import { createI18n, namespaces } from '@league/locales';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import type { Device } from '../device/device';
import { Button, Column, EmptyState, Screen } from '../ui';

interface StartupFailureScreenProps {
  device: Device;
  onRetry(): void;
}

/** Shown when the phone's storage cannot be read, so it depends on no service or provider. */
export function StartupFailureScreen({ device, onRetry }: StartupFailureScreenProps): ReactNode {
  const [{ t }] = useState(() => createI18n(selectLanguage(device.getLanguageTags()), namespaces));
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <Screen>
      <Column grow justify="center">
        <EmptyState
          icon={CircleAlert}
          title={t('navigation:startupFailure.title')}
          message={t('navigation:startupFailure.message')}
        >
          <Button label={t('retry')} onPress={onRetry} />
        </EmptyState>
      </Column>
    </Screen>
  );
}
