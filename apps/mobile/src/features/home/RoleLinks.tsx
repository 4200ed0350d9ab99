import { useNow } from '@league/api/react';
import { MINUTE_MS } from '@league/domain';
import { formatKickoff } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOutbox } from '../../services/services-context';
import { useRoles } from '../../services/use-profile';
import { ListRow, RowCard } from '../../ui';
import { findNextMatch } from '../referee/agenda/agenda-sections';

function AgendaLink(): ReactNode {
  const { t, i18n } = useTranslation('home');
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const nextMatch = useStore(useOutbox().matches, (matches) => findNextMatch(matches, nowMs));
  return (
    <ListRow
      icon={CalendarDays}
      title={t('roleLink.referee.title')}
      subtitle={
        nextMatch
          ? t('roleLink.referee.next', { kickoff: formatKickoff(i18n, nextMatch) })
          : t('roleLink.referee.hint')
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Agenda' })}
    />
  );
}

/** Links to the tabs of the user's staff roles. Renders nothing without one. */
export function RoleLinks(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const roles = useRoles();
  const isReferee = roles.includes('referee');
  const isOrganizer = roles.includes('organizer');
  if (!isReferee && !isOrganizer) return null;
  return (
    <RowCard>
      {isReferee && <AgendaLink />}
      {isOrganizer && (
        <ListRow
          icon={ClipboardCheck}
          title={t('roleLink.organizer.title')}
          subtitle={t('roleLink.organizer.hint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Round' })}
        />
      )}
    </RowCard>
  );
}
