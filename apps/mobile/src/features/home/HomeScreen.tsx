import { getHomeEndpoint, type Home } from '@league/api';
import { getQueryKey, useApiQuery } from '@league/api/react';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import {
  MatchRowsSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonRow,
  SkeletonSection,
  TitleHeader,
} from '../../ui';
import { NotificationBell } from '../notifications/NotificationBell';
import { SuspensionBanner } from '../player/SuspensionBanner';
import { FollowsSection } from './FollowsSection';
import { HomeEmptyState } from './HomeEmptyState';
import { LiveMatches } from './LiveMatches';
import { LatestResultsSection, NextMatchesSection } from './MatchSections';
import { OwnCardsSection } from './OwnCards';
import { RoleLinks } from './RoleLinks';

/** Finds kickoffs and results. A match in play updates through its own socket. */
const POLLING_INTERVAL_MS = 30_000;

function isHomeEmpty({ teams, leagues, players }: Home): boolean {
  return teams.length + leagues.length + players.length === 0;
}

function HomeSkeleton(): ReactNode {
  return (
    <>
      <SkeletonSection>
        <MatchRowsSkeleton rowCount={1}>
          <SkeletonRow index={0} height={48} />
        </MatchRowsSkeleton>
      </SkeletonSection>
      <SkeletonSection>
        <MatchRowsSkeleton rowCount={5} />
      </SkeletonSection>
    </>
  );
}

interface HomeContentProps {
  home: Home;
  updatedAt: number;
  onRefresh(): Promise<unknown>;
}

/** Memoized because its parent renders again whenever another screen opens over it. */
const HomeContent = memo(function HomeContent({
  home,
  updatedAt,
  onRefresh,
}: HomeContentProps): ReactNode {
  if (isHomeEmpty(home)) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <RoleLinks />
        <HomeEmptyState />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={onRefresh}>
      <LiveMatches home={home} updatedAt={updatedAt} />
      {home.players.map((player) => (
        <SuspensionBanner key={player.playerId} player={player} />
      ))}
      <NextMatchesSection home={home} />
      <OwnCardsSection players={home.players} />
      <LatestResultsSection home={home} />
      <FollowsSection home={home} />
    </ScrollContent>
  );
});

function SignedInHome(): ReactNode {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useApiQuery(
    getHomeEndpoint,
    {},
    { refetchInterval: isFocused && POLLING_INTERVAL_MS },
  );
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: getQueryKey(getHomeEndpoint, {}), stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  return (
    <QueryView query={query} skeleton={<HomeSkeleton />}>
      {(home) => (
        <HomeContent home={home} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />
      )}
    </QueryView>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const { user } = useSession();
  return (
    <Screen>
      <TitleHeader title={t('Home')} actions={user && <NotificationBell />} />
      {user ? (
        <SignedInHome />
      ) : (
        <ScrollContent>
          <HomeEmptyState />
        </ScrollContent>
      )}
    </Screen>
  );
}
