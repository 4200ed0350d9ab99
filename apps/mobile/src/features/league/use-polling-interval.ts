import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 15_000;

/**
 * A query's `refetchInterval` that pauses while another screen covers this one. The caller renders
 * again as that screen opens, so its content should be memoized.
 */
export function usePollingInterval(): number | false {
  return useIsFocused() && POLLING_INTERVAL_MS;
}
