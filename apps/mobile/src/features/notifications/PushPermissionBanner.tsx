import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePushPermission, useServices } from '../../services/services-context';
import { Banner } from '../../ui';

/** Says that this phone shows no pushes, and how to change that. Renders nothing while it does. */
export function PushPermissionBanner({ marginBottom = 0 }: { marginBottom?: number }): ReactNode {
  const { t } = useTranslation('notifications');
  const { device, pushPermission } = useServices();
  const permission = usePushPermission();
  if (permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <View style={{ marginBottom }}>
      <Banner
        tone={isDenied ? 'warning' : 'success'}
        icon={isDenied ? BellOff : BellRing}
        title={t(`${permission}.title`)}
        message={t(`${permission}.message`)}
        action={{
          label: t(`${permission}.action`),
          onPress: () =>
            void (isDenied
              ? device.links.openSystemSettings()
              : pushPermission.requestPermission()),
        }}
      />
    </View>
  );
}
