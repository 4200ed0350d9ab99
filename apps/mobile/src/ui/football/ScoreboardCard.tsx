import type { MatchSummary } from '@league/api';
import { formatMatchContext } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';
import { KitGradient } from './KitGradient';
import { Scoreboard } from './Scoreboard';

export function ScoreboardCard({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <KitGradient variant="card" kit={match.homeTeam.kit} awayKit={match.awayTeam.kit}>
      <Column style={styles.content}>
        <Text
          variant="caption"
          weight="medium"
          color="onKit"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.context}
        >
          {formatMatchContext(i18n, match)}
        </Text>
        <Scoreboard match={match} />
      </Column>
    </KitGradient>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingBottom: 16 },
  context: { paddingHorizontal: 16 },
});
