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
  PagedList,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonRows,
  TitleHeader,
} from '../../ui';
import { LEAGUE_EMBLEM_SIZE } from './LeagueEmblem';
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

  return (
    <Screen>
      <TitleHeader title={t('navigation:Discover')} actions={inviteButton} />
      <SearchField value={text} onChange={setText} />
      <QueryView
        query={query}
        skeleton={
          <Section title={listTitle}>
            <SkeletonRows
              rowCount={6}
              rowHeight={LEAGUE_ROW_HEIGHT}
              leading={
                <Skeleton width={LEAGUE_EMBLEM_SIZE} height={LEAGUE_EMBLEM_SIZE} radius={12} />
              }
              trailing={<Skeleton width={80} height={40} radius={20} />}
            />
          </Section>
        }
      >
        {(leagues) =>
          leagues.length === 0 ? (
            emptyState
          ) : (
            <PagedList
              query={query}
              renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === leagues.length - 1}>
                  <LeagueRow league={item} />
                </CardSegment>
              )}
              ListHeaderComponent={<Section title={listTitle} />}
              ListHeaderComponentStyle={{ paddingBottom: 8 }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
