import type { TeamSummary } from '@league/api';
import { listRoundSizes } from '@league/domain';
import { Box, Button, Group, NativeSelect, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { Shuffle } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/PageHeader';
import { TeamLabel } from '../../../ui/TeamLabel';
import { listTeamCountOptions, shuffleTeams } from '../team-selection';
import type { DraftFieldsProps } from './knockout-draft';

function SeedOrder({ draft: { teams }, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation('playoffs');
  const seedOptions = teams.map((_, index) => String(index + 1));

  function moveTeam(team: TeamSummary, seed: number): void {
    const others = teams.filter((other) => other !== team);
    onChange({ teams: [...others.slice(0, seed - 1), team, ...others.slice(seed - 1)] });
  }

  return (
    <>
      <Box style={{ columnWidth: 280 }}>
        {teams.map((team, index) => (
          <Group key={team.id} gap="sm" py={4} wrap="nowrap" style={{ breakInside: 'avoid' }}>
            <NativeSelect
              aria-label={t('setup.seedOf', { team: team.name })}
              flex="none"
              data={seedOptions}
              value={index + 1}
              onChange={(event) => moveTeam(team, Number(event.target.value))}
            />
            <TeamLabel team={team} />
          </Group>
        ))}
      </Box>
      <Button
        variant="light"
        mr="auto"
        leftSection={<Shuffle size={16} />}
        onClick={() => onChange({ teams: shuffleTeams(teams) })}
      >
        {t('drawAtRandom')}
      </Button>
    </>
  );
}

export function SeedingFields({ draft, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation('playoffs');
  const { teams, teamCount, isSeededFromTables } = draft;
  const [bracketSize = teamCount] = listRoundSizes(teamCount);
  const byeCount = bracketSize - teamCount;
  return (
    <>
      <SectionHeader title={t('setup.teams')} />
      <Paper p="md">
        <Stack gap="sm">
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <NativeSelect
              label={t('setup.teamCount')}
              data={listTeamCountOptions(teams.length)}
              value={teamCount}
              onChange={(event) => onChange({ teamCount: Number(event.target.value) })}
            />
            <NativeSelect
              label={t('setup.seeding')}
              data={[
                { value: 'tables', label: t('setup.fromTables') },
                { value: 'manual', label: t('setup.manual') },
              ]}
              value={isSeededFromTables ? 'tables' : 'manual'}
              onChange={(event) =>
                onChange({ isSeededFromTables: event.target.value === 'tables' })
              }
            />
          </SimpleGrid>
          <Text size="sm" c="dimmed">
            {isSeededFromTables ? t('setup.tablesHint') : t('setup.manualHint', { teamCount })}{' '}
            {byeCount > 0 && t('setup.byes', { count: byeCount })}
          </Text>
          {!isSeededFromTables && <SeedOrder draft={draft} onChange={onChange} />}
        </Stack>
      </Paper>
    </>
  );
}
