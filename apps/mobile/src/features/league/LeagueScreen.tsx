import { getLeagueEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { BackHeader, QueryView, Screen, TopTabs } from '../../ui';
import { LeagueHeader, LeagueHeaderSkeleton } from './LeagueHeader';
import { MatchesSkeleton, MatchesTab } from './MatchesTab';
import { ScorersTab } from './ScorersTab';
import { StandingsTab } from './StandingsTab';

type LeagueTab = 'matches' | 'standings' | 'scorers';

export function LeagueScreen({ route }: ScreenProps<'League'>): ReactNode {
  const { t } = useTranslation(['league', 'standings']);
  const { leagueId } = route.params;
  const [tab, setTab] = useState<LeagueTab>('matches');
  const query = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
  const tabs = (
    <TopTabs<LeagueTab>
      tabs={[
        { value: 'matches', label: t('matches.title') },
        { value: 'standings', label: t('standings:title') },
        { value: 'scorers', label: t('standings:scorers') },
      ]}
      value={tab}
      onChange={setTab}
    />
  );
  const loadingHeader = (
    <>
      <LeagueHeaderSkeleton />
      {tabs}
    </>
  );

  return (
    <Screen>
      <QueryView
        query={query}
        skeleton={<MatchesSkeleton />}
        fallbackHeader={query.error ? <BackHeader /> : loadingHeader}
      >
        {(league) => (
          <>
            <LeagueHeader league={league} />
            {tabs}
            {tab === 'matches' && <MatchesTab key={leagueId} league={league} />}
            {tab === 'standings' && <StandingsTab leagueId={leagueId} />}
            {tab === 'scorers' && (
              <ScorersTab leagueId={leagueId} onShowMatches={() => setTab('matches')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
