import type { TeamSummary } from '@league/api';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamLabel } from '../../ui/TeamLabel';

export function ByeList({ teams }: { teams: TeamSummary[] }): ReactNode {
  const { t } = useTranslation('schedule');
  if (teams.length === 0) return null;
  return (
    <Group role="group" aria-label={t('bye')} gap="6px 16px" px="md">
      <Text size="sm" c="dimmed">
        {t('bye')}
      </Text>
      {teams.map((team) => (
        <TeamLabel key={team.id} team={team} />
      ))}
    </Group>
  );
}
