import { getHomeEndpoint, type Home } from '@league/api';
import { getQueryKey, useApiQuery } from '@league/api/react';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import {
  MATCH_ROW_HEIGHT,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonRows,
  TitleHeader,
} from '../../ui';
import { NotificationBell } from '../notifications/NotificationBell';
import { FollowsSection } from './FollowsSection';
import { HomeEmptyState } from './HomeEmptyState';
import { LiveMatches } from './LiveMatches';
import { LatestResultsSection, NextMatchesSection } from './MatchSections';
import { OwnCardsSection, SuspensionBanners } from './OwnCards';
import { RoleLinks } from './RoleLinks';

/** Finds kickoffs and results. A match in play updates through its own socket. */
const POLLING_INTERVAL_MS = 30_000;

function isHomeEmpty({ teams, leagues, players }: Home): boolean {
  return teams.length + leagues.length + players.length === 0;
}

function HomeSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={110} height={18} />
      <SkeletonRows rowCount={1} rowHeight={MATCH_ROW_HEIGHT + 49} />
      <Skeleton width={130} height={18} />
      <SkeletonRows rowCount={4} rowHeight={MATCH_ROW_HEIGHT} />
    </>
  );
}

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
        <ScrollContent onRefresh={query.refetch}>
          {isHomeEmpty(home) ? (
            <>
              <RoleLinks />
              <HomeEmptyState />
            </>
          ) : (
            <>
              <LiveMatches home={home} updatedAt={query.dataUpdatedAt} />
              <SuspensionBanners players={home.players} />
              <NextMatchesSection home={home} />
              <OwnCardsSection players={home.players} />
              <LatestResultsSection home={home} />
              <FollowsSection home={home} />
            </>
          )}
        </ScrollContent>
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
