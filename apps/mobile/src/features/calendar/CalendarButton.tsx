import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { CalendarSheet } from './CalendarSheet';
import type { CalendarTeam } from './use-calendar-feed';

interface CalendarButtonProps {
  /** Left out for the matches that the user referees. */
  team?: CalendarTeam;
  color?: 'text' | 'onKit';
}

export function CalendarButton({ team, color }: CalendarButtonProps): ReactNode {
  const { t } = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CalendarPlus}
        label={t('add')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarSheet team={team} onClose={() => setIsOpen(false)} />}
    </>
  );
}
