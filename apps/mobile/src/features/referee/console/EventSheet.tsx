import { isPeriodEventType, isPlayerEventType } from '@league/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Button, Sheet, Text } from '../../../ui';
import { formatEventSummary } from '../event-text';
import { EditEventSheet } from './EditEventSheet';
import type { MatchRecorder } from './match-recorder';

interface EventSheetProps {
  match: LocalMatch;
  eventId: string;
  recorder: MatchRecorder;
  onClose(): void;
}

/** Edits a player event, or undoes a period event. It disappears with the event. */
export function EventSheet({ eventId, ...props }: EventSheetProps): ReactNode {
  const { match, recorder, onClose } = props;
  const { t, i18n } = useTranslation(['matchConsole', 'common']);
  const event = match.events.find(({ id }) => id === eventId);
  if (event && isPlayerEventType(event.type)) {
    return <EditEventSheet {...props} event={event} type={event.type} />;
  }
  if (!event || !isPeriodEventType(event.type)) return null;
  return (
    <Sheet
      title={formatEventSummary(i18n, event)}
      footer={
        <Button
          size="large"
          variant="danger"
          icon={Undo2}
          label={t('common:undo')}
          onPress={() => recorder.deleteEvent(event).then(onClose)}
        />
      }
      onClose={onClose}
    >
      <Text color="textMuted">{t(`undoPeriod.${event.type}`)}</Text>
    </Sheet>
  );
}
