import type { RoundOverview } from '@league/api';
import { useRoundSections } from '@league/api/react';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../ui/PageHeader';
import { useMatchActions } from './actions/use-match-actions';
import { MatchTable } from './MatchTable';
import { RoundProgress } from './RoundProgress';

export function RoundResults({ overview }: { overview: RoundOverview }): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const actions = useMatchActions();
  const { urgentMatches, otherRoundMatches, remainingMatches, hiddenCount, expandOtherRounds } =
    useRoundSections(overview);
  const round = overview.rounds.find((item) => item.round === overview.round);
  return (
    <>
      {round && <RoundProgress round={round} matches={overview.matches} />}
      {urgentMatches.length > 0 && (
        <>
          <SectionHeader title={t('needsYou')} />
          <MatchTable matches={urgentMatches} actions={actions} />
        </>
      )}
      {otherRoundMatches.length > 0 && (
        <>
          <SectionHeader title={t('otherRounds')}>
            {expandOtherRounds && (
              <Button size="compact-sm" variant="transparent" onClick={expandOtherRounds}>
                {t('common:seeAll')}
              </Button>
            )}
          </SectionHeader>
          <MatchTable matches={otherRoundMatches} actions={actions} hasRoundName />
          {hiddenCount > 0 && (
            <Text size="sm" c="dimmed" ta="center">
              {t('moreWaiting', { count: hiddenCount })}
            </Text>
          )}
        </>
      )}
      {remainingMatches.length > 0 && (
        <>
          <SectionHeader title={t(overview.attentionCount > 0 ? 'restOfRound' : 'matches')} />
          <MatchTable matches={remainingMatches} actions={actions} />
        </>
      )}
      {actions.modal}
    </>
  );
}
