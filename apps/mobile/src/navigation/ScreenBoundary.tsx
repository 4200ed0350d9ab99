import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDevice } from '../services/services-context';
import { ErrorBoundary } from './ErrorBoundary';

/** Wraps each screen, so that one crash leaves the others and the way back to them. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { analytics } = useDevice();
  return (
    <ErrorBoundary
      analytics={analytics}
      onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
