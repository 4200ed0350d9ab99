import type { League } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BackHeader, Column, Row, ShareButton, Skeleton, Text } from '../../ui';
import { FollowButton } from '../follows/FollowButton';
import { SeasonLinks } from './SeasonLinks';

export function LeagueHeader({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('league');
  const shareButton = <ShareButton title={league.name} path={`/leagues/${league.id}`} />;
  return (
    <View style={styles.header}>
      <BackHeader actions={league.isPublic && shareButton} />
      <Row gap={12} style={styles.titleRow}>
        <Column grow>
          <Text role="heading" variant="display" size={30} numberOfLines={2}>
            {league.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {[league.city, league.season, t('teamCount', { count: league.teams.length })].join(
              ' · ',
            )}
          </Text>
        </Column>
        {league.isCurrentSeason && (
          <FollowButton targetType="league" targetId={league.id} name={league.name} />
        )}
      </Row>
      <SeasonLinks league={league} />
    </View>
  );
}

export function LeagueHeaderSkeleton(): ReactNode {
  return (
    <View style={styles.header}>
      <BackHeader />
      <Column gap={12} style={styles.titleRow}>
        <Skeleton width="55%" height={30} />
        <Skeleton width="45%" height={12} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { backgroundColor: theme.colors.surface },
  titleRow: { paddingHorizontal: 16, paddingBottom: 8 },
}));
