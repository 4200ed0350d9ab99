import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

/** One row of a Card or a Sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const hasChevron = onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <Column grow>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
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
