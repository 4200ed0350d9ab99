import { listScorersEndpoint, type Scorer } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import Goal from 'lucide-react-native/icons/goal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Button,
  CardSegment,
  EmptyState,
  ListRow,
  PlayerPortrait,
  QueryView,
  Row,
  Skeleton,
  SkeletonRows,
  Text,
  VirtualList,
} from '../../ui';

function ScorerRow({ scorer }: { scorer: Scorer }): ReactNode {
  const { t, i18n } = useTranslation('league');
  const navigation = useNavigation();
  const { playerId, displayName, shirtNumber, photoUrl, team, position, goalCount } = scorer;
  return (
    <ListRow
      title={formatPlayerName(i18n, displayName, shirtNumber)}
      subtitle={team.name}
      isTruncated
      leading={
        <Row gap={8}>
          <Text
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.position}
          >
            {position}
          </Text>
          <PlayerPortrait photoUrl={photoUrl} kit={team.kit} shirtNumber={shirtNumber} size={40} />
        </Row>
      }
      trailing={
        <Text
          variant="title"
          color={position === 1 ? 'primary' : 'text'}
          aria-label={t('scorers.goalCount', { count: goalCount })}
        >
          {goalCount}
        </Text>
      }
      onPress={() => navigation.navigate('Player', { playerId })}
    />
  );
}

function ScorersSkeleton(): ReactNode {
  const leading = (
    <Row gap={8}>
      <Skeleton width={22} height={14} />
      <Skeleton width={40} height={40} radius={12} />
    </Row>
  );
  const trailing = <Skeleton width={20} height={24} />;
  return <SkeletonRows rowCount={9} rowHeight={60} leading={leading} trailing={trailing} />;
}

interface ScorersTabProps {
  leagueId: string;
  onShowMatches(): void;
}

export function ScorersTab({ leagueId, onShowMatches }: ScorersTabProps): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiPagedQuery(listScorersEndpoint, { params: { id: leagueId } });
  return (
    <QueryView query={query} skeleton={<ScorersSkeleton />}>
      {(scorers) => (
        <VirtualList
          data={scorers}
          keyExtractor={(scorer) => scorer.playerId}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === scorers.length - 1}>
              <ScorerRow scorer={item} />
            </CardSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Goal}
              title={t('scorers.emptyTitle')}
              message={t('scorers.emptyMessage')}
            >
              <Button variant="outline" label={t('scorers.seeMatches')} onPress={onShowMatches} />
            </EmptyState>
          }
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ position: { minWidth: 22 } });
