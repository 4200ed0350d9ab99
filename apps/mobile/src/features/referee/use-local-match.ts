import type { ApiError } from '@league/api';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useOutbox } from '../../services/services-context';
import { computeLocalMatch, type LocalMatch } from '../../sync/local-match';
import type { QueryState } from '../../ui';

/** A stored match shows at once and has no error, whatever becomes of the request for a newer one. */
export function useLocalMatch(matchId: string): QueryState<LocalMatch> {
  const outbox = useOutbox();
  const matches = useStore(outbox.matches);
  const { error, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery<null, ApiError>({
    queryKey: ['storedMatch', matchId],
    queryFn: () => outbox.loadMatch(matchId).then(() => null),
    staleTime: 0,
  });
  const data = useMemo(() => {
    const stored = matches[matchId];
    return stored && computeLocalMatch(stored, matches);
  }, [matches, matchId]);
  return { data, error: data ? null : error, dataUpdatedAt, errorUpdatedAt, refetch };
}
