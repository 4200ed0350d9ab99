import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/services-context';
import { Banner } from '../../ui';

interface PickFailureBannerProps {
  isDenied: boolean;
  isError: boolean;
}

/** Why the camera or gallery gave no image. Renders nothing after a success or a cancellation. */
export function PickFailureBanner({ isDenied, isError }: PickFailureBannerProps): ReactNode {
  const { t } = useTranslation('player');
  const { links } = useDevice();
  if (isError) return <Banner tone="danger" icon={CircleAlert} message={t('photoUnreadable')} />;
  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={t('cameraDenied')}
      action={{ label: t('openSettings'), onPress: () => links.openSystemSettings() }}
    />
  );
}
