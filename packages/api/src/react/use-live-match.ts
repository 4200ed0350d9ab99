import {
  focusManager,
  onlineManager,
  replaceEqualDeep,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiError } from '../client/api-error';
import { getMatchEndpoint } from '../endpoints/matches';
import { subscribeToMatch } from '../live/subscribe-to-match';
import type { MatchDetail } from '../schemas/match';
import { useApi } from './api-context';
import { getQueryKey, useApiQuery } from './query-hooks';

const POLL_INTERVAL_MS = 15_000;

export interface LiveMatch {
  query: UseQueryResult<MatchDetail, ApiError>;
  /** True from a lost socket until the next message; the match is polled meanwhile. */
  isDisconnected: boolean;
}

export interface LoadedMatch {
  match: MatchDetail;
  /** When it was received, as from Date.now(). */
  updatedAt: number;
}

// A slow HTTP response can arrive after a newer socket message.
function keepNewerMatch(cached: unknown, received: unknown): unknown {
  const isCachedNewer =
    cached && (cached as MatchDetail).version > (received as MatchDetail).version;
  return isCachedNewer ? cached : replaceEqualDeep(cached, received);
}

function isRefusal(error: ApiError | null): boolean {
  return error !== null && !error.isRetryable;
}

/** The cached match, kept current by its socket. `loaded` replaces the first request. */
export function useLiveMatch(matchId: string, loaded?: LoadedMatch): LiveMatch {
  const api = useApi();
  const queryClient = useQueryClient();
  const [isDisconnected, setIsDisconnected] = useState(false);
  const query = useApiQuery(
    getMatchEndpoint,
    { params: { id: matchId } },
    {
      initialData: loaded?.match,
      initialDataUpdatedAt: loaded?.updatedAt,
      refetchOnMount: !loaded,
      refetchInterval: ({ state }) => isDisconnected && !isRefusal(state.error) && POLL_INTERVAL_MS,
      structuralSharing: keepNewerMatch,
    },
  );

  const isRefused = isRefusal(query.error);
  useEffect(() => {
    if (isRefused) return;
    const queryKey = getQueryKey(getMatchEndpoint, { params: { id: matchId } });
    const subscription = subscribeToMatch(api, matchId, {
      onMatch(match) {
        queryClient.setQueryData(queryKey, match);
        setIsDisconnected(false);
      },
      onDisconnect: () => setIsDisconnected(true),
    });
    const reconnectIfTrue = (condition: boolean): void => {
      if (condition) subscription.reconnect();
    };
    const removeFocusListener = focusManager.subscribe(reconnectIfTrue);
    const removeOnlineListener = onlineManager.subscribe(reconnectIfTrue);
    return () => {
      removeFocusListener();
      removeOnlineListener();
      subscription.close();
    };
  }, [api, isRefused, matchId, queryClient]);

  // The request also renews an expired access token for the next socket.
  const { refetch } = query;
  useEffect(() => {
    if (isDisconnected) void refetch();
  }, [isDisconnected, refetch]);

  return { query, isDisconnected };
}
