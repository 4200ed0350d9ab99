import { editMatchEventsEndpoint, reasonSchema, type MatchReview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { countGoals, getAwardedScore, LIMITS } from '@league/domain';
import { Button, Group, Paper, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../ui/Banner';
import { createValidator } from '../../../ui/create-validator';
import { NavigationGuard } from '../../../ui/NavigationGuard';
import { ReopenNotice } from '../actions/ReopenNotice';
import type { EventDraft } from './use-event-draft';

/** Shown while `draft` has changes. Leaving the page then asks first. */
export function SaveDraftForm({
  review,
  draft,
}: {
  review: MatchReview;
  draft: EventDraft;
}): ReactNode {
  const { t } = useTranslation(['matchSheet', 'results', 'common']);
  const mutation = useApiMutation(editMatchEventsEndpoint, { onSuccess: draft.clearDraft });
  const form = useForm<{ reason: string }>({
    initialValues: { reason: t('results:reason.paperSheet') },
    validate: { reason: createValidator(reasonSchema, t('common:required')) },
  });

  const addedEvents = draft.lines.filter((line) => line.state === 'added');
  const deletedEventIds = draft.lines
    .filter((line) => line.state === 'deleted')
    .map((line) => line.id);
  const goalTotals = countGoals(
    draft.lines.filter((line) => line.state !== 'deleted'),
    review.homeTeam.id,
  );
  const isScoreFixed =
    review.hasScoreOverride || getAwardedScore(review.outcome, review.league) !== null;

  function saveDraft({ reason }: { reason: string }): void {
    const body = { reason, addedEvents, deletedEventIds, expectedVersion: review.version };
    mutation.mutate({ params: { id: review.id }, body });
  }

  return (
    <Paper
      component="form"
      noValidate
      p="md"
      bd="2px solid var(--color-primary)"
      onSubmit={form.onSubmit(saveDraft)}
    >
      <Stack gap="xs">
        <Text size="sm" fw={600} aria-live="polite">
          {t('entry.unsaved', {
            ...goalTotals,
            count: addedEvents.length + deletedEventIds.length,
          })}
        </Text>
        {isScoreFixed && (
          <Text size="sm" c="dimmed">
            {t('entry.scoreStays', { homeScore: review.homeScore, awayScore: review.awayScore })}
          </Text>
        )}
        {review.status === 'confirmed' && <ReopenNotice />}
        <TextInput
          label={t('common:reason')}
          maxLength={LIMITS.reasonLength}
          {...form.getInputProps('reason')}
        />
        <ErrorBanner error={mutation.error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={draft.clearDraft}>
            {t('common:discard')}
          </Button>
          <Button type="submit" loading={mutation.isPending}>
            {t('common:save')}
          </Button>
        </Group>
      </Stack>
      <NavigationGuard />
    </Paper>
  );
}
