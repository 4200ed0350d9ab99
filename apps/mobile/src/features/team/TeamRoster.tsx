import { removePlayerEndpoint, type TeamDetail } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Section, useConfirm, useToast } from '../../ui';
import { TeamStatementLink } from '../statements/StatementLinks';
import { AddPlayerSheet } from './AddPlayerSheet';
import { InvitePlayersButton } from './InvitePlayersButton';
import { RosterGrid } from './RosterGrid';

function LeaveTeamButton({ team, playerId }: { team: TeamDetail; playerId: string }): ReactNode {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaveTeam = useApiMutation(removePlayerEndpoint, {
    onError: useToast().showErrorToast,
    onSuccess() {
      // A former member can no longer see a private league.
      if (!team.league.isPublic) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  });

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('leaveTitle', { team: team.name }),
      message: t('leaveMessage'),
      confirmLabel: t('leave'),
      isDestructive: true,
    });
    if (isConfirmed) leaveTeam.mutate({ params: { id: playerId } });
  }

  return (
    <Button
      variant="danger"
      icon={LogOut}
      label={t('leave')}
      isLoading={leaveTeam.isPending}
      onPress={confirmLeave}
    />
  );
}

interface TeamRosterProps {
  team: TeamDetail;
  onShowInvites(): void;
}

export function TeamRoster({ team, onShowInvites }: TeamRosterProps): ReactNode {
  const { t } = useTranslation(['roster', 'team', 'errors']);
  const [isAddingPlayer, setIsAddingPlayer] = useState(false);
  const { canManage, isRosterClosed, playerId } = team.viewer;
  const canAddPlayer = canManage && !isRosterClosed && !team.isWithdrawn;
  const isOnlyAccount =
    playerId !== null && team.roster.filter((player) => player.hasAccount).length === 1;
  const inviteButton = <InvitePlayersButton teamId={team.id} onShowInvites={onShowInvites} />;
  const addPlayerAction = { label: t('addPlayer'), onPress: () => setIsAddingPlayer(true) };
  return (
    <>
      {canManage && isRosterClosed && (
        <Banner tone="neutral" icon={Lock} message={t('team:rosterClosed')} />
      )}
      {canAddPlayer && isOnlyAccount && inviteButton}
      {team.roster.length === 0 ? (
        <EmptyState icon={Users} title={t('empty')} message={t('emptyMessage')}>
          {canAddPlayer && inviteButton}
          {canAddPlayer && <Button variant="outline" {...addPlayerAction} />}
        </EmptyState>
      ) : (
        <Section
          title={t('playerCount', { count: team.roster.length })}
          action={canAddPlayer ? addPlayerAction : undefined}
        >
          <RosterGrid team={team} />
        </Section>
      )}
      {canManage && <TeamStatementLink teamId={team.id} />}
      {playerId !== null && <LeaveTeamButton team={team} playerId={playerId} />}
      {isAddingPlayer && <AddPlayerSheet team={team} onClose={() => setIsAddingPlayer(false)} />}
    </>
  );
}
