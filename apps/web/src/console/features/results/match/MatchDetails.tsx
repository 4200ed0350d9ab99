import type { MatchReview } from '@league/api';
import { findScoreOverride, getOrganizerStatus, TEAM_SIDES } from '@league/domain';
import { formatDateAndTime, formatPlayerName, formatRefereeName } from '@league/locales';
import { Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../../shell/league-context';
import { SectionHeader } from '../../../ui/PageHeader';
import { StatusBadge } from '../../../ui/StatusBadge';
import { LabelledValue } from '../../../ui/LabelledValue';
import { TeamLabel } from '../../../ui/TeamLabel';

function PresentPlayers({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  return TEAM_SIDES.map((side) => {
    const players = review.rosters[side].filter((player) => player.isPresent);
    return (
      <Stack key={side} gap={4}>
        <TeamLabel team={review[`${side}Team`]} />
        {players.length === 0 && (
          <Text size="sm" c="dimmed">
            {t('nobodyPresent')}
          </Text>
        )}
        {players.map(({ playerId, displayName, shirtNumber }) => (
          <Group key={playerId} gap={8} wrap="nowrap">
            <Text className="numeral" c="dimmed" ta="center" flex="0 0 22px">
              {shirtNumber}
            </Text>
            <Text size="sm">{formatPlayerName(i18n, displayName, shirtNumber)}</Text>
          </Group>
        ))}
      </Stack>
    );
  });
}

export function MatchDetails({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'match', 'matchSheet']);
  const locale = useLeagueLocale();
  const { notes, submittedAt, reopenReason } = review.report;
  const override = findScoreOverride(review.events);
  const hasPresentPlayers = TEAM_SIDES.some((side) =>
    review.rosters[side].some((player) => player.isPresent),
  );
  return (
    <Stack>
      <SectionHeader title={t('matchSheet:details')} />
      <Paper p="md" component={Stack} gap="sm">
        <Group justify="space-between" gap={4}>
          <StatusBadge match={review} status={getOrganizerStatus(review)} />
          {submittedAt && (
            <Text size="xs" c="dimmed">
              {t('submittedAt', { time: formatDateAndTime(submittedAt, locale) })}
            </Text>
          )}
        </Group>
        <LabelledValue label={t('notes')} value={notes} />
        <LabelledValue label={t('reopened')} value={reopenReason} />
        <LabelledValue label={t('match:event.score_override')} value={override?.reason} />
        <LabelledValue
          label={t('matchSheet:kickoff')}
          value={review.status === 'postponed' ? null : formatDateAndTime(review.kickoffAt, locale)}
        />
        <LabelledValue label={t('match:venue')} value={review.venue?.name} />
        <LabelledValue label={t('match:referee')} value={formatRefereeName(i18n, review)} />
      </Paper>
      {hasPresentPlayers && (
        <>
          <SectionHeader title={t('present')} />
          <Paper p="md" component={Stack}>
            <PresentPlayers review={review} />
          </Paper>
        </>
      )}
    </Stack>
  );
}
