import { createCaptainInvitesEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { Button, Paper, SimpleGrid } from '@mantine/core';
import { CircleCheck, FileSpreadsheet, Shield, Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { Banner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import { ButtonLink } from '../../../ui/links';
import { SectionHeader } from '../../../ui/PageHeader';
import { TeamLabel } from '../../../ui/TeamLabel';
import { useToast } from '../../../ui/use-toast';
import { AddRefereesForm } from '../../referees/AddRefereesForm';
import { RefereeTable } from '../../referees/RefereeTable';
import { useRefereesQuery } from '../../referees/use-referees';
import { AddTeamsForm } from '../../teams/AddTeamsForm';
import { CaptainInviteList } from '../../teams/invites/InviteCaptainsButton';

export function TeamsStep({ onAdded }: { onAdded(): void }): ReactNode {
  const { t } = useTranslation(['setup', 'consoleTeams']);
  const { id: leagueId, teams } = useLeague();
  const importLink = (
    <ButtonLink
      variant="transparent"
      px={0}
      to="/setup/$leagueId/import"
      params={{ leagueId }}
      search={{ step: 'teams' }}
    >
      {t('teams.import')}
    </ButtonLink>
  );
  return (
    <>
      <Paper p="md">
        <AddTeamsForm onAdded={onAdded} />
      </Paper>
      <Banner color="green" icon={FileSpreadsheet} action={importLink}>
        {t('teams.importHint')}
      </Banner>
      {teams.length > 0 && (
        <>
          <SectionHeader title={t('consoleTeams:teamCount', { count: teams.length })} />
          <Paper p="md">
            <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }}>
              {teams.map((team) => (
                <TeamLabel key={team.id} team={team} />
              ))}
            </SimpleGrid>
          </Paper>
        </>
      )}
    </>
  );
}

export function RefereesStep({ onAdded }: { onAdded(): void }): ReactNode {
  const referees = useRefereesQuery().data ?? [];
  return (
    <>
      <Paper p="md">
        <AddRefereesForm onAdded={onAdded} />
      </Paper>
      {referees.length > 0 && <RefereeTable referees={referees} />}
    </>
  );
}

export function CaptainsStep({ hasInvites }: { hasInvites: boolean }): ReactNode {
  const { t } = useTranslation(['setup', 'consoleTeams']);
  const { id, teams } = useLeague();
  const creation = useApiMutation(createCaptainInvitesEndpoint, {
    onError: useToast().showErrorToast,
  });

  if (teams.length === 0) {
    return (
      <EmptyState icon={Shield} title={t('consoleTeams:empty')} message={t('captains.noTeams')}>
        <ButtonLink to="/setup/$leagueId" params={{ leagueId: id }} search={{ step: 'teams' }}>
          {t('consoleTeams:addTeams')}
        </ButtonLink>
      </EmptyState>
    );
  }
  if (!creation.data) {
    return (
      <EmptyState
        icon={Ticket}
        title={t('captains.linksTitle')}
        message={t('consoleTeams:inviteCaptainsMessage')}
      >
        <Button
          variant={hasInvites ? 'default' : 'filled'}
          loading={creation.isPending}
          onClick={() => creation.mutate({ params: { id } })}
        >
          {t('captains.getLinks')}
        </Button>
      </EmptyState>
    );
  }
  if (creation.data.invites.length === 0) {
    return (
      <Banner color="green" icon={CircleCheck}>
        {t('consoleTeams:allCaptainsJoined')}
      </Banner>
    );
  }
  return (
    <Paper p="md">
      <CaptainInviteList invites={creation.data.invites} />
    </Paper>
  );
}
