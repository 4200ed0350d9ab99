import type { InviteWithUses } from '@league/api';
import { formatDate, formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../ui';

export function InviteUseRow({ use }: { use: InviteWithUses['uses'][number] }): ReactNode {
  const { t, i18n } = useTranslation('team');
  const navigation = useNavigation();
  const name = formatPlayerName(i18n, use.displayName, null);
  const date = formatDate(use.usedAt, 'dayMonth', { language: i18n.language });
  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={t(use.isClaim ? 'claimedOn' : 'joinedOn', { date })}
      onPress={() => navigation.navigate('Player', { playerId: use.playerId })}
    />
  );
}
