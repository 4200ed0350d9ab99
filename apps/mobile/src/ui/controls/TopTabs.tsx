import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Skeleton } from '../feedback/Skeleton';
import { Row } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/use-is-narrow-window';
import { TAB_LIST_PROPS } from './tab-list-props';
import { Touchable } from './Touchable';

export interface TopTab<Value extends string> {
  value: Value;
  label: string;
}

export interface TopTabsProps<Value extends string> {
  tabs: TopTab<Value>[];
  value: Value;
  disabled?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** Tabs under a screen's header. They share the width, and scroll when they do not fit. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  disabled,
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
            disabled={disabled}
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

export function TopTabsSkeleton({ tabCount }: { tabCount: number }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Row style={[styles.tabs(isNarrowWindow), styles.bar]}>
      {Array.from({ length: tabCount }, (_, index) => (
        <View key={index} style={styles.tab}>
          <Skeleton width={60} height={12} />
        </View>
      ))}
    </Row>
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
