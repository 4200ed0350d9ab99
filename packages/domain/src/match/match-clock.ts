import { LIMITS } from '../limits';
import type { MatchTime } from './match-event';

export interface RunningPeriod {
  period: number;
  periodStartedAt: string;
  halfLengthMinutes: number;
}

export interface MatchClock extends MatchTime {
  /** Stopwatch reading. The second half starts at the half length. */
  elapsedSeconds: number;
}

function getMatchTime(period: number, runningMinute: number, halfLengthMinutes: number): MatchTime {
  const minute = Math.min(runningMinute, period * halfLengthMinutes);
  return { period, minute, addedMinute: Math.min(runningMinute - minute, LIMITS.addedMinute) };
}

/** Pass Date.now() as `nowMs`: it includes device sleep, and performance.now() does not. */
export function computeMatchClock(runningPeriod: RunningPeriod, nowMs: number): MatchClock {
  const { period, periodStartedAt, halfLengthMinutes } = runningPeriod;
  const periodSeconds = Math.max(0, Math.floor((nowMs - Date.parse(periodStartedAt)) / 1000));
  const elapsedSeconds = (period - 1) * halfLengthMinutes * 60 + periodSeconds;
  const runningMinute = Math.floor(elapsedSeconds / 60) + 1;
  return { ...getMatchTime(period, runningMinute, halfLengthMinutes), elapsedSeconds };
}

/** Moves forward into the period's added time, or back into the first half. */
export function shiftMatchTime(
  time: MatchTime,
  minuteCount: number,
  halfLengthMinutes: number,
): MatchTime {
  const runningMinute = time.minute + time.addedMinute + minuteCount;
  const period = runningMinute <= halfLengthMinutes ? 1 : time.period;
  return getMatchTime(period, runningMinute, halfLengthMinutes);
}

/** For example `67′` or `45+2′`. */
export function formatMatchMinute(time: Pick<MatchTime, 'minute' | 'addedMinute'>): string {
  return time.addedMinute > 0 ? `${time.minute}+${time.addedMinute}′` : `${time.minute}′`;
}

const REFEREE_CONTACT_TIMEOUT_MS = 5 * 60_000;

/** True when the referee's phone last reached the server too long ago to call the score live. */
export function isRefereeContactStale(lastRefereeContactAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(lastRefereeContactAt) > REFEREE_CONTACT_TIMEOUT_MS;
}
