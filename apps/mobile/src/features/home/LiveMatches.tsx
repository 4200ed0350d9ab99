import type { Home, MatchDetail } from '@league/api';
import { useLiveMatch, type LoadedMatch } from '@league/api/react';
import { formatMatchMinute, getScoringSide } from '@league/domain';
import { formatPlayerName, formatStaleRefereeNotice } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  BallIcon,
  Icon,
  KitCaption,
  MatchRow,
  Row,
  RowCard,
  ScoreboardCard,
  Section,
  Touchable,
} from '../../ui';
import { useScoreAnnouncements } from '../match-live/use-score-announcements';

/** The newer of the match in the Home response and the one from its socket. */
function useCurrentMatch(loaded: LoadedMatch): LoadedMatch {
  const { data, dataUpdatedAt } = useLiveMatch(loaded.match.id, loaded).query;
  const isCurrent = data !== undefined && data.version >= loaded.match.version;
  return isCurrent ? { match: data, updatedAt: dataUpdatedAt } : loaded;
}

function CardFooter({ match, updatedAt }: LoadedMatch): ReactNode {
  const { t, i18n } = useTranslation('match');
  const refereeNotice = formatStaleRefereeNotice(i18n, match, updatedAt);
  if (refereeNotice) {
    return (
      <Row gap={6} justify="center" style={styles.footer}>
        <Icon icon={WifiOff} size={15} color="onKit" />
        <KitCaption>{refereeNotice}</KitCaption>
      </Row>
    );
  }
  const goal = match.events.filter((event) => getScoringSide(event, match.homeTeam.id)).at(-1);
  if (!goal) return null;
  const team = goal.teamId === match.homeTeam.id ? match.homeTeam : match.awayTeam;
  return (
    <Row gap={6} justify="center" style={styles.footer}>
      <BallIcon size={16} color="onKit" />
      <KitCaption weight="regular" numberOfLines={1}>
        <KitCaption weight="semibold">
          {formatMatchMinute(goal)} {formatPlayerName(i18n, goal.playerName, goal.shirtNumber)}
        </KitCaption>
        {` · ${goal.type === 'own_goal' ? t('event.own_goal') : team.name}`}
      </KitCaption>
    </Row>
  );
}

function LiveMatchCard(loaded: LoadedMatch): ReactNode {
  const navigation = useNavigation();
  const { match, updatedAt } = useCurrentMatch(loaded);
  useScoreAnnouncements(match);
  return (
    <Touchable onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <ScoreboardCard match={match} footer={<CardFooter match={match} updatedAt={updatedAt} />} />
    </Touchable>
  );
}

function LiveMatchRow(loaded: LoadedMatch): ReactNode {
  return <MatchRow match={useCurrentMatch(loaded).match} />;
}

/** A card for the first match and for each of a followed team, and a row for each other one. */
export function LiveMatches({ home, updatedAt }: { home: Home; updatedAt: number }): ReactNode {
  const { t } = useTranslation('home');
  const hasCard = (match: MatchDetail): boolean =>
    match === home.liveMatches[0] ||
    home.teams.some(({ id }) => id === match.homeTeam.id || id === match.awayTeam.id);
  const otherMatches = home.liveMatches.filter((match) => !hasCard(match));
  return (
    <>
      {home.liveMatches.filter(hasCard).map((match) => (
        <LiveMatchCard key={match.id} match={match} updatedAt={updatedAt} />
      ))}
      {otherMatches.length > 0 && (
        <Section title={t('alsoLive')}>
          <RowCard>
            {otherMatches.map((match) => (
              <LiveMatchRow key={match.id} match={match} updatedAt={updatedAt} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    marginTop: 12,
    marginHorizontal: 12,
    paddingTop: 12,
    borderTopWidth: theme.dividerWidth,
    borderColor: theme.isHighContrast ? theme.colors.onKit : `${theme.colors.onKit}33`,
  },
}));
