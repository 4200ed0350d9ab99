import type { MatchSummary, TeamSummary } from '@league/api';
import { hasMatchStarted, isMatchInPlay } from '@league/domain';
import { formatDate, formatMatchStatus } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Appear } from '../feedback/Appear';
import { Column, Row } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/use-is-narrow-window';
import { Crest } from './Crest';
import { LiveMinute } from './LiveMinute';

/** Shrinks the text on a narrow phone, where a team's name would break inside a word. */
function useTextScale(): number {
  return useIsNarrowWindow() ? 0.85 : 1;
}

function ScoreboardTeam({
  team,
  onPress,
}: {
  team: TeamSummary;
  onPress?(teamId: string): void;
}): ReactNode {
  const textScale = useTextScale();
  const content = (
    <>
      <Crest team={team} size={60} isOnKit />
      <Text
        size={14 * textScale}
        weight="semibold"
        color="onKit"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        style={styles.teamName}
      >
        {team.name}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.team}>{content}</View>;
  return (
    <Touchable style={styles.team} onPress={() => onPress(team.id)}>
      {content}
    </Touchable>
  );
}

function ScoreOrKickoff({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  const textScale = useTextScale();
  if (!hasMatchStarted(match.status)) {
    const time = formatDate(match.kickoffAt, 'time', {
      language: i18n.language,
      timeZone: match.league.timeZone,
    });
    return (
      <Text variant="numeral" size={44 * textScale} color="onKit">
        {match.status === 'scheduled' ? time : '–'}
      </Text>
    );
  }
  const score = `${match.homeScore}–${match.awayScore}`;
  const isLongScore = score.length > 3;
  return (
    <Appear key={score} offsetY={-12}>
      <Text
        variant="numeral"
        size={(isLongScore ? 46 : 64) * textScale}
        color="onKit"
        maxFontSizeMultiplier={1}
        style={!isLongScore && styles.score}
      >
        {score}
      </Text>
    </Appear>
  );
}

interface ScoreboardProps {
  match: MatchSummary;
  onTeamPress?(teamId: string): void;
}

/** Crests, names, score and status. It goes inside a KitGradient. */
export function Scoreboard({ match, onTeamPress }: ScoreboardProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Row align="flex-start" gap={4} style={styles.scoreboard}>
      <ScoreboardTeam team={match.homeTeam} onPress={onTeamPress} />
      <Column align="center" style={styles.centre}>
        <View style={styles.scoreBox}>
          <ScoreOrKickoff match={match} />
        </View>
        {isMatchInPlay(match.status) ? (
          <LiveMinute match={match} isOnKit />
        ) : (
          <Text
            variant="caption"
            weight="medium"
            color="onKit"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatMatchStatus(i18n, match)}
          </Text>
        )}
      </Column>
      <ScoreboardTeam team={match.awayTeam} onPress={onTeamPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  scoreboard: { paddingHorizontal: 12 },
  team: { flex: 1, alignItems: 'center', gap: 8, paddingTop: 10 },
  teamName: { alignSelf: 'stretch' },
  centre: { maxWidth: 148 },
  scoreBox: { minHeight: 77, justifyContent: 'center' },
  // The padding balances the spacing after the last digit.
  score: { letterSpacing: 6, paddingLeft: 6 },
});
