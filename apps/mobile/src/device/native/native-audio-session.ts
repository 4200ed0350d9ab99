import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export interface AudioSession {
  /** The session stays active until `remove` is called and the recognizer has ended. */
  acquireLease(): { remove(): void };
}

/** On iOS the recognizer leaves the audio session active, which keeps other apps' audio paused. */
export function createAudioSession(): AudioSession {
  const leases = new Set<symbol>();

  function deactivateWhenUnused(): void {
    if (leases.size > 0) return;
    try {
      recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // iOS refuses while the session is busy, and the next `end` tries again.
    }
  }

  // The timeout lets the lease holder's `end` listener run first.
  if (Platform.OS === 'ios') recognizer.addListener('end', () => setTimeout(deactivateWhenUnused));

  return {
    acquireLease() {
      const lease = Symbol();
      leases.add(lease);
      return { remove: () => void leases.delete(lease) };
    },
  };
}
