import type { League } from '@league/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Row } from '../../ui';

export function SeasonLinks({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('bracket');
  const navigation = useNavigation();
  const { previousSeason, nextSeason } = league;
  const openSeason = (leagueId: string): void =>
    navigation.dispatch(StackActions.replace('League', { leagueId }));
  if (!previousSeason && !nextSeason) return null;
  return (
    <Row wrap gap={8} style={styles.links}>
      {previousSeason && (
        <Button
          label={t('previousSeason', previousSeason)}
          variant="link"
          size="small"
          icon={ArrowLeft}
          onPress={() => openSeason(previousSeason.id)}
        />
      )}
      {nextSeason && (
        <Button
          label={t('nextSeason', nextSeason)}
          variant="link"
          size="small"
          icon={ArrowRight}
          onPress={() => openSeason(nextSeason.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { marginTop: -8, paddingHorizontal: 12, rowGap: 0 } });
