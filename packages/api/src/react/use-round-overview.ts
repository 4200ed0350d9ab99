import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ApiError } from '../client/api-error';
import {
  getMatchReviewEndpoint,
  getRoundOverviewEndpoint,
  type RoundOverview,
} from '../endpoints/match-review';
import type { LeagueRound } from '../endpoints/matches';
import { subscribeToMatch } from '../live/subscribe-to-match';
import type { MatchSummary } from '../schemas/match';
import type { MatchReview } from '../schemas/match-review';
import { useApi } from './api-context';
import { useApiQuery } from './query-hooks';

// Polling covers lost sockets, matches past the socket limit and matches that become overdue.
const POLL_INTERVAL_MS = 15_000;
const MAX_SOCKET_COUNT = 16;

/** Calls `onChange` when a match's socket reports a version that `matches` does not hold. */
function useMatchChangeListener(matches: MatchSummary[], onChange: () => unknown): void {
  const api = useApi();
  const handleMatch = useEffectEvent(({ id, version }: MatchSummary) => {
    if (matches.some((match) => match.id === id && match.version < version)) onChange();
  });
  const joinedIds = matches.map((match) => match.id).join();

  useEffect(() => {
    if (joinedIds === '') return;
    const subscriptions = joinedIds
      .split(',')
      .map((id) =>
        subscribeToMatch(api, id, { onMatch: handleMatch, onDisconnect: () => undefined }),
      );
    const removeFocusListener = focusManager.subscribe((isFocused) => {
      if (isFocused) subscriptions.forEach((subscription) => subscription.reconnect());
    });
    return () => {
      removeFocusListener();
      subscriptions.forEach((subscription) => subscription.close());
    };
  }, [api, joinedIds]);
}

/** A round, by default the current one. It is kept current while `isActive`. */
export function useRoundOverview(
  leagueId: string,
  round?: number,
  isActive = true,
): UseQueryResult<RoundOverview, ApiError> {
  const query = useApiQuery(
    getRoundOverviewEndpoint,
    { params: { id: leagueId }, query: { round } },
    { enabled: isActive, refetchInterval: POLL_INTERVAL_MS },
  );
  const openMatches = query.data?.matches.filter((match) => match.status !== 'confirmed') ?? [];
  useMatchChangeListener(isActive ? openMatches.slice(0, MAX_SOCKET_COUNT) : [], query.refetch);
  return query;
}

/** The rounds of the latest loaded overview, so that a picker stays usable while the next loads. */
export function useKnownRounds(overview: RoundOverview | undefined): LeagueRound[] {
  const [rounds, setRounds] = useState(overview?.rounds ?? []);
  if (overview && overview.rounds !== rounds) setRounds(overview.rounds);
  return rounds;
}

export function useMatchReview(matchId: string): UseQueryResult<MatchReview, ApiError> {
  const query = useApiQuery(
    getMatchReviewEndpoint,
    { params: { id: matchId } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  useMatchChangeListener(query.data ? [query.data] : [], query.refetch);
  return query;
}
