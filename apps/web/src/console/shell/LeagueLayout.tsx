import { getLeagueEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { AppShell, Burger, Group, Stack, Text } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { Outlet, useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResumeSetupLink } from '../features/leagues/setup/ResumeSetupLink';
import { AccountMenu } from './AccountMenu';
import { LeagueNavigation } from './LeagueNavigation';
import { LeagueProvider } from './LeagueProvider';
import { LeagueSwitcher } from './LeagueSwitcher';

export function LeagueLayout(): ReactNode {
  const { t } = useTranslation('consoleShell');
  const { leagueId } = useParams({ from: '/leagues/$leagueId' });
  const leagueQuery = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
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
        <ResumeSetupLink leagueId={leagueId} />
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main>
        <Stack maw={1160} mx="auto" gap="md">
          <LeagueProvider leagueId={leagueId}>
            <Outlet />
          </LeagueProvider>
        </Stack>
      </AppShell.Main>
    </AppShell>
  );
}
