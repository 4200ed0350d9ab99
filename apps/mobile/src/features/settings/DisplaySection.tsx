import { updateProfileEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { Language } from '@league/domain';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppLanguage } from '../../services/create-services';
import { useDevice, usePreference, useSession } from '../../services/services-context';
import { Column, RowCard, Section, SwitchRow, Text } from '../../ui';
import { LanguageControl } from './LanguageControl';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const device = useDevice();
  const { user } = useSession();
  const [isSunMode, setIsSunMode] = usePreference('isSunMode');
  const [language, setLanguage] = usePreference('language');
  const updateProfile = useApiMutation(updateProfileEndpoint);

  function changeLanguage(nextLanguage: Language | null): void {
    setLanguage(nextLanguage);
    // The account's language is the server's default for text that it writes.
    const body = { language: getAppLanguage(device, nextLanguage) };
    if (user) updateProfile.mutate({ body });
  }

  return (
    <Section title={t('display')}>
      <RowCard>
        <SwitchRow
          icon={Sun}
          title={t('common:sunMode')}
          subtitle={t('sunModeHint')}
          value={isSunMode}
          onChange={setIsSunMode}
        />
        <Column gap={8} padding={16}>
          <Text weight="medium">{t('language')}</Text>
          <LanguageControl label={t('language')} value={language} onChange={changeLanguage} />
        </Column>
      </RowCard>
    </Section>
  );
}
