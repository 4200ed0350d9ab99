import { addPointAdjustmentEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { Group, NativeSelect, NumberInput, SegmentedControl, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';

const FIELD_SCHEMAS = addPointAdjustmentEndpoint.body.shape;

export function AdjustPointsModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['consoleStandings', 'standings', 'common']);
  const league = useLeague();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { teamId: '', direction: 'deduct', points: 1, reason: '' },
    validate: {
      teamId: createValidator(FIELD_SCHEMAS.teamId, t('common:chooseTeam')),
      points: createValidator(
        FIELD_SCHEMAS.points,
        t('adjustments.invalidPoints', { max: LIMITS.adjustmentPoints }),
      ),
      reason: createValidator(FIELD_SCHEMAS.reason, t('common:required')),
    },
  });
  const mutation = useApiMutation(addPointAdjustmentEndpoint, {
    onSuccess() {
      showToast(t('adjustments.added'));
      onClose();
    },
  });
  const submitForm = form.onSubmit(({ direction, points, ...fields }) =>
    mutation.mutate({
      params: { id: league.id },
      body: { ...fields, points: direction === 'deduct' ? -points : points },
    }),
  );

  return (
    <FormModal
      title={t('adjustments.add')}
      description={t('adjustments.addDescription')}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NativeSelect
        label={t('standings:team')}
        data={[
          { value: '', label: t('common:chooseTeam') },
          ...league.teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        data-autofocus
        {...form.getInputProps('teamId')}
      />
      <Group grow align="flex-start">
        <NumberInput label={t('standings:column.points')} {...form.getInputProps('points')} />
        <SegmentedControl
          aria-label={t('adjustments.direction')}
          mt={24}
          data={[
            { value: 'deduct', label: t('adjustments.deduct') },
            { value: 'award', label: t('adjustments.award') },
          ]}
          value={form.values.direction}
          onChange={(direction) => form.setFieldValue('direction', direction)}
        />
      </Group>
      <TextInput
        label={t('common:reason')}
        maxLength={LIMITS.reasonLength}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
