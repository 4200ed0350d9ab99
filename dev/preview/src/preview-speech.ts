import type { Speech, SpeechEvent } from '@league/mobile/src/device/speech';
import type { StoreApi } from 'zustand';
import type { Switches } from './protocol';

export interface PreviewSpeech extends Speech {
  /** Delivers `transcript` now, or when the app next listens. */
  sayPhrase(transcript: string): void;
}

/** Speech recognition that hears typed phrases. */
export function createPreviewSpeech(switches: StoreApi<Switches>): PreviewSpeech {
  let activeListener: ((event: SpeechEvent) => void) | null = null;
  let queuedTranscript: string | null = null;

  function deliverQueuedTranscript(): void {
    if (!activeListener || queuedTranscript === null) return;
    const alternatives = [queuedTranscript];
    queuedTranscript = null;
    activeListener({ type: 'result', alternatives });
  }

  return {
    voicePackSource: 'download',
    isMicrophoneDenied: async () => !switches.getState().isMicrophoneAllowed,
    requestMicrophone: async () => switches.getState().isMicrophoneAllowed,
    findOfflineLocale: async (language) =>
      switches.getState().isVoicePackInstalled ? language : null,
    downloadVoicePack: async () => 'started',
    startListening(_options, listener) {
      activeListener = listener;
      deliverQueuedTranscript();
      return () => (activeListener = null);
    },
    finishListening: () => activeListener?.({ type: 'failure', failure: 'not_understood' }),
    sayPhrase(transcript) {
      queuedTranscript = transcript;
      deliverQueuedTranscript();
    },
  };
}
