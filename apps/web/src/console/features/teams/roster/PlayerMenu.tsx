import {
  removePlayerEndpoint,
  undoClaimEndpoint,
  updatePlayerEndpoint,
  type TeamMember,
  type TeamRoster,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import { Menu } from '@mantine/core';
import { ArrowRightLeft, Pencil, Star, Undo2, UserMinus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal } from '../../../ui/FormModal';
import { RowMenu } from '../../../ui/RowMenu';
import { useToast } from '../../../ui/use-toast';
import { EditPlayerModal } from './EditPlayerModal';
import { TransferModal } from './TransferModal';

const DESTRUCTIVE_ENDPOINTS = { undoClaim: undoClaimEndpoint, removePlayer: removePlayerEndpoint };
type DestructiveAction = keyof typeof DESTRUCTIVE_ENDPOINTS;

interface ConfirmationModalProps {
  action: DestructiveAction;
  playerId: string;
  name: string;
  onClose(): void;
}

function ConfirmationModal({ action, playerId, name, onClose }: ConfirmationModalProps): ReactNode {
  const { t } = useTranslation('roster');
  const mutation = useApiMutation(DESTRUCTIVE_ENDPOINTS[action], { onSuccess: onClose });
  return (
    <FormModal
      title={t(`${action}Title`, { name })}
      description={t(`${action}Message`)}
      submitLabel={t(action)}
      isDestructive
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params: { id: playerId } })}
      onClose={onClose}
    />
  );
}

export function PlayerMenu({ team, player }: { team: TeamRoster; player: TeamMember }): ReactNode {
  const { t, i18n } = useTranslation(['roster', 'consoleTeams']);
  const [action, setAction] = useState<'edit' | 'transfer' | DestructiveAction | null>(null);
  const updatePlayer = useApiMutation(updatePlayerEndpoint, { onError: useToast().showErrorToast });
  const { playerId, isCaptain } = player;
  const name = formatPlayerName(i18n, player.displayName, player.shirtNumber);
  const closeModal = (): void => setAction(null);
  return (
    <>
      <RowMenu name={name}>
        <Menu.Item leftSection={<Pencil size={16} />} onClick={() => setAction('edit')}>
          {t('consoleTeams:editPlayer')}
        </Menu.Item>
        <Menu.Item
          leftSection={<Star size={16} />}
          onClick={() =>
            updatePlayer.mutate({ params: { id: playerId }, body: { isCaptain: !isCaptain } })
          }
        >
          {t(isCaptain ? 'removeCaptain' : 'makeCaptain')}
        </Menu.Item>
        <Menu.Item leftSection={<ArrowRightLeft size={16} />} onClick={() => setAction('transfer')}>
          {t('consoleTeams:transfer')}
        </Menu.Item>
        <Menu.Divider />
        {player.isClaimed && (
          <Menu.Item
            color="red"
            leftSection={<Undo2 size={16} />}
            onClick={() => setAction('undoClaim')}
          >
            {t('undoClaim')}
          </Menu.Item>
        )}
        <Menu.Item
          color="red"
          leftSection={<UserMinus size={16} />}
          onClick={() => setAction('removePlayer')}
        >
          {t('removePlayer')}
        </Menu.Item>
      </RowMenu>
      {action === 'edit' && <EditPlayerModal team={team} player={player} onClose={closeModal} />}
      {action === 'transfer' && (
        <TransferModal action="transfer" sourceTeam={team} player={player} onClose={closeModal} />
      )}
      {(action === 'undoClaim' || action === 'removePlayer') && (
        <ConfirmationModal action={action} playerId={playerId} name={name} onClose={closeModal} />
      )}
    </>
  );
}
