import { Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../shell/AccountMenu';
import { StandaloneLayout } from '../../shell/StandaloneLayout';
import { useOrganizedLeaguesQuery } from '../../shell/use-organized-leagues';
import { TextLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';

export function LeagueListPage(): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <StandaloneLayout action={<AccountMenu />}>
      <PageHeader title={t('allLeagues')} />
      <QueryView query={useOrganizedLeaguesQuery()}>
        {(leagues) =>
          leagues.map((league) => (
            <Paper key={league.id} p="md">
              <TextLink fw={600} to="/leagues/$leagueId" params={{ leagueId: league.id }}>
                {league.name}
              </TextLink>
              <Text size="sm" c="dimmed">
                {league.city} · {league.season}
              </Text>
            </Paper>
          ))
        }
      </QueryView>
    </StandaloneLayout>
  );
}
