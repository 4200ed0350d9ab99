import type { TeamDetail } from '@league/api';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import {
  Column,
  Crest,
  Icon,
  KitCaption,
  ResultBadge,
  Row,
  Skeleton,
  SurfaceHeader,
  Text,
  TopTabsSkeleton,
  Touchable,
} from '../../ui';
import { FollowButton } from '../follows/FollowButton';

const CREST_SIZE = 76;
const MAX_LARGE_NAME_LENGTH = 28;

export const TeamHero = memo(function TeamHero({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation('standings');
  const navigation = useNavigation();
  const { league, form, name } = team;
  return (
    <Column gap={16} style={styles.hero}>
      <Row gap={12}>
        <Crest team={team} size={CREST_SIZE} isOnKit />
        <Column grow>
          <Text
            role="heading"
            variant="display"
            size={name.length > MAX_LARGE_NAME_LENGTH ? 22 : 34}
            color="onKit"
          >
            {name}
          </Text>
          <Touchable
            hitSlop={14}
            style={styles.leagueLink}
            onPress={() => navigation.navigate('League', { leagueId: league.id })}
          >
            <KitCaption>{`${league.name} · ${league.season}`}</KitCaption>
            <Icon icon={ChevronRight} size={16} color="onKit" />
          </Touchable>
        </Column>
      </Row>
      <Row gap={8} justify="space-between" wrap>
        <FollowButton targetType="team" targetId={team.id} name={name} isOnKit />
        {form.length > 0 && (
          <Row gap={4} role="group" aria-label={t('form')} style={styles.form}>
            {form.map((result, index) => (
              <ResultBadge key={index} result={result} size={22} />
            ))}
          </Row>
        )}
      </Row>
    </Column>
  );
});

export function TeamHeroSkeleton(): ReactNode {
  const { touchTarget } = useUnistyles().theme;
  return (
    <SurfaceHeader>
      <Column gap={16} style={styles.hero}>
        <Row gap={12}>
          <Skeleton width={CREST_SIZE} height={CREST_SIZE} radius={24} />
          <Column grow gap={12}>
            <Skeleton width="70%" height={28} />
            <Skeleton width="55%" height={12} />
          </Column>
        </Row>
        <Skeleton width={112} height={touchTarget - 8} radius={24} />
      </Column>
      <TopTabsSkeleton tabCount={2} />
    </SurfaceHeader>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 },
  leagueLink: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  form: { padding: 6, borderRadius: theme.radii.control, backgroundColor: theme.colors.surface },
}));
