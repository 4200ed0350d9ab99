import { acceptInviteEndpoint, type EndpointBody, type InvitePreview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { normalizeText } from '@league/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSession } from '../../services/services-context';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  ScreenFooter,
  ScrollContent,
  SegmentedControl,
  useToast,
} from '../../ui';
import { PlayerFields } from '../player/PlayerFields';
import { usePlayerForm } from '../player/use-player-form';
import { ClaimList } from './ClaimList';
import { InviteTeamCard } from './InviteTeamCard';

type JoinMode = 'claim' | 'new';

interface JoinFormProps {
  code: string;
  invite: InvitePreview;
  /** Called when the server refuses the join, which means that `invite` is out of date. */
  onRefused(): void;
}

/** The listed player with the user's name, unless several have it. */
function findOwnPlayerId(
  { claimablePlayers }: InvitePreview,
  userName: string,
): string | undefined {
  const players = claimablePlayers.filter(
    ({ displayName }) => normalizeText(displayName ?? '') === normalizeText(userName),
  );
  return players.length === 1 ? players[0]?.playerId : undefined;
}

export function JoinForm({ code, invite, onRefused }: JoinFormProps): ReactNode {
  const { t } = useTranslation('join');
  const navigation = useNavigation();
  const { device, pushPermission } = useServices();
  const { showToast } = useToast();
  const userName = useSession().user?.displayName ?? '';
  const ownPlayerId = findOwnPlayerId(invite, userName);
  const form = usePlayerForm(userName);
  const [mode, setMode] = useState<JoinMode>('claim');
  const [selectedPlayerId, setSelectedPlayerId] = useState(ownPlayerId);
  const acceptInvite = useApiMutation(acceptInviteEndpoint, {
    onSuccess({ teamId }) {
      device.playHaptic('success');
      showToast(t('joined', { team: invite.team.name }));
      navigation.dispatch(StackActions.replace('Team', { teamId }));
      void pushPermission.requestPermissionOnce();
    },
    onError(error) {
      if (!error.isRetryable) onRefused();
    },
  });

  const { claimablePlayers, isRosterClosed } = invite;
  const canClaim = claimablePlayers.length > 0;
  const isClaiming = canClaim && (mode === 'claim' || isRosterClosed);
  const selectedPlayer = claimablePlayers.find(({ playerId }) => playerId === selectedPlayerId);

  function changeMode(nextMode: JoinMode): void {
    if (acceptInvite.isError) acceptInvite.reset();
    setMode(nextMode);
  }

  function joinTeam(body: EndpointBody<typeof acceptInviteEndpoint>): void {
    acceptInvite.mutate({ params: { code }, body });
  }

  return (
    <>
      <ScrollContent>
        <InviteTeamCard invite={invite} />
        {isRosterClosed && (
          <Banner
            tone="warning"
            icon={Lock}
            title={t('rosterClosed')}
            message={t('rosterClosedMessage')}
          />
        )}
        {!isRosterClosed && canClaim && (
          <SegmentedControl<JoinMode>
            label={t('mode')}
            options={[
              { value: 'claim', label: t('modeClaim') },
              { value: 'new', label: t('modeNew') },
            ]}
            value={mode}
            onChange={changeMode}
          />
        )}
        {!isRosterClosed && !isClaiming && (
          <Card>
            <PlayerFields
              form={form}
              kit={invite.team.kit}
              takenShirtNumbers={invite.takenShirtNumbers}
              mutation={acceptInvite}
            />
            <Button
              label={t('join')}
              isLoading={acceptInvite.isPending}
              onPress={form.handleSubmit(joinTeam)}
            />
          </Card>
        )}
        {isClaiming && (
          <ClaimList
            invite={invite}
            firstPlayerId={ownPlayerId}
            selectedPlayerId={selectedPlayerId}
            onSelect={setSelectedPlayerId}
          />
        )}
      </ScrollContent>
      {isClaiming && (
        <ScreenFooter>
          <ErrorBanner error={acceptInvite.error} />
          <Button
            label={
              selectedPlayer ? t('joinAs', { name: selectedPlayer.displayName }) : t('selectName')
            }
            disabled={!selectedPlayer}
            isLoading={acceptInvite.isPending}
            onPress={() => selectedPlayer && joinTeam({ playerId: selectedPlayer.playerId })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
