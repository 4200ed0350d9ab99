import { listFormerPlayersEndpoint, type LeaguePlayer, type TeamRoster } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../ui/Banner';
import type { Column } from '../../../ui/DataTable';
import { ExpandableTable } from '../../../ui/ExpandableTable';
import { SectionHeader } from '../../../ui/PageHeader';
import { PlayerLabel } from '../../../ui/PlayerLabel';
import { TransferModal } from './TransferModal';

/** Renders nothing while the team has no former players. */
export function FormerPlayers({ team }: { team: TeamRoster }): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'standings']);
  const query = useApiQuery(listFormerPlayersEndpoint, { params: { id: team.id } });
  const [playerToRestore, setPlayerToRestore] = useState<LeaguePlayer | null>(null);
  const players = query.data?.players ?? [];
  if (players.length === 0) return <ErrorBanner error={query.error} />;

  const columns: Column<LeaguePlayer>[] = [
    { header: t('standings:player'), renderCell: (player) => <PlayerLabel player={player} /> },
    {
      header: t('restore'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: (player) => (
        <Button size="xs" radius="xl" variant="light" onClick={() => setPlayerToRestore(player)}>
          {t('restore')}
        </Button>
      ),
    },
  ];
  return (
    <>
      <SectionHeader title={t('formerPlayers')} subtitle={t('formerPlayersHint')} />
      <ExpandableTable
        label={t('formerPlayers')}
        columns={columns}
        rows={players}
        getRowKey={(player) => player.playerId}
      />
      {playerToRestore && (
        <TransferModal
          action="restore"
          sourceTeam={team}
          player={playerToRestore}
          onClose={() => setPlayerToRestore(null)}
        />
      )}
    </>
  );
}
