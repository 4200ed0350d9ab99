import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../../../navigation/routes';

type ConsoleRoute = ScreenProps<'MatchConsole'>['route'];

function isConsoleRoute(route: { name: string }): route is ConsoleRoute {
  return route.name === 'MatchConsole';
}

/** Removes the Match Console of `matchId` from the stack, so that going back skips it. */
export function useRemoveConsoleRoute(matchId: string): void {
  const navigation = useNavigation<ScreenProps<'MatchReport'>['navigation']>();
  useEffect(() => {
    const state = navigation.getState();
    const routes = state.routes.filter(
      (route) => !(isConsoleRoute(route) && route.params.matchId === matchId),
    );
    if (routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [matchId, navigation]);
}
