import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EventIcon, Icon, Text, Touchable, type TouchableProps } from '../../../ui';

const SHORT_CAPTION_LENGTH = 8;
const NARROW_TILE_WIDTH = 72;

interface NumberTileProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'onPress'> {
  /** A shirt number, or the icon of a tile that switches between the squad and the other numbers. */
  symbol: number | LucideIcon;
  caption: string | undefined;
  width: number;
  card?: 'yellow' | 'red';
  isRestricted?: boolean;
}

/** A grid mounts up to 100 of these on one tap, so a tile has no hook and no wrapper view. */
export function NumberTile({
  symbol,
  caption,
  width,
  card,
  isRestricted,
  ...props
}: NumberTileProps): ReactNode {
  const color = isRestricted ? 'danger' : 'text';
  const isNarrow = width < NARROW_TILE_WIDTH;
  return (
    <Touchable
      {...props}
      style={[
        styles.tile,
        { width },
        isRestricted && styles.restricted,
        props.disabled && styles.selected,
      ]}
    >
      {typeof symbol === 'number' ? (
        <Text variant="numeral" size={38} color={color} maxFontSizeMultiplier={1.2}>
          {symbol}
        </Text>
      ) : (
        <Icon icon={symbol} size={32} />
      )}
      {caption && (
        <Text
          variant="micro"
          weight={isNarrow ? 'condensed' : 'medium'}
          size={isNarrow || caption.length <= SHORT_CAPTION_LENGTH ? 13 : 11}
          color={color}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
      {card && (
        <View style={styles.card}>
          <EventIcon type={card} size={16} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 80,
    paddingHorizontal: theme.isHighContrast ? 1 : 3,
    paddingBottom: 4,
    borderRadius: theme.radii.card,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceMuted,
  },
  restricted: { borderColor: theme.colors.danger, backgroundColor: theme.colors.dangerSubtle },
  selected: { backgroundColor: theme.colors.primarySubtle },
  // One line height for both caption sizes keeps the numbers of a row level.
  caption: { maxWidth: '100%', lineHeight: 18 },
  card: { position: 'absolute', top: 6, right: 4 },
}));
