import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowTextProps {
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

/** One row of a Card or a Sheet. */
export function ListRow({
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...text
}: ListRowProps): ReactNode {
  const hasChevron = onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <RowText {...text} titleColor={isDestructive ? 'danger' : 'text'} />
      {hasChevron ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: theme.touchTarget + 4,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
}));
