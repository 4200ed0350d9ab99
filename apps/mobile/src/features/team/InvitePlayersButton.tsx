import { listInvitesEndpoint } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { NewInviteSheet } from './NewInviteSheet';

interface InvitePlayersButtonProps {
  teamId: string;
  onShowInvites(): void;
}

/** Leads to an invite that can be shared, and creates one first if none is active. */
export function InvitePlayersButton({
  teamId,
  onShowInvites,
}: InvitePlayersButtonProps): ReactNode {
  const { t } = useTranslation('team');
  const [isCreating, setIsCreating] = useState(false);
  const { data: invites } = useApiPagedQuery(listInvitesEndpoint, { params: { id: teamId } });
  const hasActiveInvite = invites?.some(
    (invite) => invite.status === 'active' && !invite.isForCaptain,
  );
  return (
    <>
      <Button
        icon={Ticket}
        label={t('invitePlayers')}
        onPress={hasActiveInvite ? onShowInvites : () => setIsCreating(true)}
      />
      {isCreating && (
        <NewInviteSheet
          teamId={teamId}
          onCreated={onShowInvites}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
