import { useLeagueSearch } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSegment,
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  SkeletonRows,
  TitleHeader,
  VirtualList,
} from '../../ui';
import { LeagueRow } from './LeagueRow';
import { SearchField } from './SearchField';

const LEAGUE_ROW_HEIGHT = 80;

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation(['discover', 'navigation']);
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const { search, query } = useLeagueSearch(text);
  const listTitle = t(search ? 'results' : 'newest');
  const inviteButton = (
    <Button
      variant="link"
      size="small"
      icon={Ticket}
      label={t('useInvite')}
      style={{ maxWidth: '65%' }}
      onPress={() => navigation.navigate('Join')}
    />
  );
  const emptyState = (
    <ScrollContent onRefresh={query.refetch}>
      <EmptyState
        icon={Search}
        title={t(search ? 'noResultsTitle' : 'emptyTitle')}
        message={search ? t('noResultsMessage', { search }) : t('emptyMessage')}
      >
        <Button label={t('useInvite')} onPress={() => navigation.navigate('Join')} />
      </EmptyState>
    </ScrollContent>
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen>
      <TitleHeader title={t('navigation:Discover')} actions={inviteButton} />
      <SearchField value={text} onChange={setText} />
      <QueryView
        query={query}
        skeleton={
          <Section title={listTitle}>
            <SkeletonRows rowCount={6} rowHeight={LEAGUE_ROW_HEIGHT} />
          </Section>
        }
      >
        {(leagues) =>
          leagues.length === 0 ? (
            emptyState
          ) : (
            <VirtualList
              data={leagues}
              keyExtractor={(league) => league.id}
              renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === leagues.length - 1}>
                  <LeagueRow league={item} />
                </CardSegment>
              )}
              ListHeaderComponent={<Section title={listTitle} />}
              ListHeaderComponentStyle={{ paddingBottom: 8 }}
              ListFooterComponent={
                query.isFetchingNextPage ? (
                  <SkeletonRows rowCount={1} rowHeight={LEAGUE_ROW_HEIGHT} />
                ) : null
              }
              ListFooterComponentStyle={{ paddingTop: 8 }}
              onEndReached={loadNextPage}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
