import type { DisciplinePlayer } from '@league/api';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon } from '../../../shared/EventIcon';
import { ExpandableTable } from '../../ui/ExpandableTable';
import { PlayerLabel } from '../../ui/PlayerLabel';

const CARD_TYPES = ['yellow', 'red'] as const;

export function CardsTable({
  label,
  players,
}: {
  label: string;
  players: DisciplinePlayer[];
}): ReactNode {
  const { t } = useTranslation(['consoleDiscipline', 'standings']);
  const countColumns = CARD_TYPES.map((type) => ({
    header: t(`column.${type}CardCount`),
    width: '11%',
    renderCell: (player: DisciplinePlayer) =>
      player[`${type}CardCount`] > 0 && (
        <Group gap={4} wrap="nowrap" fw={600}>
          <EventIcon type={type} />
          {player[`${type}CardCount`]}
        </Group>
      ),
  }));
  return (
    <ExpandableTable
      label={label}
      rows={players}
      getRowKey={(player) => player.playerId}
      columns={[
        { header: t('standings:player'), renderCell: (player) => <PlayerLabel player={player} /> },
        ...countColumns,
      ]}
    />
  );
}
