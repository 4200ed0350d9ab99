import type { LeagueSummary } from '@league/api';
import { joinDetails } from '@league/locales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderPicker, LeagueOptions, Sheet, Text, TitleHeader } from '../../ui';

interface CommunityHeaderProps {
  league: LeagueSummary;
  leagues: LeagueSummary[];
  onSelectLeague(leagueId: string): void;
}

export function CommunityHeader({
  league,
  leagues,
  onSelectLeague,
}: CommunityHeaderProps): ReactNode {
  const { t } = useTranslation('community');
  const [isPicking, setIsPicking] = useState(false);
  const hasOtherSeason = leagues.some(({ id, name }) => id !== league.id && name === league.name);
  const subtitle =
    leagues.length > 1 ? (
      <HeaderPicker
        label={joinDetails(league.name, hasOtherSeason && league.season)}
        hint={t('switchLeague')}
        onPress={() => setIsPicking(true)}
      />
    ) : (
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {league.name}
      </Text>
    );

  function selectLeague(leagueId: string): void {
    onSelectLeague(leagueId);
    setIsPicking(false);
  }

  return (
    <>
      <TitleHeader title={t('title')} subtitle={subtitle} />
      {isPicking && (
        <Sheet title={t('switchLeague')} onClose={() => setIsPicking(false)}>
          <LeagueOptions leagues={leagues} selectedId={league.id} onSelect={selectLeague} />
        </Sheet>
      )}
    </>
  );
}
