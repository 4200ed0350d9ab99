import type { LeaguePlayer } from '@league/api';
import { formatPlayerName } from '@league/locales';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPortrait } from '../../shared/Crest';

/** A player's portrait, name and team, for a list that spans teams. */
export function PlayerLabel({ player }: { player: LeaguePlayer }): ReactNode {
  const { i18n } = useTranslation();
  const { displayName, shirtNumber, photoUrl, team } = player;
  return (
    <Group gap={10} wrap="nowrap">
      <PlayerPortrait kit={team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} />
      <Box miw={0}>
        <Text size="sm" fw={500}>
          {formatPlayerName(i18n, displayName, shirtNumber)}
        </Text>
        <Text size="xs" c="dimmed">
          {team.name}
        </Text>
      </Box>
    </Group>
  );
}
