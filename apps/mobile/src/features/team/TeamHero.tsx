import type { TeamDetail } from '@league/api';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Crest, Icon, KitGradient, ResultBadge, Row, Text, Touchable } from '../../ui';
import { FollowButton } from '../follows/FollowButton';

const MAX_LARGE_NAME_LENGTH = 28;

export function TeamHero({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation('standings');
  const navigation = useNavigation();
  const { league, form, name } = team;
  return (
    <KitGradient kit={team.kit} variant="header">
      <Column gap={16} style={styles.hero}>
        <Row gap={12}>
          <Crest team={team} size={76} isOnKit />
          <Column grow>
            <Text
              role="heading"
              variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
              color="onKit"
            >
              {name}
            </Text>
            <Touchable
              hitSlop={14}
              style={styles.leagueLink}
              onPress={() => navigation.navigate('League', { leagueId: league.id })}
            >
              <Text variant="caption" weight="medium" color="onKit" maxFontSizeMultiplier={1.3}>
                {`${league.name} · ${league.season}`}
              </Text>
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
    </KitGradient>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: { paddingHorizontal: 16, paddingBottom: 16 },
  leagueLink: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  form: { padding: 6, borderRadius: theme.radii.control, backgroundColor: theme.colors.surface },
}));
