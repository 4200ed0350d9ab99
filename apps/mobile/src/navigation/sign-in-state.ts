import type { FollowTarget } from '@league/api';
import type { InitialState } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const SIGNED_OUT_STATE: InitialState = { routes: [{ name: 'SignIn' }] };

/** The screens under the sign-in screen, so that signing in returns to an invite or a league. */
export function getStateAfterSignIn(state: InitialState | undefined): InitialState {
  const routes = state?.routes.filter((route) => route.name !== 'SignIn') ?? [];
  const tabsIndex = routes.findIndex((route) => route.name === 'Tabs');
  return { routes: tabsIndex === -1 ? [{ name: 'Tabs' }, ...routes] : routes.slice(tabsIndex) };
}

export function findFollowTarget(state: InitialState | undefined): FollowTarget | undefined {
  // The last one, because on a first launch the stack also starts with SignIn.
  const signInRoute = state?.routes.filter((route) => route.name === 'SignIn').at(-1);
  return (signInRoute?.params as RootStackParamList['SignIn'])?.followTarget;
}
