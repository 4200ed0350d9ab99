import type { LeagueProgress } from '@league/api';
import { Box, Paper, Text, ThemeIcon } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import { Check, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { SectionHeader } from '../../../ui/PageHeader';
import classes from '../leagues.module.css';
import { listPendingSteps, SETUP_STEPS } from '../setup/setup-steps';

export function SetupChecklist({ progress }: { progress: LeagueProgress }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const leagueId = useLeague().id;
  const pendingSteps = listPendingSteps(progress);
  return (
    <>
      <SectionHeader
        title={t('title')}
        subtitle={t('pendingCount', { count: pendingSteps.length })}
      />
      <Paper component="ol" className={classes.list}>
        {SETUP_STEPS.map((step, index) => {
          const isPending = pendingSteps.includes(step);
          return (
            <li key={step}>
              <Link
                to="/setup/$leagueId"
                params={{ leagueId }}
                search={{ step }}
                className={classes.row}
              >
                <ThemeIcon
                  size={34}
                  radius="xl"
                  variant={isPending ? 'light' : 'filled'}
                  className="numeral"
                  fz={20}
                >
                  {isPending ? (
                    index + 1
                  ) : (
                    <Check size={18} role="img" aria-label={t('common:done')} />
                  )}
                </ThemeIcon>
                <Box flex={1} miw={0}>
                  <Text fw={isPending ? 600 : 400} c={isPending ? undefined : 'dimmed'}>
                    {t(`${step}.title`)}
                  </Text>
                  {isPending && (
                    <Text size="sm" c="dimmed">
                      {t(`${step}.hint`)}
                    </Text>
                  )}
                </Box>
                <ChevronRight size={18} />
              </Link>
            </li>
          );
        })}
      </Paper>
    </>
  );
}
