import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, usePreference, useSession } from '../../services/services-context';
import { ListRow, RowCard, Section, SwitchRow } from '../../ui';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation(['settings', 'community', 'accountDeletion']);
  const { links, serverUrl } = useDevice();
  const { navigate } = useNavigation();
  const { user } = useSession();
  const [isAnalyticsEnabled, setIsAnalyticsEnabled] = usePreference('isAnalyticsEnabled');
  const openPage = (path: string): void => void links.openUrl(serverUrl + path);
  return (
    <Section title={t('privacy')}>
      <RowCard>
        <SwitchRow
          icon={ChartNoAxesColumn}
          title={t('analytics')}
          subtitle={t('analyticsHint')}
          value={isAnalyticsEnabled}
          onChange={setIsAnalyticsEnabled}
        />
        {user && (
          <ListRow
            icon={Ban}
            title={t('community:blockedUsers.title')}
            onPress={() => navigate('BlockedUsers')}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('privacyPolicy')}
          onPress={() => openPage('/privacy')}
        />
        <ListRow icon={FileText} title={t('terms')} onPress={() => openPage('/terms')} />
        <ListRow icon={Mail} title={t('contact')} onPress={() => openPage('/privacy#contact')} />
        {user && (
          <ListRow
            icon={Trash}
            title={t('accountDeletion:title')}
            subtitle={t('deletionHint')}
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        )}
      </RowCard>
    </Section>
  );
}
