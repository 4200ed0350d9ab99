import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';
import { Touchable } from './Touchable';

const MARK_ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface OptionMarkProps {
  role: keyof typeof MARK_ICONS;
  isChecked: boolean;
}

export function OptionMark({ role, isChecked }: OptionMarkProps): ReactNode {
  const { checked, unchecked } = MARK_ICONS[role];
  return (
    <Icon
      icon={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? 'primary' : 'borderStrong'}
    />
  );
}

interface OptionRowProps extends OptionMarkProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress(): void;
}

export function OptionRow({
  role,
  isChecked,
  title,
  subtitle,
  trailing,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <OptionMark role={role} isChecked={isChecked} />
      <Column grow>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: theme.touchTarget,
    paddingVertical: 6,
  },
}));
