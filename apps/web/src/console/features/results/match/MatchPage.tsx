import type { MatchReview } from '@league/api';
import { Grid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { EventEditor } from '../events/EventEditor';
import { useEventDraft } from '../events/use-event-draft';
import { ConflictPanel } from './ConflictPanel';
import { FlagBanners } from './FlagBanners';
import { MatchDetails } from './MatchDetails';
import { MatchHeader } from './MatchHeader';
import { MatchReviewView } from './MatchReviewView';
import { RescheduleBanner } from './RescheduleBanner';

function MatchContent({ review }: { review: MatchReview }): ReactNode {
  const draft = useEventDraft(review);
  return (
    <>
      <MatchHeader review={review} hasUnsavedChanges={draft.hasChanges} />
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
              <EventEditor review={review} draft={draft} />
            </Stack>
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <MatchDetails review={review} />
        </Grid.Col>
      </Grid>
    </>
  );
}

export function MatchPage(): ReactNode {
  return <MatchReviewView>{(review) => <MatchContent review={review} />}</MatchReviewView>;
}
