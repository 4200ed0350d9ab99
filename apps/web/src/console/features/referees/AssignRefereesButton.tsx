import type { LeagueRound } from '@league/api';
import { formatRoundName } from '@league/locales';
import { Button, Checkbox, SegmentedControl } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';
import { AddRefereesModal } from './AddRefereesForm';
import { useAssignRefereesMutation, useRefereesQuery } from './use-referees';

interface AssignRefereesProps {
  /** Offers this round as an alternative to the whole season. */
  round?: LeagueRound;
}

function AssignRefereesModal({
  round,
  onClose,
}: AssignRefereesProps & { onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation('referees');
  const { id } = useLeague();
  const form = useForm({ initialValues: { scope: 'season', replacesExisting: false } });
  const mutation = useAssignRefereesMutation();
  return (
    <FormModal
      title={t('automatic.title')}
      description={t('automatic.description')}
      submitLabel={t('assign')}
      mutation={mutation}
      onSubmit={form.onSubmit(({ scope, replacesExisting }) => {
        const body = { round: scope === 'round' ? round?.round : undefined, replacesExisting };
        mutation.mutate({ params: { id }, body }, { onSuccess: onClose });
      })}
      onClose={onClose}
    >
      {round && (
        <SegmentedControl
          aria-label={t('automatic.scope')}
          data={[
            { value: 'season', label: t('automatic.season') },
            { value: 'round', label: formatRoundName(i18n, round) },
          ]}
          value={form.values.scope}
          onChange={(scope) => form.setFieldValue('scope', scope)}
        />
      )}
      <Checkbox
        label={t('automatic.replacesExisting')}
        {...form.getInputProps('replacesExisting', { type: 'checkbox' })}
      />
    </FormModal>
  );
}

/** In a league without referees, it asks for them first. */
export function AssignRefereesButton({ round }: AssignRefereesProps): ReactNode {
  const { t } = useTranslation('referees');
  const hasNoReferees = useRefereesQuery().data?.length === 0;
  const [dialog, setDialog] = useState<'add' | 'assign' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <Button variant="default" onClick={() => setDialog(hasNoReferees ? 'add' : 'assign')}>
        {t('automatic.title')}
      </Button>
      {dialog === 'add' && <AddRefereesModal onClose={closeDialog} />}
      {dialog === 'assign' && <AssignRefereesModal round={round} onClose={closeDialog} />}
    </>
  );
}
