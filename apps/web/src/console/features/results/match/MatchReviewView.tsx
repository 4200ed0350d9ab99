import type { MatchReview } from '@league/api';
import { useMatchReview } from '@league/api/react';
import { Skeleton } from '@mantine/core';
import { useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useLeague } from '../../../shell/league-context';
import { NotFound, QueryView, SkeletonRows } from '../../../ui/QueryView';

/** Loads the match of the `matchId` route parameter, for the match page and its printed documents. */
export function MatchReviewView({
  children,
}: {
  children(review: MatchReview): ReactNode;
}): ReactNode {
  const league = useLeague();
  const { matchId = '' } = useParams({ strict: false });
  const query = useMatchReview(matchId);
  const skeleton = (
    <>
      <Skeleton height={64} width="40%" />
      <Skeleton height={148} radius="lg" />
      <SkeletonRows />
    </>
  );
  return (
    <QueryView key={matchId} query={query} skeleton={skeleton}>
      {(review) => (review.league.id === league.id ? children(review) : <NotFound />)}
    </QueryView>
  );
}
