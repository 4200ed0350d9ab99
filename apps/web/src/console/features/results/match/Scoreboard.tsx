import type { MatchReview, TeamSummary } from '@league/api';
import { formatMatchScore, formatMatchStatus } from '@league/locales';
import { getKitGradient } from '@league/theme';
import { Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../../shared/Crest';

function ScoreboardTeam({ team }: { team: TeamSummary }): ReactNode {
  return (
    <Stack flex={1} miw={0} maw={260} align="center" gap={8}>
      <Crest team={team} size={64} isOnKit />
      <Text fz={{ base: 'xs', xs: 'md' }} fw={600} lh={1.3} maw="100%">
        {team.name}
      </Text>
    </Stack>
  );
}

export function Scoreboard({ review }: { review: MatchReview }): ReactNode {
  const { i18n } = useTranslation();
  const colors = getKitGradient(review.homeTeam.kit, review.awayTeam.kit);
  return (
    <Paper
      px={6}
      py="lg"
      ta="center"
      c="var(--color-on-kit)"
      bg={`linear-gradient(100deg, ${colors.join()})`}
    >
      <Group justify="center" align="flex-start" gap={4} wrap="nowrap">
        <ScoreboardTeam team={review.homeTeam} />
        <Stack gap={0} maw="40%" align="center">
          <Text
            className="numeral"
            fz="clamp(36px, 11vw, 72px)"
            lh={{ base: '48px', xs: '72px' }}
            textWrap="nowrap"
          >
            {formatMatchScore(review)}
          </Text>
          <Text fz={{ base: 'xs', sm: 'sm' }} fw={500}>
            {formatMatchStatus(i18n, review)}
          </Text>
        </Stack>
        <ScoreboardTeam team={review.awayTeam} />
      </Group>
    </Paper>
  );
}
