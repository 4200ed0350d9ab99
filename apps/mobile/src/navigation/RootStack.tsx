import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BlockedUsersScreen } from '../features/community/BlockedUsersScreen';
import { ReportedPostsScreen } from '../features/community/ReportedPostsScreen';
import { PostScreen } from '../features/community/thread/PostScreen';
import { JoinScreen } from '../features/join/JoinScreen';
import { MatchLiveScreen } from '../features/match-live/MatchLiveScreen';
import { PlayerScreen } from '../features/player/PlayerScreen';
import { MatchReviewScreen } from '../features/round/review/MatchReviewScreen';
import { LeagueScreen } from '../features/league/LeagueScreen';
import { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { MatchConsoleScreen } from '../features/referee/console/MatchConsoleScreen';
import { MatchReportScreen } from '../features/referee/report/MatchReportScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { RefereePayScreen } from '../features/statements/RefereePayScreen';
import { RefereeStatementScreen } from '../features/statements/RefereeStatementScreen';
import { TeamStatementScreen } from '../features/statements/TeamStatementScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { usePreference, useSession } from '../services/services-context';
import type { RootStackParamList } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  const { user } = useSession();
  const [hasSkippedSignIn] = usePreference('hasSkippedSignIn');
  return (
    <Stack.Navigator
      initialRouteName={user || hasSkippedSignIn ? 'Tabs' : 'SignIn'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="League" component={LeagueScreen} />
      <Stack.Screen name="Match" component={MatchLiveScreen} />
      <Stack.Screen name="MatchConsole" component={MatchConsoleScreen} />
      <Stack.Screen name="MatchReport" component={MatchReportScreen} />
      <Stack.Screen name="MatchReview" component={MatchReviewScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="RefereePay" component={RefereePayScreen} />
      <Stack.Screen name="RefereeStatement" component={RefereeStatementScreen} />
      <Stack.Screen name="ReportedPosts" component={ReportedPostsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamStatement" component={TeamStatementScreen} />
    </Stack.Navigator>
  );
}
