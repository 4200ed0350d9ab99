import type { FollowTarget } from '@league/api';
import { useEffect } from 'react';
import { useFollow } from './use-follows';

/** Sends the follow that the user requested while signed out. */
export function FollowAfterSignIn({ target }: { target: FollowTarget }): null {
  const { setIsFollowing } = useFollow(target);
  useEffect(() => setIsFollowing(true), [setIsFollowing]);
  return null;
}
