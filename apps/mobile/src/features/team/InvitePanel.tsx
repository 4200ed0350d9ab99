import {
  getTeamEndpoint,
  listInvitesEndpoint,
  type InviteWithUses,
  type TeamDetail,
} from '@league/api';
import { useApiPagedQuery, useApiQuery } from '@league/api/react';
import { formatInviteCode } from '@league/domain';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, ListRow, QuerySection, RowCard, Section } from '../../ui';
import { usePollingInterval } from '../league/use-polling-interval';
import { ActiveInviteCard, ActiveInviteCardSkeleton } from './ActiveInviteCard';
import { InviteUseRow } from './InviteUseRow';
import { NewInviteSheet } from './NewInviteSheet';

function PastInviteCard({ invite }: { invite: InviteWithUses }): ReactNode {
  const { t } = useTranslation('roster');
  const { code, status, useCount, maxUses, uses } = invite;
  return (
    <RowCard>
      <ListRow
        title={formatInviteCode(code)}
        subtitle={invite.isForCaptain ? t('captainInvite') : t('inviteUses', { useCount, maxUses })}
        trailing={<Badge label={t(`inviteStatus.${status}`)} />}
      />
      {uses.map((use, index) => (
        <InviteUseRow key={index} use={use} />
      ))}
    </RowCard>
  );
}

interface InviteListProps {
  teamName: string;
  invites: InviteWithUses[];
  onCreate(): void;
}

function InviteList({ teamName, invites, onCreate }: InviteListProps): ReactNode {
  const { t } = useTranslation(['roster', 'team']);
  if (invites.length === 0) {
    return (
      <EmptyState icon={Ticket} title={t('noInvites')} message={t('noInvitesMessage')}>
        <Button label={t('team:newInvite')} onPress={onCreate} />
      </EmptyState>
    );
  }
  const activeInvites = invites.filter((invite) => invite.status === 'active');
  const pastInvites = invites.filter((invite) => invite.status !== 'active');
  return (
    <>
      {activeInvites.map((invite) => (
        <ActiveInviteCard key={invite.id} teamName={teamName} invite={invite} />
      ))}
      <Button
        variant={activeInvites.length > 0 ? 'outline' : 'primary'}
        icon={Plus}
        label={t('team:newInvite')}
        onPress={onCreate}
      />
      {pastInvites.length > 0 && (
        <Section title={t('team:pastInvites')}>
          {pastInvites.map((invite) => (
            <PastInviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
    </>
  );
}

export function InvitePanel({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation('roster');
  const [isCreating, setIsCreating] = useState(false);
  const closeSheet = (): void => setIsCreating(false);
  const request = { params: { id: team.id } };
  const query = useApiPagedQuery(listInvitesEndpoint, request);

  // Players join while the captain holds up the code. Each use changes the roster, which is polled.
  useApiQuery(getTeamEndpoint, request, { refetchInterval: usePollingInterval() });
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, team.roster]);

  return (
    <>
      <QuerySection query={query} skeleton={<ActiveInviteCardSkeleton />}>
        {(invites) => (
          <InviteList teamName={team.name} invites={invites} onCreate={() => setIsCreating(true)} />
        )}
      </QuerySection>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('olderInvites')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {isCreating && (
        <NewInviteSheet teamId={team.id} onCreated={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
