import { useEffect, type ReactNode } from 'react';
import { subscribeToForeground } from '../../services/app-state';
import { getAppLanguage } from '../../services/create-services';
import { usePreference, useServices } from '../../services/services-context';

/** Applies the language setting. Android changes the phone's language without restarting the app. */
export function LanguageController(): ReactNode {
  const { device, i18n } = useServices();
  const [languageSetting] = usePreference('language');

  useEffect(() => {
    function applyLanguage(): void {
      const language = getAppLanguage(device, languageSetting);
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    return subscribeToForeground(applyLanguage);
  }, [device, i18n, languageSetting]);

  return null;
}
