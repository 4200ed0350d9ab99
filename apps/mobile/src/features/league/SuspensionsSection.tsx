import { listSuspensionsEndpoint, type League, type SuspendedPlayer } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatPlayerName, formatSuspension } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Badge,
  Button,
  Column,
  ListRow,
  PlayerPortrait,
  Row,
  RowCard,
  Section,
  SkeletonRows,
  Text,
  Touchable,
} from '../../ui';

function SuspensionRow({ player, league }: { player: SuspendedPlayer; league: League }): ReactNode {
  const { t, i18n } = useTranslation('standings');
  const navigation = useNavigation();
  const { playerId, displayName, shirtNumber, photoUrl, team, suspension } = player;
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Player', { playerId })}>
      <PlayerPortrait photoUrl={photoUrl} kit={team.kit} shirtNumber={shirtNumber} size={40} />
      <Column grow>
        <Row wrap justify="space-between">
          <Text weight="medium">{formatPlayerName(i18n, displayName, shirtNumber)}</Text>
          <Badge tone="danger" label={t('matchCount', { count: suspension.matchesRemaining })} />
        </Row>
        <Text variant="caption">{team.name}</Text>
        <Text variant="caption" color="textMuted">
          {formatSuspension(i18n, suspension, league)}
        </Text>
      </Column>
    </Touchable>
  );
}

function SuspensionList({ league }: { league: League }): ReactNode {
  const { t } = useTranslation(['league', 'common']);
  const { data, isPending, refetch } = useApiQuery(listSuspensionsEndpoint, {
    params: { id: league.id },
  });
  if (isPending) return <SkeletonRows rowCount={2} rowHeight={80} />;
  const retryButton = (
    <Button
      variant="subtle"
      size="small"
      label={t('common:retry')}
      onPress={() => void refetch()}
    />
  );
  return (
    <RowCard>
      {!data && (
        <ListRow icon={CircleAlert} title={t('common:loadFailed')} trailing={retryButton} />
      )}
      {data?.items.length === 0 && <ListRow icon={CircleCheck} title={t('suspensions.empty')} />}
      {data?.items.map((player) => (
        <SuspensionRow key={player.playerId} player={player} league={league} />
      ))}
    </RowCard>
  );
}

export function SuspensionsSection({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('league');
  return (
    <Section title={t('suspensions.title')}>
      <SuspensionList league={league} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
