import type { LeagueRole } from '@league/domain';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRoles } from '../services/use-profile';
import { Icon, TAB_LIST_PROPS, Text, Touchable } from '../ui';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TABS: Record<TabName, { icon: LucideIcon; role?: LeagueRole }> = {
  Home: { icon: House },
  Discover: { icon: Search },
  Agenda: { icon: CalendarDays, role: 'referee' },
  Round: { icon: ClipboardCheck, role: 'organizer' },
  Community: { icon: MessagesSquare },
  Settings: { icon: Settings },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('navigation');
  const roles = useRoles();

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const { icon, role } = TABS[name];
        const isSelected = index === state.index;
        if (role && !roles.includes(role) && !isSelected) return null;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              align="center"
              numberOfLines={1}
              style={styles.label}
            >
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderTopWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { minWidth: 48 },
  // Sun mode has one text colour, so the background marks the selected tab.
  selectedTab: {
    backgroundColor: theme.isHighContrast ? theme.colors.primarySubtle : theme.colors.surface,
  },
}));
