import {
  removePlayerPhotoEndpoint,
  updatePlayerEndpoint,
  uploadPlayerPhotoEndpoint,
  type TeamMember,
  type TeamRoster,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPortrait } from '../../../../shared/Crest';
import { FormModal } from '../../../ui/FormModal';
import { ImageUpload } from '../ImageUpload';
import { PlayerInputs, usePlayerForm } from './player-form';

interface EditPlayerModalProps {
  team: TeamRoster;
  player: TeamMember;
  onClose(): void;
}

export function EditPlayerModal({ team, player, onClose }: EditPlayerModalProps): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'roster', 'common']);
  const { playerId, shirtNumber, photoUrl } = player;
  const teammates = team.roster.filter((member) => member.playerId !== playerId);
  const form = usePlayerForm({ displayName: player.displayName ?? '', shirtNumber }, teammates);
  const updatePlayer = useApiMutation(updatePlayerEndpoint, { onSuccess: onClose });
  const uploadPhoto = useApiMutation(uploadPlayerPhotoEndpoint);
  const removePhoto = useApiMutation(removePlayerPhotoEndpoint);
  return (
    <FormModal
      title={t('editPlayer')}
      submitLabel={t('common:save')}
      mutation={updatePlayer}
      onSubmit={form.onSubmit((body) => updatePlayer.mutate({ params: { id: playerId }, body }))}
      onClose={onClose}
    >
      <ImageUpload
        ownerId={playerId}
        preview={
          <PlayerPortrait kit={team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} size={72} />
        }
        hasImage={photoUrl !== null}
        uploadLabel={t('uploadPhoto')}
        removeLabel={t('roster:removePhoto')}
        upload={uploadPhoto}
        removal={removePhoto}
      />
      <PlayerInputs form={form} />
    </FormModal>
  );
}
