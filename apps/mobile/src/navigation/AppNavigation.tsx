import type { FollowTarget } from '@league/api';
import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FollowAfterSignIn } from '../features/follows/FollowAfterSignIn';
import { PushController } from '../features/notifications/PushController';
import { NameScreen } from '../features/sign-in/NameScreen';
import { QueryProvider } from '../services/QueryProvider';
import { useServices, useSession } from '../services/services-context';
import { useNavigationTheme } from '../ui/theme/use-navigation-theme';
import { RootStack } from './RootStack';
import { findFollowTarget, getStateAfterSignIn, SIGNED_OUT_STATE } from './sign-in-state';
import { useDeepLinks } from './use-deep-links';

/** A change of user remounts every screen with an empty cache. */
export function AppNavigation(): ReactNode {
  const { session } = useServices();
  const { user } = useSession();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const { openLink, openPendingLink } = useDeepLinks(navigation);
  const latestState = useRef<InitialState>(undefined);
  const [initialState, setInitialState] = useState<InitialState>();
  const [followTarget, setFollowTarget] = useState<FollowTarget>();

  useEffect(
    () =>
      session.store.subscribe((next, previous) => {
        if (next.user?.id === previous.user?.id) return;
        setFollowTarget(findFollowTarget(latestState.current));
        latestState.current = next.user
          ? getStateAfterSignIn(latestState.current)
          : SIGNED_OUT_STATE;
        setInitialState(latestState.current);
      }),
    [session],
  );

  return (
    <QueryProvider key={user?.id}>
      {user?.displayName === null ? (
        <NameScreen />
      ) : (
        <NavigationContainer
          ref={navigation}
          theme={theme}
          initialState={initialState}
          onReady={openPendingLink}
          onStateChange={(state) => (latestState.current = state)}
        >
          <RootStack />
        </NavigationContainer>
      )}
      {user?.displayName && followTarget && <FollowAfterSignIn target={followTarget} />}
      {user && <PushController onOpenLink={openLink} />}
    </QueryProvider>
  );
}
