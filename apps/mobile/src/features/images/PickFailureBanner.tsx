import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/services-context';
import { AlertBanner, Banner } from '../../ui';
import type { ImagePicker } from './use-image-picker';

/** Why the camera or gallery gave no image. Renders nothing after a success or a cancellation. */
export function PickFailureBanner({ picker }: { picker: ImagePicker }): ReactNode {
  const { t } = useTranslation('player');
  const { links } = useDevice();
  if (picker.isError) return <AlertBanner message={t('photoUnreadable')} />;
  if (picker.data?.status !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={t('cameraDenied')}
      action={{ label: t('openSettings'), onPress: () => links.openSystemSettings() }}
    />
  );
}
