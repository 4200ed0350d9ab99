import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReferee } from '../../services/use-profile';
import { IconButton, ListRow, RowCard } from '../../ui';

export function TeamStatementLink({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        icon={Wallet}
        title={t('teamStatement.title')}
        subtitle={t('teamStatement.hint')}
        onPress={() => navigation.navigate('TeamStatement', { teamId })}
      />
    </RowCard>
  );
}

/** Renders nothing unless the user referees in a league. */
export function RefereePayLink(): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const isReferee = useIsReferee();
  if (!isReferee) return null;
  return (
    <RowCard>
      <ListRow
        icon={Wallet}
        title={t('refereeStatement.title')}
        subtitle={t('refereeStatement.hint')}
        onPress={() => navigation.navigate('RefereePay')}
      />
    </RowCard>
  );
}

export function RefereePayButton(): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Wallet}
      label={t('refereeStatement.title')}
      onPress={() => navigation.navigate('RefereePay')}
    />
  );
}
