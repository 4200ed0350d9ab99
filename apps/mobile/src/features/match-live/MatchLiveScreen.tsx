import type { MatchDetail } from '@league/api';
import { useLiveMatch, type LiveMatch } from '@league/api/react';
import { hasMatchStarted } from '@league/domain';
import { formatMatchTitle } from '@league/locales';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  HeroLayout,
  QueryView,
  Screen,
  ShareButton,
  TimelineSkeleton,
  type TopTab,
} from '../../ui';
import { ConnectionNotice } from './ConnectionNotice';
import { KnockoutTab } from './KnockoutTab';
import { MatchHero, MatchHeroSkeleton } from './MatchHero';
import { CompactScore, LeagueLink } from './MatchTitles';
import { OverviewTab } from './OverviewTab';
import { RostersTab } from './RostersTab';
import { TableTab } from './TableTab';
import { useScoreAnnouncements } from './use-score-announcements';

type MatchTab = 'overview' | 'rosters' | 'standings' | 'bracket';

function MatchContent({ match, live }: { match: MatchDetail; live: LiveMatch }): ReactNode {
  const { t, i18n } = useTranslation(['matchLive', 'bracket']);
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<MatchTab>('overview');
  useScoreAnnouncements(match);

  const tabs: TopTab<MatchTab>[] = [
    { value: 'overview', label: t(hasMatchStarted(match.status) ? 'tab.timeline' : 'tab.preview') },
    { value: 'rosters', label: t('tab.rosters') },
    match.knockout
      ? { value: 'bracket', label: t('bracket:title') }
      : { value: 'standings', label: t('tab.standings') },
  ];
  const shareButton = (
    <ShareButton
      title={formatMatchTitle(i18n, match)}
      path={`/matches/${match.id}`}
      color="onKit"
    />
  );
  return (
    <HeroLayout
      kit={match.homeTeam.kit}
      awayKit={match.awayTeam.kit}
      title={<LeagueLink match={match} />}
      compactTitle={<CompactScore match={match} />}
      actions={match.league.isPublic && shareButton}
      notice={<ConnectionNotice match={match} live={live} />}
      hero={<MatchHero match={match} />}
      tabBar={{ tabs, value: tab, onChange: setTab }}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {tab === 'overview' && <OverviewTab match={match} />}
      {tab === 'rosters' && <RostersTab match={match} />}
      {tab === 'standings' && <TableTab match={match} />}
      {tab === 'bracket' && <KnockoutTab match={match} />}
    </HeroLayout>
  );
}

export function MatchLiveScreen({ route }: ScreenProps<'Match'>): ReactNode {
  const live = useLiveMatch(route.params.matchId);
  return (
    <Screen>
      <QueryView
        query={live.query}
        skeleton={<TimelineSkeleton />}
        fallbackHeader={live.query.error ? <BackHeader /> : <MatchHeroSkeleton />}
      >
        {(match) => <MatchContent key={match.id} match={match} live={live} />}
      </QueryView>
    </Screen>
  );
}
