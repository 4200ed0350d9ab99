import MicOff from 'lucide-react-native/icons/mic-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import { Banner } from '../../../ui';
import type { VoiceActor } from './voice-machine';

export const MicrophoneBanner = memo(function MicrophoneBanner({
  actor,
}: {
  actor: VoiceActor;
}): ReactNode {
  const { t } = useTranslation('voice');
  const { speech, links } = useDevice();

  // Android can ask again after one refusal or an expired one-time permission; iOS cannot.
  async function requestPermission(): Promise<void> {
    if (await speech.requestMicrophone()) actor.send({ type: 'permission', isDenied: false });
    else await links.openSystemSettings();
  }

  return (
    <Banner
      tone="warning"
      icon={MicOff}
      message={t('microphoneDenied')}
      action={{ label: t('openSettings'), onPress: requestPermission }}
    />
  );
});
