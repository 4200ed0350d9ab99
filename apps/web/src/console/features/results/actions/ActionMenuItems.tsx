import type { OrganizerAction } from '@league/domain';
import { Menu } from '@mantine/core';
import {
  BellRing,
  CalendarClock,
  CalendarX,
  Check,
  ClipboardPen,
  PencilLine,
  RotateCcw,
  Undo2,
  UserRoundPen,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ACTION_ICONS = {
  confirm: Check,
  edit_score: PencilLine,
  enter_result: ClipboardPen,
  remove_override: Undo2,
  reopen: RotateCcw,
  remind_referee: BellRing,
  replace_referee: UserRoundPen,
  postpone: CalendarClock,
  cancel: CalendarX,
};

interface ActionMenuItemsProps {
  actions: OrganizerAction[];
  onSelect(action: OrganizerAction): void;
}

export function ActionMenuItems({ actions, onSelect }: ActionMenuItemsProps): ReactNode {
  const { t } = useTranslation('results');
  return actions.map((action) => {
    const Icon = ACTION_ICONS[action];
    return (
      <Menu.Item
        key={action}
        leftSection={<Icon size={16} />}
        color={action === 'cancel' ? 'red' : undefined}
        onClick={() => onSelect(action)}
      >
        {t(`action.${action}`)}
      </Menu.Item>
    );
  });
}
