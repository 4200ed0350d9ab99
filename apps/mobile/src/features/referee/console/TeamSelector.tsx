import type { MatchSummary } from '@league/api';
import { TEAM_SIDES, type TeamSide } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui';

interface TeamSelectorProps {
  match: MatchSummary;
  side: TeamSide;
  onChange(side: TeamSide): void;
}

export function TeamSelector({ match, side, onChange }: TeamSelectorProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  return (
    <SegmentedControl
      hasEqualWidths
      label={t('form.team')}
      value={side}
      options={TEAM_SIDES.map((value) => ({ value, label: match[`${value}Team`].name }))}
      onChange={onChange}
    />
  );
}
