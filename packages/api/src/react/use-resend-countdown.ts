import { useState } from 'react';
import { useNow } from './use-now';

const RESEND_DELAY_SECONDS = 30;

/** The wait before another sign-in code may be requested. It starts on mount. */
export function useResendCountdown(): { remainingSeconds: number; restartCountdown(): void } {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.round((useNow(1000) - startedAtMs) / 1000));
  return {
    remainingSeconds: Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds),
    restartCountdown: () => setStartedAtMs(Date.now()),
  };
}
