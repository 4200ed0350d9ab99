import { getPlayerCardEndpoint, type PlayerCard } from '@league/api';
import { useApiQuery } from '@league/api/react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  Banner,
  EmptyState,
  EventIcon,
  IconButton,
  KitBackdrop,
  KitBackHeader,
  OfflineNotice,
  QueryView,
  RowCard,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonRows,
  StatisticsCard,
  Text,
  Touchable,
} from '../../ui';
import { EditPlayerSheet } from './EditPlayerSheet';
import { ManagePlayerSheet } from './ManagePlayerSheet';
import { PhotoSheet } from './PhotoSheet';
import { PlayerDiscipline } from './PlayerDiscipline';
import { HERO_OVERLAP, PlayerHero } from './PlayerHero';
import { PlayerMatchRow } from './PlayerMatchRow';

type SheetName = 'edit' | 'photo' | 'manage';

interface HeaderActionsProps {
  player: PlayerCard;
  onOpenSheet(sheetName: SheetName): void;
}

function HeaderActions({ player, onOpenSheet }: HeaderActionsProps): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  if (!player.isActive) return null;
  return (
    <>
      {(player.isOwner || player.canManage) && (
        <Touchable style={styles.editButton} onPress={() => onOpenSheet('edit')}>
          <Text weight="semibold" color="onKit" maxFontSizeMultiplier={1.3}>
            {t('common:edit')}
          </Text>
        </Touchable>
      )}
      {player.canManage && (
        <IconButton
          icon={Ellipsis}
          label={t('manage')}
          color="onKit"
          onPress={() => onOpenSheet('manage')}
        />
      )}
    </>
  );
}

function PlayerSeason({ player }: { player: PlayerCard }): ReactNode {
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
          <RowCard>
            {player.matches.map((match) => (
              <PlayerMatchRow key={match.id} match={match} timeZone={player.league.timeZone} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const query = useApiQuery(getPlayerCardEndpoint, { params: { id: route.params.playerId } });
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const skeleton = (
    <>
      <Skeleton height={150} radius={16} />
      <Skeleton height={88} radius={16} />
      <SkeletonRows rowCount={5} />
    </>
  );
  return (
    <Screen>
      <QueryView query={query} skeleton={skeleton} fallbackHeader={<BackHeader />}>
        {(player) => (
          <>
            <KitBackHeader
              kit={player.team.kit}
              actions={<HeaderActions player={player} onOpenSheet={setSheetName} />}
            />
            <OfflineNotice query={query} />
            <ScrollContent
              header={<PlayerHero player={player} onEditPhoto={() => setSheetName('photo')} />}
              backdrop={<KitBackdrop kit={player.team.kit} />}
              onRefresh={query.refetch}
            >
              <PlayerSeason player={player} />
            </ScrollContent>
            {sheetName === 'edit' && <EditPlayerSheet player={player} onClose={closeSheet} />}
            {sheetName === 'photo' && <PhotoSheet player={player} onClose={closeSheet} />}
            {sheetName === 'manage' && <ManagePlayerSheet player={player} onClose={closeSheet} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  editButton: { minHeight: theme.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
  // ScrollContent has 12 points of top padding.
  statistics: { marginTop: -HERO_OVERLAP - 12 },
}));
