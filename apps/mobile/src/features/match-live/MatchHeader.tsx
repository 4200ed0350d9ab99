import type { MatchDetail } from '@league/api';
import type { TeamSide } from '@league/domain';
import { formatMatchContext, formatMatchTitle, formatScorers } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  BackHeader,
  BallIcon,
  Column,
  Crest,
  KitGradient,
  Row,
  Scoreboard,
  ShareButton,
  Skeleton,
  Text,
  Touchable,
} from '../../ui';

function CompactScore({ match }: { match: MatchDetail }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Row gap={12} accessible role="heading" aria-label={formatMatchTitle(i18n, match)}>
      <Crest team={match.homeTeam} size={26} isOnKit />
      <Text variant="title" color="onKit">
        {match.homeScore} – {match.awayScore}
      </Text>
      <Crest team={match.awayTeam} size={26} isOnKit />
    </Row>
  );
}

function LeagueLink({ match }: { match: MatchDetail }): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.leagueLink}
      onPress={() => navigation.navigate('League', { leagueId: match.league.id })}
    >
      <Text weight="medium" color="onKit" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatMatchContext(i18n, match)}
      </Text>
    </Touchable>
  );
}

/** Stays in view above the scrolling MatchHeader, whose gradient it continues. */
export function MatchTitleBar({
  match,
  hasScore,
}: {
  match: MatchDetail;
  hasScore: boolean;
}): ReactNode {
  const { i18n } = useTranslation();
  const shareButton = (
    <ShareButton
      title={formatMatchTitle(i18n, match)}
      path={`/matches/${match.id}`}
      color="onKit"
    />
  );
  return (
    <KitGradient
      variant="header"
      kit={match.homeTeam.kit}
      awayKit={match.awayTeam.kit}
      isShaded={false}
    >
      <BackHeader
        color="onKit"
        title={hasScore ? <CompactScore match={match} /> : <LeagueLink match={match} />}
        actions={match.league.isPublic && shareButton}
      />
    </KitGradient>
  );
}

function ScorerColumn({ match, side }: { match: MatchDetail; side: TeamSide }): ReactNode {
  const { t, i18n } = useTranslation('matchLive');
  const lines = formatScorers(i18n, match, side);
  if (lines.length === 0) return <Column grow />;
  const label = t('scorers', { team: match[`${side}Team`].name, scorers: lines.join('; ') });
  return (
    <Column grow gap={2} accessible role="group" aria-label={label}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="caption"
          color="onKit"
          align={side === 'home' ? 'right' : 'auto'}
          maxFontSizeMultiplier={1.3}
        >
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function MatchHeader({ match }: { match: MatchDetail }): ReactNode {
  const navigation = useNavigation();
  const hasGoals = match.events.some(({ type }) => type === 'goal' || type === 'own_goal');
  return (
    <KitGradient variant="header" kit={match.homeTeam.kit} awayKit={match.awayTeam.kit}>
      <Column gap={12} style={styles.header}>
        <Scoreboard
          match={match}
          onTeamPress={(teamId) => navigation.navigate('Team', { teamId })}
        />
        {hasGoals && (
          <Row align="flex-start" gap={16} style={styles.scorers}>
            <ScorerColumn match={match} side="home" />
            <BallIcon size={17} color="onKit" />
            <ScorerColumn match={match} side="away" />
          </Row>
        )}
      </Column>
    </KitGradient>
  );
}

export function MatchHeaderSkeleton(): ReactNode {
  const team = (
    <Column grow align="center" gap={12}>
      <Skeleton width={56} height={60} radius={20} />
      <Skeleton width="70%" height={14} />
    </Column>
  );
  return (
    <View style={styles.skeleton}>
      <BackHeader />
      <Row padding={10}>
        {team}
        <Skeleton width={96} height={52} radius={12} />
        {team}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: 16 },
  scorers: { paddingHorizontal: 16 },
  leagueLink: { flexShrink: 1, justifyContent: 'center', minHeight: theme.touchTarget },
  skeleton: { paddingBottom: theme.touchTarget + 12, backgroundColor: theme.colors.surface },
}));
