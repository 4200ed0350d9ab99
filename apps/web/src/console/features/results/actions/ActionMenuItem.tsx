import type { OrganizerAction } from '@league/domain';
import { Menu } from '@mantine/core';
import {
  BellRing,
  CalendarX,
  Check,
  ClipboardPen,
  Pause,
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
  postpone: Pause,
  cancel: CalendarX,
};

interface ActionMenuItemProps {
  action: OrganizerAction;
  onClick(): void;
}

export function ActionMenuItem({ action, onClick }: ActionMenuItemProps): ReactNode {
  const { t } = useTranslation('results');
  const Icon = ACTION_ICONS[action];
  return (
    <Menu.Item
      leftSection={<Icon size={16} />}
      color={action === 'cancel' ? 'red' : undefined}
      onClick={onClick}
    >
      {t(`action.${action}`)}
    </Menu.Item>
  );
}
