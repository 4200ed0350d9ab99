import type { MatchSummary, TeamSummary } from '@league/api';
import { isMatchInPlay } from '@league/domain';
import { formatMatchStatus, formatScoreOrKickoff } from '@league/locales';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Appear } from '../feedback/Appear';
import { Skeleton } from '../feedback/Skeleton';
import { Column, Row } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/use-is-narrow-window';
import { Crest } from './Crest';
import { KitCaption } from './KitCaption';
import { LiveMinute } from './LiveMinute';

/** At the default size a word of 11 characters can break, and a name of 28 can be cut short. */
const LONG_NAME_PATTERN = /\S{11}|.{28}/;

interface ScoreboardTeamProps {
  team: TeamSummary;
  nameSize: number;
  onPress?(teamId: string): void;
}

function ScoreboardTeam({ team, nameSize, onPress }: ScoreboardTeamProps): ReactNode {
  const content = (
    <>
      <Crest team={team} size={60} isOnKit />
      <Text
        size={nameSize}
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
  const textScale = useIsNarrowWindow() ? 0.85 : 1;
  const text = formatScoreOrKickoff(i18n, match);
  const [initialText] = useState(text);
  const isLong = text.length > 3;
  const numerals = (
    <Text
      variant="numeral"
      size={(isLong ? 46 : 64) * textScale}
      color="onKit"
      maxFontSizeMultiplier={1}
      style={!isLong && styles.score}
    >
      {text}
    </Text>
  );
  if (text === initialText) return numerals;
  return (
    <Appear key={text} offsetY={-12}>
      {numerals}
    </Appear>
  );
}

interface ScoreboardProps {
  match: MatchSummary;
  onTeamPress?(teamId: string): void;
}

/** Crests, names, score and status. It goes inside a KitGradient. */
export const Scoreboard = memo(function Scoreboard({
  match,
  onTeamPress,
}: ScoreboardProps): ReactNode {
  const { i18n } = useTranslation();
  const hasLongName = [match.homeTeam, match.awayTeam].some(({ name }) =>
    LONG_NAME_PATTERN.test(name),
  );
  const nameSize = useIsNarrowWindow() || hasLongName ? 12 : 14;
  return (
    <Row align="flex-start" gap={4} style={styles.scoreboard}>
      <ScoreboardTeam team={match.homeTeam} nameSize={nameSize} onPress={onTeamPress} />
      <Column align="center" style={styles.center}>
        <View style={styles.scoreBox}>
          <ScoreOrKickoff match={match} />
        </View>
        {isMatchInPlay(match.status) ? (
          <LiveMinute match={match} isOnKit />
        ) : (
          <KitCaption align="center" style={styles.status}>
            {formatMatchStatus(i18n, match)}
          </KitCaption>
        )}
      </Column>
      <ScoreboardTeam team={match.awayTeam} nameSize={nameSize} onPress={onTeamPress} />
    </Row>
  );
});

export function ScoreboardSkeleton(): ReactNode {
  const team = (
    <View style={styles.team}>
      <Skeleton width={54} height={62} radius={20} />
      <Skeleton width="70%" height={14} />
    </View>
  );
  return (
    <Row align="flex-start" gap={4} style={styles.scoreboard}>
      {team}
      <Column align="center">
        <View style={styles.scoreBox}>
          <Skeleton width={104} height={52} radius={12} />
        </View>
        <Skeleton width={52} height={24} radius={12} />
      </Column>
      {team}
    </Row>
  );
}

const styles = StyleSheet.create({
  scoreboard: { paddingHorizontal: 12 },
  team: { flex: 1, alignItems: 'center', gap: 8, paddingTop: 10 },
  teamName: { alignSelf: 'stretch' },
  center: { maxWidth: 148 },
  scoreBox: { minHeight: 77, justifyContent: 'center' },
  // As tall as the LiveMinute that replaces it.
  status: { paddingVertical: 3, paddingHorizontal: 6 },
  // The padding balances the spacing after the last digit.
  score: { letterSpacing: 6, paddingLeft: 6 },
});
