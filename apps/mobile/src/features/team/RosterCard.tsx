import type { TeamPlayer } from '@league/api';
import type { Kit } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EventIcon, PlayerPortrait, Row, Text, Touchable } from '../../ui';

function EventCount({
  type,
  count,
}: {
  type: 'goal' | 'yellow' | 'red';
  count: number;
}): ReactNode {
  return (
    <Row gap={2}>
      <EventIcon type={type} size={14} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </Row>
  );
}

interface RosterCardProps {
  player: TeamPlayer;
  kit: Kit;
  width: number;
  isViewer: boolean;
}

export function RosterCard({ player, kit, width, isViewer }: RosterCardProps): ReactNode {
  const { t, i18n } = useTranslation(['team', 'roster', 'player']);
  const navigation = useNavigation();
  const { playerId, shirtNumber, photoUrl, goalCount, yellowCardCount, redCardCount } = player;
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
      style={[styles.card(isViewer), { width }]}
      onPress={() => navigation.navigate('Player', { playerId })}
    >
      <PlayerPortrait kit={kit} shirtNumber={shirtNumber} photoUrl={photoUrl} size={60} />
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      {player.isSuspended ? (
        <Text variant="caption" weight="semibold" color="danger" maxFontSizeMultiplier={1.3}>
          {t('roster:suspended')}
        </Text>
      ) : (
        <Row gap={6}>
          <EventCount type="goal" count={goalCount} />
          {yellowCardCount > 0 && <EventCount type="yellow" count={yellowCardCount} />}
          {redCardCount > 0 && <EventCount type="red" count={redCardCount} />}
        </Row>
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
}

const styles = StyleSheet.create((theme) => ({
  card: (isViewer: boolean) => ({
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: theme.radii.card,
    borderWidth: Math.max(2, theme.outlineWidth),
    borderColor: isViewer || theme.isHighContrast ? theme.colors.primary : theme.colors.surface,
    backgroundColor: theme.colors.surface,
  }),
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
