import { LIMITS, type TeamSide } from '@league/domain';
import { getShortName } from '@league/locales';
import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import { EventIcon, Icon, Text, Touchable, type TouchableProps } from '../../../ui';
import { DoubleTapGuard } from './DoubleTapGuard';
import { getNumberStatus } from './player-entry';

const ALL_NUMBERS = Array.from({ length: LIMITS.shirtNumber }, (_, index) => index + 1);
const SHORT_CAPTION_LENGTH = 8;

interface TileProps extends Omit<TouchableProps, 'children'> {
  caption: string | undefined;
  isRestricted?: boolean;
  children: ReactNode;
}

function Tile({ caption, isRestricted, children, ...props }: TileProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Touchable
        {...props}
        style={[styles.tile, isRestricted && styles.restricted, props.disabled && styles.selected]}
      >
        {children}
        {caption && (
          <Text
            variant="micro"
            size={caption.length > SHORT_CAPTION_LENGTH ? 11 : 13}
            color={isRestricted ? 'danger' : 'text'}
            numberOfLines={1}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

interface NumberGridProps {
  match: LocalMatch;
  side: TeamSide;
  /** In a substitution's second step, the number that leaves. */
  outgoingNumber?: number | null;
  onSelect(shirtNumber: number): void;
}

function NumberTile(props: NumberGridProps & { shirtNumber: number }): ReactNode {
  const { match, side, shirtNumber, outgoingNumber, onSelect } = props;
  const { t } = useTranslation('matchConsole');
  const { player, restriction, isBooked } = getNumberStatus(match, side, shirtNumber);
  const name = player?.displayName ?? undefined;
  const restrictionText = restriction ? t(`playerStatus.${restriction}`) : undefined;
  const isOutgoing = shirtNumber === outgoingNumber;
  const labelParts = [shirtNumber, name, restrictionText, isBooked && t('picker.booked')];
  return (
    <Tile
      aria-label={labelParts.filter(Boolean).join(', ')}
      caption={
        isOutgoing ? t('picker.outgoing') : (restrictionText ?? (name && getShortName(name)))
      }
      isRestricted={restriction !== null}
      disabled={isOutgoing}
      onPress={() => onSelect(shirtNumber)}
    >
      <Text
        variant="numeral"
        size={38}
        color={restriction ? 'danger' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {shirtNumber}
      </Text>
      {(isBooked || restriction === 'dismissed') && (
        <View style={styles.card}>
          <EventIcon type={isBooked ? 'yellow' : 'red'} size={16} />
        </View>
      )}
    </Tile>
  );
}

/** The squad with present players first, or every other number. Give each step its own `key`. */
export function NumberGrid(props: NumberGridProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  const roster = props.match.rosters[props.side];
  const [isRosterShown, setIsRosterShown] = useState(roster.length > 0);
  const rosterNumbers = roster.map((player) => player.shirtNumber);
  const presentNumbers = roster.flatMap((player) => (player.isPresent ? player.shirtNumber : []));
  const absentNumbers = rosterNumbers.filter((number) => !presentNumbers.includes(number));
  const renderTiles = (shirtNumbers: number[]): ReactNode =>
    shirtNumbers.map((number) => <NumberTile key={number} {...props} shirtNumber={number} />);

  if (!isRosterShown) {
    return (
      <View key="other" style={styles.grid}>
        {roster.length > 0 && (
          <Tile caption={t('picker.squad')} onPress={() => setIsRosterShown(true)}>
            <Icon icon={Users} size={32} />
          </Tile>
        )}
        {renderTiles(ALL_NUMBERS.filter((number) => !rosterNumbers.includes(number)))}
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
      <Tile caption={t('picker.other')} onPress={() => setIsRosterShown(false)}>
        <Icon icon={Hash} size={32} />
      </Tile>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  groupTitle: { width: '100%', paddingHorizontal: 6, paddingTop: 12, paddingBottom: 4 },
  cell: { flexDirection: 'row', width: '25%', padding: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 80,
    paddingBottom: 4,
    borderRadius: theme.radii.card,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceMuted,
  },
  restricted: { borderColor: theme.colors.danger, backgroundColor: theme.colors.dangerSubtle },
  selected: { backgroundColor: theme.colors.primarySubtle },
  caption: { maxWidth: '100%', paddingHorizontal: 1 },
  card: { position: 'absolute', top: 6, right: 4 },
}));
