import type { Language } from '@league/domain';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import { AlertBanner, Banner } from '../../../ui';
import type { VoiceActor } from './voice-machine';
import { VoiceActions, VoiceMessage } from './VoiceLayout';

interface MissingVoicePackProps {
  language: Language;
  actor: VoiceActor;
}

export function MissingVoicePack({ language, actor }: MissingVoicePackProps): ReactNode {
  const { t } = useTranslation(['voice', 'common']);
  const { speech } = useDevice();
  const download = useMutation({ mutationFn: () => speech.downloadVoicePack(language) });

  function startDownload(): void {
    download.mutate(undefined, {
      onSuccess(status) {
        if (status === 'installed') actor.send({ type: 'listen' });
      },
    });
  }

  const downloadButton = {
    label: t('missingPack.action'),
    isLoading: download.isPending,
    onPress: startDownload,
  };
  return (
    <>
      <VoiceMessage
        icon={Download}
        tone="warning"
        title={t('missingPack.title')}
        message={t(`missingPack.${speech.voicePackSource}`)}
      />
      {download.isSuccess && (
        <Banner tone="success" icon={Download} message={t('missingPack.started')} />
      )}
      {download.isError && <AlertBanner message={t('missingPack.failed')} />}
      <VoiceActions
        secondary={{ label: t('common:close'), onPress: () => actor.send({ type: 'close' }) }}
        primary={speech.voicePackSource === 'download' ? downloadButton : undefined}
      />
    </>
  );
}
