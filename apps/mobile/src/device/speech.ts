import type { Language } from '@league/domain';

export type SpeechFailure =
  'not_understood' | 'missing_pack' | 'denied' | 'interrupted' | 'unavailable';

/** Any number of `partial` events, then one `result` or one `failure`. */
export type SpeechEvent =
  | { type: 'partial'; transcript: string }
  | { type: 'result'; alternatives: string[] }
  | { type: 'failure'; failure: SpeechFailure };

export interface ListeningOptions {
  /** From `findOfflineLocale`. With any other, the recogniser may use the network. */
  locale: string;
  contextualStrings: string[];
}

/** Speech recognition that runs on the phone alone. */
export interface Speech {
  /** How this phone gets a missing voice pack. */
  voicePackSource: 'download' | 'dictation_settings' | 'system_update';
  isMicrophoneDenied(): Promise<boolean>;
  /** Resolves with true when the permission is granted. */
  requestMicrophone(): Promise<boolean>;
  /** Null unless on-device recognition of `language` is certain. */
  findOfflineLocale(language: Language): Promise<string | null>;
  downloadVoicePack(language: Language): Promise<'installed' | 'started'>;
  /** The returned function cancels without a result. */
  startListening(options: ListeningOptions, listener: (event: SpeechEvent) => void): () => void;
  /** Asks for the result without waiting for silence. */
  finishListening(): void;
}
