import { getTeamEndpoint, type TeamDetail } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useParams } from '@tanstack/react-router';
import { Info, Pencil, Plus, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../shared/Crest';
import { useLeague } from '../../shell/league-context';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { BackLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { NotFound, PageSkeleton, QueryView } from '../../ui/QueryView';
import { EditTeamModal } from './EditTeamModal';
import { InvitesSection } from './invites/InvitesSection';
import { AddPlayerModal } from './roster/AddPlayerModal';
import { FormerPlayers } from './roster/FormerPlayers';
import { RosterTable } from './roster/RosterTable';
import { TeamExportMenu } from './TeamExportMenu';
import { TeamMenu } from './TeamMenu';

function TeamContent({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation(['roster', 'consoleTeams', 'errors']);
  const [isEditing, editModal] = useDisclosure();
  const [isAddingPlayer, addPlayerModal] = useDisclosure();
  return (
    <>
      <PageHeader
        title={team.name}
        subtitle={t('playerCount', { count: team.roster.length })}
        leading={<Crest team={team} size={56} />}
      >
        <TeamMenu team={team} />
        <TeamExportMenu team={team} />
        <Button
          variant="default"
          visibleFrom="xs"
          leftSection={<Pencil size={16} />}
          onClick={editModal.open}
        >
          {t('consoleTeams:editTeam')}
        </Button>
        {!team.isWithdrawn && (
          <Button leftSection={<Plus size={16} />} onClick={addPlayerModal.open}>
            {t('addPlayer')}
          </Button>
        )}
      </PageHeader>
      {team.isWithdrawn && (
        <Banner color="yellow" icon={Info}>
          {t('errors:team_withdrawn')}
        </Banner>
      )}
      {team.roster.length > 0 ? (
        <RosterTable team={team} />
      ) : (
        <EmptyState icon={Users} title={t('empty')} message={t('emptyMessage')} />
      )}
      {!team.isWithdrawn && <InvitesSection teamId={team.id} />}
      <FormerPlayers team={team} />
      {isEditing && <EditTeamModal team={team} onClose={editModal.close} />}
      {isAddingPlayer && <AddPlayerModal team={team} onClose={addPlayerModal.close} />}
    </>
  );
}

export function TeamPage(): ReactNode {
  const { t } = useTranslation('consoleShell');
  const league = useLeague();
  const { teamId } = useParams({ from: '/leagues/$leagueId/teams/$teamId' });
  const query = useApiQuery(getTeamEndpoint, { params: { id: teamId } });
  return (
    <>
      <BackLink to="/leagues/$leagueId/teams" params={{ leagueId: league.id }}>
        {t('pages.teams')}
      </BackLink>
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(team) =>
          team.league.id === league.id ? <TeamContent key={team.id} team={team} /> : <NotFound />
        }
      </QueryView>
    </>
  );
}
