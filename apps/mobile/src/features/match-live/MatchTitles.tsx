import type { MatchSummary } from '@league/api';
import { isMatchInPlay } from '@league/domain';
import { formatMatchContext, formatMatchTitle, formatScoreOrKickoff } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Crest, LiveMinute, Row, Text, Touchable } from '../../ui';

function ScoreText({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="title" color="onKit">
      {children}
    </Text>
  );
}

export function CompactScore({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Row gap={10} accessible role="heading" aria-label={formatMatchTitle(i18n, match)}>
      <Crest team={match.homeTeam} size={26} isOnKit />
      {isMatchInPlay(match.status) ? (
        <>
          <ScoreText>{match.homeScore}</ScoreText>
          <LiveMinute match={match} isOnKit />
          <ScoreText>{match.awayScore}</ScoreText>
        </>
      ) : (
        <ScoreText>{formatScoreOrKickoff(i18n, match)}</ScoreText>
      )}
      <Crest team={match.awayTeam} size={26} isOnKit />
    </Row>
  );
}

export function LeagueLink({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.leagueLink}
      onPress={() => navigation.navigate('League', { leagueId: match.league.id })}
    >
      <Text
        weight="medium"
        color="onKit"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
      >
        {formatMatchContext(i18n, match)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  leagueLink: { flexShrink: 1, justifyContent: 'center', minHeight: theme.touchTarget },
}));
