import type { TeamPlayer } from '@league/api';
import type { Kit } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EventIcon, PlayerPortrait, Row, Skeleton, Text, Touchable } from '../../ui';

/** Leaves out each count of 0, so that scorers and booked players stand out in the grid. */
function EventCounts({ player }: { player: TeamPlayer }): ReactNode {
  const counts = [
    { type: 'goal', count: player.goalCount },
    { type: 'yellow', count: player.yellowCardCount },
    { type: 'red', count: player.redCardCount },
  ] as const;
  return (
    <Row gap={6}>
      {counts
        .filter(({ count }) => count > 0)
        .map(({ type, count }) => (
          <Row key={type} gap={2}>
            <EventIcon type={type} size={14} />
            <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

interface RosterCardProps {
  player: TeamPlayer;
  kit: Kit;
  width: number;
  isViewer: boolean;
}

export const RosterCard = memo(function RosterCard({
  player,
  kit,
  width,
  isViewer,
}: RosterCardProps): ReactNode {
  const { t, i18n } = useTranslation(['team', 'roster', 'player']);
  const navigation = useNavigation();
  const { playerId, shirtNumber, photoUrl, goalCount } = player;
  const name = formatPlayerName(i18n, player.displayName, shirtNumber);
  const labels = [
    name,
    t('player:selectNumber', { shirtNumber }),
    player.isCaptain && t('roster:captain'),
    t('goalCount', { count: goalCount }),
    player.isSuspended && t('roster:suspended'),
  ];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      style={[styles.card, isViewer && styles.viewerCard, { width }]}
      onPress={() => navigation.navigate('Player', { playerId })}
    >
      <PlayerPortrait kit={kit} shirtNumber={shirtNumber} photoUrl={photoUrl} size={60} />
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {name}
      </Text>
      {player.isSuspended ? (
        <Text variant="caption" weight="semibold" color="danger" maxFontSizeMultiplier={1.3}>
          {t('roster:suspended')}
        </Text>
      ) : (
        <EventCounts player={player} />
      )}
      {photoUrl !== null && (
        <Text variant="numeral" style={styles.number}>
          {shirtNumber}
        </Text>
      )}
      {player.isCaptain && (
        <View style={styles.captainBadge}>
          <Text variant="micro" weight="semibold" color="surface" allowFontScaling={false}>
            {t('captainInitial')}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

export function RosterCardSkeleton({ width }: { width: number }): ReactNode {
  return (
    <View style={[styles.card, styles.skeleton, { width }]}>
      <Skeleton width={56} height={60} radius={16} />
      <Skeleton width="70%" height={12} />
      <Skeleton width="30%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: theme.radii.card,
    borderWidth: Math.max(2, theme.outlineWidth),
    borderColor: theme.isHighContrast ? theme.colors.border : theme.colors.surface,
    backgroundColor: theme.colors.surface,
  },
  viewerCard: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primarySubtle },
  skeleton: { gap: 12 },
  name: { marginTop: 4, marginBottom: 'auto', maxWidth: '100%' },
  number: { position: 'absolute', top: 4, left: 8 },
  captainBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
  },
}));
