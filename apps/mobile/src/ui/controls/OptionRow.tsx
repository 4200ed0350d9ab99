import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { RowText, type RowTextProps } from './RowText';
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

interface OptionRowProps extends OptionMarkProps, RowTextProps {
  trailing?: ReactNode;
  onPress(): void;
}

export function OptionRow({
  role,
  isChecked,
  trailing,
  onPress,
  ...text
}: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <OptionMark role={role} isChecked={isChecked} />
      <RowText {...text} />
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
