import { createPlayerEndpoint, type TeamDetail } from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui';
import { PlayerFormSheet } from '../player/PlayerFormSheet';
import { usePlayerForm } from '../player/use-player-form';

export function AddPlayerSheet({
  team,
  onClose,
}: {
  team: TeamDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('roster');
  const { showToast } = useToast();
  const form = usePlayerForm();
  const createPlayer = useApiMutation(createPlayerEndpoint, {
    onSuccess(_, { body }) {
      showToast(t('playerAdded', { name: body.displayName }));
      onClose();
    },
  });
  return (
    <PlayerFormSheet
      title={t('addPlayer')}
      message={t('addPlayerMessage')}
      form={form}
      kit={team.kit}
      takenShirtNumbers={team.roster.map((player) => player.shirtNumber)}
      mutation={createPlayer}
      onSubmit={(body) => createPlayer.mutate({ params: { id: team.id }, body })}
      onClose={onClose}
    />
  );
}
