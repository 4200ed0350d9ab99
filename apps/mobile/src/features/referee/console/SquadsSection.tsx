import { TEAM_SIDES, type TeamSide } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Column, SegmentedControl } from '../../../ui';
import { RosterCheck } from './RosterCheck';

export function SquadsSection({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation('matchConsole');
  const [side, setSide] = useState<TeamSide>('home');
  return (
    <Column gap={12}>
      <SegmentedControl
        label={t('picker.squad')}
        value={side}
        options={TEAM_SIDES.map((value) => ({ value, label: match[`${value}Team`].name }))}
        onChange={setSide}
      />
      <RosterCheck match={match} side={side} />
    </Column>
  );
}
