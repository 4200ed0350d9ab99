import { LEAGUE_PRESETS, PRESET_NAMES, type PresetName } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCards } from './ChoiceCards';

interface PickerProps<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

export function PresetPicker(props: PickerProps<PresetName>): ReactNode {
  const { t } = useTranslation('leagueRules');
  const choices = PRESET_NAMES.map((name) => ({
    value: name,
    title: t(`presets.${name}`),
    description: t('presetSummary', { ...LEAGUE_PRESETS[name] }),
  }));
  return <ChoiceCards label={t('preset')} choices={choices} {...props} />;
}

/** The value is `isPublic`. */
export function VisibilityPicker(props: PickerProps<boolean>): ReactNode {
  const { t } = useTranslation('leagueRules');
  const choices = [
    { value: true, title: t('visibility.public'), description: t('visibility.publicHint') },
    { value: false, title: t('visibility.private'), description: t('visibility.privateHint') },
  ];
  return <ChoiceCards label={t('settings.isPublic')} choices={choices} {...props} />;
}
