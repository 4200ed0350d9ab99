import type { Language } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui';

interface LanguageControlProps {
  label: string;
  /** Null is "Automatic". */
  value: Language | null;
  onChange(language: Language | null): void;
}

export function LanguageControl(props: LanguageControlProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SegmentedControl<Language | null>
      {...props}
      options={[
        { value: null, label: t('automatic') },
        { value: 'en', label: 'English' },
        { value: 'es', label: 'Español' },
      ]}
    />
  );
}
