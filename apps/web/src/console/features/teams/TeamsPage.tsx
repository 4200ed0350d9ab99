import { listTeamRostersEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { hasRosterDeadlinePassed, sumBy } from '@league/domain';
import { formatDate, joinDetails } from '@league/locales';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarClock, Plus, Shield, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../shell/league-context';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { AddTeamsModal } from './AddTeamsForm';
import { InviteCaptainsButton } from './invites/InviteCaptainsButton';
import { TeamsExportMenu } from './TeamsExportMenu';
import { TeamsTable } from './TeamsTable';

function RosterDeadlineBanner({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const locale = useLeagueLocale();
  const date = `${formatDate(deadlineAt, 'dayMonthYear', locale)}, ${formatDate(deadlineAt, 'time', locale)}`;
  const hasPassed = hasRosterDeadlinePassed(deadlineAt, new Date());
  return (
    <Banner color={hasPassed ? 'yellow' : 'green'} icon={CalendarClock}>
      {t(hasPassed ? 'deadlinePassed' : 'deadline', { date })}
    </Banner>
  );
}

export function TeamsPage(): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'consoleShell', 'roster']);
  const league = useLeague();
  const query = useApiQuery(listTeamRostersEndpoint, { params: { id: league.id } });
  const [isAddingTeams, addTeamsModal] = useDisclosure();
  const teams = query.data?.teams ?? [];
  const hasTeams = teams.length > 0;
  const playerCount = sumBy(teams, (team) => team.roster.length);
  const summary = joinDetails(
    t('teamCount', { count: teams.length }),
    t('roster:playerCount', { count: playerCount }),
  );

  const importButton = (
    <ButtonLink
      variant="default"
      leftSection={<Upload size={16} />}
      to="/leagues/$leagueId/import"
      params={{ leagueId: league.id }}
      search={{ kind: 'roster' }}
    >
      {t('importRosters')}
    </ButtonLink>
  );
  const addButton = (
    <Button leftSection={<Plus size={16} />} onClick={addTeamsModal.open}>
      {t('addTeams')}
    </Button>
  );
  const emptyState = (
    <EmptyState icon={Shield} title={t('empty')} message={t('emptyMessage')}>
      {importButton}
      {addButton}
    </EmptyState>
  );

  return (
    <>
      <PageHeader
        title={t('consoleShell:pages.teams')}
        subtitle={hasTeams ? summary : league.season}
      >
        {hasTeams && (
          <>
            {importButton}
            <TeamsExportMenu teams={teams} />
            <InviteCaptainsButton />
            {addButton}
          </>
        )}
      </PageHeader>
      {league.rosterDeadlineAt && <RosterDeadlineBanner deadlineAt={league.rosterDeadlineAt} />}
      <QueryView query={query}>
        {() => (hasTeams ? <TeamsTable teams={teams} /> : emptyState)}
      </QueryView>
      {isAddingTeams && <AddTeamsModal onClose={addTeamsModal.close} />}
    </>
  );
}
