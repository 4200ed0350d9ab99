import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services-context';
import { useIsReferee } from '../../services/use-profile';
import { Card, Section, Text } from '../../ui';
import { LanguageControl } from './LanguageControl';

/** Renders nothing unless the user referees in a league. */
export function VoiceSection(): ReactNode {
  const { t } = useTranslation('voice');
  const isReferee = useIsReferee();
  const [voiceLanguage, setVoiceLanguage] = usePreference('voiceLanguage');
  if (!isReferee) return null;
  return (
    <Section title={t('language')}>
      <Card>
        <LanguageControl label={t('language')} value={voiceLanguage} onChange={setVoiceLanguage} />
        <Text variant="caption" color="textMuted">
          {t('languageHint')}
        </Text>
      </Card>
    </Section>
  );
}
