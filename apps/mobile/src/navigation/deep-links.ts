import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** Paths that have a public page are the same in the app and on the server. */
const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Discover: 'discover',
        Agenda: 'agenda',
        Round: 'round',
        Community: 'community',
        Settings: 'settings',
      },
    },
    Join: 'join/:code?',
    League: 'leagues/:leagueId',
    Match: 'matches/:matchId',
    MatchConsole: 'matches/:matchId/console',
    MatchReport: 'matches/:matchId/report',
    MatchReview: 'matches/:matchId/review',
    Notifications: 'notifications',
    NotificationSettings: 'notifications/settings',
    Player: 'players/:playerId',
    Post: 'posts/:postId',
    RefereePay: 'pay',
    ReportedPosts: 'leagues/:leagueId/reported-posts',
    SignIn: 'sign-in',
    Team: 'teams/:teamId',
    TeamStatement: 'teams/:teamId/statement',
  },
};

/** The path without its query, which holds only state of the screen, such as its tab. */
function getRoutePath({ name, params }: { name: string; params?: object }): string | undefined {
  return getPathFromState({ routes: [{ name, params }] }, LINK_CONFIG).split('?')[0];
}

/** Accepts `https://host/path`, `matchday://path` and a bare path. Undefined for an unknown one. */
export function getLinkAction(
  url: string,
  openRoute?: { name: string; params?: object },
): NavigationAction | undefined {
  const path = url.replace(/^(https?:\/\/[^/]*|matchday:\/\/)/, '');
  const state = getStateFromPath(path, LINK_CONFIG);
  const route = state?.routes[0];
  if (!state || !route) return undefined;
  // Navigating would give the open screen new params, past its guard for a match or a typed comment.
  if (route.name === openRoute?.name && getRoutePath(route) !== getRoutePath(openRoute)) {
    return StackActions.push(route.name, route.params);
  }
  return getActionFromState(state, LINK_CONFIG);
}
