import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { useIsNarrowWindow } from '../layout/use-is-narrow-window';
import { TAB_LIST_PROPS } from './tab-list-props';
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
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <ScrollView
      style={styles.bar}
      {...TAB_LIST_PROPS}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs(isNarrowWindow)}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(tab.value)}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: theme.colors.surface,
    borderBottomWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
  tabs: (isNarrowWindow: boolean) => ({ flexGrow: 1, paddingHorizontal: isNarrowWindow ? 4 : 16 }),
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.touchTarget,
    paddingHorizontal: 8,
    borderBottomWidth: 3,
    borderColor: theme.colors.surface,
  },
  selectedTab: {
    borderColor: theme.colors.primary,
    backgroundColor: theme.isHighContrast ? theme.colors.primarySubtle : theme.colors.surface,
  },
}));
