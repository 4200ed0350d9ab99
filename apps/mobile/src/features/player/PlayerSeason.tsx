import type { PlayerCard } from '@league/api';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Banner,
  EmptyState,
  EventIcon,
  RowCard,
  Section,
  SkeletonRows,
  SkeletonSection,
  StatisticsCard,
  StatisticsCardSkeleton,
  useDeferredItems,
} from '../../ui';
import { PlayerDiscipline } from './PlayerDiscipline';
import { HERO_OVERLAP } from './PlayerHero';
import { PlayerMatchRow } from './PlayerMatchRow';

/** Enough to fill a phone's screen. */
const VISIBLE_MATCH_COUNT = 8;

function PlayerMatches({ player }: { player: PlayerCard }): ReactNode {
  const matches = useDeferredItems(player.matches, VISIBLE_MATCH_COUNT);
  return (
    <RowCard>
      {matches.map((match) => (
        <PlayerMatchRow key={match.id} match={match} timeZone={player.league.timeZone} />
      ))}
    </RowCard>
  );
}

export const PlayerSeason = memo(function PlayerSeason({
  player,
}: {
  player: PlayerCard;
}): ReactNode {
  const { t } = useTranslation('player');
  const statistics = [
    { label: t('goals'), value: player.goalCount, icon: <EventIcon type="goal" size={16} /> },
    {
      label: t('yellowCards'),
      value: player.yellowCardCount,
      icon: <EventIcon type="yellow" size={16} />,
    },
    { label: t('redCards'), value: player.redCardCount, icon: <EventIcon type="red" size={16} /> },
  ];
  return (
    <>
      <StatisticsCard statistics={statistics} style={styles.statistics} />
      {!player.isActive && <Banner tone="neutral" icon={Info} message={t('formerPlayer')} />}
      <PlayerDiscipline player={player} />
      {player.matches.length === 0 ? (
        <EmptyState icon={CalendarDays} title={t('noMatches')} message={t('noMatchesMessage')} />
      ) : (
        <Section title={t('season')}>
          <PlayerMatches player={player} />
        </Section>
      )}
    </>
  );
});

export function PlayerSeasonSkeleton(): ReactNode {
  return (
    <>
      <StatisticsCardSkeleton />
      <SkeletonRows rowCount={1} rowHeight={50} />
      <SkeletonSection>
        <SkeletonRows rowCount={VISIBLE_MATCH_COUNT} rowHeight={58} />
      </SkeletonSection>
    </>
  );
}

const styles = StyleSheet.create({
  // ContentColumn has 12 points of top padding.
  statistics: { marginTop: -HERO_OVERLAP - 12 },
});
