import type { ColorName } from '@league/theme';
import {
  BottomTabBarHeightContext,
  type BottomTabNavigationProp,
} from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

/** The space that the home bar takes. Inside a tab, the tab bar has taken it already. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** Spins only for a pull, never for a refetch in the background. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  tintColor: ColorName = 'textMuted',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useUnistyles().theme;
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

/** Calls `scrollToTop` when the user presses the tab that is already open. */
export function useScrollToTopOnTabPress(scrollToTop: () => void): void {
  // useScrollToTop of React Navigation throws outside a navigator, where some screens are.
  const navigation = useContext(NavigationContext) as
    BottomTabNavigationProp<ParamListBase> | undefined;
  const handleTabPress = useEffectEvent(() => {
    if (navigation?.isFocused()) scrollToTop();
  });
  useEffect(() => navigation?.addListener('tabPress', () => handleTabPress()), [navigation]);
}
