import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../device/device';
import { Button, Column, EmptyState, Screen, ScrollContent } from '../ui';

interface ErrorBoundaryProps {
  device: Device;
  children: ReactNode;
  /** Offered beside Retry, for a screen that fails every time. */
  onLeave?(): void;
}

function CrashScreen({ onRetry, onLeave }: { onRetry(): void; onLeave?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <Column grow justify="center">
          <EmptyState icon={CircleAlert} title={t('crashTitle')} message={t('crashMessage')}>
            <Button label={t('retry')} onPress={onRetry} />
            {onLeave && <Button variant="outline" label={t('back')} onPress={onLeave} />}
          </EmptyState>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.device.analytics.reportCrash(error);
    this.props.device.hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <CrashScreen
        onRetry={() => this.setState({ hasCrashed: false })}
        onLeave={this.props.onLeave}
      />
    );
  }
}
