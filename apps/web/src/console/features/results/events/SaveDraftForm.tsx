import { editMatchEventsEndpoint, reasonSchema, type MatchReview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { canConfirmOnSave, countGoals, getAwardedScore, LIMITS } from '@league/domain';
import { Button, Group, Paper, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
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
  const [initialVersion] = useState(review.version);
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

  // Events that arrived during typing can duplicate the typed ones, so they need a look first.
  const canConfirm = review.version === initialVersion && canConfirmOnSave(review, 'edit_events');
  const isConfirming = mutation.variables?.body.shouldConfirm === true;

  function saveDraft(reason: string, { shouldConfirm }: { shouldConfirm: boolean }): void {
    if (mutation.isPending) return;
    const changes = { addedEvents, deletedEventIds, expectedVersion: review.version };
    mutation.mutate({ params: { id: review.id }, body: { ...changes, reason, shouldConfirm } });
  }
  const saveOnly = form.onSubmit(({ reason }) => saveDraft(reason, { shouldConfirm: false }));
  const saveAndConfirm = form.onSubmit(({ reason }) => saveDraft(reason, { shouldConfirm: true }));

  return (
    <Paper
      component="form"
      noValidate
      p="md"
      bd="2px solid var(--color-primary)"
      onSubmit={canConfirm ? saveAndConfirm : saveOnly}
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
          <Button
            variant={canConfirm ? 'default' : 'filled'}
            loading={mutation.isPending && !isConfirming}
            onClick={() => saveOnly()}
          >
            {t('common:save')}
          </Button>
          {canConfirm && (
            <Button type="submit" loading={mutation.isPending && isConfirming}>
              {t('results:form.saveAndConfirm')}
            </Button>
          )}
        </Group>
      </Stack>
      <NavigationGuard />
    </Paper>
  );
}
