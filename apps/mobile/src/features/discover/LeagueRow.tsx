import type { LeagueListing } from '@league/api';
import { joinDetails } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Column, Row, Text, Touchable } from '../../ui';
import { FollowButton } from '../follows/FollowButton';
import { LeagueEmblem } from './LeagueEmblem';

/** Below this width, in points at normal text size, the name needs the emblem's space. */
const MIN_WIDTH_FOR_EMBLEM = 350;

export function LeagueRow({ league }: { league: LeagueListing }): ReactNode {
  const { t } = useTranslation('league');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useUnistyles().theme;
  const hasEmblem = width / (fontScale * textScale) >= MIN_WIDTH_FOR_EMBLEM;
  const teamCountText = t('teamCount', { count: league.teamCount });
  return (
    <Row style={styles.row}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('League', { leagueId: league.id })}
      >
        {hasEmblem && <LeagueEmblem league={league} />}
        <Column grow>
          <Text weight="semibold">{league.name}</Text>
          <Text variant="caption" color="textMuted">
            {league.city}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(league.season, teamCountText)}
          </Text>
        </Column>
      </Touchable>
      {/* The list recycles rows, and the key keeps a pending request with its own league. */}
      <FollowButton key={league.id} targetType="league" targetId={league.id} name={league.name} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 12 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});
