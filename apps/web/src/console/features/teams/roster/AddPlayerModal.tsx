import { createPlayerEndpoint, type TeamRoster } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { Checkbox } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal } from '../../../ui/FormModal';
import { useToast } from '../../../ui/use-toast';
import { PlayerInputs, suggestShirtNumber, usePlayerForm } from './player-form';

export function AddPlayerModal({
  team,
  onClose,
}: {
  team: TeamRoster;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['roster', 'consoleTeams']);
  const { showToast } = useToast();
  const { roster } = team;
  const [shouldStayOpen, setShouldStayOpen] = useState(false);
  const form = usePlayerForm(
    { displayName: '', shirtNumber: suggestShirtNumber(roster, 1) },
    roster,
  );
  const createPlayer = useApiMutation(createPlayerEndpoint, {
    onSuccess(_, { body }) {
      showToast(t('playerAdded', { name: body.displayName }));
      if (!shouldStayOpen) return onClose();
      form.setValues({
        displayName: '',
        shirtNumber: suggestShirtNumber(roster, body.shirtNumber + 1),
      });
      form.getInputNode('displayName')?.focus();
    },
  });
  return (
    <FormModal
      title={t('addPlayer')}
      description={t('addPlayerMessage')}
      submitLabel={t('addPlayer')}
      mutation={createPlayer}
      onSubmit={form.onSubmit((body) => createPlayer.mutate({ params: { id: team.id }, body }))}
      onClose={onClose}
    >
      <PlayerInputs form={form} />
      <Checkbox
        label={t('consoleTeams:addAnother')}
        checked={shouldStayOpen}
        onChange={(event) => setShouldStayOpen(event.currentTarget.checked)}
      />
    </FormModal>
  );
}
