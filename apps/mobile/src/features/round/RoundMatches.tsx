import type { RoundOverview } from '@league/api';
import { useRoundSections } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section, Text } from '../../ui';
import { useMatchActions } from './actions/use-match-actions';
import { AttentionCard, RoundMatchRow } from './RoundMatchRow';
import { RoundProgressCard } from './RoundProgressCard';

export function RoundMatches({ overview }: { overview: RoundOverview }): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const actions = useMatchActions();
  const { urgentMatches, otherRoundMatches, remainingMatches, hiddenCount, expandOtherRounds } =
    useRoundSections(overview);
  return (
    <>
      <RoundProgressCard matches={overview.matches} />
      {urgentMatches.length > 0 && (
        <Section title={t('needsYou')}>
          {urgentMatches.map((match) => (
            <AttentionCard key={match.id} match={match} actions={actions} />
          ))}
        </Section>
      )}
      {otherRoundMatches.length > 0 && (
        <Section
          title={t('otherRounds')}
          action={
            expandOtherRounds
              ? { label: t('common:seeAll'), onPress: expandOtherRounds }
              : undefined
          }
        >
          {otherRoundMatches.map((match) => (
            <AttentionCard key={match.id} match={match} actions={actions} hasRoundName />
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {t('moreWaiting', { count: hiddenCount })}
            </Text>
          )}
        </Section>
      )}
      {remainingMatches.length > 0 && (
        <Section title={t(overview.attentionCount > 0 ? 'restOfRound' : 'matches')}>
          <RowCard>
            {remainingMatches.map((match) => (
              <RoundMatchRow key={match.id} match={match} />
            ))}
          </RowCard>
        </Section>
      )}
      {actions.sheet}
    </>
  );
}
