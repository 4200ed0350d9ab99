import { listOrganizedLeaguesEndpoint, type OrganizedLeague } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { joinDetails } from '@league/locales';
import { Badge, Group, Paper, Progress, Stack, Text } from '@mantine/core';
import { Link, Navigate } from '@tanstack/react-router';
import { ChevronRight, Lock, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../shell/AccountMenu';
import { StandaloneLayout } from '../../shell/StandaloneLayout';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import classes from './leagues.module.css';

function LeagueLink({ league }: { league: OrganizedLeague }): ReactNode {
  const { t } = useTranslation(['overview', 'leagueRules', 'consoleTeams']);
  const { matchCount, confirmedMatchCount } = league;
  return (
    <Link to="/leagues/$leagueId" params={{ leagueId: league.id }} className={classes.row}>
      <Stack flex={1} miw={0} gap={6} py={8}>
        <Group gap="xs">
          <Text className="numeral" fz={26} lh={1.1} miw={0}>
            {league.name}
          </Text>
          {!league.isPublic && (
            <Badge color="gray" leftSection={<Lock size={12} />}>
              {t('leagueRules:visibility.private')}
            </Badge>
          )}
        </Group>
        <Group justify="space-between" gap={2} fz="sm" c="dimmed">
          <span>
            {joinDetails(
              league.city,
              league.season,
              t('consoleTeams:teamCount', { count: league.teamCount }),
            )}
          </span>
          <span>
            {matchCount > 0
              ? t('seasonProgress', { confirmedMatchCount, count: matchCount })
              : t('noMatches')}
          </span>
        </Group>
        <Progress
          aria-hidden
          size={7}
          value={(100 * confirmedMatchCount) / Math.max(matchCount, 1)}
        />
      </Stack>
      <ChevronRight size={18} />
    </Link>
  );
}

export function LeagueListPage(): ReactNode {
  const { t } = useTranslation('consoleShell');
  // gcTime 0: a cached empty list would redirect a user who has created a league since.
  const query = useApiQuery(listOrganizedLeaguesEndpoint, {}, { gcTime: 0 });
  if (query.data?.leagues.length === 0) return <Navigate to="/new" replace />;
  return (
    <StandaloneLayout action={<AccountMenu />}>
      <PageHeader title={t('allLeagues')}>
        <ButtonLink to="/new" leftSection={<Plus size={16} />}>
          {t('newLeague')}
        </ButtonLink>
      </PageHeader>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ leagues }) => (
          <Paper component="ul" className={classes.list}>
            {leagues.map((league) => (
              <li key={league.id}>
                <LeagueLink league={league} />
              </li>
            ))}
          </Paper>
        )}
      </QueryView>
    </StandaloneLayout>
  );
}
