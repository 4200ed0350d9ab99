import type { Language } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services-context';
import { useIsReferee } from '../../services/use-profile';
import { Card, Section, SegmentedControl, Text } from '../../ui';

/** Renders nothing unless the user referees in a league. */
export function VoiceSection(): ReactNode {
  const { t } = useTranslation(['voice', 'settings']);
  const isReferee = useIsReferee();
  const [voiceLanguage, setVoiceLanguage] = usePreference('voiceLanguage');
  if (!isReferee) return null;
  return (
    <Section title={t('language')}>
      <Card>
        <SegmentedControl<Language | null>
          label={t('language')}
          value={voiceLanguage}
          options={[
            { value: null, label: t('settings:automatic') },
            { value: 'en', label: 'English' },
            { value: 'es', label: 'Español' },
          ]}
          onChange={setVoiceLanguage}
        />
        <Text variant="caption" color="textMuted">
          {t('languageHint')}
        </Text>
      </Card>
    </Section>
  );
}
