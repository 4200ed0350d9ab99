import { isMatchInPlay, MINUTE_MS } from '@league/domain';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useOutbox } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { useConfirm } from '../../../ui';
import { MicrophoneBanner } from '../voice/MicrophoneBanner';
import { useVoiceEntry } from '../voice/use-voice-entry';
import { VoiceSheet } from '../voice/VoiceSheet';
import { ConsoleScore } from './ConsoleScore';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EventButtons, type EventButtonChoice } from './EventButtons';
import { EventList } from './EventList';
import { EventSheet } from './EventSheet';
import type { MatchRecorder } from './match-recorder';
import { NewEventSheet } from './NewEventSheet';
import { ConsoleFooter } from './PeriodControls';
import { hasTypedMinutes } from './player-entry';

function useHeartbeat(matchId: string, isEnabled: boolean): void {
  const outbox = useOutbox();
  useEffect(() => {
    if (!isEnabled) return;
    void outbox.sendHeartbeat(matchId);
    const timer = setInterval(() => void outbox.sendHeartbeat(matchId), MINUTE_MS);
    return () => clearInterval(timer);
  }, [isEnabled, matchId, outbox]);
}

/** A back gesture is easy to make by accident with the phone in a running hand. */
function useLeaveConfirmation(isEnabled: boolean): void {
  const { t } = useTranslation('matchConsole');
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

interface RecordingViewProps {
  match: LocalMatch;
  recorder: MatchRecorder;
}

/** The console from Start until the report is submitted. */
export function RecordingView({ match, recorder }: RecordingViewProps): ReactNode {
  const device = useDevice();
  const voice = useVoiceEntry(recorder);
  const [choice, setChoice] = useState<EventButtonChoice | null>(null);
  const [editedEventId, setEditedEventId] = useState<string | null>(null);
  const clearChoice = useCallback(() => setChoice(null), []);
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
  useHeartbeat(match.id, isMatchInPlay(match.status));
  useLeaveConfirmation(isMatchInPlay(match.status));

  // A spoken event takes its minute from the clock.
  const hasVoiceEntry = !hasTypedMinutes(match);
  const microphoneBanner = useMemo(
    () => hasVoiceEntry && voice.isMicrophoneDenied && <MicrophoneBanner actor={voice.actor} />,
    [hasVoiceEntry, voice.actor, voice.isMicrophoneDenied],
  );
  const isSheetOpen = choice !== null || editedEventId !== null || voice.isOpen;
  return (
    <>
      <ConsoleScore match={match} />
      <EventButtons homeTeam={match.homeTeam} awayTeam={match.awayTeam} onPress={setChoice} />
      <EventList
        match={match}
        recorder={recorder}
        microphoneBanner={microphoneBanner}
        onEdit={setEditedEventId}
      />
      <ConsoleFooter
        status={match.status}
        period={match.period}
        recorder={recorder}
        onVoicePress={hasVoiceEntry && !voice.isMicrophoneDenied ? voice.startListening : undefined}
      />
      {!isSheetOpen && <DoubleTapGuard key={match.status} />}
      {choice && <NewEventSheet choice={choice} recorder={recorder} onClose={clearChoice} />}
      {editedEventId && (
        <EventSheet
          match={match}
          eventId={editedEventId}
          recorder={recorder}
          onClose={() => setEditedEventId(null)}
        />
      )}
      {voice.isOpen && <VoiceSheet match={match} actor={voice.actor} />}
    </>
  );
}
