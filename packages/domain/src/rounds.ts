import { groupBy } from './collections';
import { isMatchInPlay, type MatchStatus } from './match/match-result';

interface RoundMatch {
  round: number;
  kickoffAt: string;
  status: MatchStatus;
}

// A weekend's round stays current until Tuesday, while its results are read and confirmed.
const RECENT_ROUND_MS = 48 * 60 * 60 * 1000;

function getMedianKickoffMs(matches: RoundMatch[]): number {
  const kickoffs = matches
    .map((match) => Date.parse(match.kickoffAt))
    .sort((first, second) => first - second);
  return kickoffs[Math.floor((kickoffs.length - 1) / 2)] ?? 0;
}

/**
 * The default round: one in play, else one just played, else the next.
 * A round is dated by its median kickoff, so one rescheduled match does not move it.
 */
export function findCurrentRound(matches: readonly RoundMatch[], nowMs: number): number | null {
  const matchInPlay = matches.find(
    (match) => isMatchInPlay(match.status) && nowMs - Date.parse(match.kickoffAt) < RECENT_ROUND_MS,
  );
  if (matchInPlay) return matchInPlay.round;

  const rounds = [...groupBy(matches, (match) => match.round)]
    .map(([round, roundMatches]) => ({ round, offsetMs: getMedianKickoffMs(roundMatches) - nowMs }))
    .sort((first, second) => first.offsetMs - second.offsetMs || first.round - second.round);
  const previous = rounds.filter(({ offsetMs }) => offsetMs <= 0).at(-1);
  const next = rounds.find(({ offsetMs }) => offsetMs > 0);
  if (!previous || !next) return (previous ?? next)?.round ?? null;
  const isPreviousRecent = -previous.offsetMs < Math.min(RECENT_ROUND_MS, next.offsetMs);
  return isPreviousRecent ? previous.round : next.round;
}
