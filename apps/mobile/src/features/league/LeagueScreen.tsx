import { getLeagueEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { BackHeader, QueryView, Screen, TopTabs } from '../../ui';
import { BracketTab } from './bracket/BracketTab';
import { LeagueHeader, LeagueHeaderSkeleton } from './LeagueHeader';
import { MatchesSkeleton, MatchesTab } from './MatchesTab';
import { RoundPickerSkeleton } from './RoundPicker';
import { ScorersTab } from './ScorersTab';
import { StandingsTab } from './StandingsTab';

const TAB_LABEL_KEYS = {
  bracket: 'bracket:title',
  matches: 'matches.title',
  standings: 'standings:title',
  scorers: 'standings:scorers',
} as const;
type LeagueTab = keyof typeof TAB_LABEL_KEYS;

/** The screen opens on the first tab. */
function listTabs(league: League | undefined): [LeagueTab, ...LeagueTab[]] {
  if (league?.isKnockoutOnly) return ['bracket', 'matches', 'scorers'];
  const hasBracket = league?.stages.some((stage) => stage.type === 'knockout');
  return hasBracket
    ? ['bracket', 'matches', 'standings', 'scorers']
    : ['matches', 'standings', 'scorers'];
}

export function LeagueScreen({ route, navigation }: ScreenProps<'League'>): ReactNode {
  const { t } = useTranslation(['league', 'standings', 'bracket']);
  const { leagueId, tab: selectedTab, round } = route.params;
  const setTab = (name: LeagueTab): void => navigation.setParams({ tab: name });
  const query = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
  const tabNames = listTabs(query.data);
  const tab = tabNames.find((name) => name === selectedTab) ?? tabNames[0];
  const tabs = (
    <TopTabs<LeagueTab>
      tabs={tabNames.map((value) => ({ value, label: t(TAB_LABEL_KEYS[value]) }))}
      value={tab}
      onChange={setTab}
    />
  );
  const loadingHeader = (
    <>
      <LeagueHeaderSkeleton />
      {tabs}
      <RoundPickerSkeleton />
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
            {tab === 'bracket' && <BracketTab key={leagueId} league={league} />}
            {tab === 'matches' && (
              <MatchesTab
                league={league}
                roundNumber={Number(round)}
                onSelectRound={(roundNumber) =>
                  navigation.setParams({ round: String(roundNumber) })
                }
              />
            )}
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
