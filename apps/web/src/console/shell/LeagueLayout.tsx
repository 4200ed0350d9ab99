import { getLeagueEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { AppShell, Burger, Group, Stack, Text } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { Outlet, useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFound, QueryView } from '../ui/QueryView';
import { AccountMenu } from './AccountMenu';
import { LeagueContext } from './league-context';
import { LeagueNavigation } from './LeagueNavigation';
import { LeagueSwitcher } from './LeagueSwitcher';
import { useOrganizedLeaguesQuery } from './use-organized-leagues';

export function LeagueLayout(): ReactNode {
  const { t } = useTranslation('consoleShell');
  const { leagueId } = useParams({ from: '/leagues/$leagueId' });
  const leagueQuery = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
  const organizedLeagues = useOrganizedLeaguesQuery();
  const isDenied =
    !organizedLeagues.isFetching && organizedLeagues.data?.every(({ id }) => id !== leagueId);
  const [isMenuOpen, menu] = useDisclosure();
  const isNarrow = useMediaQuery('(width < 62em)');

  return (
    <AppShell
      header={{ height: { base: 56, md: 0 } }}
      navbar={{ width: 240, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, md: 32 }}
    >
      <AppShell.Header hiddenFrom="md" px="md">
        <Group h="100%" wrap="nowrap">
          <Burger
            opened={isMenuOpen}
            size="sm"
            aria-label={t('menu')}
            aria-expanded={isMenuOpen}
            onClick={menu.toggle}
          />
          <Text fw={600} truncate>
            {leagueQuery.data?.name}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p={12} inert={isNarrow && !isMenuOpen}>
        <LeagueSwitcher league={leagueQuery.data} onNavigate={menu.close} />
        <LeagueNavigation leagueId={leagueId} onNavigate={menu.close} />
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main>
        <Stack maw={1160} mx="auto" gap="md">
          <QueryView query={leagueQuery}>
            {(league) => (
              <LeagueContext key={league.id} value={league}>
                {isDenied ? <NotFound /> : <Outlet />}
              </LeagueContext>
            )}
          </QueryView>
        </Stack>
      </AppShell.Main>
    </AppShell>
  );
}
