import type { FollowTarget } from '@league/api';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Discover: undefined;
  Agenda: undefined;
  Round: undefined;
  Community: { leagueId: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Join: { code: string } | undefined;
  /** `tab` and `round` come from the query string of a public page's link. */
  League: { leagueId: string; tab?: string; round?: string };
  Match: { matchId: string };
  MatchConsole: { matchId: string };
  MatchReport: { matchId: string };
  MatchReview: { matchId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  Player: { playerId: string };
  Post: { postId: string };
  RefereePay: undefined;
  RefereeStatement: { leagueId: string; refereeId: string };
  ReportedPosts: { leagueId: string };
  SignIn: { followTarget?: FollowTarget; invitingTeamName?: string } | undefined;
  Team: { teamId: string };
  TeamStatement: { teamId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges declarations.
    interface RootParamList extends RootStackParamList {}
  }
}
