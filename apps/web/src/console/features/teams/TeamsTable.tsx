import type { TeamRoster } from '@league/api';
import { Badge, Box, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { TextLink } from '../../ui/links';
import { defineMenuColumn } from '../../ui/RowMenu';
import { TeamLabel } from '../../ui/TeamLabel';
import { formatCaptainNames } from './team-text';
import { TeamMenu } from './TeamMenu';

function CaptainCell({ team }: { team: TeamRoster }): ReactNode {
  const { t, i18n } = useTranslation(['consoleTeams', 'standings']);
  if (team.isWithdrawn) return <Badge color="gray">{t('standings:withdrawn')}</Badge>;
  return formatCaptainNames(i18n, team.roster) || <Badge color="yellow">{t('noCaptain')}</Badge>;
}

function AccountCell({ team: { roster } }: { team: TeamRoster }): ReactNode {
  const accountCount = roster.filter((member) => member.hasAccount).length;
  return (
    <Group gap="xs" wrap="nowrap">
      <Progress
        aria-hidden
        w={72}
        size="sm"
        value={(100 * accountCount) / Math.max(1, roster.length)}
      />
      <Text span size="sm" c="dimmed">
        {accountCount}
      </Text>
    </Group>
  );
}

export function TeamsTable({ teams }: { teams: TeamRoster[] }): ReactNode {
  const { t, i18n } = useTranslation(['consoleTeams', 'consoleShell', 'roster', 'standings']);
  const leagueId = useLeague().id;
  const columns: Column<TeamRoster>[] = [
    {
      header: t('standings:team'),
      renderCell: (team) => (
        <>
          <TextLink
            c="inherit"
            to="/leagues/$leagueId/teams/$teamId"
            params={{ leagueId, teamId: team.id }}
          >
            <TeamLabel team={team} />
          </TextLink>
          <Box hiddenFrom="xs" ml={30} mt={4}>
            <CaptainCell team={team} />
          </Box>
        </>
      ),
    },
    {
      header: t('roster:captain'),
      visibleFrom: 'xs',
      renderCell: (team) => <CaptainCell team={team} />,
    },
    {
      header: t('players'),
      align: 'center',
      width: 120,
      visibleFrom: 'xs',
      renderCell: (team) => team.roster.length,
    },
    {
      header: t('withAccount'),
      width: 160,
      visibleFrom: 'sm',
      renderCell: (team) => <AccountCell team={team} />,
    },
    defineMenuColumn(i18n, (team) => <TeamMenu team={team} />),
  ];
  return (
    <DataTable
      label={t('consoleShell:pages.teams')}
      columns={columns}
      rows={teams}
      getRowKey={(team) => team.id}
    />
  );
}
