import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDevice } from '../services/services-context';
import { ErrorBoundary } from './ErrorBoundary';

/** Wraps each screen, so that one crash leaves the others and the way back to them. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const device = useDevice();
  return (
    <ErrorBoundary
      device={device}
      onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
