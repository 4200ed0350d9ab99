import { createInviteEndpoint, listInvitesEndpoint } from '@league/api';
import { useApiMutation, useApiPagedQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySection } from '../../../ui/EmptyState';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../../ui/QueryView';
import { NextPageButton } from '../../../ui/ShowMoreButton';
import { useToast } from '../../../ui/use-toast';
import { InvitesTable } from './InvitesTable';

function CreateInviteButton({
  teamId,
  isForCaptain,
}: {
  teamId: string;
  isForCaptain: boolean;
}): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const createInvite = useApiMutation(createInviteEndpoint, { onError: useToast().showErrorToast });
  return (
    <Button
      variant="default"
      loading={createInvite.isPending}
      onClick={() => createInvite.mutate({ params: { id: teamId }, body: { isForCaptain } })}
    >
      {t(isForCaptain ? 'inviteCaptain' : 'invitePlayers')}
    </Button>
  );
}

export function InvitesSection({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation(['roster', 'consoleTeams']);
  const query = useApiPagedQuery(listInvitesEndpoint, { params: { id: teamId } });
  const emptyState = <EmptySection message={t('consoleTeams:noInvites')} />;
  return (
    <>
      <SectionHeader title={t('invites')}>
        <CreateInviteButton teamId={teamId} isForCaptain />
        <CreateInviteButton teamId={teamId} isForCaptain={false} />
      </SectionHeader>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(invites) => (invites.length > 0 ? <InvitesTable invites={invites} /> : emptyState)}
      </QueryView>
      <NextPageButton label={t('olderInvites')} query={query} />
    </>
  );
}
