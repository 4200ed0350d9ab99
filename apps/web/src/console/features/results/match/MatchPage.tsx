import type { MatchReview } from '@league/api';
import { useMatchReview } from '@league/api/react';
import { Grid, Skeleton, Stack } from '@mantine/core';
import { useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useLeague } from '../../../shell/league-context';
import { NotFound, QueryView, SkeletonRows } from '../../../ui/QueryView';
import { EventEditor } from '../events/EventEditor';
import { ConflictPanel } from './ConflictPanel';
import { FlagBanners } from './FlagBanners';
import { MatchDetails } from './MatchDetails';
import { MatchHeader } from './MatchHeader';

/** Loads the match that the address names, for the match page and its printed documents. */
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

export function MatchPage(): ReactNode {
  return (
    <MatchReviewView>
      {(review) => (
        <>
          <MatchHeader review={review} />
          <Grid>
            <Grid.Col span={{ base: 12, lg: 8 }}>
              <Stack>
                {review.hasConflict ? (
                  <ConflictPanel review={review} />
                ) : (
                  <FlagBanners review={review} />
                )}
                {/* Hidden and not unmounted, so that a conflict does not discard typed lines. */}
                <Stack display={review.hasConflict ? 'none' : undefined}>
                  <EventEditor review={review} />
                </Stack>
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 4 }}>
              <MatchDetails review={review} />
            </Grid.Col>
          </Grid>
        </>
      )}
    </MatchReviewView>
  );
}
