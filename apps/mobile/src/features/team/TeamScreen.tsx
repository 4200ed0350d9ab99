import { getTeamEndpoint, type TeamDetail } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useQueryClient } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  BackHeader,
  Banner,
  CrestTitle,
  HeroLayout,
  OfflineNotice,
  QueryView,
  Screen,
  ShareButton,
  SkeletonSection,
  type TopTab,
} from '../../ui';
import { CalendarButton } from '../calendar/CalendarButton';
import { InvitePanel } from './InvitePanel';
import { RosterGridSkeleton } from './RosterGrid';
import { TeamHero, TeamHeroSkeleton } from './TeamHero';
import { TeamMatches } from './TeamMatches';
import { TeamRoster } from './TeamRoster';

type TeamTab = 'roster' | 'matches' | 'invites';

function TeamActions({ team }: { team: TeamDetail }): ReactNode {
  return (
    <>
      <CalendarButton team={team} color="onKit" />
      {team.league.isPublic && (
        <ShareButton title={team.name} path={`/teams/${team.id}`} color="onKit" />
      )}
    </>
  );
}

function TeamContent({ team, notice }: { team: TeamDetail; notice: ReactNode }): ReactNode {
  const { t } = useTranslation(['team', 'roster']);
  const queryClient = useQueryClient();
  const [selectedTab, setSelectedTab] = useState<TeamTab>('roster');
  const canInvite = team.viewer.canManage && !team.isWithdrawn;
  const tab = selectedTab === 'invites' && !canInvite ? 'roster' : selectedTab;
  const tabs: TopTab<TeamTab>[] = [
    { value: 'roster', label: t('roster:title') },
    { value: 'matches', label: t('matches') },
  ];
  if (canInvite) tabs.push({ value: 'invites', label: t('roster:invites') });

  return (
    <HeroLayout
      kit={team.kit}
      compactTitle={<CrestTitle team={team} title={team.name} />}
      actions={<TeamActions team={team} />}
      notice={notice}
      hero={<TeamHero team={team} />}
      tabBar={{ tabs, value: tab, onChange: setSelectedTab }}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {team.isWithdrawn && <Banner tone="warning" icon={Info} message={t('withdrawn')} />}
      {tab === 'roster' && (
        <TeamRoster team={team} onShowInvites={() => setSelectedTab('invites')} />
      )}
      {tab === 'matches' && <TeamMatches team={team} />}
      {tab === 'invites' && <InvitePanel team={team} />}
    </HeroLayout>
  );
}

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const query = useApiQuery(getTeamEndpoint, { params: { id: route.params.teamId } });
  return (
    <Screen>
      <QueryView
        query={query}
        skeleton={
          <SkeletonSection>
            <RosterGridSkeleton />
          </SkeletonSection>
        }
        fallbackHeader={query.error ? <BackHeader /> : <TeamHeroSkeleton />}
      >
        {(team) => (
          <TeamContent key={team.id} team={team} notice={<OfflineNotice query={query} />} />
        )}
      </QueryView>
    </Screen>
  );
}
