import { SHIRT_NUMBERS, type TeamSide } from '@league/domain';
import { getShortName } from '@league/locales';
import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import { GRID_GAP, Text } from '../../../ui';
import { DoubleTapGuard } from './DoubleTapGuard';
import { NumberTile } from './NumberTile';
import { listNumberStatuses, type NumberStatus } from './player-entry';

const COLUMN_COUNT = 4;
const SHEET_MARGIN = 16;

function useTileWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * SHEET_MARGIN + GRID_GAP;
  return Math.floor(rowWidth / COLUMN_COUNT) - GRID_GAP;
}

function getCardType({ restriction, isBooked }: NumberStatus): 'yellow' | 'red' | undefined {
  if (restriction === 'dismissed') return 'red';
  return isBooked ? 'yellow' : undefined;
}

interface NumberGridProps {
  match: LocalMatch;
  side: TeamSide;
  /** In a substitution's second step, the number that leaves. */
  outgoingNumber?: number | null;
  onSelect(shirtNumber: number): void;
}

/** The squad with present players first, or every other number. Give each step its own `key`. */
export const NumberGrid = memo(function NumberGrid({
  match,
  side,
  outgoingNumber,
  onSelect,
}: NumberGridProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  const tileWidth = useTileWidth();
  const roster = match.rosters[side];
  const [isRosterShown, setIsRosterShown] = useState(roster.length > 0);
  const rosterNumbers = roster.map((player) => player.shirtNumber);
  const presentNumbers = roster.flatMap((player) => (player.isPresent ? player.shirtNumber : []));
  const absentNumbers = rosterNumbers.filter((number) => !presentNumbers.includes(number));

  function renderTile(status: NumberStatus): ReactNode {
    const { shirtNumber, player, restriction, isBooked } = status;
    const name = player?.displayName ?? undefined;
    const restrictionText = restriction ? t(`playerStatus.${restriction}`) : undefined;
    const isOutgoing = shirtNumber === outgoingNumber;
    const labelParts = [shirtNumber, name, restrictionText, isBooked && t('picker.booked')];
    const caption = restrictionText ?? (name && getShortName(name));
    return (
      <NumberTile
        key={shirtNumber}
        aria-label={labelParts.filter(Boolean).join(', ')}
        symbol={shirtNumber}
        caption={isOutgoing ? t('picker.outgoing') : caption}
        width={tileWidth}
        card={getCardType(status)}
        isRestricted={restriction !== null}
        disabled={isOutgoing}
        onPress={() => onSelect(shirtNumber)}
      />
    );
  }

  function renderTiles(shirtNumbers: number[]): ReactNode {
    return listNumberStatuses(match, side, shirtNumbers).map(renderTile);
  }

  if (!isRosterShown) {
    return (
      <View key="other" style={styles.grid}>
        {roster.length > 0 && (
          <NumberTile
            symbol={Users}
            caption={t('picker.squad')}
            width={tileWidth}
            onPress={() => setIsRosterShown(true)}
          />
        )}
        {renderTiles(SHIRT_NUMBERS.filter((number) => !rosterNumbers.includes(number)))}
        <DoubleTapGuard />
      </View>
    );
  }
  return (
    <View key="roster" style={styles.grid}>
      {renderTiles(presentNumbers)}
      {presentNumbers.length > 0 && absentNumbers.length > 0 && (
        <Text variant="caption" weight="medium" color="textMuted" style={styles.groupTitle}>
          {t('picker.absent')}
        </Text>
      )}
      {renderTiles(absentNumbers)}
      <NumberTile
        symbol={Hash}
        caption={t('picker.other')}
        width={tileWidth}
        onPress={() => setIsRosterShown(false)}
      />
      <DoubleTapGuard />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  groupTitle: { width: '100%', paddingHorizontal: 2, paddingTop: 8 },
});
