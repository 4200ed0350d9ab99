import type { LeagueSummary } from '@league/api';
import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { Check, ChevronsUpDown, LayoutGrid, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../shared/logo.svg';
import classes from './shell.module.css';
import { useOrganizedLeaguesQuery } from './use-organized-leagues';

interface LeagueSwitcherProps {
  league: LeagueSummary | undefined;
  onNavigate(): void;
}

export function LeagueSwitcher({ league, onNavigate }: LeagueSwitcherProps): ReactNode {
  const { t } = useTranslation(['consoleShell', 'common']);
  const navigate = useNavigate();
  const leagues = useOrganizedLeaguesQuery().data ?? [];

  function openLeague(leagueId: string): void {
    onNavigate();
    void navigate({ to: '/leagues/$leagueId', params: { leagueId } });
  }

  return (
    <Menu width={280} position="bottom-start">
      <Menu.Target>
        <UnstyledButton className={classes.menuButton}>
          <img src={logoUrl} alt="" width={38} height={38} />
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} lineClamp={2}>
              {league?.name ?? t('common:appName')}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {league?.season}
            </Text>
          </Box>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {leagues.map(({ id, name, season }) => (
          <Menu.Item
            key={id}
            rightSection={id === league?.id && <Check size={16} />}
            onClick={() => openLeague(id)}
          >
            {name} · {season}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<LayoutGrid size={16} />}
          onClick={() => void navigate({ to: '/' })}
        >
          {t('allLeagues')}
        </Menu.Item>
        <Menu.Item leftSection={<Plus size={16} />} onClick={() => void navigate({ to: '/new' })}>
          {t('newLeague')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
