const MAX_RETRY_DELAY_MS = 60_000;

/** 2, 4, 8, 16, 32 and then 60 seconds. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}
