import { Outlet } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { SignInPage } from '../features/sign-in/SignInPage';
import { QueryView } from '../ui/QueryView';
import { useIsSignedInQuery } from './session';

/** Shows the sign-in at any address, so that a link opens its page afterwards. */
export function SessionGate(): ReactNode {
  return (
    <QueryView query={useIsSignedInQuery()} skeleton={null}>
      {(isSignedIn) => (isSignedIn ? <Outlet /> : <SignInPage />)}
    </QueryView>
  );
}
