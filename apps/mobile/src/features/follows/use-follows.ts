import {
  addFollowEndpoint,
  listFollowsEndpoint,
  removeFollowEndpoint,
  type FollowTarget,
} from '@league/api';
import { getQueryKey, refreshQueries, useApi, useApiQuery } from '@league/api/react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices, useSession } from '../../services/services-context';
import { useToast } from '../../ui';

/** The ids of the followed leagues and teams. Empty while signed out. */
export function useFollowedIds(): string[] {
  const { user } = useSession();
  const { data } = useApiQuery(listFollowsEndpoint, {}, { enabled: user !== null });
  return useMemo(() => data?.items.map((follow) => follow.targetId) ?? [], [data]);
}

interface FollowState {
  /** The requested value while a request is in progress, then the server's. */
  isFollowing: boolean;
  setIsFollowing(isFollowing: boolean): void;
}

export function useFollow(target: FollowTarget): FollowState {
  const api = useApi();
  const queryClient = useQueryClient();
  const followedIds = useFollowedIds();
  const { pushPermission } = useServices();
  const { showErrorToast } = useToast();
  const mutation = useMutation({
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'follows' },
    mutationFn: (shouldFollow: boolean) =>
      shouldFollow
        ? api.request(addFollowEndpoint, { body: target })
        : api.request(removeFollowEndpoint, { params: { id: target.targetId } }),
    onSuccess(follows, isFollowing) {
      queryClient.setQueryData(getQueryKey(listFollowsEndpoint, {}), follows);
      void refreshQueries(queryClient);
      if (isFollowing) void pushPermission.requestPermissionOnce();
    },
    onError: showErrorToast,
  });
  return {
    isFollowing: mutation.isPending ? mutation.variables : followedIds.includes(target.targetId),
    setIsFollowing: mutation.mutate,
  };
}
