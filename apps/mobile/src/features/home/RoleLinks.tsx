import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoles } from '../../services/use-profile';
import { ListRow, RowCard } from '../../ui';

const LINKS = [
  { role: 'referee', screen: 'Agenda', icon: CalendarDays },
  { role: 'organizer', screen: 'Round', icon: ClipboardCheck },
] as const;

/** Links to the tabs of the user's staff roles. Renders nothing without one. */
export function RoleLinks(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const roles = useRoles();
  const links = LINKS.filter(({ role }) => roles.includes(role));
  if (links.length === 0) return null;
  return (
    <RowCard>
      {links.map(({ role, screen, icon }) => (
        <ListRow
          key={role}
          icon={icon}
          title={t(`roleLink.${role}.title`)}
          subtitle={t(`roleLink.${role}.hint`)}
          onPress={() => navigation.navigate('Tabs', { screen })}
        />
      ))}
    </RowCard>
  );
}
