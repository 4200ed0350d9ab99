import { LIMITS } from '@league/domain';
import { joinDetails } from '@league/locales';
import { createSimilarNameLookup } from '@league/spreadsheet';
import { Button, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { FormCard } from '../../ui/FormCard';
import type { TeamAliases } from './use-team-aliases';

const COLLAPSED_NAME_COUNT = 12;

export function NameListCard({ title, names }: { title: string; names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <FormCard title={title}>
      <Text size="sm">{joinDetails(...names)}</Text>
    </FormCard>
  );
}

interface NewTeamsCardProps {
  newTeamNames: string[];
  aliases: TeamAliases;
}

export function NewTeamsCard({ newTeamNames, aliases }: NewTeamsCardProps): ReactNode {
  const { t, i18n } = useTranslation(['imports', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const leagueTeamNames = useLeague().teams.map((team) => team.name);
  const names = [...new Set([...newTeamNames, ...aliases.aliasNames])];
  names.sort((a, b) => a.localeCompare(b, i18n.language, { numeric: true }));
  const createdNames = names.filter((name) => !aliases.aliasNames.includes(name));
  const teamNames = [...new Set([...leagueTeamNames, ...createdNames])];
  const findSimilarName = createSimilarNameLookup(teamNames);
  const visibleNames = names.filter(
    (name, index) => isExpanded || index < COLLAPSED_NAME_COUNT || findSimilarName(name),
  );

  function renderSimilarName(name: string): ReactNode {
    const similarName = createdNames.includes(name) && findSimilarName(name);
    if (!similarName) return null;
    return (
      <Text span inherit fw={600} c="yellow">
        {t('newNames.similar', { name: similarName })}
      </Text>
    );
  }

  // More names than a league can hold come from a wrong column, which a banner reports.
  if (names.length === 0 || names.length > LIMITS.teamsPerLeague) return null;
  return (
    <FormCard
      title={t('newNames.teams', { count: newTeamNames.length })}
      hint={t('newNames.teamsHint')}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm" style={{ alignItems: 'end' }}>
        {visibleNames.map((name) => (
          <NativeSelect
            key={name}
            label={name}
            description={renderSimilarName(name)}
            value={aliases.resolveName(name)}
            onChange={(event) => aliases.setAlias(name, event.currentTarget.value)}
          >
            <option value={name}>{t('newNames.createTeam')}</option>
            {teamNames
              .filter((teamName) => teamName !== name)
              .map((teamName) => (
                <option key={teamName}>{teamName}</option>
              ))}
          </NativeSelect>
        ))}
        {visibleNames.length < names.length && (
          <Button variant="light" mr="auto" onClick={() => setIsExpanded(true)}>
            {t('common:seeAll')} ({names.length})
          </Button>
        )}
      </SimpleGrid>
    </FormCard>
  );
}
