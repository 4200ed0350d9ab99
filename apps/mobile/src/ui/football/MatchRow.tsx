import type { MatchSummary } from '@league/api';
import {
  hasMatchEnded,
  hasMatchStarted,
  hasTeamLost,
  isMatchCalledOff,
  isMatchInPlay,
  type TeamSide,
} from '@league/domain';
import { formatDate } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Skeleton } from '../feedback/Skeleton';
import { RowCard } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { Crest } from './Crest';
import { LiveMinute } from './LiveMinute';

/** Beyond this a team's name breaks inside a word. */
const MAX_FONT_SCALE = 1.5;

function TeamLine({ match, side }: { match: MatchSummary; side: TeamSide }): ReactNode {
  const team = match[`${side}Team`];
  const shootoutScore = match[`${side}ShootoutScore`];
  const color = hasMatchEnded(match.status) && hasTeamLost(match, side) ? 'textMuted' : 'text';
  return (
    <Row gap={8} style={styles.teamLine}>
      <Crest team={team} />
      <Text
        weight="medium"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.teamName}
      >
        {team.name}
      </Text>
      {shootoutScore !== null && (
        <Text variant="caption" color="textMuted" style={styles.score}>
          ({shootoutScore})
        </Text>
      )}
      {hasMatchStarted(match.status) && (
        <Text
          variant="numeral"
          color={isMatchInPlay(match.status) ? 'danger' : color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.score}
        >
          {match[`${side}Score`]}
        </Text>
      )}
    </Row>
  );
}

function MatchStatusLabel({ match }: { match: MatchSummary }): ReactNode {
  const { t, i18n } = useTranslation('match');
  if (isMatchInPlay(match.status)) return <LiveMinute match={match} />;
  if (isMatchCalledOff(match.status)) {
    return (
      <Text variant="caption" weight="semibold" color="warning" maxFontSizeMultiplier={1.3}>
        {t(`status.${match.status}`)}
      </Text>
    );
  }
  const locale = { language: i18n.language, timeZone: match.league.timeZone };
  const hasEnded = hasMatchEnded(match.status);
  return (
    <>
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {hasEnded
          ? t(`shortOutcome.${match.outcome}`)
          : formatDate(match.kickoffAt, 'time', locale)}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {formatDate(match.kickoffAt, hasEnded ? 'dayMonth' : 'shortDate', locale)}
      </Text>
    </>
  );
}

interface MatchRowProps {
  match: MatchSummary;
  /** Replaces the kickoff, minute or result on the right. */
  status?: ReactNode;
  /** Opens Match Live by default. */
  onPress?(): void;
}

export const MatchRow = memo(function MatchRow({
  match,
  status,
  onPress,
}: MatchRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={onPress ?? (() => navigation.navigate('Match', { matchId: match.id }))}
    >
      <Column grow gap={4}>
        <TeamLine match={match} side="home" />
        <TeamLine match={match} side="away" />
      </Column>
      <View style={styles.status}>{status ?? <MatchStatusLabel match={match} />}</View>
    </Touchable>
  );
});

/** A RowCard of placeholders for MatchRows. */
export function MatchRowsSkeleton({
  rowCount,
  children,
}: {
  rowCount: number;
  children?: ReactNode;
}): ReactNode {
  const teamLines = (['62%', '48%'] as const).map((nameWidth) => (
    <Row key={nameWidth} gap={8} style={styles.teamLine}>
      <Skeleton width={22} height={22} radius={11} />
      <Skeleton width={nameWidth} height={12} />
    </Row>
  ));
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Column grow gap={4}>
            {teamLines}
          </Column>
          <View style={styles.status}>
            <Skeleton width={44} height={12} />
          </View>
        </View>
      ))}
      {children}
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 14, paddingLeft: 16, paddingVertical: 11 },
  teamLine: { minHeight: 26 },
  teamName: { flex: 1 },
  score: { flexShrink: 0 },
  status: {
    minWidth: 96,
    maxWidth: '44%',
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
}));
