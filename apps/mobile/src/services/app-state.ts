import { AppState } from 'react-native';
import type { Unsubscribe } from '../device/unsubscribe';

/** Reports each time that the app comes to the foreground or leaves it. */
export function subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
