import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen, SegmentedControl, TitleHeader } from '../../../ui';
import { CalendarButton } from '../../calendar/CalendarButton';
import { RefereePayButton } from '../../statements/StatementLinks';
import { PastMatches } from './PastMatches';
import { UpcomingMatches } from './UpcomingMatches';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation(['agenda', 'navigation']);
  const [isPastShown, setIsPastShown] = useState(false);
  return (
    <Screen>
      <TitleHeader
        title={t('navigation:Agenda')}
        actions={
          <>
            <CalendarButton />
            <RefereePayButton />
          </>
        }
      />
      <View style={styles.filter}>
        <SegmentedControl
          label={t('matches')}
          value={isPastShown}
          options={[
            { value: false, label: t('upcoming') },
            { value: true, label: t('past') },
          ]}
          onChange={setIsPastShown}
        />
      </View>
      {isPastShown ? <PastMatches /> : <UpcomingMatches />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
});
