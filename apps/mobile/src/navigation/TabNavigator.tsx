import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CommunityScreen } from '../features/community/CommunityScreen';
import { DiscoverScreen } from '../features/discover/DiscoverScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { InterruptedImageController } from '../features/images/InterruptedImageController';
import { AgendaScreen } from '../features/referee/agenda/AgendaScreen';
import { RefereeStartup } from '../features/referee/agenda/RefereeStartup';
import { RoundOverviewScreen } from '../features/round/RoundOverviewScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Every tab is registered, so that a link works before the roles load. TabBar hides by role. */
export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen name="Agenda" component={AgendaScreen} />
        <Tab.Screen name="Round" component={RoundOverviewScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <RefereeStartup />
      <InterruptedImageController />
    </>
  );
}
