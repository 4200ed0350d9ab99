import type { PlayerCard } from '@league/api';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Card, Row, Text } from '../../ui';
import { SuspensionBanner } from './SuspensionBanner';

const MAX_DRAWN_CARD_COUNT = 6;

function YellowCardProgress({ player }: { player: PlayerCard }): ReactNode {
  const { t } = useTranslation('player');
  const { yellowsForSuspension } = player.league;
  const accumulatedCount = yellowsForSuspension - player.yellowsUntilSuspension;
  const message = t('yellowsUntilSuspension', { count: player.yellowsUntilSuspension });
  if (player.yellowsUntilSuspension === 1)
    return <Banner tone="warning" icon={TriangleAlert} message={message} />;
  return (
    <Card style={styles.progress}>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
      {yellowsForSuspension <= MAX_DRAWN_CARD_COUNT && (
        <Row gap={3}>
          {Array.from({ length: yellowsForSuspension }, (_, index) => (
            <View
              key={index}
              style={[styles.card, index < accumulatedCount && styles.accumulatedCard]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** The active suspension, or else how far the player is from the next one. */
export function PlayerDiscipline({ player }: { player: PlayerCard }): ReactNode {
  return player.suspension ? (
    <SuspensionBanner player={player} />
  ) : (
    <YellowCardProgress player={player} />
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  card: {
    width: 11,
    height: 15,
    borderRadius: 3,
    borderWidth: theme.isHighContrast ? 1.5 : 0,
    borderColor: theme.colors.text,
    backgroundColor: theme.isHighContrast ? theme.colors.surface : theme.colors.border,
  },
  accumulatedCard: { backgroundColor: theme.colors.yellowCard },
}));
