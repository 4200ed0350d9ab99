import {
  getMatchRostersEndpoint,
  type MatchDetail,
  type MatchEvent,
  type MatchPlayer,
  type TeamSummary,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { listTimelineEntries, type TeamSide, type TimelineEntry } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import {
  Column,
  Crest,
  PlayerPortrait,
  QuerySection,
  Row,
  RowCard,
  SkeletonRows,
  Text,
  Touchable,
  useIsNarrowWindow,
} from '../../ui';
import { EventMark } from './EventMark';

/** With larger text the two rosters no longer fit side by side. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

interface TeamProps {
  team: TeamSummary;
  entries: TimelineEntry<MatchEvent>[];
}

function PlayerRow({ player, team, entries }: TeamProps & { player: MatchPlayer }): ReactNode {
  const { t, i18n } = useTranslation(['matchLive', 'roster']);
  const navigation = useNavigation();
  const { playerId, shirtNumber, photoUrl } = player;
  const playerEntries = entries.filter(
    ({ event }) => event.playerId === playerId || event.incomingPlayerId === playerId,
  );
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Player', { playerId })}>
      <PlayerPortrait kit={team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} size={32} />
      <Column grow>
        <Text variant="caption" weight="medium" numberOfLines={2}>
          {formatPlayerName(i18n, player.displayName, shirtNumber)}
        </Text>
        <Row gap={4} wrap>
          <Text variant="micro" color="textMuted">
            #{shirtNumber}
          </Text>
          {player.isCaptain && (
            <Text variant="micro" color="textMuted">
              {t('roster:captain')}
            </Text>
          )}
          {(player.isSuspended || player.isIneligible) && (
            <Text variant="micro" color="danger">
              {t(player.isSuspended ? 'roster:suspended' : 'ineligible')}
            </Text>
          )}
          {playerEntries.map((entry) => (
            <EventMark key={entry.event.id} entry={entry} playerId={playerId} />
          ))}
        </Row>
      </Column>
    </Touchable>
  );
}

function RosterCard({ players, ...props }: TeamProps & { players: MatchPlayer[] }): ReactNode {
  const { t } = useTranslation(['matchLive', 'roster']);
  const presentPlayers = players.filter((player) => player.isPresent);
  const otherPlayers = players.filter((player) => !player.isPresent);
  const renderPlayer = (player: MatchPlayer): ReactNode => (
    <PlayerRow key={player.playerId} player={player} {...props} />
  );
  return (
    <RowCard>
      <View style={styles.row}>
        <Crest team={props.team} size={24} />
        <Text role="heading" variant="caption" weight="semibold" numberOfLines={2}>
          {props.team.name}
        </Text>
      </View>
      {presentPlayers.map(renderPlayer)}
      {presentPlayers.length > 0 && otherPlayers.length > 0 && (
        <Text variant="micro" color="textMuted" style={styles.note}>
          {t('notPresent')}
        </Text>
      )}
      {otherPlayers.map(renderPlayer)}
      {players.length === 0 && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('roster:empty')}
        </Text>
      )}
    </RowCard>
  );
}

function TeamColumns({ home, away }: Record<TeamSide, ReactNode>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isHighContrast } = useUnistyles().theme;
  const isNarrow = useIsNarrowWindow();
  const hasTwoColumns = fontScale <= MAX_TWO_COLUMN_FONT_SCALE && !isHighContrast && !isNarrow;
  return (
    <Column gap={8} style={hasTwoColumns && styles.twoColumns}>
      <Column grow={hasTwoColumns}>{home}</Column>
      <Column grow={hasTwoColumns}>{away}</Column>
    </Column>
  );
}

export const RostersTab = memo(function RostersTab({ match }: { match: MatchDetail }): ReactNode {
  const query = useApiQuery(getMatchRostersEndpoint, { params: { id: match.id } });
  const entries = listTimelineEntries(match.events, match.homeTeam.id);
  const skeleton = <SkeletonRows rowCount={10} rowHeight={52} />;
  return (
    <QuerySection query={query} skeleton={<TeamColumns home={skeleton} away={skeleton} />}>
      {(rosters) => (
        <TeamColumns
          home={<RosterCard team={match.homeTeam} players={rosters.home} entries={entries} />}
          away={<RosterCard team={match.awayTeam} players={rosters.away} entries={entries} />}
        />
      )}
    </QuerySection>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: theme.touchTarget + 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  twoColumns: { flexDirection: 'row' },
  note: { padding: 10 },
}));
