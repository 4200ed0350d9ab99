import type { PlayerMatch } from '@league/api';
import { formatDate } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Crest, EventIcon, ListRow, ResultBadge, Row, Text } from '../../ui';

const MAX_DRAWN_GOAL_COUNT = 3;

function MatchEvents({ match }: { match: PlayerMatch }): ReactNode {
  const { t } = useTranslation(['match', 'team']);
  const { goalCount, yellowCardCount, dismissal } = match;
  const hasSingleYellow = yellowCardCount > 0 && dismissal !== 'second_yellow';
  const cards = [hasSingleYellow ? ('yellow' as const) : null, dismissal].filter(
    (card) => card !== null,
  );
  const labels = [
    ...(goalCount > 0 ? [t('team:goalCount', { count: goalCount })] : []),
    ...cards.map((card) => t(`event.${card}`)),
  ];
  if (labels.length === 0) return null;
  const isGoalCountWritten = goalCount > MAX_DRAWN_GOAL_COUNT;
  return (
    <Row gap={2} role="img" aria-label={labels.join(', ')}>
      {isGoalCountWritten && (
        <Text weight="semibold" maxFontSizeMultiplier={1.3}>
          {goalCount}
        </Text>
      )}
      {Array.from({ length: isGoalCountWritten ? 1 : goalCount }, (_, index) => (
        <EventIcon key={index} type="goal" size={18} />
      ))}
      {cards.map((card) => (
        <EventIcon key={card} type={card} size={18} />
      ))}
    </Row>
  );
}

interface PlayerMatchRowProps {
  match: PlayerMatch;
  timeZone: string;
}

export const PlayerMatchRow = memo(function PlayerMatchRow({
  match,
  timeZone,
}: PlayerMatchRowProps): ReactNode {
  const { t, i18n } = useTranslation('roster');
  const navigation = useNavigation();
  const date = formatDate(match.kickoffAt, 'dayMonth', { language: i18n.language, timeZone });
  return (
    <ListRow
      leading={<Crest team={match.opponent} />}
      title={match.opponent.name}
      subtitle={match.wasSuspended ? `${date} · ${t('suspended')}` : date}
      trailing={
        <Row gap={10}>
          <MatchEvents match={match} />
          <Text variant="numeral" align="center" style={styles.score}>
            {`${match.goalsFor}–${match.goalsAgainst}`}
          </Text>
          <ResultBadge result={match.result} />
        </Row>
      }
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
});

const styles = StyleSheet.create({ score: { minWidth: 32, flexShrink: 0 } });
