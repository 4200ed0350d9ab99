import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import { RowCard, Screen, ScrollContent, TitleHeader } from '../../ui';
import { NotificationSettingsLink } from '../notifications/NotificationSettingsLink';
import { RefereePayLink } from '../statements/StatementLinks';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { PrivacySection } from './PrivacySection';
import { SignOutRow } from './SignOutRow';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const { user } = useSession();
  return (
    <Screen>
      <TitleHeader title={t('Settings')} />
      <ScrollContent>
        <AccountSection />
        {user && <NotificationSettingsLink />}
        <RefereePayLink />
        <DisplaySection />
        <VoiceSection />
        <PrivacySection />
        {user && (
          <RowCard>
            <SignOutRow />
          </RowCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
