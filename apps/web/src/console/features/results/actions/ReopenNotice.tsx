import { Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';

/** Warns that saving takes back the match's confirmation. */
export function ReopenNotice(): ReactNode {
  const { t } = useTranslation('results');
  return (
    <Banner color="yellow" icon={Info}>
      {t('form.reopensMatch')}
    </Banner>
  );
}
