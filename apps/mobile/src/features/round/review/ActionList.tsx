import type { MatchReview } from '@league/api';
import { isMatchInPlay, listOrganizerActions } from '@league/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, Section } from '../../../ui';
import type { MatchActions } from '../actions/use-match-actions';
import { formatRescheduleAction } from '../reschedule/RescheduleSheet';

const ACTION_ICONS = {
  edit_score: PencilLine,
  enter_result: ClipboardPen,
  remove_override: Undo2,
  reopen: RotateCcw,
  remind_referee: BellRing,
  replace_referee: UserRoundPen,
  postpone: CalendarClock,
  cancel: CalendarX,
};

interface ActionListProps {
  review: MatchReview;
  actions: MatchActions;
  onReschedule(): void;
}

/** Every action but the screen's main button: Confirm, or the new date of a postponed match. */
export function ActionList({ review, actions, onReschedule }: ActionListProps): ReactNode {
  const { t, i18n } = useTranslation(['review', 'results']);
  const listedActions = listOrganizerActions(review).filter((action) => action !== 'confirm');
  return (
    <Section title={t('actions')}>
      <RowCard>
        {review.status !== 'postponed' && !isMatchInPlay(review.status) && (
          <ListRow
            icon={CalendarDays}
            title={formatRescheduleAction(i18n, review)}
            onPress={onReschedule}
          />
        )}
        {listedActions.map((action) => (
          <ListRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={t(`results:action.${action}`)}
            isDestructive={action === 'cancel'}
            onPress={() => actions.startAction(review, action)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
