import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Keeps labels of any length on one row. */
  hasEqualWidths?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  hasEqualWidths,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={4}
            style={[styles.segment(isSelected), hasEqualWidths && styles.equalWidth]}
            onPress={() => onChange(option.value)}
          >
            <Text
              weight="semibold"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
              numberOfLines={hasEqualWidths ? 1 : undefined}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    borderWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
  equalWidth: { flexBasis: 0 },
  segment: (isSelected: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: theme.touchTarget - 8,
    paddingHorizontal: 6,
    borderRadius: theme.radii.control,
    borderWidth: theme.dividerWidth,
    borderColor: isSelected ? theme.colors.primary : theme.colors.surface,
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
