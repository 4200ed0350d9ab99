import type { League } from '@league/api';
import { joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Row, ShareButton, Skeleton, SurfaceHeader, Text } from '../../ui';
import { FollowButton } from '../follows/FollowButton';
import { SeasonLinks } from './SeasonLinks';

const MAX_LARGE_NAME_LENGTH = 24;

export function LeagueHeader({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('league');
  const shareButton = <ShareButton title={league.name} path={`/leagues/${league.id}`} />;
  return (
    <SurfaceHeader actions={league.isPublic && shareButton}>
      <Row gap={12} style={styles.titleRow}>
        <Column grow>
          <Text
            role="heading"
            variant="display"
            size={league.name.length > MAX_LARGE_NAME_LENGTH ? 22 : 30}
            numberOfLines={3}
          >
            {league.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {joinDetails(
              league.city,
              league.season,
              t('teamCount', { count: league.teams.length }),
            )}
          </Text>
        </Column>
        {league.isCurrentSeason && (
          <FollowButton targetType="league" targetId={league.id} name={league.name} />
        )}
      </Row>
      <SeasonLinks league={league} />
    </SurfaceHeader>
  );
}

export function LeagueHeaderSkeleton(): ReactNode {
  return (
    <SurfaceHeader>
      <Column gap={12} style={styles.titleRow}>
        <Skeleton width="55%" height={30} />
        <Skeleton width="45%" height={12} />
      </Column>
    </SurfaceHeader>
  );
}

const styles = StyleSheet.create({ titleRow: { paddingHorizontal: 16, paddingBottom: 8 } });
