import type { MatchSummary } from '@league/api';
import { formatMatchContext } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { KitCaption } from './KitCaption';
import { KitGradient } from './KitGradient';
import { Scoreboard } from './Scoreboard';

interface ScoreboardCardProps {
  match: MatchSummary;
  footer?: ReactNode;
}

export function ScoreboardCard({ match, footer }: ScoreboardCardProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <KitGradient variant="card" kit={match.homeTeam.kit} awayKit={match.awayTeam.kit}>
      <View style={styles.content}>
        <KitCaption align="center" style={styles.context}>
          {formatMatchContext(i18n, match)}
        </KitCaption>
        <Scoreboard match={match} />
        {footer}
      </View>
    </KitGradient>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingBottom: 14 },
  context: { paddingHorizontal: 16 },
});
