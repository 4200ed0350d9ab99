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
  KitBackdrop,
  KitBackHeader,
  OfflineNotice,
  QueryView,
  Screen,
  ScrollContent,
  ShareButton,
  Skeleton,
  TopTabs,
} from '../../ui';
import { CalendarButton } from '../calendar/CalendarButton';
import { InvitePanel } from './InvitePanel';
import { RosterGridSkeleton } from './RosterGrid';
import { TeamHero } from './TeamHero';
import { TeamMatches } from './TeamMatches';
import { TeamRoster } from './TeamRoster';

type TabName = 'roster' | 'matches' | 'invites';

function TeamContent({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation(['team', 'roster']);
  const queryClient = useQueryClient();
  const [selectedTab, setSelectedTab] = useState<TabName>('roster');
  const canInvite = team.viewer.canManage && !team.isWithdrawn;
  const tab = selectedTab === 'invites' && !canInvite ? 'roster' : selectedTab;
  const tabs: { value: TabName; label: string }[] = [
    { value: 'roster', label: t('roster:title') },
    { value: 'matches', label: t('matches') },
  ];
  if (canInvite) tabs.push({ value: 'invites', label: t('roster:invites') });

  const header = (
    <>
      <TeamHero team={team} />
      <TopTabs<TabName> tabs={tabs} value={tab} onChange={setSelectedTab} />
    </>
  );
  return (
    <ScrollContent
      header={header}
      backdrop={<KitBackdrop kit={team.kit} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {team.isWithdrawn && <Banner tone="warning" icon={Info} message={t('withdrawn')} />}
      {tab === 'roster' && <TeamRoster team={team} onInvite={() => setSelectedTab('invites')} />}
      {tab === 'matches' && <TeamMatches team={team} />}
      {tab === 'invites' && <InvitePanel team={team} />}
    </ScrollContent>
  );
}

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

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const { teamId } = route.params;
  const query = useApiQuery(getTeamEndpoint, { params: { id: teamId } });
  const skeleton = (
    <>
      <Skeleton height={180} radius={16} />
      <Skeleton height={20} width={110} />
      <RosterGridSkeleton />
    </>
  );
  return (
    <Screen>
      <QueryView query={query} skeleton={skeleton} fallbackHeader={<BackHeader />}>
        {(team) => (
          <>
            <KitBackHeader kit={team.kit} actions={<TeamActions team={team} />} />
            <OfflineNotice query={query} />
            <TeamContent key={team.id} team={team} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
