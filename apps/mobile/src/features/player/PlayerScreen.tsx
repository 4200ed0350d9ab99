import { getPlayerCardEndpoint, type PlayerCard } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  CrestTitle,
  HeroLayout,
  IconButton,
  OfflineNotice,
  QueryView,
  Screen,
  Text,
  Touchable,
} from '../../ui';
import { EditPlayerSheet } from './EditPlayerSheet';
import { ManagePlayerSheet } from './ManagePlayerSheet';
import { PhotoSheet } from './PhotoSheet';
import { PlayerHero, PlayerHeroSkeleton } from './PlayerHero';
import { PlayerSeason, PlayerSeasonSkeleton } from './PlayerSeason';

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

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  const { i18n } = useTranslation();
  const query = useApiQuery(getPlayerCardEndpoint, { params: { id: route.params.playerId } });
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  return (
    <Screen>
      <QueryView
        query={query}
        skeleton={<PlayerSeasonSkeleton />}
        fallbackHeader={query.error ? <BackHeader /> : <PlayerHeroSkeleton />}
      >
        {(player) => (
          <>
            <HeroLayout
              kit={player.team.kit}
              compactTitle={
                <CrestTitle
                  team={player.team}
                  title={formatPlayerName(i18n, player.displayName, player.shirtNumber)}
                />
              }
              actions={<HeaderActions player={player} onOpenSheet={setSheetName} />}
              notice={<OfflineNotice query={query} />}
              hero={<PlayerHero player={player} onEditPhoto={() => setSheetName('photo')} />}
              onRefresh={query.refetch}
            >
              <PlayerSeason player={player} />
            </HeroLayout>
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
}));
