import type { TeamSide } from '@league/domain';
import { useState, type ReactNode } from 'react';
import type { LocalMatch } from '../../../sync/local-match';
import { Column } from '../../../ui';
import { RosterCheck } from './RosterCheck';
import { TeamSelector } from './TeamSelector';

export function RostersSection({ match }: { match: LocalMatch }): ReactNode {
  const [side, setSide] = useState<TeamSide>('home');
  return (
    <Column gap={12}>
      <TeamSelector match={match} side={side} onChange={setSide} />
      <RosterCheck match={match} side={side} />
    </Column>
  );
}
