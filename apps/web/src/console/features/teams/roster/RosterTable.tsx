import type { TeamDetail, TeamPlayer } from '@league/api';
import type { Kit } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { Badge, Group, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPortrait } from '../../../../shared/Crest';
import { DataTable, type Column } from '../../../ui/DataTable';
import { defineMenuColumn } from '../../../ui/RowMenu';
import { PlayerMenu } from './PlayerMenu';

function PlayerCell({ player, kit }: { player: TeamPlayer; kit: Kit }): ReactNode {
  const { t, i18n } = useTranslation('roster');
  return (
    <Group gap="sm" wrap="nowrap">
      <PlayerPortrait kit={kit} shirtNumber={player.shirtNumber} photoUrl={player.photoUrl} />
      <Group gap="2px 8px">
        <Text size="sm" fw={500}>
          {formatPlayerName(i18n, player.displayName, player.shirtNumber)}
        </Text>
        {player.isCaptain && <Badge>{t('captain')}</Badge>}
        {player.isSuspended && <Badge color="red">{t('suspended')}</Badge>}
      </Group>
    </Group>
  );
}

function defineCountColumn(
  header: string,
  key: 'goalCount' | 'yellowCardCount' | 'redCardCount',
): Column<TeamPlayer> {
  return {
    header,
    align: 'center',
    width: 88,
    visibleFrom: 'sm',
    renderCell: (player) => (
      <Text
        span
        size="sm"
        c={player[key] === 0 ? 'dimmed' : undefined}
        fw={player[key] === 0 ? 400 : 600}
      >
        {player[key]}
      </Text>
    ),
  };
}

export function RosterTable({ team }: { team: TeamDetail }): ReactNode {
  const { t, i18n } = useTranslation(['consoleTeams', 'roster', 'standings']);
  const columns: Column<TeamPlayer>[] = [
    {
      header: t('roster:shirtNumber'),
      align: 'center',
      width: 56,
      renderCell: (player) => (
        <Text span className="numeral" fz={20} fw={700}>
          {player.shirtNumber}
        </Text>
      ),
    },
    {
      header: t('standings:player'),
      renderCell: (player) => <PlayerCell player={player} kit={team.kit} />,
    },
    {
      header: t('withAccount'),
      align: 'center',
      width: 110,
      visibleFrom: 'xs',
      renderCell: (player) =>
        player.hasAccount && (
          <Check role="img" aria-label={t('withAccount')} size={18} color="var(--color-primary)" />
        ),
    },
    defineCountColumn(t('standings:goals'), 'goalCount'),
    defineCountColumn(t('yellowCards'), 'yellowCardCount'),
    defineCountColumn(t('redCards'), 'redCardCount'),
    defineMenuColumn(i18n, (player) => <PlayerMenu team={team} player={player} />),
  ];
  return (
    <DataTable
      label={t('roster:title')}
      columns={columns}
      rows={team.roster}
      getRowKey={(player) => player.playerId}
    />
  );
}
