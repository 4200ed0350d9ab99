import { publishScheduleEndpoint, type SchedulePlan, type SchedulePreview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { Button, Checkbox, List } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { FormModal } from '../../../ui/FormModal';
import { StickyBar } from '../../../ui/StickyBar';
import { useToast } from '../../../ui/use-toast';
import { useAssignRefereesMutation, useRefereesQuery } from '../../referees/use-referees';

interface PublishBarProps {
  plan: SchedulePlan;
  preview: SchedulePreview;
  /** False while `preview` still shows an earlier plan. */
  isPreviewCurrent: boolean;
  onPublished(): void;
}

export function PublishBar({
  plan,
  preview,
  isPreviewCurrent,
  onPublished,
}: PublishBarProps): ReactNode {
  const { t } = useTranslation('scheduleGenerator');
  const { showToast, showErrorToast } = useToast();
  const params = { id: useLeague().id };
  const refereesQuery = useRefereesQuery();
  const hasReferees = Boolean(refereesQuery.data?.length);
  const [assignsReferees, setAssignsReferees] = useState(true);
  const [isConfirming, confirmation] = useDisclosure();
  const assignment = useAssignRefereesMutation();
  const publication = useApiMutation(publishScheduleEndpoint, {
    async onSuccess({ matchCount }) {
      showToast(t('published', { count: matchCount }));
      if (hasReferees && assignsReferees) {
        await assignment.mutateAsync({ params, body: {} }).catch(showErrorToast);
      }
      confirmation.close();
      onPublished();
    },
  });
  const publishPlan = (): void => publication.mutate({ params, body: plan });
  const { keptMatchCount, reusedMatchCount, droppedMatchCount } = preview;

  return (
    <>
      <StickyBar error={isConfirming ? null : publication.error}>
        {hasReferees && (
          <Checkbox
            label={t('assignReferees')}
            mr="auto"
            checked={assignsReferees}
            onChange={(event) => setAssignsReferees(event.currentTarget.checked)}
          />
        )}
        <Button
          disabled={!isPreviewCurrent || refereesQuery.isLoading || preview.matches.length === 0}
          loading={publication.isPending}
          onClick={reusedMatchCount + droppedMatchCount > 0 ? confirmation.open : publishPlan}
        >
          {t('publish')}
        </Button>
      </StickyBar>
      {isConfirming && (
        <FormModal
          title={t('replaceTitle')}
          submitLabel={t('replace')}
          mutation={publication}
          onSubmit={publishPlan}
          onClose={confirmation.close}
        >
          <List size="sm" spacing={6}>
            {keptMatchCount > 0 && <List.Item>{t('kept', { count: keptMatchCount })}</List.Item>}
            {reusedMatchCount > 0 && (
              <List.Item>{t('reused', { count: reusedMatchCount })}</List.Item>
            )}
            {droppedMatchCount > 0 && (
              <List.Item>{t('dropped', { count: droppedMatchCount })}</List.Item>
            )}
          </List>
        </FormModal>
      )}
    </>
  );
}
