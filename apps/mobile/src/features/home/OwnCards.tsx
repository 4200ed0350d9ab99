import type { HomePlayer } from '@league/api';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, EventIcon, PlayerPortrait, RowCard, Section, Text, Touchable } from '../../ui';

function EventCount({
  type,
  count,
}: {
  type: 'goal' | 'yellow' | 'red';
  count: number;
}): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Column
      align="center"
      accessible
      role="img"
      aria-label={t(`eventCount.${type}`, { total: count })}
    >
      <Text variant="numeral" size={24}>
        {count}
      </Text>
      <EventIcon type={type} size={15} />
    </Column>
  );
}

function OwnCardRow({ player }: { player: HomePlayer }): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { playerId, shirtNumber, photoUrl, team } = player;
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Player', { playerId })}>
      <PlayerPortrait kit={team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} size={48} />
      <Column grow>
        <Text weight="semibold" numberOfLines={2}>
          {formatPlayerName(i18n, player.displayName, shirtNumber)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {team.name}
        </Text>
      </Column>
      <EventCount type="goal" count={player.goalCount} />
      <EventCount type="yellow" count={player.yellowCardCount} />
      <EventCount type="red" count={player.redCardCount} />
    </Touchable>
  );
}

export function OwnCardsSection({ players }: { players: HomePlayer[] }): ReactNode {
  const { t } = useTranslation('home');
  if (players.length === 0) return null;
  return (
    <Section title={t('ownCard', { count: players.length })}>
      <RowCard>
        {players.map((player) => (
          <OwnCardRow key={player.playerId} player={player} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
