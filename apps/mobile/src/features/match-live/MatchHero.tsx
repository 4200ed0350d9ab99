import type { MatchDetail } from '@league/api';
import { isGoalEvent, type TeamSide } from '@league/domain';
import { formatScorers, summarizeScorers } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  BallIcon,
  Column,
  KitCaption,
  Row,
  Scoreboard,
  ScoreboardSkeleton,
  SurfaceHeader,
  TopTabsSkeleton,
} from '../../ui';

function ScorerColumn({ match, side }: { match: MatchDetail; side: TeamSide }): ReactNode {
  const { t, i18n } = useTranslation('matchLive');
  const lines = summarizeScorers(i18n, match, side);
  if (lines.length === 0) return <Column grow />;
  const label = t('scorers', {
    team: match[`${side}Team`].name,
    scorers: formatScorers(i18n, match, side).join('; '),
  });
  return (
    <Column grow gap={2} accessible role="group" aria-label={label}>
      {lines.map(({ name, goals }, index) => (
        <Row key={index} gap={4} justify={side === 'home' ? 'flex-end' : 'flex-start'}>
          <KitCaption numberOfLines={1}>{name}</KitCaption>
          <KitCaption weight="regular" style={styles.goals}>
            {goals}
          </KitCaption>
        </Row>
      ))}
    </Column>
  );
}

export const MatchHero = memo(function MatchHero({ match }: { match: MatchDetail }): ReactNode {
  const navigation = useNavigation();
  const hasGoals = match.events.some(isGoalEvent);
  return (
    <Column gap={12} style={styles.hero}>
      <Scoreboard match={match} onTeamPress={(teamId) => navigation.navigate('Team', { teamId })} />
      {hasGoals && (
        <Row align="flex-start" gap={12} style={styles.scorers}>
          <ScorerColumn match={match} side="home" />
          <BallIcon size={17} color="onKit" />
          <ScorerColumn match={match} side="away" />
        </Row>
      )}
    </Column>
  );
});

export function MatchHeroSkeleton(): ReactNode {
  return (
    <SurfaceHeader>
      <Column style={styles.hero}>
        <ScoreboardSkeleton />
      </Column>
      <TopTabsSkeleton tabCount={3} />
    </SurfaceHeader>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 16 },
  scorers: { paddingHorizontal: 16 },
  goals: { flexShrink: 0 },
});
