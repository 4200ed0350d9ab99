import { useSelector } from '@xstate/react';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Icon, Row, Sheet, Text } from '../../../ui';
import { MissingVoicePack } from './MissingVoicePack';
import { TeamQuestion } from './TeamQuestion';
import { buildVoiceEntry, type VoiceActor } from './voice-machine';
import { VoiceConfirmation } from './VoiceConfirmation';
import { VoiceActions, VoiceMessage } from './VoiceLayout';

interface VoiceSheetProps {
  match: LocalMatch;
  actor: VoiceActor;
}

function VoiceStep({ match, actor }: VoiceSheetProps): ReactNode {
  const { t } = useTranslation(['voice', 'common']);
  const { value: step, context } = useSelector(actor, (snapshot) => snapshot);
  const { command, failure } = context;
  const entry = buildVoiceEntry(command);
  if (entry) return <VoiceConfirmation match={match} entry={entry} actor={actor} />;
  if (command) return <TeamQuestion match={match} command={command} actor={actor} />;

  const { language } = context.getVoiceContext();
  const cancelButton = { label: t('common:cancel'), onPress: () => actor.send({ type: 'close' }) };
  const examples = (
    <Text color="textMuted" align="center">
      {t('examples', { lng: language })}
    </Text>
  );
  if (step !== 'failed' || failure === 'denied') {
    return (
      <>
        <VoiceMessage icon={Mic} tone="success" title={t('listening')} />
        {examples}
        <VoiceActions
          secondary={cancelButton}
          primary={{ label: t('common:done'), onPress: () => actor.send({ type: 'finish' }) }}
        />
      </>
    );
  }
  if (failure === 'missing_pack') return <MissingVoicePack language={language} actor={actor} />;
  return (
    <>
      <VoiceMessage
        icon={MicOff}
        tone="danger"
        title={t(`failure.${failure}.title`)}
        message={t(`failure.${failure}.message`)}
      />
      {failure === 'not_understood' && examples}
      <VoiceActions
        secondary={cancelButton}
        primary={{ icon: Mic, label: t('tryAgain'), onPress: () => actor.send({ type: 'listen' }) }}
      />
    </>
  );
}

export function VoiceSheet({ match, actor }: VoiceSheetProps): ReactNode {
  const { t } = useTranslation('voice');
  const transcript = useSelector(actor, ({ context }) => context.transcript);
  const header = transcript !== '' && (
    <Row gap={6} justify="center" padding={4}>
      <Icon icon={Mic} size={16} color="textMuted" />
      <Text color="textMuted" numberOfLines={2}>
        {t('transcript', { transcript })}
      </Text>
    </Row>
  );
  return (
    <Sheet title={t('title')} header={header} onClose={() => actor.send({ type: 'close' })}>
      <VoiceStep match={match} actor={actor} />
    </Sheet>
  );
}
