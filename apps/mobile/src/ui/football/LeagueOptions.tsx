import type { LeagueSummary } from '@league/api';
import { joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { OptionRow } from '../controls/OptionRow';
import { Column } from '../layout/Flex';

interface LeagueOptionsProps {
  leagues: LeagueSummary[];
  selectedId: string;
  onSelect(leagueId: string): void;
}

export function LeagueOptions({ leagues, selectedId, onSelect }: LeagueOptionsProps): ReactNode {
  return (
    <Column role="radiogroup">
      {leagues.map((league) => (
        <OptionRow
          key={league.id}
          role="radio"
          title={league.name}
          subtitle={joinDetails(league.season, league.city)}
          isChecked={league.id === selectedId}
          onPress={() => onSelect(league.id)}
        />
      ))}
    </Column>
  );
}
