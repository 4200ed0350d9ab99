import type { LeagueRound, OrganizerMatch } from '@league/api';
import { listProgressStates } from '@league/domain';
import {
  formatRoundDates,
  formatRoundName,
  formatRoundProgress,
  joinDetails,
} from '@league/locales';
import { PROGRESS_STATE_COLORS } from '@league/theme';
import { Box, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getColorVariable } from '../../../shared/theme-variables';
import { useLeague } from '../../shell/league-context';

export function RoundProgress({
  round,
  matches,
}: {
  round: LeagueRound;
  matches: OrganizerMatch[];
}): ReactNode {
  const { i18n } = useTranslation();
  const { timeZone } = useLeague();
  const states = listProgressStates(matches);
  const { title, detail } = formatRoundProgress(i18n, states);
  return (
    <Paper p="md">
      <Group justify="space-between" gap="4px 16px" mb={10}>
        <Text fw={600}>
          {joinDetails(formatRoundName(i18n, round), formatRoundDates(i18n, round, timeZone))}
        </Text>
        <Text size="sm" c="dimmed">
          {joinDetails(title, detail)}
        </Text>
      </Group>
      <Group gap="min(4px, 0.5%)" wrap="nowrap">
        {states.map((state, index) => (
          <Box
            key={index}
            flex={1}
            h={7}
            bdrs={4}
            bg={getColorVariable(PROGRESS_STATE_COLORS[state])}
          />
        ))}
      </Group>
    </Paper>
  );
}
