import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface TopTabsProps<Value extends string> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Tabs under a screen's header. They share the width, and scroll when they do not fit. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactNode {
  return (
    <View style={styles.bar}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab(isSelected)}
              onPress={() => onChange(tab.value)}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    backgroundColor: theme.colors.surface,
    borderBottomWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
  tabs: { flexGrow: 1, paddingHorizontal: 16 },
  tab: (isSelected: boolean) => ({
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.touchTarget,
    paddingHorizontal: 8,
    borderBottomWidth: 3,
    borderColor: isSelected ? theme.colors.primary : theme.colors.surface,
    backgroundColor:
      isSelected && theme.isHighContrast ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
