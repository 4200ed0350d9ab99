import { updatePlayerEndpoint, type PlayerCard } from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerFormSheet } from './PlayerFormSheet';
import { usePlayerForm } from './use-player-form';
import { useRoster } from './use-roster';

interface EditPlayerSheetProps {
  player: PlayerCard;
  onClose(): void;
}

export function EditPlayerSheet({ player, onClose }: EditPlayerSheetProps): ReactNode {
  const { t } = useTranslation('player');
  const form = usePlayerForm(player.displayName, player.shirtNumber);
  const teammates = useRoster(player.team.id).filter(
    ({ playerId }) => playerId !== player.playerId,
  );
  const updatePlayer = useApiMutation(updatePlayerEndpoint, { onSuccess: onClose });
  const nameLockMessage = t(player.isRosterClosed ? 'nameLocked' : 'nameOwned');
  return (
    <PlayerFormSheet
      title={t('editTitle')}
      form={form}
      kit={player.team.kit}
      takenShirtNumbers={teammates.map((teammate) => teammate.shirtNumber)}
      nameLockMessage={player.canEditIdentity ? undefined : nameLockMessage}
      mutation={updatePlayer}
      onSubmit={(body) => updatePlayer.mutate({ params: { id: player.playerId }, body })}
      onClose={onClose}
    />
  );
}
