import type { MatchDetail } from '@league/api';
import { useLiveMatch, type LiveMatch } from '@league/api/react';
import { hasMatchStarted } from '@league/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  KitBackdrop,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonRows,
  TopTabs,
} from '../../ui';
import { ConnectionNotice } from './ConnectionNotice';
import { KnockoutTab } from './KnockoutTab';
import { MatchHeader, MatchHeaderSkeleton, MatchTitleBar } from './MatchHeader';
import { OverviewTab } from './OverviewTab';
import { RostersTab } from './RostersTab';
import { TableTab } from './TableTab';
import { useScoreAnnouncements } from './use-score-announcements';

type MatchTab = 'overview' | 'rosters' | 'standings' | 'bracket';

/** The scroll offset at which the score has moved under the title bar. */
const SCORE_HIDDEN_OFFSET = 70;

function MatchContent({ match, live }: { match: MatchDetail; live: LiveMatch }): ReactNode {
  const { t } = useTranslation(['matchLive', 'bracket']);
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<MatchTab>('overview');
  const [isScoreHidden, setIsScoreHidden] = useState(false);
  useScoreAnnouncements(match);

  const overviewLabel = t(hasMatchStarted(match.status) ? 'tab.timeline' : 'tab.preview');
  const header = (
    <>
      <MatchHeader match={match} />
      <TopTabs<MatchTab>
        tabs={[
          { value: 'overview', label: overviewLabel },
          { value: 'rosters', label: t('tab.rosters') },
          match.knockout
            ? { value: 'bracket', label: t('bracket:title') }
            : { value: 'standings', label: t('tab.standings') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <ConnectionNotice match={match} live={live} />
    </>
  );
  return (
    <>
      <MatchTitleBar match={match} hasScore={isScoreHidden && hasMatchStarted(match.status)} />
      <ScrollContent
        header={header}
        backdrop={<KitBackdrop kit={match.homeTeam.kit} awayKit={match.awayTeam.kit} />}
        onRefresh={() => queryClient.invalidateQueries()}
        onScroll={(event) =>
          setIsScoreHidden(event.nativeEvent.contentOffset.y > SCORE_HIDDEN_OFFSET)
        }
      >
        {tab === 'overview' && <OverviewTab match={match} />}
        {tab === 'rosters' && <RostersTab match={match} />}
        {tab === 'standings' && <TableTab match={match} />}
        {tab === 'bracket' && <KnockoutTab match={match} />}
      </ScrollContent>
    </>
  );
}

export function MatchLiveScreen({ route }: ScreenProps<'Match'>): ReactNode {
  const live = useLiveMatch(route.params.matchId);
  return (
    <Screen>
      <QueryView
        query={live.query}
        skeleton={<SkeletonRows rowCount={5} />}
        fallbackHeader={live.query.error ? <BackHeader /> : <MatchHeaderSkeleton />}
      >
        {(match) => <MatchContent key={match.id} match={match} live={live} />}
      </QueryView>
    </Screen>
  );
}
