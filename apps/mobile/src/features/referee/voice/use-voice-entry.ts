import { selectLanguage } from '@league/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useActorRef, useSelector } from '@xstate/react';
import { useCallback, useLayoutEffect } from 'react';
import { subscribeToForeground } from '../../../services/app-state';
import { useServices } from '../../../services/services-context';
import type { MatchRecorder } from '../console/match-recorder';
import { getCurrentMatchTime } from '../console/player-entry';
import { voiceMachine, type VoiceActor } from './voice-machine';

interface VoiceEntry {
  actor: VoiceActor;
  isOpen: boolean;
  isMicrophoneDenied: boolean;
  startListening(): void;
}

export function useVoiceEntry(recorder: MatchRecorder): VoiceEntry {
  const { device, preferences, i18n } = useServices();
  const actor = useActorRef(voiceMachine, {
    input: {
      speech: device.speech,
      getVoiceContext() {
        const { homeTeam, awayTeam } = recorder.getMatch();
        const language = preferences.getState().voiceLanguage ?? selectLanguage([i18n.language]);
        return { language, homeTeamName: homeTeam.name, awayTeamName: awayTeam.name };
      },
      getMatchTime: () => getCurrentMatchTime(recorder.getMatch()),
      saveEntry: (entry) => void recorder.recordEntry(device.createUuid(), entry, 'voice'),
    },
  });

  useFocusEffect(
    useCallback(() => {
      async function checkPermission(): Promise<void> {
        actor.send({ type: 'permission', isDenied: await device.speech.isMicrophoneDenied() });
      }
      void checkPermission();
      return subscribeToForeground((isInForeground) => {
        if (isInForeground) void checkPermission();
        else actor.send({ type: 'background' });
      });
    }, [actor, device]),
  );
  // A layout effect's cleanup runs before useActorRef stops the actor, so a countdown is saved.
  useLayoutEffect(() => () => actor.send({ type: 'close' }), [actor]);

  return {
    actor,
    isOpen: useSelector(actor, ({ value }) => value !== 'idle' && value !== 'denied'),
    isMicrophoneDenied: useSelector(actor, ({ value }) => value === 'denied'),
    startListening: useCallback(() => actor.send({ type: 'listen' }), [actor]),
  };
}
