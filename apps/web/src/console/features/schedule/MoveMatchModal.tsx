import { rescheduleMatchEndpoint, type MatchSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { convertInstantToLocalTime, isMatchCalledOff } from '@league/domain';
import { formatMatchName } from '@league/locales';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';
import { buildSlotBody, createSlotValidators, MatchSlotFields } from './MatchSlotFields';

interface MoveMatchModalProps {
  match: MatchSummary;
  onClose(): void;
}

export function MoveMatchModal({ match, onClose }: MoveMatchModalProps): ReactNode {
  const { t, i18n } = useTranslation(['schedule', 'common']);
  const { showToast } = useToast();
  const { timeZone } = match.league;
  const form = useForm({
    initialValues: {
      ...convertInstantToLocalTime(match.kickoffAt, timeZone),
      venue: match.venue?.name ?? '',
      round: match.round,
    },
    validate: createSlotValidators(t('common:required')),
  });
  const mutation = useApiMutation(rescheduleMatchEndpoint, {
    onSuccess() {
      showToast(t('done.moved'));
      onClose();
    },
  });
  return (
    <FormModal
      title={t(isMatchCalledOff(match.status) ? 'actions.reschedule' : 'actions.move')}
      description={formatMatchName(i18n, match)}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={form.onSubmit((values) =>
        mutation.mutate({ params: { id: match.id }, body: buildSlotBody(values, timeZone) }),
      )}
      onClose={onClose}
    >
      <MatchSlotFields isRoundFixed={match.knockout !== null} getInputProps={form.getInputProps} />
    </FormModal>
  );
}
