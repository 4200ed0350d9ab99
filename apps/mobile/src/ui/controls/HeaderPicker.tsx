import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface HeaderPickerProps {
  label: string;
  /** Tells screen readers what can be chosen. */
  hint: string;
  onPress(): void;
}

/** The subtitle of a TitleHeader that opens a sheet of alternatives. */
export function HeaderPicker({ label, hint, onPress }: HeaderPickerProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={hint}
      hitSlop={{ top: 24, bottom: 8 }}
      style={styles.picker}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Icon icon={ChevronDown} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 24 },
});
