import {
  removePlayerEndpoint,
  undoClaimEndpoint,
  updatePlayerEndpoint,
  type PlayerCard,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, Sheet, useConfirm } from '../../ui';
import { useRoster } from './use-roster';

interface ManagePlayerSheetProps {
  player: PlayerCard;
  onClose(): void;
}

/** What a captain or organizer can do with a player of the roster. */
export function ManagePlayerSheet({ player, onClose }: ManagePlayerSheetProps): ReactNode {
  const { t, i18n } = useTranslation(['roster', 'player']);
  const confirm = useConfirm();
  const member = useRoster(player.team.id).find(({ playerId }) => playerId === player.playerId);
  const updatePlayer = useApiMutation(updatePlayerEndpoint, { onSuccess: onClose });
  const undoClaim = useApiMutation(undoClaimEndpoint, { onSuccess: onClose });
  const removePlayer = useApiMutation(removePlayerEndpoint, { onSuccess: onClose });
  const params = { id: player.playerId };
  const name = formatPlayerName(i18n, player.displayName, player.shirtNumber);

  async function confirmAction(
    action: 'undoClaim' | 'removePlayer',
    runAction: () => void,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}Title`, { name }),
      message: t(`${action}Message`),
      confirmLabel: t(action),
      isDestructive: true,
    });
    if (isConfirmed) runAction();
  }

  return (
    <Sheet title={t('player:manage')} onClose={onClose}>
      <ErrorBanner error={updatePlayer.error ?? undoClaim.error ?? removePlayer.error} />
      <Column gap={8}>
        <Button
          variant="subtle"
          icon={Star}
          label={t(player.isCaptain ? 'removeCaptain' : 'makeCaptain')}
          isLoading={updatePlayer.isPending}
          onPress={() => updatePlayer.mutate({ params, body: { isCaptain: !player.isCaptain } })}
        />
        {member?.isClaimed && (
          <Button
            variant="outline"
            icon={Undo2}
            label={t('undoClaim')}
            isLoading={undoClaim.isPending}
            onPress={() => confirmAction('undoClaim', () => undoClaim.mutate({ params }))}
          />
        )}
        <Button
          variant="danger"
          icon={UserMinus}
          label={t('removePlayer')}
          isLoading={removePlayer.isPending}
          onPress={() => confirmAction('removePlayer', () => removePlayer.mutate({ params }))}
        />
      </Column>
    </Sheet>
  );
}
