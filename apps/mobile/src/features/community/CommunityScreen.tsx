import { listCommunitiesEndpoint, listPostsEndpoint } from '@league/api';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParamList } from '../../navigation/routes';
import { usePreference, useSession } from '../../services/services-context';
import { Button, EmptyState, QueryView, Screen, ScrollContent, TitleHeader } from '../../ui';
import { CommunityHeader } from './CommunityHeader';
import { Feed } from './Feed';
import { PostSkeletons } from './PostCard';
import { useCommunitiesQuery } from './use-communities';

interface CommunitiesProps {
  leagueId: string | null;
  onSelectLeague(leagueId: string): void;
}

/** For a user who is signed out or has no league. */
function Introduction(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  return (
    <>
      <TitleHeader title={t('title')} />
      <ScrollContent>
        <EmptyState
          icon={MessagesSquare}
          title={t('introductionTitle')}
          message={t(user ? 'noLeaguesMessage' : 'signedOutMessage')}
        >
          {user ? (
            <>
              <Button
                label={t('findLeague')}
                onPress={() => navigate('Tabs', { screen: 'Discover' })}
              />
              <Button variant="outline" label={t('useInvite')} onPress={() => navigate('Join')} />
            </>
          ) : (
            <Button label={t('common:signIn')} onPress={() => navigate('SignIn')} />
          )}
        </EmptyState>
      </ScrollContent>
    </>
  );
}

function Communities({ leagueId, onSelectLeague }: CommunitiesProps): ReactNode {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  const query = useCommunitiesQuery();

  // A tab stays mounted, so returning to it would otherwise refetch nothing.
  useFocusEffect(
    useCallback(() => {
      for (const { path } of [listCommunitiesEndpoint, listPostsEndpoint]) {
        void queryClient.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
      }
    }, [queryClient]),
  );

  return (
    <QueryView
      query={query}
      skeleton={<PostSkeletons />}
      fallbackHeader={<TitleHeader title={t('title')} />}
    >
      {({ items }) => {
        const community = items.find(({ id }) => id === leagueId) ?? items[0];
        if (!community) return <Introduction />;
        return (
          <>
            <CommunityHeader league={community} leagues={items} onSelectLeague={onSelectLeague} />
            <Feed key={community.id} community={community} />
          </>
        );
      }}
    </QueryView>
  );
}

export function CommunityScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Community'>): ReactNode {
  const { user } = useSession();
  const [savedLeagueId, saveLeagueId] = usePreference('communityLeagueId');
  const leagueId = route.params?.leagueId ?? savedLeagueId;

  function selectLeague(selectedId: string): void {
    saveLeagueId(selectedId);
    navigation.setParams({ leagueId: selectedId });
  }

  return (
    <Screen>
      {user ? <Communities leagueId={leagueId} onSelectLeague={selectLeague} /> : <Introduction />}
    </Screen>
  );
}
