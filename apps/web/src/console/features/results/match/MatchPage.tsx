import { Grid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { EventEditor } from '../events/EventEditor';
import { ConflictPanel } from './ConflictPanel';
import { FlagBanners } from './FlagBanners';
import { MatchDetails } from './MatchDetails';
import { MatchHeader } from './MatchHeader';
import { MatchReviewView } from './MatchReviewView';
import { RescheduleBanner } from './RescheduleBanner';

export function MatchPage(): ReactNode {
  return (
    <MatchReviewView>
      {(review) => (
        <>
          <MatchHeader review={review} />
          {review.status === 'postponed' && <RescheduleBanner match={review} />}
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
